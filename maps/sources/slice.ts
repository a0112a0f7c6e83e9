import { promisify } from "node:util";
import { deserialize, serialize } from "node:v8";
import { deflate, inflateSync } from "node:zlib";
import type { Extract, OsmRelation, OsmWay } from "../osm/extract";
import { type NodeColumns, NodeStore, type OsmNode } from "../osm/nodeStore";

/** What one extract holds of one cell and its margins. Slices are kept, because finished cells can't be merged. */
export interface Slice {
  nodes: NodeColumns;
  tagged: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

export function encodeSlice(slice: Slice): Promise<Uint8Array> {
  return promisify(deflate)(serialize(slice), { level: 1 });
}

function byId<Element extends { id: number }>(lists: Element[][]): Map<number, Element> {
  return new Map(
    lists
      .flat()
      .sort((a, b) => a.id - b.id)
      .map((element) => [element.id, element]),
  );
}

/** Joins by OpenStreetMap id. Where slices differ about an element, the later one is right. */
export function unionOf(files: Uint8Array[]): Extract {
  const slices = files.map((file) => deserialize(inflateSync(file)) as Slice);
  const nodes = new NodeStore();
  for (const slice of slices) nodes.addColumns(slice.nodes);
  for (const [id, node] of byId(slices.map(({ tagged }) => tagged))) nodes.tagged.set(id, node);
  return {
    nodes,
    ways: byId(slices.map(({ ways }) => ways)),
    relations: [...byId(slices.map(({ relations }) => relations)).values()],
  };
}
