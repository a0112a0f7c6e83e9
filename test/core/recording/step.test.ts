import { VIDEO_LIMITS } from "@twotrack/core/contract/video";
import { distanceM, travel } from "@twotrack/core/geo/point";
import { stopwatch } from "@twotrack/core/recording/figures";
import { filmedSegments } from "@twotrack/core/recording/filmed";
import { pointEntry, readLog } from "@twotrack/core/recording/log";
import { drivenSegments, graphSamples, segmentsOf } from "@twotrack/core/recording/shape";
import { flatOut } from "@twotrack/core/work/pace";
import alea from "alea";
import { describe, expect, test } from "vitest";
import { recorded } from "../../../dev/probe/record";
import { fixesAlong, START_T } from "../../support/drives";

const HOME = { lat: 61.2, lon: 8.9 };
const HOUR = 3_600_000;

function drive(metres: number, options = {}, from = HOME) {
  return fixesAlong([from, travel(from, 70, metres)], { noiseM: 2, ...options });
}

function parked(seconds: number, speedOf: (random: () => number) => number | null) {
  const random = alea(7);
  return Array.from({ length: seconds }, (_, second) => ({
    ...travel(travel(HOME, second, 6), 360 * random(), random()),
    t: START_T + 1000 * second,
    ele: 900 + 15 * Math.sin(second / 60),
    accuracy: 8,
    speed: speedOf(random),
  }));
}

function expectWithin(value: number, lowest: number, highest: number) {
  expect(value).toBeGreaterThanOrEqual(lowest);
  expect(value).toBeLessThanOrEqual(highest);
}

describe("distance and time", () => {
  test.each([
    ["a walk", 200, 1.4],
    ["a rock crawl", 300, 0.5],
    ["a drive", 3000, 15],
  ])("the scatter of the fixes adds nothing to %s", (_, metres, speed) => {
    const { distanceM, movingS } = recorded(drive(metres, { speed, noiseM: 4 }));
    expectWithin(distanceM, 0.93 * metres, 1.03 * metres);
    expect(movingS).toBeCloseTo(metres / speed, -1);
  });

  test.each([null, -1, 0])("a speed given as %s is worked out from the positions", (speed) => {
    for (const accuracy of [5, 12]) {
      const walk = drive(200, { speed: 1.4 }).map((fix) => ({ ...fix, speed, accuracy }));
      expectWithin(recorded(walk).distanceM, 180, 220);
    }
    expectWithin(recorded(drive(2000).map((fix) => ({ ...fix, speed }))).distanceM, 1960, 2040);
  });

  test.each([
    ["a speed near nil", (random) => 0.25 * random()],
    ["no speed", () => null],
    ["a speed that flickers above 1 km/h", (random) => (random() < 0.01 ? 0.5 : 0.1)],
  ])("parking with %s adds no distance or ascent, and a point every 5 s", (_, speedOf) => {
    const { distanceM, durationS, movingS, ascentM, points } = recorded(parked(1200, speedOf));
    expect(distanceM).toBeLessThan(10);
    expect(movingS).toBeLessThan(20);
    expect(ascentM).toBe(0);
    expect(durationS).toBe(1199);
    expect(points).toHaveLength(240);
  });

  test("a point is kept every 5 m", () => {
    expect(recorded(drive(300, { speed: 3, noiseM: 0 })).points).toHaveLength(51);
  });

  test("fixes worse than 30 m are dropped, and the way through them still counts", () => {
    const fixes = drive(2000).map((fix, i) => ({ ...fix, accuracy: i >= 50 && i < 110 ? 31 : 30 }));
    fixes[110].speed = 0.1;
    const { points, distanceM, movingS } = recorded(fixes);
    expect(points.some(({ t }) => t >= fixes[50].t && t < fixes[110].t)).toBe(false);
    expectWithin(distanceM, 1960, 2040);
    expectWithin(movingS, 198, 201);
  });

  test("a wait under a roof is not moving time", () => {
    const fixes = drive(2000).map((fix, i) => ({ ...fix, t: fix.t + (i > 100 ? 240_000 : 0) }));
    expectWithin(recorded(fixes).movingS, 195, 201);
  });

  test("0,0, a spike and a batch delivered twice change nothing", () => {
    const fixes = drive(2000);
    const spoilt = [
      ...fixes.slice(0, 60),
      { ...fixes[60], lat: 0, lon: 0 },
      ...fixes.slice(40, 120),
      { ...fixes[120], ...travel(HOME, 0, 5000) },
      ...fixes.slice(120),
    ];
    expect(recorded(spoilt)).toEqual(recorded(fixes));
  });
});

