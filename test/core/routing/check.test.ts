import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { heightProfile } from "@twotrack/core/geo/heightProfile";
import { densified, MeasuredLine } from "@twotrack/core/geo/line";
import { travel } from "@twotrack/core/geo/point";
import { tileAt, tileKey } from "@twotrack/core/geo/tiles";
import { checkRoute } from "@twotrack/core/routing/check";
import { verdictOf } from "@twotrack/core/routing/verdict";
import { flatOut } from "@twotrack/core/work/pace";
import { expect, test } from "vitest";
import { at, Ground } from "../../support/ground";
import { groundOf, lineOf, pointsOf } from "../../support/sketch";

function check(reader, line, vehicle = "4x4", date = "2027-07-14") {
  return checkRoute(reader, line, { vehicle: VEHICLE_PRESETS[vehicle], date }, flatOut);
}

/** As a receiver would have it: a point every 10 m, wandering up to 9 m from the truth. */
function recorded(sketch: string) {
  return densified(lineOf(sketch), 10).map((point, i) => travel(point, i * 13, 9 * Math.sin(i / 7)));
}

const hundreds = ({ fromM, toM }) => `${Math.round(fromM / 100)}-${Math.round(toM / 100)}`;
const listed = ({ findings }) => findings.map((one) => `${one.kind}${one.blocks ? "!" : ""} ${hundreds(one)}`);
const turns = ({ manoeuvres }) => manoeuvres.map(({ kind, side, atM }) => `${side ?? kind} ${Math.round(atM / 100)}`);

function obstacleCourse() {
  const ground = new Ground();
  ground.node([-700, 0], { barrier: "gate" });
  ground.node([-200, 0], { ford: "yes" });
  ground.node([1200, 0], { barrier: "gate", locked: "yes" });
  ground.way(pointsOf("-1000,0 -700,0 -500,0"), { surface: "asphalt" });
  ground.way(pointsOf("-500,0 -200,0 300,0"), { surface: "gravel", "access:conditional": "no @ (Nov-Apr)" });
  ground.way(pointsOf("300,0 800,0"), { surface: "rock", maxweight: "3.5" });
  ground.way(pointsOf("1500,0 1200,0 800,0"));
  return ground.reader();
}

test.each([
  ["an exact line", lineOf("-1000,0 1500,0")],
  ["a noisy recording", recorded("-1000,0 1500,0")],
])("%s across a cell border gives surfaces, difficulties and obstacles", async (_, line) => {
  const result = await check(obstacleCourse(), line);
  expect(result.sections.map((one) => `${one.surface} ${one.difficulty} ${hundreds(one)}`)).toEqual([
    "paved 1 0-5",
    "gravel 2 5-13",
    "rock 4 13-18",
    "unknown null 18-25",
  ]);
  expect(listed(result)).toEqual(["gate 3-3", "ford 8-8", "limit 13-18", "gate! 22-22"]);
  expect(result.unchecked).toEqual([]);
});

test("what is closed depends on the vehicle and the date", async () => {
  const result = await check(obstacleCourse(), lineOf("-600,0 1000,0"), "truck", "2028-01-05");
  expect(listed(result)).toEqual(["closed! 1-9", "ford 4-4", "limit! 9-14"]);
  expect(verdictOf(result)).toMatchObject({ outcome: "blocked", blocks: 2 });
});

test("a wrong way and a forbidden turn are found", async () => {
  const ground = groundOf({ "0,0 400,0": {}, "400,0 400,-300": {}, "900,-300 400,-300": { oneway: "yes" } });
  ground.restrict(1, [400, 0], 2, { restriction: "no_right_turn" });
  const line = lineOf("0,0 400,0 400,-300 900,-300");
  expect(listed(await check(ground.reader(), line))).toEqual(["noTurn! 4-4", "wrongWay! 7-12"]);
  expect(listed(await check(ground.reader(), line.reverse()))).toEqual([]);
});

test.each([{ highway: "footway" }, { highway: "service", oneway: "-1" }])(
  "a sparse line that cuts a corner is not put on the short cut there: %o",
  async (shortCut) => {
    const ground = groundOf({ "0,0 380,0 400,0 400,-20 400,-400": {}, "380,0 400,-20": shortCut });
    const result = await check(ground.reader(), lineOf("0,0 350,0 400,-50 400,-400"));
    expect([listed(result), result.unchecked]).toEqual([[], []]);
  },
);

