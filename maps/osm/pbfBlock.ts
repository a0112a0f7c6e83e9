import type { Tags } from "@twotrack/core/cells/graphFormat";
import { PbfReader } from "pbf";
import type { Extract, Header, OsmRelation } from "./extract";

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

/** What `readSVarint` gives, without its remainder, which is slow for numbers as large as ids. */
function readSigned(pbf: PbfReader): number {
  const zigzag = pbf.readVarint();
  return zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;
}

const scratch: number[] = [];

/** Adds up a list of differences. The result takes no more room than it needs, as there are millions. */
function readSummed(pbf: PbfReader): number[] {
  const end = pbf.readPackedEnd();
  let count = 0;
  for (let sum = 0; pbf.pos < end;) scratch[count++] = sum += readSigned(pbf);
  return scratch.slice(0, count);
}

function addNode(
  { granularity, latOffset, lonOffset }: Block,
  { nodes }: Extract,
  id: number,
  lat: number,
  lon: number,
  tags?: Tags,
): void {
  nodes.add({ id, lat: (latOffset + granularity * lat) / 1e9, lon: (lonOffset + granularity * lon) / 1e9, tags });
}

function readDenseNodes(bytes: Uint8Array, block: Block, extract: Extract): void {
  const columns: PbfReader[] = [];
  eachField(bytes, (field, pbf) => (columns[field] = new PbfReader(pbf.readBytes())));
  const { 1: ids, 8: lats, 9: lons, 10: pairs } = columns;
  const nextText = (): number => pairs?.readVarint() ?? 0;
  for (let id = 0, lat = 0, lon = 0; ids && ids.pos < ids.length;) {
    let tags: Record<string, string> | undefined;
    for (let key = nextText(); key > 0; key = nextText()) (tags ??= {})[block.texts[key]] = block.texts[nextText()];
    addNode(block, extract, (id += readSigned(ids)), (lat += readSigned(lats)), (lon += readSigned(lons)), tags);
  }
}

/** A node, a way or a relation. They share the numbers of their fields, if not the meanings. */
interface Element {
  kind: number;
  id: number;
  keys: number[];
  values: number[];
  /** A node's latitude, a way's nodes, or a relation's roles. */
  first: number[];
  /** A node's longitude, or a relation's members. */
  second: number[];
  types: number[];
}

function readElementField(field: number, element: Element, pbf: PbfReader): void {
  if (field === 1) element.id = element.kind === NODE ? readSigned(pbf) : pbf.readVarint(true);
  else if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
  else if (field === 8) element.first = element.kind === RELATION ? pbf.readPackedVarint() : readSummed(pbf);
  else if (field === 9) element.second = readSummed(pbf);
  else if (field === 10) pbf.readPackedVarint(element.types);
}

function readElement(kind: number, pbf: PbfReader, block: Block, extract: Extract): void {
  const { texts } = block;
  const blank: Element = { kind, id: 0, keys: [], values: [], first: [], second: [], types: [] };
  const { id, keys, values, first, second, types } = pbf.readMessage(readElementField, blank);
  let tags: Record<string, string> | undefined;
  for (let i = 0; i < keys.length; i++) (tags ??= {})[texts[keys[i]]] = texts[values[i]];
  if (kind === NODE) return addNode(block, extract, id, first[0], second[0], tags);
  if (kind === WAY) return void extract.ways.set(id, { id, refs: first, tags });
  const members: OsmRelation["members"] = second.map((ref, i) => ({
    type: MEMBER_TYPES[types[i]],
    ref,
    role: texts[first[i]],
  }));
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
