import { VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import type { Tile, Xy } from "../geo/tiles";
import { getOrMake } from "../work/collections";

export type Properties = Record<string, string | number | boolean>;

/** A ring, a line or a point, with its box. */
export interface Part {
  points: Xy[];
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TileFeature {
  /** 1 for points, 2 for lines, 3 for polygons. */
  type: 0 | 1 | 2 | 3;
  properties: Properties;
  parts: Part[];
}

export interface TileLayer {
  /** The tile that the coordinates count in, from 0 to `extent`. */
  tile: Tile;
  extent: number;
  features: TileFeature[];
}

export function partOf(points: Xy[]): Part {
  let { x: left, y: top } = points[0];
  let right = left;
  let bottom = top;
  for (let i = 1; i < points.length; i++) {
    const { x, y } = points[i];
    if (x < left) left = x;
    else if (x > right) right = x;
    if (y < top) top = y;
    else if (y > bottom) bottom = y;
  }
  return { points, left, top, right, bottom };
}

/** Its geometry is decoded when first drawn, which at some zooms is never. */
class StoredFeature implements TileFeature {
  readonly type: TileFeature["type"];
  readonly properties: Properties;
  private decoded?: Part[];

  constructor(private readonly stored: VectorTileFeature) {
    this.type = stored.type;
    this.properties = stored.properties;
  }

  get parts(): Part[] {
    return (this.decoded ??= this.stored.loadGeometry().map(partOf));
  }
}

/** A vector tile whose layers are each decoded once, when first drawn. */
export class DecodedTile {
  readonly source: VectorTile;
  private readonly layers = new Map<string, TileLayer>();

  constructor(
    readonly tile: Tile,
    bytes: Uint8Array,
  ) {
    this.source = new VectorTile(new PbfReader(bytes));
  }

  get names(): string[] {
    return Object.keys(this.source.layers);
  }

  layer(name: string): TileLayer | undefined {
    const layer = this.source.layers[name];
    if (!layer) return undefined;
    return getOrMake(this.layers, name, () => ({
      tile: this.tile,
      extent: layer.extent,
      features: Array.from({ length: layer.length }, (_, index) => new StoredFeature(layer.feature(index))),
    }));
  }
}
