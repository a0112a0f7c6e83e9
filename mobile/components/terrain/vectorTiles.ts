import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { contourLayer } from "@twotrack/core/cartography/contours";
import { boxesMeet, placementIn } from "@twotrack/core/cartography/frame";
import type { MapReader } from "@twotrack/core/cells/reader";
import { sheetOf } from "@twotrack/core/cells/sheets";
import type { TileLayer } from "@twotrack/core/cells/vectorTile";
import type { Units } from "@twotrack/core/contract/settings";
import { clamp } from "@twotrack/core/geo/point";
import type { Tile } from "@twotrack/core/geo/tiles";

const EXTENT = 4096;
const BUFFER = 64;
/** MapLibre takes no point much more than a tile's width outside the tile. */
const OVERHANG = EXTENT - 1;

type Layers = Parameters<typeof fromGeojsonVt>[0];

/** The cells store every other zoom, and MapLibre wants them all. */
function cutTo(tile: Tile, layer: TileLayer): Layers[string] {
  const { x, y, scale } = placementIn(tile, EXTENT, layer);
  const [near, far] = [-BUFFER, EXTENT + BUFFER];
  const box = {
    left: (near - x) / scale,
    top: (near - y) / scale,
    right: (far - x) / scale,
    bottom: (far - y) / scale,
  };
  const placed = (value: number, shift: number): number =>
    clamp(Math.round(value * scale + shift), -OVERHANG, EXTENT + OVERHANG);
  const features = layer.features.flatMap(({ type, properties, parts }) => {
    const lines = parts
      .filter((part) => boxesMeet(part, box))
      .map(({ points }) => points.map((point) => [placed(point.x, x), placed(point.y, y)]));
    return lines.length > 0 ? [{ type, tags: properties, geometry: type === 1 ? lines.flat() : lines }] : [];
  });
  return { features } as Layers[string];
}

function encoded(tile: Tile, layers: [name: string, layer: TileLayer | undefined][]): ArrayBuffer {
  const cut = layers.flatMap(([name, layer]) => (layer ? [[name, cutTo(tile, layer)] as const] : []));
  return new Uint8Array(fromGeojsonVt(Object.fromEntries(cut), { version: 2, extent: EXTENT })).buffer;
}

export async function cellTile(reader: MapReader, tile: Tile): Promise<ArrayBuffer> {
  const stored = await reader.vectorTile(tile);
  return encoded(tile, stored?.names.map((name) => [name, stored.layer(name)]) ?? []);
}

export async function contourTile(reader: MapReader, tile: Tile, units: Units): Promise<ArrayBuffer> {
  const heights = await reader.heights(sheetOf(tile));
  // MapLibre shows a tile at twice the flat map's size, so it gets the contours of the next zoom.
  return encoded(tile, heights ? [["contour", contourLayer(heights, tile, units, tile.z + 1)]] : []);
}
