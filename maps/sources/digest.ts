import { flattened } from "@twotrack/core/work/collections";
import { type Header, type OsmRelation, type OsmWay, type Part, readExtract } from "../osm/extract";
import { isProtectedArea } from "../osm/features";
import { joinedColumns, type NodeColumns } from "../osm/nodeStore";
import { joined } from "../sharedArrays";
import type { Workers } from "../workers";
import { type Reach, reachOfNode, reachOfRelation, reachOfWay } from "./reach";

/** What slicing needs of an extract. It has columns and JSON, where millions of objects would be slow to move and keep. */
export interface Digest {
  header?: Header;
  nodes: NodeColumns;
  /** The nodes of each way in turn. */
  refs: Float64Array;
  tagged: { ids: number[]; reaches: Reach[]; json: string[] };
  ways: { ids: number[]; reaches: Reach[]; tagsJson: string[]; refCounts: number[]; areHighways: boolean[] };
  relations: OsmRelation[];
  protectedWays: OsmWay[];
}

export function digestOf(part: Part): Digest {
  const extract = readExtract(part);
  const tagged = [...extract.nodes.tagged.values()];
  const ways = [...extract.ways.values()];
  const refs = ways.map((way) => way.refs);
  return {
    header: extract.header,
    nodes: joinedColumns([extract.nodes.columns]),
    refs: joined(Float64Array, refs),
    tagged: {
      ids: tagged.map(({ id }) => id),
      reaches: tagged.map(({ tags }) => reachOfNode(tags)),
      json: tagged.map((node) => JSON.stringify(node)),
    },
    ways: {
      ids: ways.map(({ id }) => id),
      reaches: ways.map(({ tags }) => reachOfWay(tags)),
      tagsJson: ways.map(({ tags }) => JSON.stringify(tags ?? null)),
      refCounts: refs.map(({ length }) => length),
      areHighways: ways.map(({ tags }) => Boolean(tags?.highway)),
    },
    relations: extract.relations.filter(({ tags }) => reachOfRelation(tags)),
    protectedWays: ways.filter(isProtectedArea).map((way) => ({ ...way, refs: [...way.refs] })),
  };
}

function joinedLists<Lists extends Record<string, unknown[]>>(parts: Lists[]): Lists {
  const joinedList = (name: string): unknown[] => flattened(parts.map((part) => part[name]));
  return Object.fromEntries(Object.keys(parts[0]).map((name) => [name, joinedList(name)])) as Lists;
}

export function joinedIds(parts: Float64Array[]): Float64Array {
  return joined(Float64Array, parts);
}

export function joinedDegrees(parts: Int32Array[]): Int32Array {
  return joined(Int32Array, parts);
}

/** There must be at least one. */
export async function joinedDigests(parts: Digest[], workers: Pick<Workers, "run">): Promise<Digest> {
  const column = <Name extends keyof NodeColumns>(name: Name): NodeColumns[Name][] =>
    parts.map(({ nodes }) => nodes[name]);
  const refParts = parts.map((part) => part.refs);
  const [ids, refs, lats, lons] = await Promise.all([
    workers.run("joinedIds", column("ids")),
    workers.run("joinedIds", refParts),
    workers.run("joinedDegrees", column("lats")),
    workers.run("joinedDegrees", column("lons")),
  ]);
  return {
    header: parts.find((part) => part.header)?.header,
    nodes: { ids, lats, lons },
    refs,
    tagged: joinedLists(parts.map(({ tagged }) => tagged)),
    ways: joinedLists(parts.map(({ ways }) => ways)),
    relations: parts.flatMap(({ relations }) => relations),
    protectedWays: parts.flatMap(({ protectedWays }) => protectedWays),
  };
}
