import type { Manoeuvre } from "@twotrack/core/contract/route";
import type { Prompt, Warning } from "@twotrack/core/guidance/prompts";
import type { Wording } from "../base/words";

/** Anything nearer than this is not given a distance. */
export const HERE_M = 15;
const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export function compassPoint({ t }: Wording, bearing: number): string {
  return t(`guide.compass.${COMPASS_POINTS[Math.round(bearing / 45) % 8]}`);
}

function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

function action({ t }: Wording, { kind, side = "left", exit }: Manoeuvre, onDetour: boolean): string {
  if (kind === "arrive" && onDetour) return t("guide.actions.rejoin");
  const hasSide = kind === "keep" || kind === "turn" || kind === "sharp";
  return hasSide ? t(`guide.actions.${kind}.${side}`) : t(`guide.actions.${kind}`, { exit });
}

export function instruction(wording: Wording, manoeuvre: Manoeuvre, onDetour: boolean = false): string {
  return capitalised(action(wording, manoeuvre, onDetour));
}

export function spokenDistance({ t, format }: Wording, metres: number): string {
  const { amount, unit } = format.length(metres, metres < 150 ? 10 : 50);
  return t(`guide.spoken.${unit}`, { count: amount, amount: format.number(amount, Number.isInteger(amount) ? 0 : 1) });
}

export function spokenPrompt(wording: Wording, { manoeuvre, inM, final, then }: Prompt, onDetour: boolean): string {
  const { t } = wording;
  if (!final)
    return t("guide.spoken.ahead", {
      distance: spokenDistance(wording, inM),
      action: action(wording, manoeuvre, onDetour),
    });
  const now = instruction(wording, manoeuvre);
  return then ? t("guide.spoken.then", { first: now, second: action(wording, then, onDetour) }) : now;
}

export function spokenWarning(wording: Wording, { hazard, inM }: Warning): string {
  const what = wording.t(`guide.hazards.${hazard.kind}`);
  if (inM < HERE_M) return wording.t("guide.spoken.hazardHere", { what });
  return wording.t("guide.spoken.hazard", { what, distance: spokenDistance(wording, inM) });
}
