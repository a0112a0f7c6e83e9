import type Point from "@mapbox/point-geometry";
import { fromVectorTileJs, type VectorTileFeatureLike } from "@maplibre/vt-pbf";
import { VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import type { Properties } from "@twotrack/core/cells/vectorTile";
import { type Tile, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { TileType } from "pmtiles";
import { COVER_TAGS, firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import { archiveOf } from "./archive";
import { type Geometry, POINT } from "./geometry";
import { cutPyramid, type Cuttable, type Precision, type TilePath } from "./pyramid";

const FULL_DETAIL_ZOOM = 14;
const EXTENT = 4096;
const COVER_ORDER = Object.keys(COVER_TAGS);

/** Features that are tagged alike share these objects. */
interface Tagged extends Cuttable {
  close: Properties;
  distant: Properties;
}

function precisionOf(layer: LayerName): Precision {
  // Labels reach far across a seam, and so do the rivals that can crowd them out.
  return { extent: EXTENT, buffer: layer === "point" ? EXTENT : EXTENT / 64, tolerance: layer === "cover" ? 7 : 2 };
}

function shared(known: Map<string, Properties>, tags: Properties): Properties {
  return getOrMake(known, JSON.stringify(tags), () => tags);
}

function unnamed({ name: _name, ...rest }: Properties): Properties {
  return rest;
}

function byLayer(drawables: Drawable[]): Map<LayerName, Tagged[]> {
  const layers = new Map<LayerName, Tagged[]>();
  const known = new Map<string, Properties>();
  for (const drawable of drawables) {
    const { layer, geometry } = drawable;
    const close = shared(known, drawable.properties);
    const distant = layer !== "point" && "name" in close ? shared(known, unnamed(close)) : close;
    getOrMake(layers, layer, () => []).push({ geometry, firstZoom: firstZoomOf(drawable), close, distant });
  }
  return layers;
}

/** Tiles that are never drawn much larger need only half the precision. */
function halve(point: Point): void {
  point.x = (point.x + 1) >> 1;
  point.y = (point.y + 1) >> 1;
}

/** Features that are tagged alike become one, which the painter then styles once. */
class Merged implements VectorTileFeatureLike {
  readonly id = undefined;
  readonly parts: Point[][] = [];

  constructor(
    readonly type: Geometry["type"],
    readonly properties: Properties,
    readonly extent: number,
  ) {}

  add(points: Point[]): void {
    if (this.extent < EXTENT) points.forEach(halve);
    if (this.type === POINT && this.parts.length > 0) this.parts[0].push(points[0]);
    else this.parts.push(points);
  }

  loadGeometry(): Point[][] {
    return this.parts;
  }
}

function merged(paths: TilePath<Tagged>[], extent: number): Merged[] {
  const groups = new Map<Properties, Merged>();
  for (const { feature, points } of paths) {
    const tags = extent === EXTENT ? feature.close : feature.distant;
    getOrMake(groups, tags, () => new Merged(feature.geometry.type, tags, extent)).add(points);
  }
  return [...groups.values()];
}

function inCoverOrder(a: Merged, b: Merged): number {
  return COVER_ORDER.indexOf(a.properties.class as string) - COVER_ORDER.indexOf(b.properties.class as string);
}

function encodedLayer(name: LayerName, paths: TilePath<Tagged>[], zoom: number): Uint8Array {
  const extent = zoom === FULL_DETAIL_ZOOM ? EXTENT : EXTENT / 2;
  const features = merged(paths, extent);
  if (name === "cover") features.sort(inCoverOrder);
  const feature = (index: number): Merged => features[index];
  return fromVectorTileJs({ layers: { only: { version: 2, name, extent, length: features.length, feature } } });
}

/** The vector tiles of a cell or an overview. */
export function cutTiles(sheet: Tile, drawables: Drawable[]): Uint8Array {
  const zooms = VECTOR_ZOOMS[sheet.z];
  const encodedLayers = new Map<string, Uint8Array[]>();
  for (const [layer, features] of byLayer(drawables)) {
    cutPyramid(features, {
      top: sheet,
      zooms,
      precision: precisionOf(layer),
      take: (tile, paths) => getOrMake(encodedLayers, tileKey(tile), () => []).push(encodedLayer(layer, paths, tile.z)),
    });
  }
  // A vector tile is nothing but its layers, one after another.
  const tiles = [...encodedLayers].map(([key, layers]) => ({ tile: tileFromKey(key), bytes: Buffer.concat(layers) }));
  return archiveOf(sheet, zooms, TileType.Mvt, tiles);
}
