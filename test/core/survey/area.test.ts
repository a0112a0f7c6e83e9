import { densified } from "@twotrack/core/geo/line";
import { distanceM, EARTH_RADIUS_M, travel } from "@twotrack/core/geo/point";
import { boundaryOf } from "@twotrack/core/survey/area";
import { tidyWalk } from "@twotrack/core/survey/tidy";
import alea from "alea";
import { expect, test } from "vitest";

/** From pairs of metres east and north. */
function shape(metres: string, origin = { lat: 61, lon: 9 }) {
  return metres.split(" ").map((pair) => {
    const [east, north] = pair.split(",").map(Number);
    const { lat, lon } = travel(travel(origin, 90, east), 0, north);
    return { lat, lon: ((lon + 540) % 360) - 180 };
  });
}

function walked(metres: string, seed: number) {
  const random = alea(seed);
  return densified(shape(metres), 4).map((point) => travel(point, random() * 360, random() * 4));
}

const SQUARE = "0,0 100,0 100,100 0,100";

test.each([
  ["a square", shape(SQUARE), 10_000, 400],
  ["the other way round", shape(SQUARE).reverse(), 10_000, 400],
  ["with repeated corners", shape("0,0 100,0 100,0 100,100 0,100 0,0"), 10_000, 400],
  ["across the date line", shape(SQUARE, { lat: -17, lon: 179.9995 }), 10_000, 400],
  ["a U", shape("0,0 300,0 300,200 200,200 200,100 100,100 100,200 0,200"), 50_000, 1200],
])("%s has its area and perimeter", (_name, polygon, areaM2, perimeterM) => {
  expect(boundaryOf(polygon)).toMatchObject({
    flaw: null,
    areaM2: expect.closeTo(areaM2, -1),
    perimeterM: expect.closeTo(perimeterM, 0),
  });
});

test("an eighth of the globe has an eighth of its surface", () => {
  const octant = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 90 },
    { lat: 90, lon: 45 },
  ];
  expect(boundaryOf(octant).areaM2 / EARTH_RADIUS_M ** 2).toBeCloseTo(Math.PI / 2, 9);
});

test.each([
  ["0,0 100,0", "tooFew"],
  ["0,0 100,0 100,0 0,0", "tooFew"],
  ["0,0 50,0 100,0", "flat"],
  ["0,0 100,100 100,0 0,100", "crossing"],
  ["0,0 100,-20 100,100 200,100 200,50", "crossing"],
  ["0,0 50,50 100,100 100,0 50,50 0,100", "crossing"],
])("%s is refused as %s", (metres, flaw) => expect(boundaryOf(shape(metres)).flaw).toBe(flaw));

test("a crossing names its place and its edges", () => {
  const { at, edges } = boundaryOf(shape("0,0 100,100 100,0 0,100")).crossing;
  expect(edges).toEqual([0, 2]);
  expect(distanceM(at, shape("50,50")[0])).toBeLessThan(0.01);
});

test.each([
  ["stops short", `${SQUARE} 0,15`],
  ["goes on along the first side", `${SQUARE} 0,0 45,0`],
  ["runs straight past the start", `${SQUARE} 0,-25`],
  ["began outside the field", `-20,0 100,0 100,100 0,100 0,-20`],
])("a jittery walk that %s is tidied", (_name, metres) => {
  for (let seed = 0; seed < 40; seed++) {
    const { flaw, areaM2, perimeterM } = boundaryOf(tidyWalk(walked(metres, seed)));
    expect(flaw).toBeNull();
    expect(Math.abs(areaM2 - 10_000)).toBeLessThan(500);
    expect(Math.abs(perimeterM - 400)).toBeLessThan(30);
  }
});

test("a walked figure of eight is still refused", () => {
  expect(boundaryOf(tidyWalk(walked("0,0 100,100 100,0 0,100 0,0", 1))).flaw).toBe("crossing");
});

test("a steady walk keeps its curves", () => {
  const circle = Array.from({ length: 48 }, (_, step) => travel({ lat: 61, lon: 9 }, step * 7.5, 30));
  expect(boundaryOf(tidyWalk(circle)).areaM2 / (Math.PI * 30 ** 2)).toBeGreaterThan(0.98);
});
