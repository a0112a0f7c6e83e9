import { latLonSchema } from "@twotrack/core/contract/basics";
import { parseCoordinates } from "@twotrack/core/places/coordinates";
import { Format } from "@twotrack/mobile/services/base/format";
import { readDecimal, typedDecimal } from "@twotrack/mobile/services/base/typedDecimal";
import { readMileage } from "@twotrack/mobile/services/upkeep/mileage";
import fc from "fast-check";
import { expect, test } from "vitest";
import { cases, damagedText } from "./damage";

const language = fc.constantFrom("en", "de");

test("decimal degrees come back with either decimal mark, by sign or by letter", () => {
  const degrees = (most: number) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((steps) => steps / 1e5);
  const style = fc.record({
    mark: fc.constantFrom(".", ","),
    gap: fc.constantFrom(" ", ", ", ";", " / "),
    sides: fc.constantFrom("", "NSEW", "nsow"),
  });
  const property = fc.property(degrees(90), degrees(180), style, (lat, lon, { mark, gap, sides }) => {
    const written = [lat, lon].map((angle, axis) =>
      (sides ? Math.abs(angle).toFixed(5) + sides[2 * axis + Number(angle < 0)] : angle.toFixed(5)).replace(".", mark),
    );
    expect(parseCoordinates(written.join(gap))).toEqual({ lat, lon });
  });
  fc.assert(property, cases(300));
});

test("mistyped coordinates give a place on Earth or none", () => {
  const typed = ["46.5, 11.25", `46°30'15.5"N 11°15'0"E`, "N 46 30,250 O 011 15,000", "geo:46.5,11.25;u=5"];
  const property = fc.property(fc.oneof(...typed.map((text) => damagedText(text, [..."°'\".,-NSEW9 "]))), (text) => {
    expect(latLonSchema.nullable().safeParse(parseCoordinates(text)).error).toBeUndefined();
  });
  fc.assert(property, cases(1000));
});

test("a number comes back as it was shown, and a mileage also with its thousands grouped", () => {
  const property = fc.property(fc.nat(9_999_999), language, (whole, language) => {
    const format = new Format(language, "metric");
    expect(readDecimal(` ${typedDecimal(whole / 1000, 3, format)} `)).toBe(whole / 1000);
    expect(readMileage(whole.toLocaleString(language), format)).toBe(whole);
    expect(readMileage((whole / 10).toLocaleString(language), format)).toBe(whole / 10);
  });
  fc.assert(property, cases(200));
});

test("what is not a plain number is no number", () => {
  const property = fc.property(fc.stringMatching(/^[\d.,]{0,4}[-+exI٣][\d.,]{0,4}$/), language, (text, language) => {
    expect([readDecimal(text), readMileage(text, new Format(language, "metric"))]).toEqual([NaN, NaN]);
  });
  fc.assert(property, cases(200));
});
