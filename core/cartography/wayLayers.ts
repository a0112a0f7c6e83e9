import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { VehicleKind } from "../contract/vehicle";
import { byClass, byZoom, classIs, drawn, ROUND } from "./layerKit";
import type { Palette } from "./palettes";
import { type CLOSURE_MARKS, closureBeads, TRAIL_MARKS, type TrailMark } from "./trailMarks";

function byDifficulty(value: (mark: TrailMark) => string | ExpressionSpecification): ExpressionSpecification {
  const [unrated, ...rated] = TRAIL_MARKS;
  const steps = rated.flatMap((mark, index) => [index + 1, value(mark)]);
  return ["match", ["get", "difficulty"], ...steps, value(unrated)] as unknown as ExpressionSpecification;
}

/** `graded` colours the tracks by their difficulty, and marks those that are closed to the vehicle. */
export function wayLayers(palette: Palette, graded: boolean, vehicle: VehicleKind): LayerSpecification[] {
  const bold = palette.roadWeight;
  const track = graded ? 1.15 : palette.trackWeight;
  const widths = (main: number, secondary: number, minor: number, edge: number): ExpressionSpecification =>
    byClass(
      {
        motorway: main * bold + edge,
        primary: main * bold + edge,
        secondary: secondary * bold + edge,
        minor: minor * bold + edge,
      },
      minor * bold * 0.6 + edge,
    );
  const roadWidth = (edge: number): ExpressionSpecification =>
    byZoom({
      7: widths(0.7, 0.4, 0.3, edge / 2),
      11: widths(1.7, 1, 0.5, edge * 0.8),
      14: widths(2.9, 2.1, 1.5, edge),
      18: widths(11, 10, 8, edge * 1.8),
    });
  const trackWidth = (edge: number): ExpressionSpecification =>
    byZoom({ 11: 1.4 * track + edge / 2, 14: 2.6 * track + edge, 18: 7 * track + edge * 2 });
  const barred = (id: keyof typeof CLOSURE_MARKS): LayerSpecification[] =>
    closureBeads(id).map(({ color, size, dash }, index) => ({
      ...drawn(`${id}-${index}`, "way", 12, ["in", vehicle, ["coalesce", ["get", id], ""]]),
      type: "line",
      layout: ROUND,
      paint: { "line-color": color, "line-width": byZoom({ 12: 5.5 * size, 18: 14 * size }), "line-dasharray": dash },
    }));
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
        "line-color": graded ? byDifficulty(({ day, night }) => (palette.dark ? night : day)) : palette.track,
        "line-width": trackWidth(0),
        "line-dasharray": byDifficulty(({ dash }) => ["literal", dash]),
      },
    },
    {
      ...drawn("road", "way", 1, openAir),
      type: "line",
      layout: mainOnTop,
      paint: { "line-color": byClass(palette.road, palette.road.minor), "line-width": roadWidth(0) },
    },
    ...(graded ? [...barred("seasonal"), ...barred("closed")] : []),
  ];
}
