import { expect, test } from "vitest";
import { filtered } from "../../../dev/probe/filtered";
import { fixesAlong } from "../../support/drives";
import { at } from "../../support/ground";

const drive = fixesAlong([at(0, 0), at(295, 0)]);
const times = (fixes) => fixes.map(({ t }) => t);

test.each([{ lat: 0, lon: 0 }, { lat: NaN }, { lon: 200 }, { accuracy: Infinity }, at(5000, 0)])(
  "a fix with %j is dropped",
  (fault) => {
    expect(times(filtered(drive.with(9, { ...drive[9], ...fault })).flat())).toEqual(times(drive.toSpliced(9, 1)));
  },
);

test("a batch that is delivered again is not taken for a clock change", () => {
  expect(times(filtered([...drive.slice(0, 20), ...drive.slice(5)]).flat())).toEqual(times(drive));
});

test.each([
  ["a jump", (fix) => ({ ...fix, lat: fix.lat + 1 })],
  ["a clock set back", (fix) => ({ ...fix, t: fix.t - 3_600_000 })],
  ["five minutes of silence", (fix) => ({ ...fix, t: fix.t + 300_000 })],
])("%s loses no fix, and is a break", (_, shift) => {
  const passed = filtered([...drive.slice(0, 10), ...drive.slice(10).map(shift)]).flat();
  expect(passed).toHaveLength(drive.length);
  expect(passed.flatMap(({ afterBreak }, index) => (afterBreak ? [index] : []))).toEqual([0, 10]);
});
