/** In metres a second. */
export const SPEED = 8;
/** The phones drive this long, and then things go wrong. */
export const STEP_S = 5;
/** Luck is drawn for this many steps at a time. Every outage ends within them. */
export const SPELL_STEPS = 60;

const VOICE_MESSAGES_A_DAY = 20;
const ALERTS_A_DAY = 6;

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

/** `share` is one spell's part of all that a convoy lives through in a day. */
export function drawSpell(random: () => number, seat: number, share: number): Spell {
  if (seat === 1) return WORST_SPELL;
  const between = (first: number, last: number): number => first + Math.floor(random() * (last - first + 1));
  const maybe = (chance: number, spell: Spell): Spell => (random() < chance ? spell : {});
  const [loseSignal, fillDisk, talk, callForHelp] = [between(0, 40), between(0, 30), between(0, 57), between(0, 57)];
  const kill = [talk, callForHelp, between(0, 57)][between(0, 2)];
  // Every third is never killed, so that a leak would show.
  const spared = seat % 3 === 2;
  return {
    ...maybe(VOICE_MESSAGES_A_DAY * share, { talk }),
    ...maybe(ALERTS_A_DAY * share, { callForHelp }),
    ...maybe(0.5, { loseSignal, findSignal: between(loseSignal + 1, 58) }),
    ...maybe(0.2, { fillDisk, freeDisk: between(fillDisk + 1, 50) }),
    ...maybe(0.2, { misadjustClock: between(0, 57) }),
    ...maybe(spared ? 0 : 0.5, { kill }),
  };
}
