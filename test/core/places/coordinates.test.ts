import { parseCoordinates } from "@twotrack/core/places/coordinates";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["42.5063, 1.5218", 42.5063, 1.5218],
  ["  42.5063 1.5218\n", 42.5063, 1.5218],
  ["(42.5063,-1.5218)", 42.5063, -1.5218],
  ["42,5063 1,5218", 42.5063, 1.5218],
  ["42,5063, 1,5218", 42.5063, 1.5218],
  ["42,5063; −1,5218", 42.5063, -1.5218],
  ["42,1", 42, 1],
  ["42.5063° N, 1.5218° W", 42.5063, -1.5218],
  ["42.5063°1.5218°", 42.5063, 1.5218],
  ["1.5218E 42.5063S", -42.5063, 1.5218],
  ["geo:42.5063,1.5218?z=14", 42.5063, 1.5218],
  ["N 42° 30.378' E 001° 31.308'", 42.5063, 1.5218],
  ["N 42° 30,378' O 1° 31,308'", 42.5063, 1.5218],
  ["42 30.378 -0 31.308", 42.5063, -0.5218],
  [`42°30'22.7"N 1°31'18.5"E`, 42.5063, 1.5218],
  ["42° 30′ 22.7″ N, 1° 31′ 18.5″ E", 42.5063, 1.5218],
  ["42°30'22.7'' -11°31'18.5''", 42.5063, -11.5218],
  ["42 30 22.7 1 31 18.5", 42.5063, 1.5218],
])("%j is read", (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
});

test.each([
  "",
  "Ordino",
  "42.5",
  "91, 1",
  "42, 181",
  "42°61'N 1°E",
  "42.5°30'N 1°E",
  "42N 1S",
  "-42N 1E",
  "1 2 3",
  "4.2.1, 1",
  "N, E",
  "CG 2",
  "1 ".repeat(5000),
])("what is no position is refused (%#)", (text) => expect(parseCoordinates(text)).toBeNull());

test("any position comes back from degrees, minutes and seconds", () => {
  const written = (seconds: number, sides: string) => {
    const size = Math.abs(seconds);
    return `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}"${sides[Number(seconds < 0)]}`;
  };
  const upTo = (degrees: number) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 });
  fc.assert(
    fc.property(upTo(90), upTo(180), (lat, lon) => {
      expect(parseCoordinates(`${written(lat, "NS")} ${written(lon, "EW")}`)).toEqual({
        lat: expect.closeTo(lat / 3600, 9),
        lon: expect.closeTo(lon / 3600, 9),
      });
    }),
    { seed: 6 },
  );
});