test("a few metres of footpath that are the only link are found", async () => {
  const ground = groundOf({ "0,0 400,0": {}, "400,0 415,0": { highway: "footway" }, "415,0 800,0": {} });
  expect(listed(await check(ground.reader(), recorded("0,0 800,0")))).toEqual(["closed! 4-4"]);
});

test("a recording keeps to its road past side tracks, a bridge and a footpath beside it", async () => {
  const ground = groundOf({
    "0,0 200,0 500,0 900,0 1200,0": { highway: "unclassified" },
    "200,0 210,6 890,6 900,0": { highway: "footway" },
    "500,0 500,-400": { access: "private" },
    "700,-300 700,300": { access: "no", bridge: "yes" },
  });
  const result = await check(ground.reader(), recorded("0,0 1200,0"));
  expect(verdictOf(result).outcome).toBe("clear");
  expect(turns(result)).toEqual(["arrive 12"]);
});

test("a recording between two carriageways is put on the one that runs its way", async () => {
  const lane = { highway: "primary", oneway: "yes" };
  const reader = groundOf({ "0,-8 1000,-8": lane, "1000,4 0,4": lane }).reader();
  expect(listed(await check(reader, recorded("0,0 1000,0")))).toEqual([]);
});

test("a planned line that runs right on the oncoming carriageway is a wrong way", async () => {
  const lane = { highway: "primary", oneway: "yes" };
  const reader = groundOf({
    "0,0 1000,0": { highway: "primary" },
    "1000,0 1020,-4 1280,-4 1300,0": lane,
    "1300,0 1280,4 1020,4 1000,0": lane,
    "1300,0 1600,0": { highway: "primary" },
  }).reader();
  expect(listed(await check(reader, lineOf("0,0 1000,0 1020,4 1280,4 1300,0 1600,0")))).toEqual(["wrongWay! 10-13"]);
});

test("a planned line the wrong way round a small roundabout is found", async () => {
  const approach = "-1200,0 -1000,15 -800,0 -600,15 -400,0 -200,15 -12,0";
  const [south, north] = ["-8,-8 0,-12 8,-8", "8,8 0,12 -8,8"];
  const reader = groundOf({
    [approach]: { highway: "primary" },
    [`-12,0 ${south} 12,0 ${north} -12,0`]: { highway: "primary", junction: "roundabout" },
    "12,0 500,0": { highway: "primary" },
  }).reader();
  expect(listed(await check(reader, lineOf(`${approach} ${south} 12,0 500,0`)))).toEqual([]);
  expect(listed(await check(reader, lineOf(`${approach} -8,8 0,12 8,8 12,0 500,0`)))).toEqual(["wrongWay! 12-12"]);
});

test("a thinned line that cuts every bend is still found on the oncoming carriageway", async () => {
  const lane = { highway: "primary", oneway: "yes" };
  const bends = Array.from({ length: 41 }, (_, i) => `${50 * i},${i % 2 ? 12 : 0}`);
  const reader = groundOf({
    [bends.join(" ")]: { highway: "primary" },
    "2000,0 2050,2 2100,-10 2150,2 2200,-10 2250,2 2300,-10 2350,2 2400,0": lane,
    "2400,0 2350,22 2300,10 2250,22 2200,10 2150,22 2100,10 2050,22 2000,0": lane,
    "2400,0 2700,0": { highway: "primary" },
  }).reader();
  const thinned = (north: number) =>
    lineOf(`${bends.filter((_, i) => i % 2 === 0).join(" ")} 2100,${north} 2200,${north} 2300,${north} 2400,0 2700,0`);
  expect(listed(await check(reader, thinned(10)))).toEqual(["wrongWay! 20-24"]);
  expect(listed(await check(reader, thinned(-10)))).toEqual([]);
});

