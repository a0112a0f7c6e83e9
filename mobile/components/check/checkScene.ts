import type { MeasuredLine } from "@twotrack/core/geo/line";
import { SOLID } from "../../constants/theme";
import type { MapLine } from "../../device/types/flatMap";
import type { MapMarker } from "../map/scene";
import { pieceLines } from "../routes/courseLines";
import { MOST_MARKERS } from "../routes/routeScene";
import type { Share } from "./colouring";
import type { Entry, Group } from "./entries";

const HIGHLIGHT = "#FACC15";
const BADGES = {
  cautions: { kind: "badge", color: SOLID.amber, text: "!" },
  blocks: { kind: "badge", color: SOLID.red, text: "×" },
} as const;

/** An entry by its place in its group. */
export interface EntryRef {
  group: Group;
  index: number;
}

export function colouredLines(line: MeasuredLine, shares: Share[]): MapLine[] {
  return pieceLines(
    shares.flatMap(({ spans, color, dash }) =>
      spans.map(({ fromM, toM }) => ({ points: line.slice(fromM, toM), color, dash })),
    ),
  );
}

export function findingMarkers(line: MeasuredLine, entries: Record<Group, Entry[]>): (MapMarker & { ref: EntryRef })[] {
  return (["cautions", "blocks"] as const).flatMap((group) =>
    entries[group].slice(0, MOST_MARKERS).map(({ fromM, title }, index) => ({
      id: `${group}-${index}`,
      ref: { group, index },
      position: line.pointAt(fromM),
      label: title,
      look: BADGES[group],
    })),
  );
}

export function highlightOf(
  line: MeasuredLine,
  { fromM, toM, place, title }: Entry,
): { line: MapLine; marker: MapMarker } {
  const position = place ?? line.pointAt(fromM);
  return {
    line: { id: "picked", points: [position, ...line.slice(fromM, toM)], color: HIGHLIGHT, width: place ? 4 : 18 },
    marker: {
      id: "picked",
      position,
      label: title,
      look: { kind: "named", color: SOLID.slate, name: title.split(":")[0] },
    },
  };
}
