import type { LatLon } from "@twotrack/core/geo/point";
import { getOrMake } from "@twotrack/core/work/collections";
import type { FlatMapProps, MapLine, MapPolygon } from "@twotrack/mobile/device/types/flatMap";
import Layer from "ol/layer/Layer";
import { project } from "./projection";

type Shape = MapLine | MapPolygon;

/** A path counts steps from its own first point, since SVG keeps too few digits for the whole world. */
interface Outline {
  origin: number[];
  steps: string[];
}

const STEPS_PER_METRE = 20;
/** The browser skips the pieces that are off the screen, but strokes all of one that is on it. */
const PIECE_POINTS = 60;

function element(name: string): SVGElement {
  return document.createElementNS("http://www.w3.org/2000/svg", name);
}

function onScreen(points: number): string {
  return `calc(var(--steps) * ${points}px)`;
}

function styleOf(shape: Shape): Partial<CSSStyleDeclaration> {
  if ("fill" in shape) return { fill: shape.fill, stroke: shape.outline, strokeWidth: onScreen(2) };
  const { color, width, dash } = shape;
  return {
    fill: "none",
    stroke: color,
    strokeWidth: onScreen(width),
    strokeLinecap: dash ? "butt" : "round",
    strokeDasharray: dash?.map((widths) => onScreen(widths * width)).join() ?? "none",
  };
}

function outlineOf(points: readonly LatLon[]): Outline {
  const places = points.map(project);
  const [left, top] = places[0] ?? [0, 0];
  const steps = places.map(
    ([x, y]) => `${Math.round(STEPS_PER_METRE * (x - left))} ${Math.round(STEPS_PER_METRE * (y - top))}`,
  );
  return { origin: [left, top], steps };
}

function pathsOf({ steps }: Outline, closed: boolean): string {
  if (closed) return steps.length > 0 ? `<path d="M${steps.join("L")}Z"/>` : "";
  let paths = "";
  for (let first = 0; first < steps.length - 1; first += PIECE_POINTS)
    paths += `<path d="M${steps.slice(first, first + PIECE_POINTS + 1).join("L")}"/>`;
  return paths;
}

/**
 * The lines and polygons, as SVG. The browser paints that on other threads than the app's, as a phone's map does, where
 * OpenLayers' own vector layer would paint on the app's.
 */
export class OlShapes {
  private readonly svg = element("svg");
  private readonly shown = new Map<string, { group: SVGElement; outline?: Outline }>();
  /** A line and its casing share one. */
  private readonly outlines = new WeakMap<readonly LatLon[], Outline>();
  readonly layer: Layer;

  constructor() {
    const frame = Object.assign(document.createElement("div"), { ariaHidden: "true" });
    frame.append(this.svg);
    this.svg.style.cssText =
      "position: absolute; width: 100%; height: 100%; stroke-linejoin: round; pointer-events: none";
    this.layer = new Layer({
      render: ({ coordinateToPixelTransform, viewState }) => {
        this.svg.style.setProperty("--steps", String(viewState.resolution * STEPS_PER_METRE));
        const toPixels = new DOMMatrix(coordinateToPixelTransform);
        for (const { group, outline } of this.shown.values())
          group.setAttribute(
            "transform",
            String(toPixels.translate(...(outline?.origin ?? [])).scale(1 / STEPS_PER_METRE)),
          );
        return frame;
      },
    });
  }

  show({ polygons, lines }: FlatMapProps): void {
    const gone = new Set(this.shown.keys());
    const groups = [...polygons, ...lines].map((shape) => {
      const key = `${"fill" in shape} ${shape.id}`;
      const drawn = getOrMake(this.shown, key, () => ({ group: element("g") }));
      const outline = getOrMake(this.outlines, shape.points, () => outlineOf(shape.points));
      if (drawn.outline !== outline) drawn.group.innerHTML = pathsOf(outline, "fill" in shape);
      drawn.outline = outline;
      Object.assign(drawn.group.style, styleOf(shape));
      gone.delete(key);
      return drawn.group;
    });
    for (const key of gone) this.shown.delete(key);
    if (gone.size > 0 || groups.some((group, index) => group !== this.svg.children[index]))
      this.svg.replaceChildren(...groups);
    this.layer.changed();
  }
}
