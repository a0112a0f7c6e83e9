import {
  peakSchema,
  type Places,
  poiSchema,
  protectedAreaSchema,
  settlementSchema,
} from "@twotrack/core/contract/places";
import type { LatLon } from "@twotrack/core/geo/point";
import { placeInTile, type Tile, tileAt, tileKey, type Xy } from "@twotrack/core/geo/tiles";
import type { MapFeature } from "./osm/features";
import { cutPyramid, type Precision } from "./tiles/pyramid";

/** Outlines are kept to about 5 m. */
const OUTLINE: Precision = { extent: 16_384, tolerance: 3, buffer: 16 };

function rounded({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

function ringsInside(cell: Tile, { geometry }: MapFeature): LatLon[][] {
  let rings: Xy[][] = [];
  cutPyramid([{ geometry, firstZoom: cell.z }], {
    top: cell,
    zooms: [cell.z],
    precision: OUTLINE,
    take: (_, paths) => (rings = paths.map(({ points }) => points)),
  });
  return rings.map((ring) =>
    ring.map(({ x, y }) => rounded(placeInTile(cell, x / OUTLINE.extent, y / OUTLINE.extent))),
  );
}

export function placesOf(cell: Tile, features: MapFeature[]): Places {
  const places: Places = { pois: [], peaks: [], settlements: [], protectedAreas: [] };
  for (const feature of features.filter(({ layer }) => layer === "protected" || layer === "point")) {
    const { osmId, layer, place } = feature;
    const { class: kind, name = null, protectClass = null, ele } = feature.properties;
    if (layer === "protected") {
      const rings = ringsInside(cell, feature);
      if (rings.length > 0)
        places.protectedAreas.push(protectedAreaSchema.parse({ osmId, name, kind, protectClass, rings }));
    } else if (place && tileKey(tileAt(place, cell.z)) === tileKey(cell)) {
      const record = { osmId, kind, name, ele, ...rounded(place) };
      if (kind === "peak") places.peaks.push(peakSchema.parse(record));
      else if (poiSchema.shape.kind.safeParse(kind).success) places.pois.push(poiSchema.parse(record));
      else if (settlementSchema.shape.kind.safeParse(kind).success)
        places.settlements.push(settlementSchema.parse(record));
    }
  }
  return places;
}
