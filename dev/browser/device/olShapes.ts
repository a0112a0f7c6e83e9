import type { LatLon } from "@twotrack/core/geo/point";
import { getOrMake } from "@twotrack/core/work/collections";
import type { FlatMapProps, MapLine, MapPolygon } from "@twotrack/mobile/device/types/flatMap";
import Feature from "ol/Feature";
import LineString from "ol/geom/LineString";
import Polygon from "ol/geom/Polygon";
import VectorLayer from "ol/layer/Vector";
import VectorSource from "ol/source/Vector";
import { Fill, Stroke, Style } from "ol/style";
import { project } from "./projection";

type Shape = MapLine | MapPolygon;

function geometryOf({ points, ...look }: Shape): Polygon | LineString {
  return "fill" in look ? new Polygon([[...points, points[0]].map(project)]) : new LineString(points.map(project));
}

function styleOf(shape: Shape, zIndex: number): Style {
  if ("fill" in shape)
    return new Style({ fill: new Fill({ color: shape.fill }), stroke: new Stroke({ color: shape.outline, width: 2 }) });
  const { color, width, dash } = shape;
  return new Style({
    zIndex,
    stroke: new Stroke({
      color,
      width,
      lineDash: dash?.map((widths) => widths * width),
      lineCap: dash ? "butt" : "round",
    }),
  });
}

/** The lines and polygons. As on a phone, one is built again only when its points have changed. */
export class OlShapes {
  private readonly source = new VectorSource({ wrapX: false });
  readonly layer = new VectorLayer({
    className: "shapes",
    source: this.source,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
  });
  private readonly shown = new Map<string, { feature: Feature; points?: readonly LatLon[] }>();

  show({ polygons, lines }: FlatMapProps): void {
    const gone = new Map(this.shown);
    [...polygons, ...lines].forEach((shape, index) => {
      const key = `${"fill" in shape} ${shape.id}`;
      const drawn = getOrMake(this.shown, key, () => ({ feature: new Feature() }));
      if (drawn.points !== shape.points) drawn.feature.setGeometry(geometryOf(shape));
      drawn.points = shape.points;
      drawn.feature.setStyle(styleOf(shape, index + 1));
      if (!gone.delete(key)) this.source.addFeature(drawn.feature);
    });
    for (const [key, { feature }] of gone) {
      this.source.removeFeature(feature);
      this.shown.delete(key);
    }
  }
}
