import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Poi, Settlement } from "../contract/places";
import type { Language, Units } from "../contract/settings";
import { METRES_PER_FOOT } from "../geo/units";
import { byZoom, classIs, drawn, labelled } from "./layerKit";
import type { Palette } from "./palettes";
import { styleZoom } from "./rules";

export const FIRST_POINT_ZOOM = {
  city: 4,
  town: 8,
  village: 11,
  peak: 11,
  hamlet: 13,
  camping: 12,
  fuel: 12,
  viewpoint: 13,
  water: 13,
};
/** The least important first. */
const POIS_BY_IMPORTANCE: Poi["kind"][] = ["water", "viewpoint", "fuel", "camping"];
const POI_NAME_ZOOM = 15;

/** The later a layer, the more its labels matter. */
export function labelLayers(
  palette: Palette,
  language: Language,
  units: Units,
  pois: Poi["kind"][],
): LayerSpecification[] {
  const name: ExpressionSpecification = ["coalesce", ["get", `name:${language}`], ["get", "name"]];
  const height: ExpressionSpecification = ["round", ["/", ["get", "ele"], units === "metric" ? 1 : METRES_PER_FOOT]];
  const alongLine = {
    "symbol-placement": "line",
    "text-pitch-alignment": "viewport",
    "text-max-angle": 25,
    "text-size": 10.5,
    "symbol-spacing": 160,
  } as const;
  const settlement = (kind: Settlement["kind"], size: number, face: "regular" | "bold"): LayerSpecification =>
    labelled(drawn(kind, "point", FIRST_POINT_ZOOM[kind], classIs(kind)), palette, palette.text, face, {
      "text-field": name,
      "text-size": byZoom({ 8: size - 2, 15: size + 2 }),
      "symbol-sort-key": ["-", 0, ["coalesce", ["get", "population"], 0]],
    });
  const kinds = POIS_BY_IMPORTANCE.filter((kind) => pois.includes(kind));
  return [
    labelled(drawn("contour-height", "contour", 13, ["get", "major"]), palette, palette.contourText, "italic", {
      ...alongLine,
      "text-field": ["to-string", ["get", "ele"]],
      "text-size": 9.5,
      "symbol-spacing": 360,
    }),
    labelled(drawn("waterway-name", "waterway", 14, ["has", "name"]), palette, palette.waterText, "italic", alongLine),
    labelled(drawn("way-name", "way", 14, ["has", "name"]), palette, palette.text, "regular", alongLine),
    labelled(drawn("lake", "point", 14, classIs("lake")), palette, palette.waterText, "italic", { "text-size": 10.5 }),
    labelled(drawn("pass", "point", 14, classIs("pass")), palette, palette.peakText, "italic", { "text-size": 10 }),
    {
      ...drawn("obstacle", "point", 14, classIs("gate", "ford")),
      type: "symbol",
      layout: { "icon-image": ["get", "class"] },
    },
    ...kinds.map((kind): LayerSpecification => ({
      ...drawn(`${kind}-icon`, "point", FIRST_POINT_ZOOM[kind], classIs(kind)),
      maxzoom: styleZoom(POI_NAME_ZOOM),
      type: "symbol",
      layout: { "icon-image": kind },
    })),
    settlement("hamlet", 10.5, "regular"),
    labelled(drawn("peak", "point", FIRST_POINT_ZOOM.peak, classIs("peak")), palette, palette.peakText, "italic", {
      "icon-image": palette.peakIcon,
      "text-field": ["concat", name, "\n", ["to-string", height]],
      "text-size": byZoom({ 11: 10, 15: 12 }),
      "text-anchor": "top",
      "text-offset": [0, 0.5],
      "symbol-sort-key": ["-", 0, ["get", "ele"]],
    }),
    settlement("village", 12.5, "bold"),
    // From close by, the well on the village square matters more than the village's name.
    ...kinds.map((kind) =>
      labelled(drawn(`${kind}-name`, "point", POI_NAME_ZOOM, classIs(kind)), palette, palette.text, "regular", {
        "icon-image": kind,
        "text-size": 10,
        "text-anchor": "top",
        "text-offset": [0, 1.1],
        "text-optional": true,
      }),
    ),
    settlement("town", 14, "bold"),
    settlement("city", 15, "bold"),
  ];
}
