import type { Tags } from "@twotrack/core/cells/graphFormat";
import { PbfReader } from "pbf";
import { readSigned } from "./deltas";
import type { Extract, Header } from "./extract";

/**
 * The blocks of an `.osm.pbf` file, by the field numbers of osmformat.proto. The published parsers make an object of
 * every node and decode its author too, which takes twice as long as reading straight into columns.
 */

const [NODE, DENSE_NODES, WAY, RELATION] = [1, 2, 3, 4];
const MEMBER_TYPES = ["node", "way", "relation"] as const;

interface Block {
  texts: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** Calls `take` for each field. One that it does not read is skipped. */
export function eachField(bytes: Uint8Array, take: (field: number, pbf: PbfReader) => void): void {
  new PbfReader(bytes).readFields((field, _, pbf) => take(field, pbf), null);
}

const SLAB_LENGTH = 2 ** 17;
const NONE = new Float64Array(0);
/** Lists are cut from slabs, which the garbage collector need not copy. */
let slab = NONE;
let slabEnd = 0;

/** Adds up a list of differences. */
function readSummed(pbf: PbfReader): Float64Array {
  const end = pbf.readPackedEnd();
  if (end > pbf.length) throw new RangeError("A list runs past its block");
  if (slabEnd + end - pbf.pos > slab.length) {
    slab = new Float64Array(Math.max(SLAB_LENGTH, end - pbf.pos));
    slabEnd = 0;
  }
  const sums = slab;
  let at = slabEnd;
  for (let sum = 0; pbf.pos < end;) sums[at++] = sum += readSigned(pbf);
  return sums.subarray(slabEnd, (slabEnd = at));
}

function addNode(
  { granularity, latOffset, lonOffset }: Block,
  { nodes }: Extract,
  id: number,
  lat: number,
  lon: number,
  tags?: Tags,
): void {
  nodes.add(id, (latOffset + granularity * lat) / 1e9, (lonOffset + granularity * lon) / 1e9, tags);
}

function readDenseTags(pairs: PbfReader, texts: string[]): Tags | undefined {
  let tags: Record<string, string> | undefined;
  for (let key = pairs.readVarint(); key > 0; key = pairs.readVarint())
    (tags ??= {})[texts[key]] = texts[pairs.readVarint()];
  return tags;
}

function readDenseNodes(bytes: Uint8Array, block: Block, extract: Extract): void {
  const columns: PbfReader[] = [];
  eachField(bytes, (field, pbf) => (columns[field] = new PbfReader(pbf.readBytes())));
  const { 1: ids, 8: lats, 9: lons, 10: pairs } = columns;
  for (let id = 0, lat = 0, lon = 0; ids && ids.pos < ids.length;) {
    const tags = pairs && readDenseTags(pairs, block.texts);
    addNode(block, extract, (id += readSigned(ids)), (lat += readSigned(lats)), (lon += readSigned(lons)), tags);
  }
}

/** A node, a way or a relation. They share the numbers of their fields, if not the meanings. */
interface Element {
  kind: number;
  id: number;
  keys: number[];
  values: number[];
  /** A node's latitude, or a way's nodes. */
  first: Float64Array;
  /** A node's longitude, or a relation's members. */
  second: Float64Array;
  roles: number[];
  types: number[];
}

function readElementField(field: number, element: Element, pbf: PbfReader): void {
  if (field === 1) element.id = element.kind === NODE ? readSigned(pbf) : pbf.readVarint(true);
  else if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
  else if (field === 8 && element.kind === RELATION) pbf.readPackedVarint(element.roles);
  else if (field === 8) element.first = readSummed(pbf);
  else if (field === 9) element.second = readSummed(pbf);
  else if (field === 10) pbf.readPackedVarint(element.types);
}

function readElement(kind: number, pbf: PbfReader, block: Block, extract: Extract): void {
  const { texts } = block;
  const blank: Element = { kind, id: 0, keys: [], values: [], first: NONE, second: NONE, roles: [], types: [] };
  const { id, keys, values, first, second, roles, types } = pbf.readMessage(readElementField, blank);
  let tags: Record<string, string> | undefined;
  for (let i = 0; i < keys.length; i++) (tags ??= {})[texts[keys[i]]] = texts[values[i]];
  if (kind === NODE) return addNode(block, extract, id, first[0], second[0], tags);
  if (kind === WAY) return void extract.ways.set(id, { id, refs: first, tags });
  const members = types.map((type, i) => ({ type: MEMBER_TYPES[type], ref: second[i], role: texts[roles[i]] }));
  extract.relations.push({ id, members, tags });
}

export function readDataBlock(bytes: Uint8Array, extract: Extract): void {
  const block: Block = { texts: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  eachField(bytes, (field, pbf) => {
    if (field === 1) eachField(pbf.readBytes(), (_, table) => block.texts.push(table.readString()));
    else if (field === 2) block.groups.push(pbf.readBytes());
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lonOffset = pbf.readVarint(true);
  });
  for (const group of block.groups) {
    eachField(group, (kind, pbf) => {
      if (kind === DENSE_NODES) readDenseNodes(pbf.readBytes(), block, extract);
      else if (kind <= RELATION) readElement(kind, pbf, block, extract);
    });
  }
}

/** `features` are those that a reader must know. */
export function readHeaderBlock(bytes: Uint8Array): Header & { features: string[] } {
  const sides: number[] = [];
  const features: string[] = [];
  let dated = 0;
  eachField(bytes, (field, pbf) => {
    if (field === 1) eachField(pbf.readBytes(), (side, box) => (sides[side] = box.readSVarint() / 1e9));
    else if (field === 4) features.push(pbf.readString());
    else if (field === 32) dated = pbf.readVarint() * 1000;
  });
  const [, west, east, north, south] = sides;
  return { bbox: sides.length > 0 ? [north, south, east, west] : null, dated, features };
}
