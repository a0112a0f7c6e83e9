import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Language, Units } from "../contract/settings";
import { METRES_PER_FOOT } from "../geo/units";
import { FIRST_CONTOUR_ZOOM } from "./contours";
import { byClass, byZoom, classIs, drawn, labelled } from "./layerKit";
import { type Palette, TOPO_DAY, TOPO_NIGHT } from "./palettes";

/** All that changes how a tile looks. */
export interface MapOptions {
  night: boolean;
  language: Language;
  units: Units;
}

const ROUND = { "line-cap": "round", "line-join": "round" } as const;

export function paletteOf({ night }: MapOptions): Palette {
  return night ? TOPO_NIGHT : TOPO_DAY;
}

function groundLayers(palette: Palette): LayerSpecification[] {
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
      type: "hillshade",
      source: "heights",
      paint: { "hillshade-exaggeration": byZoom({ 12: palette.shade, 17: palette.shade * 0.55 }) },
    },
    {
      ...drawn("contour", "contour", FIRST_CONTOUR_ZOOM + 1),
      type: "line",
      paint: { "line-color": ifMajor(palette.majorContour, palette.contour), "line-width": ifMajor(0.9, 0.5) },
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
    {
      ...drawn("reserve", "protected", 9),
      type: "line",
      paint: { "line-color": palette.reserve, "line-width": byZoom({ 9: 1.5, 15: 5 }) },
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

function wayLayers(palette: Palette): LayerSpecification[] {
  const widths = (main: number, secondary: number, minor: number, edge: number): ExpressionSpecification =>
    byClass(
      { motorway: main + edge, primary: main + edge, secondary: secondary + edge, minor: minor + edge },
      minor * 0.6 + edge,
    );
  const roadWidth = (edge: number): ExpressionSpecification =>
    byZoom({
      7: widths(0.7, 0.4, 0.3, edge / 2),
      11: widths(1.4, 1.1, 0.6, edge * 0.7),
      14: widths(2.6, 2.3, 1.7, edge),
      18: widths(10, 9, 7, edge * 1.6),
    });
  const trackWidth = (edge: number): ExpressionSpecification =>
    byZoom({ 11: 1.4 + edge / 2, 14: 2.6 + edge, 18: 7 + edge * 2 });
  const dash = (...lengths: number[]): ExpressionSpecification => ["literal", lengths];
  const roads = classIs("motorway", "primary", "secondary", "minor", "service");
  const openAir: ExpressionSpecification = ["all", roads, ["!", ["has", "tunnel"]]];
  const mainOnTop = { ...ROUND, "line-sort-key": byClass({ motorway: 4, primary: 3, secondary: 2, minor: 1 }, 0) };
  return [
    {
      ...drawn("path", "way", 13, classIs("path")),
      type: "line",
      paint: { "line-color": palette.path, "line-width": byZoom({ 13: 0.7, 18: 1.8 }), "line-dasharray": [2.5, 2] },
    },
    {
      ...drawn("tunnel", "way", 10, ["all", roads, ["has", "tunnel"]]),
      type: "line",
      paint: { "line-color": palette.building, "line-width": roadWidth(0), "line-dasharray": [1.5, 1] },
    },
    {
      ...drawn("road-casing", "way", 1, openAir),
      type: "line",
      layout: ROUND,
      paint: { "line-color": palette.casing, "line-width": roadWidth(1) },
    },
    {
      ...drawn("track-casing", "way", 11, classIs("track")),
      type: "line",
      layout: ROUND,
      paint: { "line-color": palette.trackCasing, "line-width": trackWidth(2) },
    },
    {
      ...drawn("track", "way", 11, classIs("track")),
      type: "line",
      paint: {
        "line-color": palette.track,
        "line-width": trackWidth(0),
        "line-dasharray": [
          "match",
          ["get", "difficulty"],
          1,
          dash(1, 0),
          2,
          dash(6, 0.8),
          3,
          dash(3, 0.9),
          4,
          dash(1.6, 0.9),
          5,
          dash(0.8, 0.8),
          dash(4, 0.8, 0.9, 0.8),
        ],
      },
    },
    {
      ...drawn("road", "way", 1, openAir),
      type: "line",
      layout: mainOnTop,
      paint: { "line-color": byClass(palette.road, palette.road.minor), "line-width": roadWidth(0) },
    },
  ];
}

/** The later a layer, the more its labels matter. */
function labelLayers(palette: Palette, { language, units }: MapOptions): LayerSpecification[] {
  const name: ExpressionSpecification = ["coalesce", ["get", `name:${language}`], ["get", "name"]];
  const height: ExpressionSpecification = ["round", ["/", ["get", "ele"], units === "metric" ? 1 : METRES_PER_FOOT]];
  const alongLine = { "symbol-placement": "line", "text-size": 10.5, "symbol-spacing": 160 } as const;
  const settlement = (kind: string, fromZoom: number, size: number, face: "regular" | "bold"): LayerSpecification =>
    labelled(drawn(kind, "point", fromZoom, classIs(kind)), palette, palette.text, face, {
      "text-field": name,
      "text-size": byZoom({ 8: size - 2, 15: size + 2 }),
      "symbol-sort-key": ["-", 0, ["coalesce", ["get", "population"], 0]],
    });
  return [
    labelled(drawn("contour-height", "contour", 13, ["get", "major"]), palette, palette.contourText, "italic", {
      ...alongLine,
      "text-field": ["to-string", ["get", "ele"]],
      "text-size": 9.5,
      "symbol-spacing": 360,
    }),
    labelled(drawn("waterway-name", "waterway", 14, ["has", "name"]), palette, palette.waterText, "italic", alongLine),
    labelled(drawn("way-name", "way", 15, ["has", "name"]), palette, palette.text, "regular", alongLine),
    labelled(drawn("lake", "point", 14, classIs("lake")), palette, palette.waterText, "italic", { "text-size": 10.5 }),
    labelled(drawn("pass", "point", 14, classIs("pass")), palette, palette.peakText, "italic", { "text-size": 10 }),
    {
      ...drawn("obstacle", "point", 14, classIs("gate", "ford")),
      type: "symbol",
      layout: { "icon-image": ["get", "class"] },
    },
    settlement("hamlet", 13, 10.5, "regular"),
    labelled(drawn("peak", "point", 11, classIs("peak")), palette, palette.peakText, "italic", {
      "icon-image": palette.peakIcon,
      "text-field": ["concat", name, "\n", ["to-string", height]],
      "text-size": byZoom({ 11: 10, 15: 12 }),
      "text-anchor": "top",
      "text-offset": [0, 0.5],
      "symbol-sort-key": ["-", 0, ["get", "ele"]],
    }),
    settlement("village", 11, 12.5, "bold"),
    settlement("town", 8, 14, "bold"),
    settlement("city", 4, 15, "bold"),
  ];
}

/** The style of both views. The `twotrack:` addresses are for MapLibre; the painter reads the cells itself. */
export function mapStyle(options: MapOptions): StyleSpecification {
  const palette = paletteOf(options);
  return {
    version: 8,
    sources: {
      cells: { type: "vector", tiles: ["twotrack://cells/{z}/{x}/{y}"], maxzoom: 14 },
      contours: { type: "vector", tiles: ["twotrack://contours/{z}/{x}/{y}"], maxzoom: 15 },
      heights: { type: "raster-dem", tiles: ["twotrack://heights/{z}/{x}/{y}"], encoding: "terrarium", maxzoom: 12 },
    },
    layers: [...groundLayers(palette), ...wayLayers(palette), ...labelLayers(palette, options)],
  };
}
