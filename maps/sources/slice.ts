import { deserialize, serialize } from "node:v8";
import { sumOf } from "@twotrack/core/work/collections";
import type { Extract, OsmRelation, OsmWay } from "../osm/extract";
import { type NodeColumns, NodeStore, type OsmNode } from "../osm/nodeStore";

/** What one extract holds of one cell and its margins. Slices are kept, because finished cells can't be merged. */
export interface Slice {
  nodes: NodeColumns;
  tagged: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** Ways travel as columns and one text, which is quicker than as objects. */
interface PackedSlice extends Omit<Slice, "ways"> {
  refs: Float64Array;
  ways: string;
}

export function encodeSlice({ ways, ...rest }: Slice): Uint8Array {
  const refs = new Float64Array(sumOf(ways, (way) => way.refs.length));
  let end = 0;
  const heads = ways.map((way) => {
    refs.set(way.refs, end);
    return [way.id, end, (end += way.refs.length), way.tags];
  });
  return serialize({ ...rest, refs, ways: JSON.stringify(heads) } satisfies PackedSlice);
}

function decodeSlice(file: Uint8Array): Slice {
  const { refs, ways, ...rest } = deserialize(file) as PackedSlice;
  const heads = JSON.parse(ways) as [id: number, start: number, end: number, tags: OsmWay["tags"] | null][];
  return {
    ...rest,
    ways: heads.map(([id, start, end, tags]) => ({ id, refs: refs.subarray(start, end), tags: tags ?? undefined })),
  };
}

function byId<Element extends { id: number }>(lists: Element[][]): Map<number, Element> {
  const elements = new Map<number, Element>();
  const all = ([] as Element[]).concat(...lists);
  all.sort((a, b) => a.id - b.id).forEach((element) => elements.set(element.id, element));
  return elements;
}

/** Joins by OpenStreetMap id. Where slices differ about an element, the later one is right. */
export function unionOf(files: Uint8Array[]): Extract {
  const slices = files.map(decodeSlice);
  const nodes = new NodeStore();
  for (const slice of slices) nodes.addColumns(slice.nodes);
  for (const [id, node] of byId(slices.map(({ tagged }) => tagged))) nodes.tagged.set(id, node);
  return {
    nodes,
    ways: byId(slices.map(({ ways }) => ways)),
    relations: [...byId(slices.map(({ relations }) => relations)).values()],
  };
}
