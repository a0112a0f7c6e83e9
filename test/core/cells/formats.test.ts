import { packSections, unpackSections } from "@twotrack/core/cells/container";
import { encodeHeights, HeightGrid, NO_HEIGHT } from "@twotrack/core/cells/heights";
import fc from "fast-check";
import { expect, test } from "vitest";

const FORMAT = { magic: "TEST", version: 3 };

test("sections come back whole, and a file cut anywhere is refused", () => {
  const property = fc.property(fc.array(fc.uint8Array()), fc.nat(), (sections, cut) => {
    const file = packSections(FORMAT, sections);
    expect(unpackSections(FORMAT, file)).toEqual(sections);
    expect(() => unpackSections(FORMAT, file.subarray(0, cut % file.length))).toThrow("map.damaged");
  });
  fc.assert(property, { seed: 1 });
});

test("another format, or another version, is named as such", () => {
  expect(() => unpackSections(FORMAT, packSections({ ...FORMAT, magic: "ELSE" }, []))).toThrow("map.damaged");
  expect(() => unpackSections(FORMAT, packSections({ ...FORMAT, version: 4 }, []))).toThrow("map.tooNew");
});

test("heights are stored without loss, with their gaps", () => {
  const sample = fc.oneof(fc.integer({ min: -430, max: 8850 }), fc.constant(NO_HEIGHT));
  const property = fc.property(fc.array(sample, { minLength: 7 * 37, maxLength: 7 * 37 }), (metres) => {
    const grid = new HeightGrid(
      encodeHeights({ perDegree: 1200, west: 0, north: 0, width: 7, height: 37 }, Int16Array.from(metres)),
    );
    expect(Array.from({ length: 37 }, (_, row) => [...grid.row(row)]).flat()).toEqual(
      metres.map((value) => (value === NO_HEIGHT ? NaN : value)),
    );
  });
  fc.assert(property, { seed: 2, numRuns: 20 });
});
