import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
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

export interface Extract {
  /** What the file says it covers. Its ways may run on outside. */
  bbox: Bbox | null;
  nodes: NodeStore;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

type Item =
  | { type: "node"; id: number; lat: number; lon: number; tags?: Tags }
  | ({ type: "way" } & OsmWay)
  | ({ type: "relation" } & OsmRelation)
  | { type: undefined; bbox?: { top: number; bottom: number; right: number; left: number } | null };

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

export async function readExtract(file: string): Promise<Extract> {
  if (!(await stat(file).catch(() => null))?.isFile()) throw new BuildError(`There is no file at ${file}.`);
  const extract: Extract = { bbox: null, nodes: new NodeStore(), ways: new Map(), relations: [] };
  function take(item: Item): void {
    if (item.type === "node") extract.nodes.add(item);
    else if (item.type === "way") extract.ways.set(item.id, item);
    else if (item.type === "relation") extract.relations.push(item);
    else if (item.bbox)
      extract.bbox = [item.bbox.top / 1e9, item.bbox.bottom / 1e9, item.bbox.right / 1e9, item.bbox.left / 1e9];
  }
  try {
    await pipeline(createReadStream(file), new Parser(), async (batches: AsyncIterable<Item[]>) => {
      for await (const batch of batches) batch.forEach(take);
    });
  } catch (cause) {
    throw new BuildError(`${file} is cut short, or is not an OpenStreetMap .osm.pbf file.`, { cause });
  }
  if (extract.ways.size === 0) throw new BuildError(`${file} holds no ways: it is empty or cut short.`);
  return extract;
}
