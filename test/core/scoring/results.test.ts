import { randomUUID } from "node:crypto";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { flawsOf } from "@twotrack/core/scoring/checks";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { csvOf } from "@twotrack/core/scoring/csv";
import { leaderboardOf } from "@twotrack/core/scoring/leaderboard";
import { takeScores, withIds } from "@twotrack/core/scoring/merge";
import { readSlip, slipFrames, slipKeyOf, withFrame } from "@twotrack/core/scoring/slip";
import { centreToCentre } from "@twotrack/core/scoring/stageLine";
import { replay } from "@twotrack/core/scoring/step";
import { tracePointOf } from "@twotrack/core/scoring/trace";
import alea from "alea";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { fixesAlong, START_T } from "../../support/drives";
import {
  categoriesNamed,
  checkpointAt,
  eventWith,
  passed,
  planWith,
  spot,
  stageOf,
  timed,
  trespassed,
  zoneFrom,
} from "../../support/events";

const checkpoints = [0, 500, 1000, 1500].map((eastM) => checkpointAt(eastM));
const [first, second, third] = checkpoints;
const stage = stageOf(first, third, 1000);
const zone = zoneFrom(1200, 1300);
const event = eventWith({ checkpoints, stages: [stage], zones: [zone], categories: categoriesNamed("Open", "Trucks") });
const finished = { ...event, finishedAt: START_T + 3_600_000 };
const SECRET = randomUUID();

function cardOf(number: number, passages = [], category = 0) {
  const entry = {
    id: randomUUID(),
    number,
    driverName: `Driver ${number}`,
    vehicleLabel: "Jeep",
    categoryId: event.categories[category].id,
  };
  return { entry, scores: withIds(entry.id, passages), rulings: [], rescored: [] };
}
const ranking = (of, cards) =>
  leaderboardOf(of, cards, START_T).standings.map(({ number, rank, points }) => [number, rank, points]);
const voided = (card, scoreId: string) => ({
  ...card,
  rulings: [{ id: randomUUID(), kind: "void", scoreId, reason: "Protest", at: START_T }],
});
const framesOf = (entry, scores, key = slipKeyOf(SECRET, entry.id)) =>
  slipFrames(event, { entry, scores, finishedAt: START_T }, key);
const scanned = (frames, by = event) =>
  readSlip(
    by,
    frames.reduce((scan, frame) => withFrame(scan, frame), null),
    SECRET,
  );

