import { layOver, pictureLength } from "@twotrack/backend/services/flyover/picture";
import fc from "fast-check";
import { expect, test } from "vitest";
import { rgbOf } from "./rgb";

const SIDE = 16;
const byte = fc.integer({ min: 0, max: 255 });
const color = fc.tuple(byte, byte, byte);

test("a player shows any colour over any other as a canvas would", () => {
  const cases = fc.sample(fc.record({ under: color, over: color, alpha: byte }), { seed: 1, numRuns: 300 });
  const picture = new Uint8Array(pictureLength(SIDE, SIDE * cases.length));
  const squares = (pixelOf) => Uint8Array.from(cases.flatMap((each) => Array(SIDE * SIDE).fill(pixelOf(each))).flat());
  layOver(
    picture,
    squares(({ under }) => [...under, 255]),
    SIDE,
  );
  layOver(
    picture,
    squares(({ over, alpha }) => [...over.map((value) => Math.round((value * alpha) / 255)), alpha]),
    SIDE,
  );

  const shown = rgbOf(picture, SIDE, SIDE * cases.length);
  const errors = cases.flatMap(({ under, over, alpha }, index) => {
    const middle = 3 * ((index + 0.5) * SIDE * SIDE + SIDE / 2);
    return under.map((value, i) => Math.abs(shown[middle + i] - (value + ((over[i] - value) * alpha) / 255)));
  });
  expect(Math.max(...errors)).toBeLessThan(4);
});
