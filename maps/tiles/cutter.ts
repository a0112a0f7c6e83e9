import { GeoJSONVT, type GeoJSONVTFeature, type GeoJSONVTTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import type { Properties } from "@twotrack/core/cells/vectorTile";
import { descendantsOf, type Tile } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Feature } from "geojson";
import { TileType } from "pmtiles";
import { COVER_TAGS, firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import { archiveOf, type TileData } from "./archive";

const FULL_DETAIL_ZOOM = 14;
const COVER_ORDER = Object.keys(COVER_TAGS);

function propertiesAt({ layer, properties }: Drawable, zoom: number): Properties {
  if (zoom === FULL_DETAIL_ZOOM || layer === "point") return properties;
  const { name: _name, ...unnamed } = properties;
  return unnamed;
}

/** Features that are tagged alike become one, which the painter then styles once. */
function merged({ features }: GeoJSONVTTile): GeoJSONVTTile {
  const groups = new Map<string, GeoJSONVTFeature[]>();
  for (const feature of features) getOrMake(groups, JSON.stringify(feature.tags), () => []).push(feature);
  const joined = [...groups.values()].map(
    (group) => ({ ...group[0], geometry: group.flatMap<unknown>(({ geometry }) => geometry) }) as GeoJSONVTFeature,
  );
  const order = ({ tags }: GeoJSONVTFeature): number => COVER_ORDER.indexOf(tags?.class as string);
  return { features: joined.sort((a, b) => order(a) - order(b)) };
}

function cutZoom(sheet: Tile, zoom: number, drawables: Drawable[]): TileData[] {
  const extent = zoom === FULL_DETAIL_ZOOM ? 4096 : 2048;
  const layers = new Map<LayerName, Feature[]>();
  for (const drawable of drawables) {
    if (firstZoomOf(drawable) > zoom) continue;
    getOrMake(layers, drawable.layer, () => []).push({
      type: "Feature",
      geometry: drawable.geometry,
      properties: propertiesAt(drawable, zoom),
    });
  }
  const indexes = [...layers].map(([name, features]) => {
    // Labels reach far across a seam, and so do the rivals that can crowd them out.
    const buffer = name === "point" ? extent : extent / 64;
    const options = {
      extent,
      buffer,
      tolerance: name === "cover" ? 4 : 1.5,
      maxZoom: zoom + 1,
      indexMaxZoom: 0,
      wrap: false,
    };
    return { name, index: new GeoJSONVT({ type: "FeatureCollection", features }, options) };
  });
  return descendantsOf(sheet, zoom).flatMap((tile) => {
    const filled = indexes.flatMap(({ name, index }) => {
      const layer = index.getTile(tile.z, tile.x, tile.y);
      return layer?.features.length ? [[name, merged(layer)] as const] : [];
    });
    return filled.length > 0
      ? [{ tile, bytes: fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent }) }]
      : [];
  });
}

/** The vector tiles of a cell or an overview. */
export function cutTiles(sheet: Tile, drawables: Drawable[]): Uint8Array {
  const zooms = VECTOR_ZOOMS[sheet.z];
  return archiveOf(
    sheet,
    zooms,
    TileType.Mvt,
    zooms.flatMap((zoom) => cutZoom(sheet, zoom, drawables)),
  );
}
