import { GeoJSONVT, type GeoJSONVTFeature, type GeoJSONVTTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import type { Properties } from "@twotrack/core/cells/vectorTile";
import { descendantsOf, type Tile } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Feature } from "geojson";
import { TileType } from "pmtiles";
import { type Classified, COVER_TAGS, firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import { archiveOf, type TileData } from "./archive";

const FULL_DETAIL_ZOOM = 14;
const EXTENT = 4096;
const COVER_ORDER = Object.keys(COVER_TAGS);

type Pair = [number, number];

function propertiesAt({ layer, properties }: Classified, zoom: number): Properties {
  if (zoom === FULL_DETAIL_ZOOM || layer === "point") return properties;
  const { name: _name, ...unnamed } = properties;
  return unnamed;
}

/** Tiles that are never drawn much larger need only half the precision. */
function halved({ type, geometry }: GeoJSONVTFeature): unknown[] {
  const halve = (points: Pair[]): Pair[] => points.map(([x, y]) => [Math.round(x / 2), Math.round(y / 2)]);
  return type === 1 ? halve(geometry) : geometry.map(halve);
}

/** Features that are tagged alike become one, which the painter then styles once. */
function merged(layer: LayerName, features: GeoJSONVTFeature[], zoom: number): GeoJSONVTTile {
  const groups = new Map<string, GeoJSONVTFeature>();
  for (const feature of features) {
    const tags = propertiesAt({ layer, properties: feature.tags as Properties }, zoom);
    const parts: unknown[] = getOrMake(groups, JSON.stringify(tags), () => ({
      type: feature.type,
      tags,
      geometry: [],
    })).geometry;
    for (const part of zoom === FULL_DETAIL_ZOOM ? feature.geometry : halved(feature)) parts.push(part);
  }
  const order = ({ tags }: GeoJSONVTFeature): number => COVER_ORDER.indexOf(tags?.class as string);
  return { features: [...groups.values()].sort((a, b) => order(a) - order(b)) };
}

function indexesOf(drawables: Drawable[], deepestZoom: number): Map<LayerName, GeoJSONVT> {
  const layers = new Map<LayerName, Feature[]>();
  for (const { layer, geometry, properties } of drawables)
    getOrMake(layers, layer, () => []).push({ type: "Feature", geometry, properties });
  return new Map(
    [...layers].map(([layer, features]) => {
      // Labels reach far across a seam, and so do the rivals that can crowd them out.
      const buffer = layer === "point" ? EXTENT : EXTENT / 64;
      const options = {
        extent: EXTENT,
        buffer,
        tolerance: layer === "cover" ? 7 : 2,
        maxZoom: deepestZoom + 1,
        indexMaxZoom: 0,
        wrap: false,
      };
      return [layer, new GeoJSONVT({ type: "FeatureCollection", features }, options)];
    }),
  );
}

function cutTile(tile: Tile, indexes: Map<LayerName, GeoJSONVT>): TileData[] {
  const layers: Record<string, GeoJSONVTTile> = {};
  for (const [layer, index] of indexes) {
    const features = index
      .getTile(tile.z, tile.x, tile.y)
      ?.features.filter(({ tags }) => firstZoomOf({ layer, properties: tags as Properties }) <= tile.z);
    if (features?.length) layers[layer] = merged(layer, features, tile.z);
  }
  const extent = tile.z === FULL_DETAIL_ZOOM ? EXTENT : EXTENT / 2;
  return Object.keys(layers).length > 0 ? [{ tile, bytes: fromGeojsonVt(layers, { version: 2, extent }) }] : [];
}

/** The vector tiles of a cell or an overview. */
export function cutTiles(sheet: Tile, drawables: Drawable[]): Uint8Array {
  const zooms = VECTOR_ZOOMS[sheet.z];
  const indexes = indexesOf(drawables, Math.max(...zooms));
  const tiles = zooms.flatMap((zoom) => descendantsOf(sheet, zoom)).flatMap((tile) => cutTile(tile, indexes));
  return archiveOf(sheet, zooms, TileType.Mvt, tiles);
}
