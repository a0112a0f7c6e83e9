import {
  featureFilter,
  type FilterSpecification,
  latest,
  type LayerSpecification,
  normalizePropertyExpression,
  type StylePropertySpecification,
  type StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { Part } from "../cells/tileGeometry";
import type { TileFeature, TileLayer } from "../cells/vectorTile";
import { getOrMake } from "../work/collections";

/** The MapLibre properties that the painter honours, evaluated for one kind of feature at one zoom. */
export interface Look {
  "background-color"?: string;
  "fill-color"?: string;
  "line-color"?: string;
  "line-width"?: number;
  "line-dasharray"?: number[];
  "line-cap"?: "butt" | "round";
  "line-sort-key"?: number;
  "raster-opacity"?: number;
  "symbol-placement"?: "point" | "line";
  "symbol-spacing"?: number;
  "icon-image"?: string;
  "text-font"?: string[];
  "text-size"?: number;
  "text-color"?: string;
  "text-halo-color"?: string;
  "text-halo-width"?: number;
}

export interface Shown {
  feature: TileFeature;
  look: Look;
  parts: Part[];
}

type Styled = Pick<TileFeature, "type" | "properties">;
/** A tree with a level for each property that a rule reads. */
type KnownLooks = { byValue: Map<unknown, KnownLooks>; look?: Look | null };
type Evaluator = (zoom: number, feature: Styled) => unknown;

/** MapLibre counts zoom in tiles twice as wide as the map's, so its number for the same view is one less. */
export function styleZoom(zoom: number): number {
  return zoom - 1;
}

function evaluatorsOf(layer: LayerSpecification): Record<string, Evaluator> {
  const reference = latest as unknown as Record<string, Record<string, StylePropertySpecification>>;
  const evaluators: Record<string, Evaluator> = {};
  for (const group of ["layout", "paint"] as const) {
    for (const [name, value] of Object.entries(layer[group] ?? {})) {
      if (typeof value !== "object") {
        evaluators[name] = () => value;
        continue;
      }
      const specification = reference[`${group}_${layer.type}`][name];
      let expression: ReturnType<typeof normalizePropertyExpression> | undefined;
      const isText = ["color", "formatted", "resolvedImage"].includes(specification.type);
      evaluators[name] = (zoom, feature) => {
        expression ??= normalizePropertyExpression(value, name, specification);
        const result: unknown = expression.evaluate({ zoom: styleZoom(zoom) }, feature);
        return isText ? String(result ?? "") : result;
      };
    }
  }
  return evaluators;
}

/** One layer of a MapLibre style. Without a JIT, evaluating it for every feature would be most of the painter's time. */
export class Rule {
  readonly id: string;
  readonly type: LayerSpecification["type"];
  readonly sourceLayer: string;
  private readonly filter: ReturnType<typeof featureFilter>;
  private readonly shared: [string, Evaluator][];
  private readonly textField?: Evaluator;
  private readonly sortKey?: Evaluator;
  private readonly reads: { name: string; presenceOnly: boolean }[];
  private readonly looks: KnownLooks[] = [];
  private readonly styledLayers = new WeakMap<TileLayer, { zoom: number; shown: Shown[] }>();
  private readonly distinctLooks = new Map<string, Look>();

  constructor(private readonly layer: LayerSpecification) {
    const { filter, "source-layer": sourceLayer = "" } = layer as {
      filter?: FilterSpecification;
      "source-layer"?: string;
    };
    const { "text-field": textField, "symbol-sort-key": sortKey, ...shared } = evaluatorsOf(layer);
    this.id = layer.id;
    this.type = layer.type;
    this.sourceLayer = sourceLayer;
    this.filter = featureFilter(filter, layer.id);
    this.shared = Object.entries(shared);
    this.textField = textField;
    this.sortKey = sortKey;
    const sharedSource = JSON.stringify([
      filter,
      layer.paint,
      { ...layer.layout, "text-field": null, "symbol-sort-key": null },
    ]);
    const lookups = [...new Set(sharedSource.match(/\["(?:get|has)","[^"]+"\]/g))].map(
      (text) => JSON.parse(text) as string[],
    );
    this.reads = lookups.map(([operator, name]) => ({ name, presenceOnly: operator === "has" }));
  }

  showsAt(zoom: number): boolean {
    const { minzoom = -1, maxzoom = Infinity } = this.layer;
    return styleZoom(zoom) >= minzoom && styleZoom(zoom) < maxzoom;
  }

  /** Features that look alike get the same object. Null when the rule leaves the feature out. */
  lookOf(zoom: number, feature: Styled = { type: 0, properties: {} }): Look | null {
    const { reads } = this;
    let known = (this.looks[zoom] ??= { byValue: new Map() });
    for (let at = 0; at < reads.length; at++) {
      const value = feature.properties[reads[at].name];
      const key = reads[at].presenceOnly ? value !== undefined : value;
      let next = known.byValue.get(key);
      if (!next) known.byValue.set(key, (next = { byValue: new Map() }));
      known = next;
    }
    return known.look === undefined ? (known.look = this.evaluate(zoom, feature)) : known.look;
  }

  /** What the rule draws of a layer, which is the same for all the tiles that are painted from it. */
  styled(layer: TileLayer, zoom: number): Shown[] {
    const known = this.styledLayers.get(layer);
    if (known?.zoom === zoom) return known.shown;
    const shown: Shown[] = [];
    for (const feature of layer.features) {
      const look = this.lookOf(zoom, feature);
      if (look) shown.push({ feature, look, parts: feature.parts });
    }
    this.styledLayers.set(layer, { zoom, shown });
    return shown;
  }

  textOf(zoom: number, feature: Styled): string {
    return (this.textField?.(zoom, feature) ?? "") as string;
  }

  /** The lower, the more important. */
  rankOf(zoom: number, feature: Styled): number {
    return (this.sortKey?.(zoom, feature) ?? 0) as number;
  }

  private evaluate(zoom: number, feature: Styled): Look | null {
    if (!this.filter.filter({ zoom: styleZoom(zoom) }, feature)) return null;
    const look: Look = Object.fromEntries(this.shared.map(([name, evaluate]) => [name, evaluate(zoom, feature)]));
    return getOrMake(this.distinctLooks, JSON.stringify(look), () => look);
  }
}

export function rulesOf(style: StyleSpecification): Rule[] {
  return style.layers.map((layer) => new Rule(layer));
}
