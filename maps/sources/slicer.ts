import { bboxOf } from "@twotrack/core/geo/bbox";
import type { Extract, OsmRelation, OsmWay } from "../osm/extract";
import { isProtectedArea } from "../osm/features";
import { IdIndex } from "../osm/idIndex";
import { NodeStore } from "../osm/nodeStore";
import type { Digest } from "./digest";
import { bboxOfWays, type Network, networkOf } from "./network";
import { reachOfRelation } from "./reach";
import { type Share, Shares } from "./shares";
import { type SliceOrder, wayHeadOf } from "./slice";

function jsonList(items: string[]): string {
  return `[${items.join()}]`;
}

/** Decides which elements of an extract go into which cell's slice. */
export class Slicer {
  private readonly nodes: NodeStore;
  private readonly network: Network;
  private readonly wayIndex: IdIndex;
  /** For each node, its row among the tagged ones plus one, or 0. */
  private readonly taggedRows: Int32Array;

  constructor(private readonly digest: Digest) {
    this.nodes = new NodeStore(digest.nodes);
    this.network = networkOf(digest, this.nodes);
    this.wayIndex = new IdIndex(new Float64Array(digest.ways.ids));
    this.taggedRows = new Int32Array(digest.nodes.ids.length);
    digest.tagged.ids.forEach((id, row) => (this.taggedRows[this.nodes.rowOf(id)] = row + 1));
  }

  shareOut(): Share[] {
    const { nodes, network } = this;
    const { tagged, ways, relations } = this.digest;
    const shares = new Shares();
    tagged.reaches.forEach((reach, row) => {
      const bbox = reach ? bboxOf([nodes.placeAt(nodes.rowOf(tagged.ids[row]))]) : undefined;
      for (const share of shares.reachedFrom(bbox, reach)) share.points.push(row);
    });
    ways.reaches.forEach((reach, row) => {
      if (reach) for (const share of shares.reachedFrom(bboxOfWays(network, [row]), reach)) share.ways.push(row);
    });
    relations.forEach((relation, row) => {
      const members = this.membersOf(relation);
      for (const share of shares.reachedFrom(bboxOfWays(network, members), reachOfRelation(relation.tags))) {
        share.relations.push(row);
        for (const member of members) share.ways.push(member);
      }
    });
    return shares.all;
  }

  orderFor(share: Share): SliceOrder {
    const { tagged, relations } = this.digest;
    const ways = new Int32Array(share.ways).sort().filter((way, i, sorted) => i === 0 || way !== sorted[i - 1]);
    const taggedRows = [...new Set(share.points.concat(this.taggedOnHighways(ways)))];
    const lists = {
      ways: jsonList(this.headsOf(ways)),
      tagged: jsonList(taggedRows.map((row) => tagged.json[row])),
      relations: JSON.stringify(share.relations.map((row) => relations[row])),
    };
    return { network: this.network, ways, lists };
  }

  /** The protected areas, and nothing else. */
  protectedPart(): Extract {
    const { refs, firstRefs } = this.network;
    const relations = this.digest.relations.filter(isProtectedArea);
    const members = relations
      .flatMap((relation) => this.membersOf(relation))
      .map((way): OsmWay => ({
        id: this.digest.ways.ids[way],
        refs: refs.subarray(firstRefs[way], firstRefs[way + 1]),
      }));
    const ways = new Map(members.concat(this.digest.protectedWays).map((way) => [way.id, way]));
    return { nodes: this.nodes, ways, relations };
  }

  private membersOf({ members }: OsmRelation): number[] {
    return members.map(({ type, ref }) => (type === "way" ? this.wayIndex.rowOf(ref) : -1)).filter((way) => way >= 0);
  }

  private headsOf(ways: Int32Array): string[] {
    const { ids, refCounts, tagsJson } = this.digest.ways;
    const heads: string[] = [];
    let end = 0;
    for (const way of ways) heads.push(wayHeadOf(ids[way], end, (end += refCounts[way]), tagsJson[way]));
    return heads;
  }

  private taggedOnHighways(ways: Int32Array): number[] {
    const { rows, firstRefs } = this.network;
    const found: number[] = [];
    for (const way of ways) {
      if (!this.digest.ways.areHighways[way]) continue;
      for (let at = firstRefs[way]; at < firstRefs[way + 1]; at++)
        if (rows[at] >= 0 && this.taggedRows[rows[at]] > 0) found.push(this.taggedRows[rows[at]] - 1);
    }
    return found;
  }
}
