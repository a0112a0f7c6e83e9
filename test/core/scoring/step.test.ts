import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { openCheckpoints } from "@twotrack/core/scoring/next";
import { replay } from "@twotrack/core/scoring/step";
import { tracePointOf } from "@twotrack/core/scoring/trace";
import { describe, expect, test } from "vitest";
import { filtered } from "../../../dev/probe/filtered";
import { score } from "../../../dev/probe/score";
import { fixesAlong, START_T } from "../../support/drives";
import { checkpointAt, eventWith, spot, stageOf, zoneFrom } from "../../support/events";

const inTurn = (...legs) => legs.flat().map((fix, second) => ({ ...fix, t: START_T + 1000 * second }));
const drive = (metres: number[], speed = 10) =>
  fixesAlong(
    metres.map((eastM) => spot(eastM)),
    { speed },
  );
const wait = (eastM: number, seconds: number) => Array(seconds).fill({ ...spot(eastM), speed: 0, accuracy: 5 });
const scored = (course, fixes) => score({ event: eventWith({ checkpoints: [], ...course }), fixes });

describe("a checkpoint", () => {
  const checkpoints = [checkpointAt(315, { radiusM: 10 })];

  test("scores once however often it is passed", () => {
    expect(scored({ checkpoints }, drive([0, 500, 0, 500])).checkpoint).toBe(10);
  });

  test("is missed just outside its radius", () => {
    expect(scored({ checkpoints }, fixesAlong([spot(0, 11), spot(500, 11)])).checkpoint).toBe(0);
  });

  test("is passed between two fixes 3 s apart, but not 4 s apart", () => {
    const every = (seconds: number) => drive([0, 720], 30).filter((_, second) => second % seconds === 0);
    expect([1, 3, 4].map((seconds) => scored({ checkpoints }, every(seconds)).checkpoint)).toEqual([10, 10, 0]);
  });

  test("is not scored by a spike or a poor fix", () => {
    const [far] = wait(0, 1);
    const fixes = inTurn(
      wait(0, 5),
      { ...far, ...spot(315) },
      wait(0, 5),
      { ...far, ...spot(315), accuracy: 900 },
      far,
    );
    expect(scored({ checkpoints, zones: [zoneFrom(300, 330)] }, fixes)).toEqual({ checkpoint: 0, tsd: 0, nogo: 0 });
  });

  test("is offered by nearness in a hunt and by order in a competition", () => {
    const all = [
      checkpointAt(900, { order: 1 }),
      checkpointAt(100, { order: 3 }),
      checkpointAt(500, { order: 2 }),
      checkpointAt(0),
    ];
    const offered = (mode, chosenId?) =>
      openCheckpoints({ mode, checkpoints: all }, { [all[3].id]: true }, spot(0), chosenId).map(({ order }) => order);
    expect(offered("competition", all[2].id)).toEqual([2, 3, 1]);
    expect([offered("hunt"), offered("competition")]).toEqual([
      [3, 2, 1],
      [1, 2, 3],
    ]);
  });
});

describe("a stage", () => {
  const [start, end] = [checkpointAt(0, { radiusM: 45 }), checkpointAt(2000, { radiusM: 12 })];
  const course = { checkpoints: [start, end], stages: [stageOf(start, end, 2000, { penaltyPerSecond: 1.5 })] };

  // The metres inside the circles count at the target speed: "early" is 98 s and 40 m, against 200 s.
  test.each([
    ["at the target speed", drive([-200, 2200]), 0],
    ["early", drive([-200, 2200], 20), -147],
    ["late", drive([-200, 2200], 8), -73],
    ["with its end between two fixes", drive([-220, 2220], 40), -223],
    ["with a wait in both circles", inTurn(wait(0, 90), drive([0, 2000]), wait(2000, 90)), 0],
    ["after passing its end on the way to the start", drive([2200, -200, 2200]), 0],
    ["after queueing behind the start", inTurn(drive([200, -150]), wait(-150, 200), drive([-150, 2200])), 0],
  ])("driven %s", (_, fixes, points) => {
    expect(scored(course, fixes).tsd).toBe(points);
  });

  test("may be a lap, whose clock noise at the circle's edge does not stop", () => {
    const lap = fixesAlong([spot(0), spot(500), spot(500, 500), spot(0, 500), spot(0)], { speed: 10 });
    const fixes = inTurn(drive([0, 60, 0], 3), lap);
    expect(scored({ checkpoints: [start], stages: [stageOf(start, start, 1800)] }, fixes).tsd).toBe(-20);
  });

  test("may start where another ends", () => {
    const last = checkpointAt(3000);
    const stages = [stageOf(start, end, 1900), stageOf(end, last, 1200)];
    expect(scored({ checkpoints: [start, end, last], stages }, drive([-100, 3100])).tsd).toBe(-30);
  });

  test("is flagged when it spans a break", () => {
    const broken = (gapMs: number) => {
      const fixes = drive([-100, 2100]).map((fix, second) => ({ ...fix, t: fix.t + (second > 100 ? gapMs : 0) }));
      return replay(new CourseIndex(eventWith(course)), filtered(fixes).flat().map(tracePointOf)).at(-1).broken;
    };
    expect([broken(60_000), broken(300_000)]).toEqual([false, true]);
  });
});

describe("a no-go zone", () => {
  const zones = [zoneFrom(200, 400)];

  test("costs once for each visit", () => {
    expect(scored({ zones }, drive([0, 600, 0])).nogo).toBe(-50);
  });

  test("is left only more than 30 m outside", () => {
    expect(scored({ zones }, drive([0, 250, 175, 250, 175, 250], 5)).nogo).toBe(-25);
    expect(scored({ zones }, drive([0, 250, 165, 250], 5)).nogo).toBe(-50);
  });
});
