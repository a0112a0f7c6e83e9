import { deserialize, serialize } from "node:v8";
import { flattened } from "@twotrack/core/work/collections";
import { writeWhole } from "../files";
import { packDeltas, unpackDeltas } from "../osm/deltas";
import type { Extract, OsmRelation, OsmWay } from "../osm/extract";
import { joinedColumns, type NodeColumns, NodeStore, type OsmNode, pickRows } from "../osm/nodeStore";
import { gather, type Network } from "./network";

/** What one extract holds of one cell and its margins. Slices are kept, because finished cells can't be merged. */
interface Slice {
  nodes: NodeColumns;
  tagged: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** JSON, which is quicker than objects. The ways are `WayHead`s. */
type Lists = Record<"ways" | "tagged" | "relations", string>;

interface PackedSlice extends Lists, Record<keyof NodeColumns | "refs", Uint8Array> {
  version: 2;
}

/** What versions up to 1.1 kept. */
interface FirstPackedSlice extends Omit<Slice, "ways">, Pick<Lists, "ways"> {
  version?: undefined;
  refs: Float64Array;
}

type WayHead = [id: number, start: number, end: number, tags: OsmWay["tags"] | null];

export interface SliceOrder {
  network: Network;
  /** The rows of the ways that `lists` has the heads of. */
  ways: Int32Array;
  lists: Lists;
}

/** `tags` are JSON. */
export function wayHeadOf(id: number, start: number, end: number, tags: string): string {
  return `[${id},${start},${end},${tags}]`;
}

export function writeSlice({ path, network, ways, lists }: SliceOrder & { path: string }): Promise<void> {
  const { refs, rows } = gather(network, ways);
  const { ids, lats, lons } = pickRows(network.nodes, rows);
  const columns = { ids: packDeltas(ids), lats: packDeltas(lats), lons: packDeltas(lons), refs: packDeltas(refs) };
  return writeWhole(path, serialize({ version: 2, ...columns, ...lists } satisfies PackedSlice));
}

function waysOf(heads: string, refs: Float64Array): OsmWay[] {
  const ways: OsmWay[] = [];
  for (const { 0: id, 1: start, 2: end, 3: tags } of JSON.parse(heads) as WayHead[])
    ways.push({ id, refs: refs.subarray(start, end), tags: tags ?? undefined });
  return ways;
}

function decodeSlice(file: Uint8Array): Slice {
  const packed = deserialize(file) as PackedSlice | FirstPackedSlice;
  if (!packed.version) return { ...packed, ways: waysOf(packed.ways, packed.refs) };
  return {
    nodes: {
      ids: unpackDeltas(Float64Array, packed.ids),
      lats: unpackDeltas(Int32Array, packed.lats),
      lons: unpackDeltas(Int32Array, packed.lons),
    },
    tagged: JSON.parse(packed.tagged) as OsmNode[],
    ways: waysOf(packed.ways, unpackDeltas(Float64Array, packed.refs)),
    relations: JSON.parse(packed.relations) as OsmRelation[],
  };
}

function inOrderOfId(a: { id: number }, b: { id: number }): number {
  return a.id - b.id;
}

function byId<Element extends { id: number }>(lists: Element[][]): Map<number, Element> {
  const elements = new Map<number, Element>();
  for (const element of flattened(lists).sort(inOrderOfId)) elements.set(element.id, element);
  return elements;
}

/** Joins by OpenStreetMap id. Where slices differ about an element, the later one is right. */
export function unionOf(files: Uint8Array[]): Extract {
  const slices = files.map(decodeSlice);
  const columns = slices.length === 1 ? slices[0].nodes : joinedColumns(slices.map(({ nodes }) => nodes));
  return {
    nodes: new NodeStore(columns, byId(slices.map(({ tagged }) => tagged))),
    ways: byId(slices.map(({ ways }) => ways)),
    relations: [...byId(slices.map(({ relations }) => relations)).values()],
  };
}
