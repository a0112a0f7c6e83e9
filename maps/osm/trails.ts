import type { Tags } from "@twotrack/core/cells/graphFormat";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import { ACCESS_KEYS } from "@twotrack/core/routing/access";
import { wayClassOf } from "@twotrack/core/routing/ways";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Extract } from "./extract";
import type { NodeStore, OsmNode, Run } from "./nodeStore";

export interface TurnRestriction {
  fromWays: number[];
  toWays: number[];
  /** The mode that it binds, then those that it excepts, joined by semicolons. */
  scope: string;
  /** Such as `no_left_turn`, or `only_straight_on @ (Sa,Su)`. */
  value: string;
}

export interface TrailNode extends OsmNode {
  restrictions?: TurnRestriction[];
}

/** A way that goes into the graph, with only the tags that matter to a driver. */
export interface Trail {
  wayId: number;
  name: string;
  tags: Tags;
  nodes: TrailNode[];
  bbox: Bbox;
}

const MODES = [...new Set(Object.values(ACCESS_KEYS).flat())];
const SIGNED_SIZES = "maxwidth maxheight maxweight maxweight:hgv maxweightrating maxweightrating:hgv".split(" ");
const LIMIT_KEYS = [
  ...[...MODES, ...SIGNED_SIZES].flatMap((key) => [key, `${key}:conditional`]),
  ..."ford maxwidth:physical maxheight:physical".split(" "),
];
const NODE_KEYS = ["barrier", "locked", "locked:conditional", ...LIMIT_KEYS];
const WAY_KEYS = [
  ..."highway tracktype surface smoothness 4wd_only junction bridge tunnel oneway oneway:conditional".split(" "),
  ...MODES.flatMap((mode) => [`oneway:${mode}`, `${mode}:forward`, `${mode}:backward`]),
  ...LIMIT_KEYS,
];

/** Picks the given keys, always in one order, so that ways that are alike get the same text in the graph. */
function picker(keys: string[]): (tags: Tags) => Tags {
  const wanted = new Set(keys);
  const inOrder = (a: string, b: string): number => keys.indexOf(a) - keys.indexOf(b);
  return (tags) => {
    const found: string[] = [];
    for (const key in tags) if (wanted.has(key) && tags[key]) found.push(key);
    const picked: Record<string, string | undefined> = {};
    for (const key of found.sort(inOrder)) picked[key] = tags[key];
    return picked;
  };
}

const nodeTagsOf = picker(NODE_KEYS);
const wayTagsOf = picker(WAY_KEYS);

function obstacleTags(tags: Tags | undefined): Tags | undefined {
  // On a crossing, access tags are about those who cross.
  if (!tags || tags.highway === "crossing") return undefined;
  const kept = nodeTagsOf(tags);
  return Object.keys(kept).length > 0 ? kept : undefined;
}

function restrictionsByRow({ relations, nodes }: Extract): Map<number, TurnRestriction[]> {
  const byRow = new Map<number, TurnRestriction[]>();
  for (const { members, tags } of relations) {
    if (!tags?.type?.startsWith("restriction")) continue;
    const via = members.find(({ type, role }) => type === "node" && role === "via");
    if (!via) continue;
    const [fromWays, toWays] = ["from", "to"].map((role) =>
      members.filter((member) => member.role === role).map(({ ref }) => ref),
    );
    for (const [key, value = ""] of Object.entries(tags)) {
      const [name, mode = tags.type.split(":")[1] ?? "vehicle"] = key.replace(":conditional", "").split(":");
      if (name !== "restriction" || !/^(no|only)_/.test(value)) continue;
      const scope = [mode, ...(tags.except?.split(/\s*;\s*/) ?? [])].join(";");
      getOrMake(byRow, nodes.rowOf(via.ref), () => []).push({ fromWays, toWays, scope, value });
    }
  }
  return byRow;
}

function nodesOf(run: Run, nodes: NodeStore, restrictions: Map<number, TurnRestriction[]>): TrailNode[] {
  const found: TrailNode[] = [];
  for (const row of run) {
    const { lat, lon } = nodes.placeAt(row);
    const tags = obstacleTags(nodes.taggedAt(row)?.tags);
    found.push({ id: nodes.columns.ids[row], lat, lon, tags, restrictions: restrictions.get(row) });
  }
  return found;
}

export function trailsOf(extract: Extract): Trail[] {
  const restrictions = restrictionsByRow(extract);
  const trails: Trail[] = [];
  for (const { id, refs, tags } of extract.ways.values()) {
    if (!tags || !wayClassOf(tags) || tags.area === "yes" || tags.footway) continue;
    for (const run of extract.nodes.runsOf(refs)) {
      const nodes = nodesOf(run, extract.nodes, restrictions);
      trails.push({ wayId: id, name: tags.name ?? tags.ref ?? "", tags: wayTagsOf(tags), nodes, bbox: bboxOf(nodes) });
    }
  }
  return trails;
}
