import type { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { type Places, settlementSchema } from "@twotrack/core/contract/places";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { distinctTiles, tilesIn, type Xy } from "@twotrack/core/geo/tiles";
import type { Spot } from "./lens";
import { groundUnder, placeOf, spotOf, spotsAlong, type Trail } from "./trail";

export interface Landmark extends Spot {
  name: string;
  /** Only a peak has one. */
  ele?: number;
}

/** As shares of the chase distance: how near the trail a landmark must be, and how far from the next. */
const PEAKS = { within: 2.5, apart: 0.36 };
const SETTLEMENTS = { within: 0.3, apart: 0.6 };

function spreadOut(ranked: Landmark[], trail: Trail, { within, apart }: typeof PEAKS): Landmark[] {
  const along = spotsAlong(trail, 100);
  const chosen: Landmark[] = [];
  for (const landmark of ranked) {
    const near = (others: Xy[], share: number): boolean =>
      others.some(({ x, y }) => Math.hypot(x - landmark.x, y - landmark.y) < share * trail.chaseM);
    if (!near(chosen, apart) && near(along, within)) chosen.push(landmark);
  }
  return chosen;
}

/** The highest peaks round the trail and the largest places on it, the most important first. */
export async function findLandmarks(reader: MapReader, trail: Trail): Promise<Landmark[]> {
  const cells = spotsAlong(trail, 30).flatMap((spot) => [
    ...tilesIn(bboxAround(placeOf(trail, spot), PEAKS.within * trail.chaseM), CELL_ZOOM),
  ]);
  const found: Pick<Places, "peaks" | "settlements">[] = [];
  for (const cell of distinctTiles(cells)) {
    const { peaks = [], settlements = [] } = (await reader.places(cell)) ?? {};
    found.push({ peaks, settlements });
  }
  const sizes = settlementSchema.shape.kind.options;
  const peaks = found
    .flatMap((places) => places.peaks)
    .sort((a, b) => b.ele - a.ele)
    .map((peak) => ({ ...spotOf(trail, peak, peak.ele), name: peak.name, ele: peak.ele }));
  const settlements = found
    .flatMap((places) => places.settlements)
    .sort((a, b) => sizes.indexOf(a.kind) - sizes.indexOf(b.kind))
    .map((place) => ({ ...spotOf(trail, place, 0), name: place.name }));
  const chosen = [...spreadOut(settlements, trail, SETTLEMENTS), ...spreadOut(peaks, trail, PEAKS)];
  const ground = await groundUnder(reader, trail, chosen);
  return chosen.map((landmark, index) => ({ ...landmark, z: ground[index] }));
}
