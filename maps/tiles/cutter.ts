import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import type { Properties } from "@twotrack/core/cells/vectorTile";
import { type Tile, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { TileType } from "pmtiles";
import { COVER_TAGS, firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import { archiveOf } from "./archive";
import { POINT } from "./geometry";
import { type Cuttable, type Pair, type Precision, pyramidOf, type TilePath } from "./pyramid";

const FULL_DETAIL_ZOOM = 14;
const EXTENT = 4096;
const COVER_ORDER = Object.keys(COVER_TAGS);

type Layers = Parameters<typeof fromGeojsonVt>[0];

/** Features that are tagged alike share these objects. */
interface Tagged extends Cuttable {
  close: Properties;
  distant: Properties;
}

function precisionOf(layer: LayerName): Precision {
  // Labels reach far across a seam, and so do the rivals that can crowd them out.
  return { extent: EXTENT, buffer: layer === "point" ? EXTENT : EXTENT / 64, tolerance: layer === "cover" ? 7 : 2 };
}

function byLayer(drawables: Drawable[]): Map<LayerName, Tagged[]> {
  const layers = new Map<LayerName, Tagged[]>();
  const known = new Map<string, Properties>();
  const shared = (tags: Properties): Properties => getOrMake(known, JSON.stringify(tags), () => tags);
  const unnamed = ({ name: _name, ...rest }: Properties): Properties => shared(rest);
  drawables.forEach((drawable) => {
    const { layer, geometry } = drawable;
    const close = shared(drawable.properties);
    const distant = layer !== "point" && "name" in close ? unnamed(close) : close;
    getOrMake(layers, layer, () => []).push({ geometry, firstZoom: firstZoomOf(drawable), close, distant });
  });
  return layers;
}

/** Tiles that are never drawn much larger need only half the precision. */
function halve(point: Pair): void {
  point[0] = (point[0] + 1) >> 1;
  point[1] = (point[1] + 1) >> 1;
}

/** Features that are tagged alike become one, which the painter then styles once. */
function merged(paths: TilePath<Tagged>[], zoom: number): Layers[string] {
  const groups = new Map<Properties, Pair[][]>();
  paths.forEach(({ feature, points }) => {
    if (zoom !== FULL_DETAIL_ZOOM) points.forEach(halve);
    getOrMake(groups, zoom === FULL_DETAIL_ZOOM ? feature.close : feature.distant, () => []).push(points);
  });
  const { type } = paths[0].feature.geometry;
  const features = [...groups]
    .sort(([a], [b]) => COVER_ORDER.indexOf(a.class as string) - COVER_ORDER.indexOf(b.class as string))
    .map(([tags, parts]) =>
      type === POINT ? { type, tags, geometry: parts.flat() } : { type, tags, geometry: parts },
    );
  return { features };
}

/** The vector tiles of a cell or an overview. */
export function cutTiles(sheet: Tile, drawables: Drawable[]): Uint8Array {
  const zooms = VECTOR_ZOOMS[sheet.z];
  const encodedLayers = new Map<string, Uint8Array[]>();
  for (const [layer, features] of byLayer(drawables)) {
    for (const [tile, paths] of pyramidOf(features, sheet, zooms, precisionOf(layer))) {
      const extent = tile.z === FULL_DETAIL_ZOOM ? EXTENT : EXTENT / 2;
      const bytes = fromGeojsonVt({ [layer]: merged(paths, tile.z) }, { version: 2, extent });
      getOrMake(encodedLayers, tileKey(tile), () => []).push(bytes);
    }
  }
  // A vector tile is nothing but its layers, one after another.
  const tiles = [...encodedLayers].map(([key, layers]) => ({ tile: tileFromKey(key), bytes: Buffer.concat(layers) }));
  return archiveOf(sheet, zooms, TileType.Mvt, tiles);
}
