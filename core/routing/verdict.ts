import { sumOf } from "../work/collections";
import type { RouteCheck } from "./check";
import { spanLengthM } from "./spans";

export interface Verdict {
  /** `clear` only when all of the line was checked and the map says that all of it is open. */
  outcome: "blocked" | "unchecked" | "partlyChecked" | "caution" | "clear";
  blocks: number;
  cautions: number;
  uncheckedM: number;
  unknownAccessM: number;
}

export function verdictOf({ findings, sections, unchecked }: RouteCheck): Verdict {
  const blocks = findings.filter((finding) => finding.blocks).length;
  const figures = {
    blocks,
    cautions: findings.length - blocks,
    uncheckedM: sumOf(unchecked, spanLengthM),
    unknownAccessM: sumOf(sections, (section) => (section.access === "unknown" ? spanLengthM(section) : 0)),
  };
  if (blocks > 0) return { ...figures, outcome: "blocked" };
  if (sections.length === 0) return { ...figures, outcome: "unchecked" };
  if (unchecked.length > 0) return { ...figures, outcome: "partlyChecked" };
  return { ...figures, outcome: findings.length > 0 || figures.unknownAccessM > 0 ? "caution" : "clear" };
}