describe("breaks", () => {
  test("a stale first fix is neither counted nor drawn", async () => {
    const [first, ...rest] = drive(2000);
    const { distanceM, points } = recorded([{ ...first, ...travel(HOME, 0, 30_000) }, ...rest]);
    expectWithin(distanceM, 1950, 2020);
    expect((await drivenSegments(points, flatOut)).flat()[0].t).toBe(rest[0].t);
  });

  test.each([
    ["a flat battery", 3 * HOUR, 40_000],
    ["a clock set back", -HOUR, 1010],
    ["a clock set forward", HOUR, 1010],
  ])("%s starts a segment, and its gap adds nothing", async (_, shiftMs, awayM) => {
    const after = drive(1000, {}, travel(HOME, 70, awayM)).map((fix) => ({ ...fix, t: fix.t + shiftMs }));
    const { distanceM, durationS, points } = recorded([...drive(1000), ...after]);
    expectWithin(distanceM, 1960, 2040);
    expectWithin(durationS, 198, 202);
    expect(await segmentsOf(points, flatOut)).toHaveLength(2);
  });
});

describe("ascent", () => {
  const ascentOf = (heightAt: (alongM: number) => number) => {
    const random = alea(3);
    return recorded(drive(8000).map((fix) => ({ ...fix, ele: heightAt(fix.alongM) + 16 * random() }))).ascentM;
  };

  test("noise is no climb", () => expect(ascentOf(() => 800)).toBeLessThan(15));
  test("a climb counts in full", () =>
    expectWithin(
      ascentOf((alongM) => alongM / 16),
      480,
      515,
    ));
  test("so does each of four hills", () =>
    expectWithin(
      ascentOf((alongM) => -50 * Math.cos((alongM * Math.PI) / 1000)),
      370,
      420,
    ));
});

test("a log cut at any byte gives every whole entry, and takes more", () => {
  const entries = recorded(drive(30)).points.map(pointEntry);
  for (let cut = 0; cut < entries[1].length; cut++)
    expect(readLog(entries[0] + entries[1].slice(0, cut) + entries[2])).toEqual(readLog(entries[0] + entries[2]));
});

test("a graph is spaced by distance, with the speed of each stretch", async () => {
  const slow = drive(1000, { speed: 4 });
  const fast = drive(1000, { speed: 20 }, slow.at(-1)).map((fix) => ({ ...fix, t: fix.t + 1000 * slow.length }));
  const samples = await graphSamples(recorded([...slow, ...fast]).points, 5, flatOut);
  expect(samples.map(({ speed }) => Math.round(speed))).toEqual([4, 4, 7, 20, 20]);
});

test("a stopwatch shows hours only when there are some", () => {
  expect([0, 247.9, 3847].map(stopwatch)).toEqual(["0:00", "4:07", "1:04:07"]);
});

describe("what a video is made from", () => {
  test("begins and ends 200 m from the ends, even after circling the yard", async () => {
    const finish = travel(HOME, 90, 2000);
    const { points } = recorded(fixesAlong([HOME, travel(HOME, 0, 150), HOME, finish]));
    const [shown] = await filmedSegments(points, true, flatOut);
    expectWithin(distanceM(HOME, shown[0]), 200, 215);
    expectWithin(distanceM(finish, shown.at(-1)), 200, 215);
    expect(Object.keys(shown[0])).toEqual(["lat", "lon"]);
    expect(distanceM(HOME, (await filmedSegments(points, false, flatOut))[0][0])).toBe(0);
  });

  test("is thinned to what the server takes", async () => {
    const { points } = recorded(drive(500_000, { speed: 25 }));
    expect((await filmedSegments(points, true, flatOut)).flat()).toHaveLength(VIDEO_LIMITS.points);
  });

  test("is refused when nothing is left", async () => {
    await expect(filmedSegments(recorded(drive(380)).points, true, flatOut)).rejects.toThrow("video.tooShort");
  });
});
