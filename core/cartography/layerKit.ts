import type {
  ExpressionSpecification,
  FilterSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { Font } from "./canvas";
import { FONT_FAMILIES } from "./canvas2d";
import type { Palette } from "./palettes";
import { styleZoom } from "./rules";

/** Shorthand for MapLibre layers. Every zoom given here is the map's own, not MapLibre's. */

type Value = number | string | ExpressionSpecification;

interface Sourced {
  id: string;
  source: string;
  "source-layer": string;
  minzoom: number;
  filter: FilterSpecification;
}

export const ROUND = { "line-cap": "round", "line-join": "round" } as const;

export function drawn(
  id: string,
  sourceLayer: string,
  fromZoom: number = 1,
  filter: FilterSpecification = true,
): Sourced {
  const source = sourceLayer === "contour" ? "contours" : "cells";
  return { id, source, "source-layer": sourceLayer, minzoom: styleZoom(fromZoom), filter };
}

export function byZoom(stops: Record<number, Value>): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [styleZoom(Number(zoom)), value]);
  return ["interpolate", ["exponential", 1.3], ["zoom"], ...pairs] as ExpressionSpecification;
}

export function byClass(values: Record<string, Value>, otherwise: Value): ExpressionSpecification {
  return ["match", ["get", "class"], ...Object.entries(values).flat(), otherwise] as unknown as ExpressionSpecification;
}

export function classIs(...classes: string[]): ExpressionSpecification {
  return ["in", ["get", "class"], ["literal", classes]];
}

export function labelled(
  base: Sourced,
  palette: Palette,
  color: string,
  face: Font["face"],
  layout: SymbolLayerSpecification["layout"],
): SymbolLayerSpecification {
  return {
    ...base,
    type: "symbol",
    layout: { "text-field": ["get", "name"], "text-font": [FONT_FAMILIES[face]], ...layout },
    paint: { "text-color": color, "text-halo-color": palette.halo, "text-halo-width": palette.dark ? 1.9 : 1.4 },
  };
}
