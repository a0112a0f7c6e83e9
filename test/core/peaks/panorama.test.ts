import { distanceM, EARTH_RADIUS_M, RADIANS, travel, turnAngle } from "@twotrack/core/geo/point";
import { ceilingsOf } from "@twotrack/core/peaks/ceilings";
import { assignSlots, focalLength, LABEL, placeOverlay } from "@twotrack/core/peaks/overlay";
import { lookAround, RAYS } from "@twotrack/core/peaks/panorama";
import { poseOf, steadied } from "@twotrack/core/peaks/pose";
import { flatTerrain, onLattice, type Terrain } from "@twotrack/core/peaks/terrain";
import { flatOut } from "@twotrack/core/work/pace";
import alea from "alea";
import { describe, expect, test } from "vitest";
import { plainMarch } from "../../../bench/peaks/plainMarch";
import { attitudeOf } from "../../../dev/standins/motion";

const HERE = { lat: 47, lon: 11 };
const SEEMING_RADIUS_M = EARTH_RADIUS_M / (1 - 0.13);

/** Cones with slopes of 45° and a flat top, on a sea. */
function cones(list: [name: string, bearing: number, awayM: number, ele: number][]): Terrain {
  const terrain = flatTerrain(HERE, 1200);
  const { width, height, west, north } = terrain.lattice;
  for (const [name, bearing, awayM, ele] of list) {
    const top = travel(HERE, bearing, awayM);
    terrain.peaks.push({ ...top, name, ele, osmId: terrain.peaks.length });
    const middle = onLattice(terrain.lattice, top);
    const reach = ele / 60 + 3;
    for (let y = Math.max(Math.floor(middle.y - reach), 0); y < Math.min(middle.y + reach, height); y++) {
      for (let x = Math.max(Math.floor(middle.x - reach), 0); x < Math.min(middle.x + reach, width); x++) {
        const fallM = Math.max(distanceM(top, { lat: (north - y) / 1200, lon: (west + x) / 1200 }) - 120, 0);
        terrain.metres[y * width + x] = Math.max(terrain.metres[y * width + x], ele - fallM);
      }
    }
  }
  return terrain;
}

const look = async (terrain: Terrain, from = HERE) =>
  lookAround(terrain, await ceilingsOf(terrain, flatOut), from, flatOut);
const namesSeen = async (terrain: Terrain) => (await look(terrain)).peaks.map(({ name }) => name);

describe("on terrain that geometry knows", () => {
  test("a peak has its bearing, distance and angle, and tops the skyline there", async () => {
    const { peaks, skyline } = await look(cones([["Cone", 120, 10_000, 1002]]));
    const angle = Math.atan((1000 - 10_000 ** 2 / (2 * SEEMING_RADIUS_M)) / 10_000) / RADIANS;
    expect(peaks).toMatchObject([
      { bearing: expect.closeTo(120, 0.8), distanceM: expect.closeTo(10_000, -1), angle: expect.closeTo(angle, 2) },
    ]);
    expect(skyline[RAYS / 3]).toBeCloseTo(angle, 0.8);
    expect(skyline[0]).toBeCloseTo(-Math.sqrt((2 * 2) / SEEMING_RADIUS_M) / RADIANS, 3);
  });

  test("nearer ground hides what lies below the line over it", async () => {
    // That line passes 2,020 m up at 20 km.
    const behind = (ele: number, bearing = 0) =>
      namesSeen(
        cones([
          ["Near", 0, 5000, 500],
          ["Far", bearing, 20_000, ele],
        ]),
      );
    expect(await behind(1970)).toEqual(["Near"]);
    expect(await behind(2090)).toEqual(["Near", "Far"]);
    expect(await behind(300, 10)).toEqual(["Near", "Far"]);
  });

  test("the earth's curve hides a low hill, and refraction lifts a higher one", async () => {
    // At 45 km the sea hides 107 m. Without refraction it would hide 125 m.
    expect(
      await namesSeen(
        cones([
          ["Low", 0, 45_000, 102],
          ["Lifted", 180, 45_000, 114],
        ]),
      ),
    ).toEqual(["Lifted"]);
  });

  test("the summit underfoot gets no label, and sets the eye's height", async () => {
    expect(await look(cones([["Here", 0, 10, 800]]))).toMatchObject({ eyeM: 802, peaks: [] });
  });
});