test("what follows no trail or has no map is unchecked, and never clear", async () => {
  const reader = groundOf({ "0,0 2000,0": { access: "yes" } }).reader();
  const detour = await check(reader, lineOf("0,0 500,0 500,-400 1000,-400 1000,0 2000,0"));
  expect(detour.unchecked.map((span) => `${span.cause} ${hundreds(span)}`)).toEqual(["noTrail 5-18"]);
  expect(verdictOf(detour).outcome).toBe("partlyChecked");
  expect(turns(detour)).toEqual(["right 5", "left 9", "left 14", "right 18", "arrive 28"]);

  const away = await check(reader, lineOf("0,0 2000,0 60000,0"));
  expect(away.unchecked.map(({ cause }) => cause)).toEqual(["noTrail", "noMap"]);
  expect(away.unchecked[1].toM).toBe(away.line.lengthM);
  for (const sketch of ["1000,-300 1000,300", "90000,0 91000,0", "5,0", "5,0 5,0"])
    expect(verdictOf(await check(reader, lineOf(sketch))).outcome).toBe("unchecked");
});

test("two trails that come close but don't meet leave a gap", async () => {
  const reader = groundOf({ "0,0 500,0": { access: "yes" }, "515,0 1000,0": { access: "yes" } }).reader();
  expect(verdictOf(await check(reader, recorded("0,0 1000,0"))).outcome).toBe("partlyChecked");
});

test("manoeuvres come from junctions and the turn back, and not from bends or a standstill", async () => {
  const reader = groundOf({ "0,0 300,0 300,-400 300,-900": {}, "300,-400 1000,-400": {} }).reader();
  const there = recorded("0,0 300,0 300,-400 800,-400");
  const parked = Array.from({ length: 6 }, (_, i) => travel(at(800, -400), i * 140, 2));
  const result = await check(reader, [...there, ...parked, ...recorded("800,-400 300,-400 300,-900")]);
  expect(turns(result)).toEqual(["left 7", "uturn 12", "left 17", "arrive 22"]);
});

test("supplies within 2 km, the longest way without fuel and protected areas are listed", async () => {
  const reader = groundOf({ "-9000,0 9000,0": {}, "-9000,900 9000,900": {} }).reader();
  const pois = [
    { kind: "fuel", name: "Near", ...at(-6000, 1500) },
    { kind: "fuel", name: "Far", ...at(0, -2100) },
    { kind: "viewpoint", name: "View", ...at(500, 0) },
    { kind: "water", name: "Spring", ...at(4000, -100) },
  ];
  const rings = ["1000,-500 5000,-500 5000,40 1000,40", "2000,-200 3000,-200 3000,20 2000,20"].map(lineOf);
  const isIn = (cell) => (place) => tileKey(tileAt(place, cell.z)) === tileKey(cell);
  reader.places = async (cell) => ({
    pois: pois.filter(isIn(cell)),
    protectedAreas: isIn(cell)(rings[0][0]) ? [{ osmId: 1, name: "Moor", rings }] : [],
  });
  const result = await check(reader, lineOf("-9000,0 4500,0 -7000,0"));
  expect(result.supplies.map(({ name, atM }) => `${name} ${Math.round(atM / 1000)}`)).toEqual([
    "Near 3",
    expect.stringMatching(/^Spring 1[34]$/),
    "Near 24",
  ]);
  expect(hundreds(result.longestWithoutFuel)).toBe("30-240");
  expect(listed(result)).toEqual(["protected 100-110", "protected 120-150", "protected 160-170"]);
});

test.each([
  [{}, 0.2],
  [{ tunnel: "yes" }, 0],
])("a line without heights takes the map's: with %j its steepest is %d", async (tags, gradient) => {
  const metresEast = (lon) => (1000 * (lon - at(0, 0).lon)) / (at(1000, 0).lon - at(0, 0).lon);
  const ground = new Ground(({ lon }) => 500 + 0.2 * Math.min(Math.max(metresEast(lon) - 1000, 0), 500));
  for (const sketch of ["0,0 800,0", "1700,0 2500,0"]) ground.way(pointsOf(sketch));
  ground.way(pointsOf("800,0 1700,0"), tags);
  expect((await check(ground.reader(), lineOf("0,0 2500,0"))).steepest?.gradient ?? 0).toBeCloseTo(gradient, 1);
});

test("the profiles of a route and of its check have the same top and bottom, which are the line's own", async () => {
  const points = lineOf("0,0 1013,0 3371,0 9000,0").map((point, i) => ({ ...point, ele: [700, 904, 512, 600][i] }));
  const { relief } = await check(groundOf({ "0,0 9000,0": {} }).reader(), points);
  for (const heights of [points, relief].map((line) => heightProfile(new MeasuredLine(line), 90)))
    expect([Math.min(...heights), Math.max(...heights)]).toEqual([512, 904]);
});