describe("the leaderboard", () => {
  test("ranks within each category, and breaks ties on the earliest last score", () => {
    const cards = [
      cardOf(1, [passed(first, START_T + 9)]),
      cardOf(2, [passed(second, START_T + 5)]),
      cardOf(3, [], 1),
      cardOf(4, [passed(first, START_T + 50), passed(second, START_T + 60)]),
      cardOf(5, [], 1),
    ];
    expect(ranking(event, cards)).toEqual([
      [4, 1, 20],
      [2, 2, 10],
      [1, 3, 10],
      [3, 1, 0],
      [5, 1, 0],
    ]);
  });

  test("charges a skipped stage at the finish: its ideal time, or what the worst finisher paid", () => {
    const withFinisher = (seconds: number) => [cardOf(1, [timed(stage, START_T, seconds)]), cardOf(2)];
    expect(ranking(event, withFinisher(130))).toEqual([
      [2, 1, 0],
      [1, 2, -30],
    ]);
    expect(ranking(finished, withFinisher(130))).toEqual([
      [1, 1, -30],
      [2, 2, -100],
    ]);
    expect(ranking(finished, withFinisher(400))).toEqual([
      [1, 1, -300],
      [2, 2, -300],
    ]);
  });

  test("counts nothing driven after the finish", () => {
    const late = cardOf(1, [
      passed(first, finished.finishedAt),
      passed(second, finished.finishedAt + 1),
      timed(stage, finished.finishedAt, 100),
    ]);
    expect(ranking(finished, [late])).toEqual([[1, 1, -90]]);
  });

  test("takes overlapping visits to a zone as one, which stays void", () => {
    const card = cardOf(1, [
      trespassed(zone, START_T + 1, START_T + 50),
      trespassed(zone, START_T + 20, START_T + 60),
      trespassed(zone, START_T + 70),
    ]);
    expect(ranking(event, [card])).toEqual([[1, 1, -50]]);
    expect(ranking(event, [voided(card, card.scores[1].id)])).toEqual([[1, 1, -25]]);
  });

  test("does not charge a voided stage as skipped, driven or not", () => {
    const card = cardOf(1, [timed(stage, START_T, 900)]);
    const excused = cardOf(3);
    const [{ id: skipId }] = withIds(excused.entry.id, [timed(stage, START_T, 0)]);
    expect(ranking(finished, [voided(card, card.scores[0].id), cardOf(2), voided(excused, skipId)])).toEqual([
      [1, 1, 0],
      [3, 1, 0],
      [2, 3, -100],
    ]);
  });

  test("is the same however the uploads and slips of 120 vehicles are shuffled, repeated and split", () => {
    const course = new CourseIndex(event);
    const field = Array.from({ length: 120 }, (_, index) => {
      const way = [spot(-100), spot(700 + 9 * index), spot(600 + 6 * index)];
      const trace = fixesAlong(way, { speed: 7 + (index % 9), noiseM: 6, seed: index }).map((fix) =>
        tracePointOf({ ...fix, afterBreak: false }),
      );
      // Every third phone was set up afresh on the way, and scores some places again.
      const cut = index % 3 === 0 ? 20 + index : 0;
      const passages = [trace.slice(0, cut), trace.slice(cut)].flatMap((part) => replay(course, part));
      return { card: cardOf(index + 1, [], index % 2), passages };
    });
    const expected = leaderboardOf(
      finished,
      field.map(({ card, passages }) => ({ ...card, ...takeScores(card, passages) })),
      START_T,
    );
    expect(new Set(expected.standings.map(({ points }) => points)).size).toBeGreaterThan(20);
    const slips = field.map(({ card, passages }, vehicle) => ({
      vehicle,
      scores: scanned(framesOf(card.entry, passages)).scores,
    }));

    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const random = alea(seed);
        const shuffled = (items) =>
          items
            .map((item) => [random(), item])
            .sort(([a], [b]) => a - b)
            .map(([, item]) => item);
        const deliveries = field.flatMap(({ passages }, vehicle) => {
          const left = shuffled(passages);
          const uploads = [];
          while (left.length > 0) uploads.push({ vehicle, scores: left.splice(0, 1 + Math.floor(random() * 4)) });
          const arrived = random() < 0.5 ? uploads : [slips[vehicle], ...uploads.filter(() => random() < 0.5)];
          return [...arrived, ...arrived.filter(() => random() < 0.4)];
        });
        const cards = field.map(({ card }) => ({ ...card }));
        for (const { vehicle, scores } of shuffled(deliveries))
          cards[vehicle].scores = takeScores(cards[vehicle], scores).scores;
        expect(leaderboardOf(finished, shuffled(cards), START_T)).toEqual(expected);
      }),
      { seed: 8, numRuns: 40 },
    );
  });
});

