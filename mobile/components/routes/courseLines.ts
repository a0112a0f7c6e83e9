import type { RouteCourse } from "@twotrack/core/contract/route";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { SOLID, WHITE } from "../../constants/theme";
import type { MapLine } from "../../device/types/flatMap";

/** The dashes of a line that follows no trail. */
export const OFF_TRAIL = [2, 1.5];

type Piece = Pick<MapLine, "points" | "dash"> & { color?: string };

export function pieceLines(pieces: Piece[]): MapLine[] {
  const casings = pieces.map(({ points }, i) => ({ id: `casing-${i}`, points, color: WHITE, width: 10 }));
  return [
    ...casings,
    ...pieces.map(({ points, dash, color = SOLID.violet }, i) => ({
      id: `route-${i}`,
      points,
      color,
      width: 6,
      dash,
    })),
  ];
}

/** A route's line, dashed where it follows no trail. */
export function courseLines(
  { geometry, straightSpans }: Pick<RouteCourse, "geometry" | "straightSpans">,
  color?: string,
): MapLine[] {
  if (straightSpans.length === 0) return pieceLines([{ points: geometry, color }]);
  const line = new MeasuredLine(geometry);
  const cuts = [0, ...straightSpans.flatMap(({ fromM, toM }) => [fromM, toM]), line.lengthM];
  return pieceLines(
    cuts
      .slice(1)
      .map((toM, i) => ({ points: line.slice(cuts[i], toM), dash: i % 2 === 1 ? OFF_TRAIL : undefined, color })),
  );
}
