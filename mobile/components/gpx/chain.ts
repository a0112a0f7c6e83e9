import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { NOTABLE_GAP_M } from "@twotrack/core/gpx/courses";
import { SOLID } from "../../constants/theme";
import type { MapLine } from "../../device/types/flatMap";
import type { GpxContents, JoinedPart, OfferedLine } from "../../services/gpx/importer";
import type { Scene } from "../map/scene";
import { OFF_TRAIL, pieceLines } from "../routes/courseLines";

/** A line in its place among those being joined. */
export interface ChainLink extends JoinedPart, OfferedLine {
  start: LatLon;
  end: LatLon;
  /** From the end of the link before. 0 where they meet. */
  gapM: number;
}

export function chainOf({ lines }: GpxContents, parts: JoinedPart[]): ChainLink[] {
  const chain: ChainLink[] = [];
  for (const { index, reversed } of parts) {
    const { geometry } = lines[index];
    const ends = [geometry[0], geometry[geometry.length - 1]];
    const [start, end] = reversed ? ends.reverse() : ends;
    const apartM = distanceM(chain.at(-1)?.end ?? start, start);
    chain.push({ ...lines[index], index, reversed, start, end, gapM: apartM > NOTABLE_GAP_M ? apartM : 0 });
  }
  return chain;
}

export function partColor(position: number): string {
  return position % 2 === 0 ? SOLID.violet : SOLID.green;
}

/** Lines that follow one another, told apart by colour. */
export function partLines(parts: (readonly LatLon[])[]): MapLine[] {
  return pieceLines(parts.map((points, i) => ({ points, color: partColor(i) })));
}

export function chainScene(chain: ChainLink[]): Scene {
  const gaps = chain.flatMap(({ gapM, start }, i) =>
    gapM > 0 ? { id: `gap-${i}`, points: [chain[i - 1].end, start], color: SOLID.red, width: 4, dash: OFF_TRAIL } : [],
  );
  return {
    lines: [...partLines(chain.map(({ geometry }) => geometry)), ...gaps],
    markers: chain.map(({ name, start }, i) => ({
      id: `start-${i}`,
      position: start,
      label: name,
      look: { kind: "badge", color: partColor(i), text: String(i + 1) },
    })),
  };
}
