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
/** The format's own limit. */
const LARGEST_BLOCK_BYTES = 32 * 2 ** 20;
/** Small, so that a part's objects are gone before the garbage collector would copy them. */
const PART_BYTES = 250_000;

/** Some whole blocks of a file. */
export interface Part {
  file: string;
  bytes: Uint8Array;
}

function* blocksIn(bytes: Uint8Array): Generator<{ type: string; blob: Uint8Array; end: number }> {
  let offset = 0;
  function next(length: number): Uint8Array {
    if (offset + length > bytes.length) throw new RangeError("The file ends inside a block");
    return bytes.subarray(offset, (offset += length));
  }
  while (offset < bytes.length) {
    let [type, size] = ["", 0];
    eachField(next(Buffer.from(next(4)).readUInt32BE()), (field, pbf) => {
      if (field === 1) type = pbf.readString();
      else if (field === 3) size = pbf.readVarint();
    });
    yield { type, blob: next(size), end: offset };
  }
}

function contentOf(blob: Uint8Array): Uint8Array {
  let content: Uint8Array | undefined;
  eachField(blob, (field, pbf) => {
    if (field === 1) content = pbf.readBytes();
    else if (field === 3) content = inflateSync(pbf.readBytes(), { maxOutputLength: LARGEST_BLOCK_BYTES });
  });
  if (!content) throw new RangeError("A block is neither plain nor zlib");
  return content;
}

function reading(file: string, read: () => void): void {
  try {
    read();
  } catch (cause) {
    if (cause instanceof BuildError) throw cause;
    throw new BuildError(`${file} is cut short, or is not an OpenStreetMap .osm.pbf file.`, { cause });
  }
}

function headerOf(file: string, content: Uint8Array): Header {
  const { features, ...header } = readHeaderBlock(content);
  const unknown = features.find((feature) => !KNOWN_FEATURES.includes(feature));
  if (unknown) throw new BuildError(`${file} holds ${unknown}, which the builder can't read. Take a plain extract.`);
  return header;
}

/** Each can be read by itself. */
export function partsOf({ file, bytes }: Part): Part[] {
  const parts: Part[] = [];
  let start = 0;
  reading(file, () => {
    for (const { end } of blocksIn(bytes))
      if (end - start >= PART_BYTES || end === bytes.length)
        parts.push({ file, bytes: bytes.subarray(start, (start = end)) });
  });
  return parts;
}

export function readExtract({ file, bytes }: Part): Extract & { header?: Header } {
  const extract: Extract = { nodes: new NodeStore(), ways: new Map(), relations: [] };
  let header: Header | undefined;
  reading(file, () => {
    for (const { type, blob } of blocksIn(bytes)) {
      const content = contentOf(blob);
      if (type === "OSMHeader") header = headerOf(file, content);
      else if (type === "OSMData") readDataBlock(content, extract);
    }
  });
  return { ...extract, header };
}
