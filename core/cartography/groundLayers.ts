import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { CELL_ZOOM } from "../cells/sheets";
import { FIRST_CONTOUR_ZOOM } from "./contours";
import { byClass, byZoom, drawn, ROUND } from "./layerKit";
import type { Palette } from "./palettes";

export function groundLayers(palette: Palette): LayerSpecification[] {
  const ifMajor = (major: string | number, minor: string | number): ExpressionSpecification => [
    "case",
    ["get", "major"],
    major,
    minor,
  ];
  return [
    { id: "blank", type: "background", paint: { "background-color": palette.blank } },
    { ...drawn("land", "land"), type: "fill", paint: { "fill-color": palette.land } },
    { ...drawn("cover", "cover"), type: "fill", paint: { "fill-color": byClass(palette.cover, palette.land) } },
    {
      id: "shade",
      type: "raster",
      source: "shade",
      paint: { "raster-opacity": byZoom({ 12: palette.shade, 17: palette.shade * 0.75 }) },
    },
    {
      ...drawn("contour", "contour", FIRST_CONTOUR_ZOOM + 1),
      type: "line",
      paint: {
        "line-color": ifMajor(palette.majorContour, palette.contour),
        "line-width": byZoom({ 14: ifMajor(0.9, 0.5), 17: ifMajor(1.7, 1.1) }),
      },
    },
    {
      ...drawn("waterway", "waterway"),
      type: "line",
      layout: ROUND,
      paint: {
        "line-color": palette.waterLine,
        "line-width": byZoom({
          9: byClass({ river: 0.7 }, 0.2),
          13: byClass({ river: 1.8 }, 0.7),
          17: byClass({ river: 6 }, 2),
        }),
      },
    },
    { ...drawn("shore", "water", 10), type: "line", paint: { "line-color": palette.waterLine, "line-width": 1.2 } },
    { ...drawn("water", "water"), type: "fill", paint: { "fill-color": palette.water } },
    {
      ...drawn("cliff", "cliff", 14),
      type: "line",
      paint: { "line-color": palette.cliff, "line-width": 3, "line-dasharray": [0.3, 0.7] },
    },
    { ...drawn("building", "building", 14), type: "fill", paint: { "fill-color": palette.building } },
    { id: "satellite", type: "raster", source: "satellite" },
    { ...drawn("reserve-tint", "protected", 8), type: "fill", paint: { "fill-color": palette.reserveTint } },
    {
      // An overview has an area in pieces, cell by cell, and an outline would show the cuts.
      ...drawn("reserve", "protected", CELL_ZOOM),
      type: "line",
      paint: { "line-color": palette.reserve, "line-width": byZoom({ 8: 1, 15: 4 }) },
    },
    {
      ...drawn("border", "border"),
      type: "line",
      paint: {
        "line-color": palette.border,
        "line-width": byZoom({ 5: 1, 14: 2.5 }),
        "line-dasharray": [4, 1.5, 1, 1.5],
      },
    },
  ];
}