describe("a time slip", () => {
  const { entry } = cardOf(7);
  const scores = [
    { ...timed(stage, START_T, 97.123), creditM: 31.27, broken: true },
    passed(second, START_T + 100_000),
    ...Array.from({ length: 198 }, (_, visit) =>
      trespassed(zone, START_T + 200_000 + visit ** 2 * 1237, START_T + 200_900 + visit ** 2 * 1241),
    ),
  ];
  const frames = framesOf(entry, scores);

  test("carries 200 scores over frames that are scanned in any order", () => {
    expect(frames.length).toBeGreaterThan(1);
    expect(frames.length).toBeLessThanOrEqual(8);
    expect(scanned(frames.slice(1))).toBeNull();
    expect(scanned([...frames.slice(1), ...[...frames].reverse()])).toEqual({ entry, scores, finishedAt: START_T });
  });

  test("is refused in another's name, from a newer course, or when it is no slip", () => {
    expect(() => scanned(framesOf(entry, scores, slipKeyOf(SECRET, randomUUID())))).toThrow("events.foreignSlip");
    expect(() => scanned(frames, { ...event, targets: event.targets.slice(0, 4) })).toThrow("events.slipNewer");
    expect(() => scanned(["A menu"])).toThrow("events.notASlip");
  });
});

describe("publishing", () => {
  const lined = (...line) => ({ checkpoints, stages: [{ ...stage, line }] });
  test.each([
    ["a sound course", { checkpoints, stages: [stage], zones: [zone] }, []],
    [
      "a lap",
      { checkpoints, stages: [stageOf(first, first, 900, { line: [spot(0), spot(300), spot(0, 300), spot(0)] })] },
      [],
    ],
    [
      "a zone that crosses itself",
      { zones: [{ ...zone, polygon: [spot(0), spot(50, 50), spot(50), spot(0, 50)] }] },
      ["zoneCrosses"],
    ],
    ["a checkpoint in a zone", { zones: [zoneFrom(100, 300)] }, ["checkpointInZone"]],
    ["a stage with no distance", { checkpoints, stages: [{ ...stage, distanceM: 0 }] }, ["stageNoDistance"]],
    ["a stage that recrosses its start", lined(spot(0), spot(-300), spot(1000)), ["stageRecrosses"]],
    ["a stage that passes its end", lined(spot(0), spot(1300), spot(1000)), ["stageEndsEarly"]],
    ["a line that misses its end", lined(spot(0), spot(900)), ["stageAdrift"]],
    ["a stage circle over 50 m", { checkpoints: [{ ...first, radiusM: 51 }, third], stages: [stage] }, ["stageCircle"]],
    [
      "nothing to drive",
      { checkpoints: [], categories: [], endsAt: 0 },
      ["endsBeforeStart", "noCheckpoints", "noCategories"],
    ],
  ])("checks %s", (_, plan, causes) => {
    expect(flawsOf(planWith(plan)).map(({ code }) => code)).toEqual(causes.map((cause) => `events.${cause}`));
  });

  test("names the checkpoints in a zone in their order, and none that is only beside it", () => {
    const many = Array.from({ length: 40 }, (_, index) => ({ ...checkpointAt(4000 - 100 * index), name: `${index}` }));
    const wedge = { ...zone, polygon: [spot(950, -100), spot(1550, -100), spot(950, 100)] };
    const flaws = flawsOf(planWith({ checkpoints: many, zones: [wedge] }));
    expect(flaws.map(({ params }) => params.checkpoint)).toEqual(["28", "29", "30"]);
  });
});

test("names stay text in a spreadsheet, and points stay numbers", () => {
  expect(csvOf([["=SUM(A1)", " @cmd", "-2+3", "007", 'Team "A", B\nC', "4x4", -25]], ",")).toBe(
    `\uFEFF"'=SUM(A1)","' @cmd","'-2+3","'007","Team ""A"", B\nC","4x4",-25\r\n`,
  );
});

test("a stage's line is cut centre to centre from a longer track, whichever way that runs", () => {
  const lengthM = (track, end = third) => Math.round(new MeasuredLine(centreToCentre(track, first, end)).lengthM);
  expect(lengthM([spot(-300, 5), spot(400, 5), spot(1400, 5)])).toBe(1010);
  expect(lengthM([spot(1400), spot(-300)])).toBe(1000);
  expect(lengthM([spot(-90), spot(300), spot(300, 400), spot(0), spot(-90)], first)).toBe(1200);
  expect(() => lengthM([spot(0), spot(900)])).toThrow("events.lineMisses");
});
