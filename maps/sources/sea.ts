import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import { tileBbox, tilesIn } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Geometry, Position } from "geojson";
import { clipPolygon } from "lineclip";
import { openShp } from "shapefile";
import { BuildError } from "../buildError";

type Polygon = Position[][];

const MARGIN_M = 1000;

async function* polygonsIn(file: string): AsyncGenerator<Polygon> {
  try {
    const shapes = await openShp(file);
    for (let next = await shapes.read(); !next.done; next = await shapes.read()) {
      const shape: Geometry | null = next.value;
      if (shape?.type === "Polygon") yield shape.coordinates;
      else if (shape?.type === "MultiPolygon") yield* shape.coordinates;
    }
  } catch (cause) {
    throw new BuildError(`${file} is missing, cut short, or not a .shp file.`, { cause });
  }
}

/** Each cell's part of a shapefile of water polygons, which is read once and never held whole. */
export async function seaOf(file: string, cells: Set<number>): Promise<Map<number, Polygon[]>> {
  const sea = new Map<number, Polygon[]>();
  for await (const rings of polygonsIn(file)) {
    const bbox = bboxOf(rings[0].map(([lon, lat]) => ({ lat, lon })));
    if (bbox.some((degrees) => Math.abs(degrees) > 181))
      throw new BuildError(`${file} is not in degrees. Take the WGS84 (4326) version.`);
    for (const cell of tilesIn(bbox, CELL_ZOOM)) {
      if (!cells.has(cellNumber(cell))) continue;
      const [north, south, east, west] = widened(tileBbox(cell), MARGIN_M);
      const [outline, ...holes] = rings.map((ring) => clipPolygon(ring, [west, south, east, north]));
      const closed = [outline, ...holes].filter((ring) => ring.length > 2).map((ring) => [...ring, ring[0]]);
      if (outline.length > 2) getOrMake(sea, cellNumber(cell), () => []).push(closed);
    }
  }
  return sea;
}
