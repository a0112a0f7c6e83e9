import type { Tags } from "@twotrack/core/cells/graphFormat";
import { type LatLon, travel } from "@twotrack/core/geo/point";
import { leastBy } from "@twotrack/core/work/collections";
import type { OsmFile } from "../osm/osmFile";
import { kmBetween, kmOf, placeOf, spreadOut, xyOf } from "./grid";
import { Network } from "./network";
import type { Random, Terrain } from "./terrain";

const VILLAGE_NAMES = [
  "Gullhaven",
  "Kelp Bay",
  "Northwick",
  "Tern Point",
  "Eastmere",
  "Saltcombe",
  "Port Sample",
  "Larkmouth",
  "Westerling",
];
const HAMLET_NAMES = [
  "Highfold",
  "Bracken Farm",
  "Stonehithe",
  "Upper Wend",
  "Foxgill",
  "Shepherd's Rest",
  "Windle",
  "Old Mine",
  "Cairn Hut",
  "Thornby",
];
const TRACK_NAMES = ["Drovers' Road", "Miners' Track", "Old Pass Road", "Ridge Trail", "Peat Road", "Quarry Incline"];
const GRADES: Tags[] = [
  { tracktype: "grade2", surface: "gravel", motor_vehicle: "yes" },
  { tracktype: "grade3", surface: "dirt", motor_vehicle: "yes" },
  { tracktype: "grade4", surface: "ground", motor_vehicle: "yes" },
  { tracktype: "grade2", surface: "compacted" },
  { tracktype: "grade5", "4wd_only": "yes" },
  {},
  { tracktype: "grade1" },
  { tracktype: "grade5", surface: "rock", smoothness: "very_horrible" },
];
const SPUR_RULES: Tags[] = [
  {},
  {},
  { motor_vehicle: "forestry" },
  {},
  { "motor_vehicle:conditional": "no @ (Nov 01-Apr 30)" },
  {},
  { maxwidth: "1.5" },
];

export interface Settled {
  villages: number[];
  /** A drive from the coast into the hills, by way of tracks. */
  tour: LatLon[];
}

function at(spot: number): LatLon {
  return placeOf(xyOf(spot));
}

function addHouses(osm: OsmFile, streets: number[], random: Random): void {
  for (const spot of streets) {
    for (const side of [0, 120, 240]) {
      const middle = travel(at(spot), side + 70 * random(), 24 + 16 * random());
      const facing = 90 * random();
      osm.ring(
        [35, 145, 215, 325].map((corner) => travel(middle, facing + corner, 10)),
        { building: "house" },
      );
    }
  }
}

export function settle(osm: OsmFile, terrain: Terrain, peaks: number[], random: Random): Settled {
  const { heights, land, flow, slopeAt } = terrain;
  const top = heights[peaks[0]];
  const shuffled = land
    .map((spot) => ({ spot, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ spot }) => spot);
  const clockwise = (a: number, b: number): number =>
    Math.atan2(kmOf(a).y, kmOf(a).x) - Math.atan2(kmOf(b).y, kmOf(b).x);
  const nearest = (spots: number[], to: number): number => leastBy(spots, (spot) => kmBetween(spot, to)) ?? to;
  const riverMouths = land.filter((spot) => heights[spot] > 14 && heights[spot] < 40).sort((a, b) => flow[b] - flow[a]);
  const villages = spreadOut(riverMouths, VILLAGE_NAMES.length, 5).sort(clockwise);
  const uplands = shuffled.filter(
    (spot) => heights[spot] > 0.15 * top && heights[spot] < 0.7 * top && slopeAt(spot) < 0.3,
  );
  const hamlets = spreadOut(
    uplands.filter((spot) => heights[spot] > 0.25 * top),
    HAMLET_NAMES.length,
    3.2,
  ).sort(clockwise);
  const trackEnds = spreadOut(uplands, 44, 1.3, hamlets);

  const network = new Network(terrain);
  villages.forEach((spot, i) =>
    network.lay(spot, villages[(i + 1) % villages.length], 0.07, {
      highway: "primary",
      surface: "asphalt",
      name: "Coast Road",
    }),
  );
  hamlets.forEach((spot, i) => {
    const tags = i % 3 === 2 ? { highway: "tertiary", surface: "asphalt" } : { highway: "track", ...GRADES[i % 2] };
    network.lay(spot, nearest(villages, spot), 0.09, tags);
  });
  hamlets.forEach((spot, i) =>
    network.lay(spot, hamlets[(i + 1) % hamlets.length], 0.12, {
      highway: "track",
      name: TRACK_NAMES[i % TRACK_NAMES.length],
      ...GRADES[i % 4],
    }),
  );
  trackEnds.forEach((spot, i) => {
    const line = network.lay(spot, null, 0.12, {
      highway: "track",
      ...GRADES[i % GRADES.length],
      ...SPUR_RULES[i % SPUR_RULES.length],
    });
    if (i % 5 === 0 && line.length > 6)
      network.obstacles.set(line[line.length - 3], { barrier: "gate", locked: i % 15 === 10 ? "yes" : undefined });
    if (i < 18)
      osm.node(
        at(spot),
        [
          { tourism: "viewpoint" },
          { natural: "spring" },
          { tourism: "camp_site", name: `${HAMLET_NAMES[hamlets.indexOf(nearest(hamlets, spot))]} Camp` },
        ][i % 3],
      );
  });

  villages.forEach((spot, i) => {
    const name = VILLAGE_NAMES[i];
    const laneEnds = spreadOut(
      shuffled.filter((end) => heights[end] > 5 && kmBetween(end, spot) < 0.5),
      9,
      0.22,
    );
    for (const end of laneEnds) network.lay(end, null, 0.14, { highway: "residential" });
    osm.node(at(spot), { place: i % 3 === 0 ? "town" : "village", name });
    osm.node(at(laneEnds[0]), i % 3 === 0 ? { amenity: "fuel", name: `${name} Fuel` } : { amenity: "drinking_water" });
  });
  hamlets.forEach((spot, i) => osm.node(at(spot), { place: "hamlet", name: HAMLET_NAMES[i] }));
  addHouses(
    osm,
    [...network.spots].filter(
      (spot) => kmBetween(spot, nearest(villages, spot)) < 0.5 || kmBetween(spot, nearest(hamlets, spot)) < 0.12,
    ),
    random,
  );
  for (const peak of peaks.slice(0, 8)) network.lay(peak, null, 0.3, { highway: "path" });
  network.writeTo(osm);
  return { villages, tour: [nearest(villages, hamlets[0]), hamlets[0], hamlets[1]].map(at) };
}
