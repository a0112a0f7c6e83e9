import { readFile } from "node:fs/promises";
import { inflateSync } from "node:zlib";
import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { Bbox } from "@twotrack/core/geo/bbox";
import { BuildError } from "../buildError";
import { NodeStore } from "./nodeStore";
import { eachField, readDataBlock, readHeaderBlock } from "./pbfBlock";

export interface OsmWay {
  id: number;
  refs: number[] | Float64Array;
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

const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

function* blocksIn(file: Buffer): Generator<{ type: string; content: Uint8Array }> {
  let offset = 0;
  function next(length: number): Buffer {
    if (offset + length > file.length) throw new RangeError("The file ends inside a block");
    return file.subarray(offset, (offset += length));
  }
  while (offset < file.length) {
    let [type, size] = ["", 0];
    eachField(next(next(4).readUInt32BE()), (field, pbf) => {
      if (field === 1) type = pbf.readString();
      else if (field === 3) size = pbf.readVarint();
    });
    let content: Uint8Array | undefined;
    eachField(next(size), (field, pbf) => {
      if (field === 1) content = pbf.readBytes();
      else if (field === 3) content = inflateSync(pbf.readBytes());
    });
    if (!content) throw new RangeError("A block is neither plain nor zlib");
    yield { type, content };
  }
}

function headerOf(file: string, content: Uint8Array): Header {
  const { features, ...header } = readHeaderBlock(content);
  const unknown = features.find((feature) => !KNOWN_FEATURES.includes(feature));
  if (unknown) throw new BuildError(`${file} holds ${unknown}, which the builder can't read. Take a plain extract.`);
  return header;
}

export async function readExtract(file: string): Promise<Extract & Header> {
  const extract: Extract & Header = { bbox: null, dated: 0, nodes: new NodeStore(), ways: new Map(), relations: [] };
  const bytes = await readFile(file);
  try {
    for (const { type, content } of blocksIn(bytes)) {
      if (type === "OSMHeader") Object.assign(extract, headerOf(file, content));
      else if (type === "OSMData") readDataBlock(content, extract);
    }
  } catch (cause) {
    if (cause instanceof BuildError) throw cause;
    throw new BuildError(`${file} is cut short, or is not an OpenStreetMap .osm.pbf file.`, { cause });
  }
  return extract;
}
