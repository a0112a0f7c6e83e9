import { MeasuredLine } from "@twotrack/core/geo/line";
import { distanceM } from "@twotrack/core/geo/point";
import { documentOf, geometryOf, importedCourse, shapedLine } from "@twotrack/core/gpx/courses";
import { partsOf, reversedCourse } from "@twotrack/core/gpx/reshape";
import { flatOut } from "@twotrack/core/work/pace";
import { expect, test } from "vitest";
import { at, Ground } from "../../support/ground";

const near = (metres) => expect.closeTo(metres, -1);
const withGap = importedCourse(
  geometryOf([
    [at(0, 0), at(1000, 0)],
    [at(1200, 0), at(3000, 0)],
  ]),
  [
    { ...at(2500, 40), name: "Camp" },
    { ...at(300, 0), name: "Well" },
  ],
);

test("days share out the line, its gaps and its waypoints", async () => {
  const days = await partsOf(
    { ...withGap, source: "gpx" },
    [
      { fromM: 0, toM: 800 },
      { fromM: 800, toM: 3000 },
    ],
    flatOut,
  );
  expect(days.map(({ geometry }) => new MeasuredLine(geometry).lengthM)).toEqual([near(800), near(2200)]);
  expect(days).toMatchObject([
    { waypoints: [{ name: "Well" }], straightSpans: [] },
    { waypoints: [{ name: "Camp" }], straightSpans: [{ fromM: near(200), toM: near(400) }] },
  ]);
});

test("a reversed track keeps its segments", async () => {
  const reversed = await reversedCourse(withGap, flatOut);
  expect(documentOf({ name: "Back", ...reversed }).tracks[0].segments).toEqual([
    [at(3000, 0), at(1200, 0)],
    [at(1000, 0), at(0, 0)],
  ]);
  expect(reversed.straightSpans).toEqual([{ fromM: near(1800), toM: near(2000) }]);
});

test("a trimmed plan keeps its turns, and gets waypoints at its new ends", async () => {
  const ground = new Ground();
  ground.way([
    [0, 0],
    [1000, 0],
    [2000, 0],
  ]);
  ground.way([
    [1000, 0],
    [1000, 1000],
  ]);
  const planned = await ground.route([
    [0, 0],
    [600, 0],
    [1000, 1000],
  ]);
  const [trimmed] = await partsOf({ ...planned, source: "planned" }, [{ fromM: 400, toM: 1500 }], flatOut);
  expect(trimmed.manoeuvres).toMatchObject([
    { side: "left", atM: near(600) },
    { kind: "arrive", atM: 1100 },
  ]);
  expect(trimmed.waypoints.map((waypoint) => distanceM(waypoint, at(400, 0)))).toEqual([near(0), near(200), near(781)]);
});

test("a GPX route cut between its points still has two ends", async () => {
  const geometry = shapedLine({ points: [{ ...at(0, 0), shaping: [at(500, 0)] }, at(500, 500)] });
  const [part] = await partsOf({ ...importedCourse(geometry, []), source: "gpx" }, [{ fromM: 100, toM: 900 }], flatOut);
  expect(documentOf({ name: "Part", ...part }).routes[0].points).toMatchObject([{ shaping: [at(500, 0)] }, {}]);
});
