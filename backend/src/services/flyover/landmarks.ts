import type { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { type Places, settlementSchema } from "@twotrack/core/contract/places";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { distinctTiles, tilesIn, type Xy } from "@twotrack/core/geo/tiles";
import { ease, mix, project, type Shot, type Spot, WIDTH } from "./lens";
import { disc, fitted, night, type Pen, setLettering, WHITE, write } from "./lettering";
import type { Clearance } from "./terrain";
import { groundUnder, placeOf, spotAt, spotOf, spotsAlong, type Trail } from "./trail";
import type { VideoWords } from "./words";

export interface Landmark extends Spot {
  name: string;
  /** Only a peak has one. */
  ele?: number;
}

/** As shares of the chase distance: how near the trail a landmark must be, and how far from the next. */
const PEAKS = { within: 2.5, apart: 0.36 };
const SETTLEMENTS = { within: 0.3, apart: 0.6 };
const POLE = 30;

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

export interface Sign extends Spot {
  name: string;
  altitude: string | null;
  width: number;
  height: number;
}

export function signsFor(pen: Pen, landmarks: Landmark[], words: VideoWords): Sign[] {
  setLettering(pen, { size: 21 });
  return landmarks.map(({ ele, ...landmark }) => {
    const name = fitted(pen, landmark.name, 300);
    const altitude = ele === undefined ? null : words.height(ele);
    const width = Math.max(pen.measureText(name).width, 70) + 24;
    return { ...landmark, name, altitude, width, height: altitude ? 56 : 36 };
  });
}

function drawSign(pen: Pen, { name, altitude, width, height }: Sign, { x, y }: Xy): void {
  const top = y - POLE - height;
  pen.fillStyle = night(0.72);
  pen.fillRect(x - 1, y - POLE, 2, POLE);
  pen.beginPath();
  pen.roundRect(x - width / 2, top, width, height, 12);
  pen.fill();
  disc(pen, x, y, 5, night(0.8));
  disc(pen, x, y, 3, WHITE);
  write(pen, name, x, top + 25, { size: 21 });
  if (altitude) write(pen, altitude, x, top + 46, { size: 17, light: true });
}

/** Every reason to hide a sign fades it, so that none flickers though each frame is drawn by itself. */
export function drawSigns(pen: Pen, signs: Sign[], trail: Trail, shot: Shot, clearance: Clearance): void {
  const tip = project(shot.pose, spotAt(trail, shot.progress));
  const taken = [{ x: tip.x, y: tip.y, width: 30, height: 30, opacity: 1 }];
  const furthestM = Math.max(4.2 * trail.chaseM, 7000);
  for (const sign of signs) {
    const at = project(shot.pose, sign);
    if (at.depthM < shot.nearM) continue;
    const middle = at.y - POLE - sign.height / 2;
    let opacity =
      ease(0.3, 0, shot.closing) *
      ease(furthestM, 0.96 * furthestM, at.depthM) *
      ease(-9, -6, clearance(at)) *
      ease(WIDTH / 2 + 30, WIDTH / 2 - 10, Math.abs(at.x - WIDTH / 2) + sign.width / 2) *
      ease(1010, 950, at.y) *
      ease(150, 190, middle);
    for (const other of taken) {
      const apartX = Math.abs(other.x - at.x) - (other.width + sign.width) / 2;
      const apartY = Math.abs(other.y - middle) - (other.height + sign.height) / 2;
      opacity *= mix(1, ease(0, 8, Math.max(apartX, apartY)), Math.min(8 * other.opacity, 1));
    }
    if (opacity < 0.01) continue;
    taken.push({ ...sign, x: at.x, y: middle, opacity });
    pen.globalAlpha = opacity;
    drawSign(pen, sign, at);
  }
  pen.globalAlpha = 1;
}
