import type { Tags } from "@twotrack/core/cells/graphFormat";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import { ACCESS_KEYS } from "@twotrack/core/routing/access";
import { wayClassOf } from "@twotrack/core/routing/ways";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Extract, OsmRelation } from "./extract";
import type { OsmNode } from "./nodeStore";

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

function picked(tags: Tags, keys: string[]): Tags {
  return Object.fromEntries(keys.filter((key) => tags[key]).map((key) => [key, tags[key]]));
}

function obstacleTags(tags: Tags | undefined): Tags | undefined {
  // On a crossing, access tags are about those who cross.
  const kept = tags && tags.highway !== "crossing" ? picked(tags, NODE_KEYS) : {};
  return Object.keys(kept).length > 0 ? kept : undefined;
}

function restrictionsByNode(relations: OsmRelation[]): Map<number, TurnRestriction[]> {
  const byNode = new Map<number, TurnRestriction[]>();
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
      getOrMake(byNode, via.ref, () => []).push({ fromWays, toWays, scope, value });
    }
  }
  return byNode;
}

export function* trailsOf({ nodes, ways, relations }: Extract): Generator<Trail> {
  const restrictions = restrictionsByNode(relations);
  for (const { id, refs, tags } of ways.values()) {
    if (!tags || !wayClassOf(tags) || tags.area === "yes" || tags.footway) continue;
    for (const run of nodes.runsOf(refs) as TrailNode[][]) {
      for (const node of run) {
        if (nodes.tagged.has(node.id)) node.tags = obstacleTags(nodes.tagged.get(node.id)?.tags);
        if (restrictions.has(node.id)) node.restrictions = restrictions.get(node.id);
      }
      yield {
        wayId: id,
        name: tags.name ?? tags.ref ?? "",
        tags: picked(tags, WAY_KEYS),
        nodes: run,
        bbox: bboxOf(run),
      };
    }
  }
}
