import type { Manoeuvre } from "@twotrack/core/contract/route";
import type { Prompt } from "@twotrack/core/guidance/prompts";
import type { Wording } from "../base/words";

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export function compassPoint({ t }: Wording, bearing: number): string {
  return t(`guide.compass.${COMPASS_POINTS[Math.round(bearing / 45) % 8]}`);
}

function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

function action({ t }: Wording, { kind, side = "left", exit }: Manoeuvre): string {
  const hasSide = kind === "keep" || kind === "turn" || kind === "sharp";
  return hasSide ? t(`guide.actions.${kind}.${side}`) : t(`guide.actions.${kind}`, { exit });
}

export function instruction(wording: Wording, manoeuvre: Manoeuvre): string {
  return capitalised(action(wording, manoeuvre));
}

export function spokenDistance({ t, format }: Wording, metres: number): string {
  const { amount, unit } = format.length(metres, metres < 150 ? 10 : 50);
  return t(`guide.spoken.${unit}`, { count: amount, amount: format.number(amount, Number.isInteger(amount) ? 0 : 1) });
}

export function spokenPrompt(wording: Wording, { manoeuvre, inM, final, then }: Prompt): string {
  const { t } = wording;
  if (!final)
    return t("guide.spoken.ahead", { distance: spokenDistance(wording, inM), action: action(wording, manoeuvre) });
  const now = instruction(wording, manoeuvre);
  return then ? t("guide.spoken.then", { first: now, second: action(wording, then) }) : now;
}
