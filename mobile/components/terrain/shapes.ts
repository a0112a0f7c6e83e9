import type { LatLon } from "@twotrack/core/geo/point";
import type { LayerSpecification } from "maplibre-gl";
import type { MapLine, MapPolygon } from "../../device/types/flatMap";

export const SHAPES = "shapes";

/** A line lies on the ground, so the tilt takes about half the width of one that runs across the view. */
const WIDENING = 1.8;

const LINE = {
  type: "line",
  source: SHAPES,
  layout: { "line-cap": "round", "line-join": "round" },
  paint: { "line-color": ["get", "color"], "line-width": ["*", WIDENING, ["get", "width"]] },
} satisfies Omit<LayerSpecification & { type: "line" }, "id">;

export const SHAPE_LAYERS: LayerSpecification[] = [
  { id: "shape-fill", type: "fill", source: SHAPES, filter: ["has", "fill"], paint: { "fill-color": ["get", "fill"] } },
  { ...LINE, id: "shape-line", filter: ["!", ["has", "dash"]] },
  {
    ...LINE,
    id: "shape-dashes",
    filter: ["has", "dash"],
    layout: { "line-join": "round" },
    paint: { ...LINE.paint, "line-dasharray": ["array", "number", ["get", "dash"]] },
  },
];

function positions(points: readonly LatLon[]): number[][] {
  return points.map(({ lat, lon }) => [lon, lat]);
}

/** As text, which the page can tell from the last without a walk over every point. */
export function shapesText(lines: MapLine[], polygons: MapPolygon[]): string {
  const features = [
    ...polygons.map(({ points, fill, outline }) => ({
      geometry: { type: "Polygon", coordinates: [positions([...points, ...points.slice(0, 1)])] },
      properties: { fill, color: outline, width: 2 },
    })),
    ...lines.map(({ points, color, width, dash }) => ({
      geometry: { type: "LineString", coordinates: positions(points) },
      properties: { color, width, dash },
    })),
  ];
  return JSON.stringify({
    type: "FeatureCollection",
    features: features.map((shape) => ({ type: "Feature", ...shape })),
  });
}
