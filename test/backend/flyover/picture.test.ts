import { Captions } from "@twotrack/backend/services/flyover/captions";
import { planFilm } from "@twotrack/backend/services/flyover/film";
import { HEIGHT, WIDTH } from "@twotrack/backend/services/flyover/lens";
import { drawLine } from "@twotrack/backend/services/flyover/line";
import { Overlay } from "@twotrack/backend/services/flyover/overlay";
import { layOver, pictureLength } from "@twotrack/backend/services/flyover/picture";
import { drawSigns, signsFor } from "@twotrack/backend/services/flyover/signs";
import { videoWords } from "@twotrack/backend/services/flyover/words";
import "@twotrack/backend/services/nodeCanvas";
import { MapReader } from "@twotrack/core/cells/reader";
import { MapStore } from "@twotrack/maps/store";
import fc from "fast-check";
import { expect, inject, test } from "vitest";
import { islandTrip } from "../../support/videos";
import { rgbOf } from "./rgb";

const SIDE = 16;
const byte = fc.integer({ min: 0, max: 255 });
const color = fc.tuple(byte, byte, byte);

test("a player shows any colour over any other as a canvas would", () => {
  const cases = fc.sample(fc.record({ under: color, over: color, alpha: byte }), { seed: 1, numRuns: 300 });
  const picture = new Uint8Array(pictureLength(SIDE, SIDE * cases.length));
  for (const pixelOf of [({ under }) => [...under, 255], ({ over, alpha }) => [...over, alpha]]) {
    const data = Uint8Array.from(cases.flatMap((each) => Array(SIDE * SIDE).fill(pixelOf(each))).flat());
    layOver(picture, SIDE, { data, width: SIDE });
  }

  const shown = rgbOf(picture, SIDE, SIDE * cases.length);
  const errors = cases.flatMap(({ under, over, alpha }, index) => {
    const middle = 3 * ((index + 0.5) * SIDE * SIDE + SIDE / 2);
    return under.map((value, i) => Math.abs(shown[middle + i] - (value + ((over[i] - value) * alpha) / 255)));
  });
  expect(Math.max(...errors)).toBeLessThan(4);
});

test("an overlay that reads only its claims gives the picture that reading all of it does", async () => {
  const reader = new MapReader(await MapStore.open(inject("island").folder));
  const { trip, trail, shots, landmarks } = await planFilm(
    reader,
    islandTrip({ segments: [inject("island").samples.route.waypoints] }),
  );
  const overlay = new Overlay();
  const signs = signsFor(overlay.pen, landmarks, videoWords(trip));
  const captions = new Captions(overlay, trip, trail, videoWords(trip));
  function pictureOf(shot) {
    const picture = Buffer.alloc(pictureLength(WIDTH, HEIGHT), 128);
    drawLine(overlay, trail, shot, () => Infinity);
    drawSigns(overlay, signs, trail, shot, () => Infinity);
    captions.draw(shot);
    overlay.layOn(picture);
    return picture;
  }
  expect(signs).not.toEqual([]);
  for (const shot of shots.filter((_, frame) => frame % 50 === 0)) {
    const claimed = pictureOf(shot);
    overlay.claim(0, 0, WIDTH, HEIGHT);
    expect(claimed.equals(pictureOf(shot)), `at ${shot.seconds} s`).toBe(true);
  }
});
