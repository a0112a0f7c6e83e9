import type { LatLon } from "@twotrack/core/geo/point";
import { getOrMake } from "@twotrack/core/work/collections";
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

/** A fix changes one short line, so the others are not written out again. */
const written = new WeakMap<readonly LatLon[], string>();

function positionsText(points: readonly LatLon[]): string {
  return getOrMake(written, points, () => JSON.stringify(points.map(({ lat, lon }) => [lon, lat])));
}

function featureText(type: "Polygon" | "LineString", coordinates: string, properties: object): string {
  const geometry = `{"type":"${type}","coordinates":${coordinates}}`;
  return `{"type":"Feature","geometry":${geometry},"properties":${JSON.stringify(properties)}}`;
}

/** As text, which the page can tell from the last without a walk over every point. */
export function shapesText(lines: MapLine[], polygons: MapPolygon[]): string {
  const features = [
    ...polygons.map(({ points, fill, outline }) =>
      featureText("Polygon", `[${positionsText([...points, ...points.slice(0, 1)])}]`, {
        fill,
        color: outline,
        width: 2,
      }),
    ),
    ...lines.map(({ points, color, width, dash }) =>
      featureText("LineString", positionsText(points), { color, width, dash }),
    ),
  ];
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}
