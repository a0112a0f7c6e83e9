import { type Bbox, bboxHolds } from "../geo/bbox";
import type { LinePoint } from "../geo/point";
import { tileAt, tileBbox } from "../geo/tiles";
import type { Pace } from "../work/pace";
import type { HeightGrid } from "./heights";
import type { MapReader } from "./reader";
import { CELL_ZOOM } from "./sheets";

/** The points with the ground's height, where the map knows it. */
export async function draped(reader: MapReader, points: readonly LinePoint[], pace: Pace): Promise<LinePoint[]> {
  const result: LinePoint[] = [];
  let bbox: Bbox | undefined;
  let grid: HeightGrid | null = null;
  for (const point of points) {
    if (!bbox || !bboxHolds(bbox, point)) {
      const cell = tileAt(point, CELL_ZOOM);
      bbox = tileBbox(cell);
      grid = await reader.heights(cell);
    }
    const { lat, lon } = point;
    const height = grid ? grid.heightAt(point) : NaN;
    result.push(Number.isNaN(height) ? { lat, lon } : { lat, lon, ele: Math.round(height * 10) / 10 });
    if (result.length % 100 === 0) await pace();
  }
  return result;
}
