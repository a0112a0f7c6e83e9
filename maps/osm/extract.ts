import { createReadStream } from "node:fs";
import type { TransformCallback } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { Bbox } from "@twotrack/core/geo/bbox";
import { OSMTransform } from "osm-pbf-parser-node";
import { BuildError } from "../buildError";
import { NodeStore } from "./nodeStore";

export interface OsmWay {
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  id: number;
  members: { type: "node" | "way" | "relation"; ref: number; role: string }[];
  tags?: Tags;
}

export interface Header {
  /** What the file says it covers. Its ways may run on outside. */
  bbox: Bbox | null;
  /** When its data was taken, or 0. */
  dated: number;
}

export interface Extract {
  nodes: NodeStore;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

type Item =
  | { type: "node"; id: number; lat: number; lon: number; tags?: Tags }
  | ({ type: "way" } & OsmWay)
  | ({ type: "relation" } & OsmRelation)
  | {
      type: undefined;
      osmosis_replication_timestamp?: number;
      bbox?: { top: number; bottom: number; right: number; left: number } | null;
    };

function reportingTo(done: TransformCallback, work: () => void): void {
  try {
    work();
  } catch (error) {
    done(error as Error);
  }
}

/** The parser throws where a stream must call back, which would end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    reportingTo(done, () => super._transform(chunk, encoding, done));
  }

  override _flush(done: TransformCallback): void {
    reportingTo(done, () => super._flush(done));
  }
}

export async function readExtract(file: string): Promise<Extract & Header> {
  const extract: Extract & Header = { bbox: null, dated: 0, nodes: new NodeStore(), ways: new Map(), relations: [] };
  function take(item: Item): void {
    if (item.type === "node") extract.nodes.add(item);
    else if (item.type === "way") extract.ways.set(item.id, item);
    else if (item.type === "relation") extract.relations.push(item);
    else {
      const { bbox, osmosis_replication_timestamp: seconds = 0 } = item;
      extract.bbox = bbox ? [bbox.top / 1e9, bbox.bottom / 1e9, bbox.right / 1e9, bbox.left / 1e9] : null;
      extract.dated = seconds * 1000;
    }
  }
  try {
    await pipeline(createReadStream(file), new Parser(), async (batches: AsyncIterable<Item[]>) => {
      for await (const batch of batches) batch.forEach(take);
    });
  } catch (cause) {
    throw new BuildError(`${file} is cut short, or is not an OpenStreetMap .osm.pbf file.`, { cause });
  }
  return extract;
}
