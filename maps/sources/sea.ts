import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { tileBbox, tilesIn } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Geometry as Shape, Position } from "geojson";
import { clipPolygon } from "lineclip";
import { openShp } from "shapefile";
import { BuildError } from "../buildError";
import { AREA, type Geometry, geometryOf } from "../tiles/geometry";

const MARGIN_M = 1000;

function placesOf(ring: Position[]): LatLon[] {
  return ring.map(([lon, lat]) => ({ lat, lon }));
}

async function* polygonsIn(file: string): AsyncGenerator<Position[][]> {
  try {
    const shapes = await openShp(file);
    for (let next = await shapes.read(); !next.done; next = await shapes.read()) {
      const shape: Shape | null = next.value;
      if (shape?.type === "Polygon") yield shape.coordinates;
      else if (shape?.type === "MultiPolygon") yield* shape.coordinates;
    }
  } catch (cause) {
    throw new BuildError(`${file} is missing, cut short, or not a .shp file.`, { cause });
  }
}

/** Each cell's part of a shapefile of water polygons, which is read once and never held whole. */
export async function seaOf(file: string, cells: Set<number>): Promise<Map<number, Geometry[]>> {
  const sea = new Map<number, Geometry[]>();
  for await (const rings of polygonsIn(file)) {
    const bbox = bboxOf(placesOf(rings[0]));
    if (bbox.some((degrees) => Math.abs(degrees) > 181))
      throw new BuildError(`${file} is not in degrees. Take the WGS84 (4326) version.`);
    for (const cell of tilesIn(bbox, CELL_ZOOM)) {
      if (!cells.has(cellNumber(cell))) continue;
      const [north, south, east, west] = widened(tileBbox(cell), MARGIN_M);
      const [outline, ...holes] = rings.map((ring) => clipPolygon(ring, [west, south, east, north]));
      const closed = [outline, ...holes].filter((ring) => ring.length > 2).map((ring) => placesOf([...ring, ring[0]]));
      if (outline.length > 2) getOrMake(sea, cellNumber(cell), () => []).push(geometryOf(AREA, closed));
    }
  }
  return sea;
}
