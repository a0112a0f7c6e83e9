import { classifyRings, type VectorTileFeature } from "@mapbox/vector-tile";
import { MapReader } from "@twotrack/core/cells/reader";
import { VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import { type Tile, tileFromKey, type Xy } from "@twotrack/core/geo/tiles";
import { firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import { MapStore } from "../store";
import { cutTiles } from "./cutter";
import { AREA, type Geometry, LINE, type Path, POINT } from "./geometry";

interface OverviewTask {
  overview: Tile;
  /** The finished sheets below it, whose files are in `folder`. */
  below: Sheets;
  folder: string;
}

function geometryIn(tile: Tile, feature: VectorTileFeature): Geometry {
  const { type, extent } = feature;
  const across = 2 ** tile.z;
  function inWorld(points: Xy[]): Path {
    const path: Path = [];
    for (const { x, y } of points) path.push((tile.x + x / extent) / across, (tile.y + y / extent) / across);
    return path;
  }
  const parts = feature.loadGeometry();
  if (type === AREA) return { type, shapes: classifyRings(parts).map((rings) => rings.map(inWorld)) };
  if (type === LINE) return { type, shapes: parts.map((line) => [inWorld(line)]) };
  // A tile also carries its neighbours' labels, which must not be gathered twice.
  const own = parts.filter(([{ x, y }]) => Math.min(x, y) >= 0 && Math.max(x, y) <= extent);
  return { type: POINT, shapes: own.map((point) => [inWorld(point)]) };
}

async function drawablesOf(reader: MapReader, tile: Tile, deepestZoom: number): Promise<Drawable[]> {
  const drawables: Drawable[] = [];
  for (const [name, layer] of Object.entries((await reader.vectorTile(tile))?.source.layers ?? {})) {
    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      const kind = { layer: name as LayerName, properties: feature.properties };
      if (firstZoomOf(kind) > deepestZoom) continue;
      drawables.push({ ...kind, geometry: geometryIn(tile, feature) });
    }
  }
  return drawables;
}

/** Made from the sheets below it, so it shows every extract that was ever built there. */
export async function overviewTiles({ overview, below, folder }: OverviewTask): Promise<Uint8Array> {
  const reader = new MapReader(new MapStore(folder, below));
  const deepestZoom = Math.max(...VECTOR_ZOOMS[overview.z]);
  const drawables: Drawable[][] = [];
  for (const key of Object.keys(below)) drawables.push(await drawablesOf(reader, tileFromKey(key), deepestZoom));
  return cutTiles(overview, drawables.flat());
}
