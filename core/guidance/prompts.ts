import type { Manoeuvre } from "../contract/route";
import { clamp } from "../geo/point";
import type { Hazard } from "./outlook";

/** The last thing said: about which manoeuvre, and whether it was the call to act. */
export interface Said {
  atM: number;
  final: boolean;
}

export interface Prompt extends Said {
  manoeuvre: Manoeuvre;
  inM: number;
  /** One that follows too closely to be announced by itself. */
  then?: Manoeuvre;
}

export interface Warning {
  hazard: Hazard;
  inM: number;
}

/** Each look at the map may place the same thing a little differently. */
const SAME_PLACE_M = 5;

function noticeM(speed: number): number {
  return clamp(speed * 30, 200, 1000);
}

/** The index of the first manoeuvre still ahead. */
export function nextManoeuvreIndex(manoeuvres: readonly Manoeuvre[], alongM: number): number {
  let low = 0;
  let high = manoeuvres.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (manoeuvres[middle].atM > alongM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Each manoeuvre is announced about 30 s ahead and again about 6 s ahead. */
export function duePrompt(
  manoeuvres: readonly Manoeuvre[],
  alongM: number,
  speed: number,
  said: Said | null,
): Prompt | null {
  const index = nextManoeuvreIndex(manoeuvres, alongM);
  const manoeuvre = manoeuvres.at(index);
  if (!manoeuvre) return null;
  const { atM } = manoeuvre;
  const inM = atM - alongM;
  const actM = clamp(speed * 6, 35, 200);
  const final = inM <= actM;
  if (inM < 0 || inM > noticeM(speed) || (final && manoeuvre.kind === "arrive")) return null;
  if (said && Math.abs(said.atM - atM) < SAME_PLACE_M && (said.final || !final)) return null;
  if (!final && inM < 2 * actM) return null;
  const following = manoeuvres.at(index + 1);
  return {
    atM,
    final,
    manoeuvre,
    inM,
    then: final && following && following.atM - atM < 2 * actM ? following : undefined,
  };
}

/** Each hazard is announced once, as early as a manoeuvre is. One that the driver starts in is announced at once. */
export function dueWarnings(hazards: readonly Hazard[], alongM: number, speed: number, warnedToM: number): Warning[] {
  const reachM = alongM + noticeM(speed);
  const due: Warning[] = [];
  for (let i = 0; i < hazards.length && hazards[i].fromM <= reachM; i++) {
    const hazard = hazards[i];
    if (hazard.toM > alongM && hazard.fromM > warnedToM + SAME_PLACE_M)
      due.push({ hazard, inM: hazard.fromM - alongM });
  }
  return due;
}
