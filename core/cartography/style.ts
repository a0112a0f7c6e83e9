import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { type MapLayers, USUAL_LAYERS } from "../contract/mapLayers";
import type { Language, Units } from "../contract/settings";
import type { VehicleKind } from "../contract/vehicle";
import { groundLayers } from "./groundLayers";
import { labelLayers } from "./labelLayers";
import { COMMUNITY_DAY, COMMUNITY_NIGHT, OVER_SATELLITE, type Palette, TOPO_DAY, TOPO_NIGHT } from "./palettes";
import { wayLayers } from "./wayLayers";

/** All that changes how a tile looks. */
export interface MapOptions {
  night: boolean;
  language: Language;
  units: Units;
  layers?: MapLayers;
  /** Whose closed tracks are marked. */
  vehicle?: VehicleKind;
}

export const TILE_PROTOCOL = "twotrack";

export function paletteOf({ night, layers: { base } = USUAL_LAYERS }: Pick<MapOptions, "night" | "layers">): Palette {
  if (base === "satellite") return OVER_SATELLITE;
  if (base === "community") return night ? COMMUNITY_NIGHT : COMMUNITY_DAY;
  return night ? TOPO_NIGHT : TOPO_DAY;
}

function hiddenLayers({ base, hillshade, protectedAreas }: MapLayers): string[] {
  return [
    ...(base === "topo" ? [] : ["contour", "contour-height"]),
    ...(base === "satellite" ? ["cliff", "building"] : ["satellite"]),
    ...(hillshade ? [] : ["shade"]),
    ...(protectedAreas ? [] : ["reserve", "reserve-tint"]),
  ];
}

function addressOf(source: string): string[] {
  return [`${TILE_PROTOCOL}://${source}/{z}/{x}/{y}`];
}

/** The style of both views. Its sources are for MapLibre; the painter reads the cells itself. */
export function mapStyle(options: MapOptions): StyleSpecification {
  const { language, units, layers = USUAL_LAYERS, vehicle = "4x4" } = options;
  const palette = paletteOf(options);
  const hidden = hiddenLayers(layers);
  return {
    version: 8,
    sources: {
      cells: { type: "vector", tiles: addressOf("cells"), maxzoom: 14 },
      contours: { type: "vector", tiles: addressOf("contours"), minzoom: 11, maxzoom: 15 },
      heights: { type: "raster-dem", tiles: addressOf("heights"), encoding: "terrarium", minzoom: 8, maxzoom: 12 },
      shade: { type: "raster", tiles: addressOf("shade"), tileSize: 256, minzoom: 6, maxzoom: 13 },
      satellite: { type: "raster", tiles: addressOf("satellite"), tileSize: 256, maxzoom: 18 },
    },
    terrain: { source: "heights", exaggeration: 1.2 },
    sky: palette.dark
      ? { "sky-color": "#0B1220", "horizon-color": "#33415C", "fog-color": "#1E293B" }
      : { "sky-color": "#8DBCF0", "horizon-color": "#E8F0FA", "fog-color": "#E8F0FA" },
    layers: [
      ...groundLayers(palette),
      ...wayLayers(palette, layers.difficulty, vehicle),
      ...labelLayers(palette, language, units, layers.pois),
    ].filter(({ id }) => !hidden.includes(id)),
  };
}
