/** In metres a second. */
export const SPEED = 8;
/** The phones drive this long, and then things go wrong. */
export const STEP_S = 5;
/** Luck is drawn for this many steps at a time. Every outage ends within them. */
export const SPELL_STEPS = 60;

const VOICE_MESSAGES_A_DAY = 20;
const ALERTS_A_DAY = 6;
/** Mishaps fall in about this many of a driver's spells a day, or in all of a shorter day's. */
const ROUGH_SPELLS_A_DAY = 18;
/** In each full two hours, a convoy spends 45 minutes in a valley with no signal at all. */
const VALLEY_EVERY_SPELLS = 24;
const VALLEY_SPELLS = 9;

export type Deed = "talk" | "callForHelp";
export type Mishap = "loseSignal" | "findSignal" | "fillDisk" | "freeDisk" | "misadjustClock" | "kill";
/** What happens to one driver, and at which step. */
export type Spell = Partial<Record<Deed | Mishap, number>>;

/** Everything at once: what is done with no signal and no room must outlive a kill before either is back. */
const WORST_SPELL: Spell = {
  loseSignal: 2,
  fillDisk: 4,
  talk: 6,
  misadjustClock: 20,
  callForHelp: 30,
  kill: 48,
  freeDisk: 50,
  findSignal: 55,
};

/** The spells of the day that a convoy spends in valleys. */
export function drawValleys(random: () => number, spells: number): Set<number> {
  const inValley = new Set<number>();
  for (let end = VALLEY_EVERY_SPELLS; end <= spells; end += VALLEY_EVERY_SPELLS) {
    const leftAt = end - 1 - Math.floor(random() * (VALLEY_EVERY_SPELLS - VALLEY_SPELLS));
    for (let spell = leftAt - VALLEY_SPELLS; spell < leftAt; spell++) inValley.add(spell);
  }
  return inValley;
}

/** For one of the convoy's `seats`, on a day of that many `spells`. */
export function drawSpell(random: () => number, seat: number, seats: number, spells: number): Spell {
  const isRough = random() < ROUGH_SPELLS_A_DAY / spells;
  if (seat === 1 && isRough) return WORST_SPELL;
  const between = (first: number, last: number): number => first + Math.floor(random() * (last - first + 1));
  const maybe = (chance: number, spell: Spell): Spell => (random() < chance ? spell : {});
  const [loseSignal, fillDisk, talk, callForHelp] = [between(0, 40), between(0, 30), between(0, 57), between(0, 57)];
  const kill = [talk, callForHelp, between(0, 57)][between(0, 2)];
  // Every third is never killed, so that a leak would show.
  const spared = seat % 3 === 2;
  const deeds = {
    ...maybe(VOICE_MESSAGES_A_DAY / seats / spells, { talk }),
    ...maybe(ALERTS_A_DAY / seats / spells, { callForHelp }),
  };
  if (!isRough) return deeds;
  return {
    ...deeds,
    ...maybe(0.5, { loseSignal, findSignal: between(loseSignal + 1, 58) }),
    ...maybe(0.2, { fillDisk, freeDisk: between(fillDisk + 1, 50) }),
    ...maybe(0.2, { misadjustClock: between(0, 57) }),
    ...maybe(spared ? 0 : 0.5, { kill }),
  };
}