test("skipping ground changes nothing, from a valley or a summit", async () => {
  const random = alea(9);
  const terrain = cones(
    Array.from({ length: 300 }, (_, index) => [
      `${index}`,
      random() * 360,
      1900 + index * 165,
      200 + random() * (400 + index * 4),
    ]),
  );
  for (const from of [HERE, terrain.peaks[0]]) {
    const { skyline, peaks } = await look(terrain, from);
    expect({ skyline, peaks }).toEqual(plainMarch(terrain, from));
    expect(peaks.length).toBeGreaterThan(20);
    expect(peaks.length).toBeLessThan(299);
  }
});

describe("the phone's pose", () => {
  const degrees = (alpha: number, beta: number, gamma: number) =>
    poseOf({ alpha: alpha * RADIANS, beta: beta * RADIANS, gamma: gamma * RADIANS });
  const near = (heading: number, pitch: number, roll: number) => ({
    heading: expect.closeTo(heading),
    pitch: expect.closeTo(pitch),
    roll: expect.closeTo(roll),
  });

  test("follows the back camera", () => {
    expect(degrees(-90, 90, 0)).toEqual(near(90, 0, 0));
    expect(degrees(-30, 90, -60)).toEqual(near(90, 0, 0));
    expect(degrees(45, 110, 0)).toEqual(near(315, 20, 0));
    expect(degrees(0, 0, -90)).toEqual(near(90, 0, -90));
    expect(poseOf(attitudeOf({ heading: 200, pitch: -12, roll: 25 }))).toEqual(near(200, -12, 25));
  });

  test("ignores a tremor, and turns the short way through north", () => {
    const shown = { heading: 359.8, pitch: 0, roll: 0 };
    expect(steadied(shown, { heading: 0.3, pitch: -0.5, roll: 0.6 })).toEqual(shown);
    expect(Math.abs(turnAngle(steadied(shown, { ...shown, heading: 20 }).heading, 20))).toBeLessThan(1);
  });
});

describe("labels", () => {
  const lens = { width: 390, height: 844, fieldOfView: 66 };
  const skyline = new Float32Array(RAYS);
  const peak = (bearing: number, angle: number, ele = 2000) => ({
    ...HERE,
    osmId: bearing,
    name: "",
    ele,
    bearing,
    angle,
    distanceM: 9000,
  });

  test("point where a pinhole camera shows the summit", () => {
    const slots = assignSlots([peak(5, 10)], lens);
    const summit = (heading: number, pitch: number) =>
      placeOverlay(skyline, slots, lens, { heading, pitch }).labels[0]?.summit;
    expect(summit(5, 10)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
    expect(summit(355, 0).x).toBeCloseTo(focalLength(lens) * Math.tan(10 * RADIANS));
    expect(summit(5, -22).y).toBeCloseTo(-focalLength(lens) * Math.tan(32 * RADIANS));
    expect(summit(185, 0)).toBeUndefined();
  });

  test.each([0, 25])("neither overlap nor jump in a full turn at a pitch of %i°", (pitch) => {
    const random = alea(pitch);
    const slots = assignSlots(
      Array.from({ length: 300 }, () => peak(random() * 360, random() * 12, random() * 3000)),
      lens,
    );
    let before = new Map();
    let [overlaps, longestMove] = [0, 0];
    for (let heading = 0; heading <= 360; heading += 0.1) {
      const { labels } = placeOverlay(skyline, slots, lens, { heading, pitch });
      for (const { peak, middle } of labels) {
        overlaps +=
          labels.filter(
            ({ middle: { x, y } }) => Math.abs(x - middle.x) < LABEL.width && Math.abs(y - middle.y) < LABEL.height,
          ).length - 1;
        if (heading > 0 && Math.abs(middle.x) < (lens.width + LABEL.width) / 2)
          longestMove = Math.max(longestMove, Math.hypot(middle.x - before.get(peak).x, middle.y - before.get(peak).y));
      }
      before = new Map(labels.map(({ peak, middle }) => [peak, middle]));
    }
    expect(slots.length).toBeGreaterThan(60);
    expect(overlaps).toBe(0);
    expect(longestMove).toBeLessThan(5);
  });
});
