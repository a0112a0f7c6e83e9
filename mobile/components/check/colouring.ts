import { TRAIL_MARKS } from "@twotrack/core/cartography/trailMarks";
import type { Span } from "@twotrack/core/contract/route";
import type { RouteCheck } from "@twotrack/core/routing/check";
import type { Section } from "@twotrack/core/routing/findings";
import { merged, spanLengthM } from "@twotrack/core/routing/spans";
import { sumOf } from "@twotrack/core/work/collections";
import type { TFunction } from "i18next";
import { OFF_TRAIL } from "../routes/courseLines";

export type Colouring = "surface" | "difficulty";

const NOT_SAID = "#64748B";
const COLORS = {
  surface: {
    paved: "#2563EB",
    gravel: "#0D9488",
    dirt: "#A16207",
    sand: "#EAB308",
    rock: "#BE185D",
    unpaved: "#EA580C",
    unknown: NOT_SAID,
  },
  difficulty: Object.fromEntries(TRAIL_MARKS.map(({ day }, step) => [step || "unrated", day])),
};
/** As on the map, so that the steps can be told apart without their colours. */
const DIFFICULTY_DASHES = Object.fromEntries(
  TRAIL_MARKS.map(({ dash }, step) => [step || "unrated", dash[1] > 0 ? dash : undefined]),
);
const UNCHECKED = "#A8B1BF";

/** One surface or one difficulty, or what could not be checked. */
export interface Share {
  name: string;
  color: string;
  dash?: number[];
  spans: Span[];
  lengthM: number;
}

/** They add up to the whole line. */
export function sharesOf({ sections, unchecked }: RouteCheck, colouring: Colouring, t: TFunction): Share[] {
  const names: Record<string, string> = t(colouring === "surface" ? "check.surfaces" : "check.difficulties", {
    returnObjects: true,
  });
  const valueOf = (section: Section): string => String(section[colouring] ?? "unrated");
  return Object.entries(COLORS[colouring])
    .map(([value, color]) => {
      const spans = sections.filter((section) => valueOf(section) === value);
      const dash = colouring === "difficulty" ? DIFFICULTY_DASHES[value] : undefined;
      return { name: names[value], color, dash, spans: merged<Span>(spans, () => true) };
    })
    .concat({ name: t("check.unchecked"), color: UNCHECKED, dash: OFF_TRAIL, spans: unchecked })
    .map((share) => ({ ...share, lengthM: sumOf(share.spans, spanLengthM) }))
    .filter(({ lengthM }) => lengthM > 0);
}
