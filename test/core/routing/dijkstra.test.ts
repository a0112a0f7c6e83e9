import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { distanceM } from "@twotrack/core/geo/point";
import { Costing, LOWEST_RATE, rateFor } from "@twotrack/core/routing/costs";
import { PREFERENCES } from "@twotrack/core/routing/profile";
import { Router } from "@twotrack/core/routing/router";
import { trailsNear } from "@twotrack/core/routing/snap";
import { stretchLengthM } from "@twotrack/core/routing/stretch";
import { leastBy, sumOf } from "@twotrack/core/work/collections";
import { flatOut } from "@twotrack/core/work/pace";
import fc from "fast-check";
import { expect, test } from "vitest";
import { at, Ground } from "../../support/ground";

const SIDE = 6;
const NODES = SIDE * SIDE;
const NEIGHBOURS = Array.from({ length: NODES }, (_, node) => node).flatMap((node) => [
  ...((node + 1) % SIDE ? [[node, node + 1]] : []),
  ...(node + SIDE < NODES ? [[node, node + SIDE]] : []),
]);
const WAYS = [
  null,
  null,
  {},
  {},
  { highway: "primary" },
  { highway: "residential" },
  { surface: "gravel" },
  { smoothness: "horrible" },
  { oneway: "yes" },
  { highway: "secondary", oneway: "-1" },
  { highway: "path" },
  { highway: "path", motorcycle: "yes" },
  { maxweight: "3.5" },
  { ford: "yes" },
];

const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });
const anyNode = fc.nat(NODES - 1);
/** A crooked lattice over the corner at which four cells meet. The widest spans dozens of cells. */
const networks = fc.record({
  spacing: fc.constantFrom(60, 300, 2500, 30_000),
  shifts: exactly(NODES, exactly(2, fc.integer({ min: -30, max: 30 }))),
  ways: exactly(NEIGHBOURS.length, fc.constantFrom(...WAYS)),
  bans: exactly(4, fc.tuple(anyNode, fc.nat(3), fc.nat(3))),
  pairs: exactly(8, fc.tuple(anyNode, anyNode)),
  profile: fc.record({
    vehicle: fc.constantFrom(...Object.values(VEHICLE_PRESETS)),
    prefer: fc.constantFrom(...PREFERENCES),
    maxDifficulty: fc.constantFrom(3, 5),
    avoidFords: fc.boolean(),
    date: fc.constant("2027-07-14"),
  }),
});

/** Over the ways as they were drawn: it knows nothing of cells, copied junctions or estimates. */
function dijkstra(moves, banned: Set<string>, from: number, to: number) {
  const waiting = new Set([{ node: from, way: 0, cost: 0 }]);
  const done = new Set();
  for (let here; (here = leastBy(waiting, ({ cost }) => cost)); waiting.delete(here)) {
    if (here.node === to) return here.cost;
    if (done.has(`${here.way}/${here.node}`)) continue;
    done.add(`${here.way}/${here.node}`);
    for (const { start, end, way, cost } of moves) {
      if (start === here.node && !banned.has(`${here.way}/${way}`))
        waiting.add({ node: end, way, cost: here.cost + cost });
    }
  }
  return Infinity;
}

function draw({ spacing, shifts, ways, bans, profile }) {
  const ground = new Ground();
  const points = shifts.map((shift, node) =>
    [node % SIDE, Math.floor(node / SIDE)].map((step, axis) => (step - (SIDE - 1) / 2 + shift[axis] / 100) * spacing),
  );
  const places = points.map(([east, north]) => at(east, north));
  const moves = NEIGHBOURS.flatMap(([a, b], i) => {
    if (!ways[i]) return [];
    const way = ground.way([points[a], points[b]], ways[i]);
    return [false, true].map((backward) => {
      const rate = rateFor(profile)({ way: { highway: "track", ...ways[i] }, endNode: {}, turn: {}, backward });
      return { way, start: backward ? b : a, end: backward ? a : b, cost: rate * distanceM(places[a], places[b]) };
    });
  });
  const banned = new Set<string>();
  for (const [node, ...picks] of bans) {
    const [from, to] = picks.map((pick) => moves.filter(({ start }) => start === node)[pick]?.way);
    if (!from || !to || from === to) continue;
    ground.restrict(from, points[node], to, { restriction: "no_left_turn" });
    banned.add(`${from}/${to}`);
  }
  return { reader: ground.reader(), places, moves, banned };
}

test("the router finds what plain Dijkstra finds, on random networks that cross cell borders", async () => {
  let crossings = 0;
  await fc.assert(
    fc.asyncProperty(networks, async (network) => {
      const { reader, places, moves, banned } = draw(network);
      const router = new Router(reader, network.profile);
      const costing = new Costing(rateFor(network.profile));
      for (const [from, to] of network.pairs) {
        const [[start], [end]] = await Promise.all([from, to].map((node) => trailsNear(reader, places[node], 1)));
        if (!start || !end) continue;
        const stretches = await router.search(start, end, flatOut);
        const expected = dijkstra(moves, banned, from, to);
        expect(stretches === null).toBe(expected === Infinity);
        if (!stretches) continue;
        const cost = sumOf(stretches, (one) => stretchLengthM(one) * costing.rateOfArc(one.graph, one.arc));
        // Cells round each coordinate to 0.44 m.
        const rounding = LOWEST_RATE + sumOf(stretches, (one) => 0.6 * costing.rateOfArc(one.graph, one.arc));
        expect(Math.abs(cost - expected)).toBeLessThan(rounding);
        if (stretches.some(({ graph }) => graph !== start.graph)) crossings++;
      }
    }),
    { seed: 3, numRuns: 200, unbiased: true },
  );
  expect(crossings).toBeGreaterThan(500);
});
