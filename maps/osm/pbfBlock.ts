import type { Tags } from "@twotrack/core/cells/graphFormat";
import { PbfReader } from "pbf";
import type { Extract, Header, OsmRelation } from "./extract";

/**
 * The blocks of an `.osm.pbf` file, by the field numbers of osmformat.proto. The published parsers make an object of
 * every node and decode its author too, which takes twice as long as reading straight into columns.
 */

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

function readSummed(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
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
    addNode(block, extract, (id += ids.readSVarint()), (lat += lats.readSVarint()), (lon += lons.readSVarint()), tags);
  }
}

/** A node (kind 1), a way (3) or a relation (4). */
function readElement(kind: number, bytes: Uint8Array, block: Block, extract: Extract): void {
  const { texts } = block;
  const lists: number[][] = [];
  let id = 0;
  eachField(bytes, (field, pbf) => {
    if (field === 1) id = kind === 1 ? pbf.readSVarint() : pbf.readVarint(true);
    else if (field === 9 || (field === 8 && kind !== 4)) lists[field] = readSummed(pbf);
    else if (field !== 4) lists[field] = pbf.readPackedVarint();
  });
  const { 2: keys = [], 3: values, 8: first = [], 9: second = [], 10: types } = lists;
  let tags: Record<string, string> | undefined;
  keys.forEach((key, i) => ((tags ??= {})[texts[key]] = texts[values[i]]));
  if (kind === 1) return addNode(block, extract, id, first[0], second[0], tags);
  if (kind === 3) return void extract.ways.set(id, { id, refs: first, tags });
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
      if (kind === 2) readDenseNodes(pbf.readBytes(), block, extract);
      else if (kind <= 4) readElement(kind, pbf.readBytes(), block, extract);
    });
  }
}

export function readHeaderBlock(bytes: Uint8Array): Header {
  const sides: number[] = [];
  let dated = 0;
  eachField(bytes, (field, pbf) => {
    if (field === 1) eachField(pbf.readBytes(), (side, box) => (sides[side] = box.readSVarint() / 1e9));
    else if (field === 32) dated = pbf.readVarint() * 1000;
  });
  const [, west, east, north, south] = sides;
  return { bbox: sides.length > 0 ? [north, south, east, west] : null, dated };
}
