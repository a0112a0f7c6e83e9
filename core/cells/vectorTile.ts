import { VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import type { Tile } from "../geo/tiles";
import { getOrMake } from "../work/collections";
import { asDamage } from "./container";
import { geometriesOf, type Part, partsOf } from "./tileGeometry";

export type Properties = Record<string, string | number | boolean>;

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

/** Its geometry is decoded when first drawn, which at some zooms is never. */
class StoredFeature implements TileFeature {
  readonly type: TileFeature["type"];
  readonly properties: Properties;
  private decoded?: Part[];

  constructor(
    stored: VectorTileFeature,
    private readonly geometry: Uint8Array | undefined,
  ) {
    this.type = stored.type;
    this.properties = stored.properties;
  }

  get parts(): Part[] {
    try {
      return (this.decoded ??= partsOf(this.geometry));
    } catch (error) {
      throw asDamage(error);
    }
  }
}

/** A vector tile whose layers are each decoded once, when first drawn. */
export class DecodedTile {
  readonly source: VectorTile;
  private geometries?: Map<string, Uint8Array[]>;
  private readonly layers = new Map<string, TileLayer>();

  constructor(
    readonly tile: Tile,
    private readonly bytes: Uint8Array,
  ) {
    this.source = new VectorTile(new PbfReader(bytes));
  }

  get names(): string[] {
    return Object.keys(this.source.layers);
  }

  layer(name: string): TileLayer | undefined {
    const layer = this.source.layers[name];
    if (!layer) return undefined;
    try {
      const geometries = (this.geometries ??= geometriesOf(this.bytes)).get(name);
      return getOrMake(this.layers, name, () => ({
        tile: this.tile,
        extent: layer.extent,
        features: Array.from(
          { length: layer.length },
          (_, index) => new StoredFeature(layer.feature(index), geometries?.[index]),
        ),
      }));
    } catch (error) {
      throw asDamage(error);
    }
  }
}
