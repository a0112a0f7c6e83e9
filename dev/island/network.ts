import type { Tags } from "@twotrack/core/cells/graphFormat";
import { getOrMake } from "@twotrack/core/work/collections";
import FlatQueue from "flatqueue";
import type { OsmFile } from "../osm/osmFile";
import { movesWithin, placeOf, rounded, SPOTS, xyOf } from "./grid";
import { STREAM_FLOW } from "./nature";
import type { Terrain } from "./terrain";

const MOVES = movesWithin(3);

/** Roads and tracks laid as an engineer would: the cheapest line within a gradient, which is what makes switchbacks. */
export class Network {
  /** The spots that some way passes. */
  readonly spots = new Set<number>();
  readonly obstacles = new Map<number, Tags>();
  private readonly ways: { spots: number[]; tags: Tags }[] = [];

  constructor(private readonly terrain: Terrain) {}

  /** Builds a way to a spot, or else to the nearest way. Where one runs already, it is used. */
  lay(from: number, to: number | null, gradient: number, tags: Tags): number[] {
    const line = this.survey(from, (spot) => (to === null ? this.spots.has(spot) : spot === to), gradient);
    let first = 0;
    line.forEach((spot, last) => {
      if (!this.spots.has(spot) && last < line.length - 1) return;
      if (last > first && (last > first + 1 || !this.spots.has(spot) || !this.spots.has(line[first])))
        this.ways.push({ spots: line.slice(first, last + 1), tags });
      first = last;
    });
    for (const spot of line) this.spots.add(spot);
    return line;
  }

  writeTo(osm: OsmFile): void {
    const isWet = (spot: number): boolean => this.terrain.flow[spot] >= STREAM_FLOW;
    for (const { spots } of this.ways.filter(({ tags }) => tags.highway === "track")) {
      const ford = spots.find((spot, i) => i > 1 && i < spots.length - 2 && isWet(spot));
      if (ford) this.obstacles.set(ford, { ford: "yes" });
    }
    const pinned = new Set([
      ...this.obstacles.keys(),
      ...this.ways.flatMap(({ spots }) => [spots[0], spots[spots.length - 1]]),
    ]);
    const nodes = new Map<number, number>();
    const nodeAt = (spot: number): number =>
      getOrMake(nodes, spot, () => osm.node(placeOf(xyOf(spot)), this.obstacles.get(spot)));
    for (const { spots, tags } of this.ways) {
      const pins = spots.flatMap((spot, i) => (pinned.has(spot) ? [i] : []));
      const onward = pins.slice(1).flatMap((pin, i) => [
        ...rounded(spots.slice(pins[i], pin + 1).map(xyOf), 3)
          .slice(1, -1)
          .map(placeOf),
        nodeAt(spots[pin]),
      ]);
      osm.way([nodeAt(spots[0]), ...onward], tags);
    }
  }

  private survey(from: number, isGoal: (spot: number) => boolean, gradient: number): number[] {
    const { heights } = this.terrain;
    const costs = new Float64Array(SPOTS).fill(Infinity);
    const cameFrom = new Int32Array(SPOTS).fill(-1);
    const queue = new FlatQueue<number>();
    queue.push(from, (costs[from] = 0));
    while (queue.length > 0) {
      const queued = queue.peekValue() ?? 0;
      const spot = queue.pop() ?? 0;
      if (queued > costs[spot]) continue;
      if (isGoal(spot)) {
        const line = [spot];
        while (cameFrom[line[0]] >= 0) line.unshift(cameFrom[line[0]]);
        return line;
      }
      const onWay = this.spots.has(spot);
      for (const { step, metres } of MOVES) {
        const next = spot + step;
        if (!(heights[next] > 3)) continue;
        const strain = (heights[next] - heights[spot]) / metres / gradient;
        // Long steps cost more, or they would leap the gullies.
        const cost =
          costs[spot] + metres * (1 + strain ** 4 + metres / 500) * (onWay && this.spots.has(next) ? 0.7 : 1);
        if (cost >= costs[next]) continue;
        cameFrom[next] = spot;
        queue.push(next, (costs[next] = cost));
      }
    }
    return [];
  }
}
