import { randomUUID } from "node:crypto";
import { latLonSchema } from "@twotrack/core/contract/basics";
import { packFrame, unpackFrame } from "@twotrack/core/convoy/frame";
import { readFaultCodes, readMeasure } from "@twotrack/core/obd/replies";
import { readSlip, slipFrames, slipKeyOf, withFrame } from "@twotrack/core/scoring/slip";
import fc from "fast-check";
import { expect, test } from "vitest";
import { START_T } from "../support/drives";
import { passed, timed, trespassed } from "../support/events";
import { cases, damagedText, valueOrRefusal } from "./damage";

const hex = (bytes: number[], gap: string) => bytes.map((byte) => byte.toString(16).padStart(2, "0")).join(gap);
const adapter = fc.record({
  gap: fc.constantFrom("", " "),
  end: fc.constantFrom("\r", "\r\n"),
  before: fc.subarray(["SEARCHING...", "BUS INIT: ...OK", "\0"]),
});

test("any adapter's way of writing a reading gives its value, and one cut short gives none", () => {
  const property = fc.property(fc.nat(255), fc.nat(255), adapter, fc.nat(), (a, b, { gap, end, before }, cut) => {
    const answer = hex([0x41, 0x0c, a, b], gap);
    const read = (line: string) => readMeasure("rpm", ["010C", ...before, line, ">"].join(end));
    expect([read(answer), read(answer.slice(0, cut % answer.length))]).toEqual([(256 * a + b) / 4, null]);
    expect(readMeasure("speed", answer)).toBeNull();
  });
  fc.assert(property, cases(300));
});

test("fault codes come back over several CAN frames, and none are given when a frame is lost", () => {
  const words = fc.uniqueArray(fc.integer({ min: 1, max: 0xffff }), { minLength: 3, maxLength: 60 });
  const property = fc.property(words, adapter, fc.nat(), (words, { gap, end, before }, lost) => {
    const bytes = [0x43, words.length, ...words.flatMap((word) => [word >> 8, word & 255])];
    const lines = [bytes.length.toString(16).padStart(3, "0")];
    for (let frame = 0; bytes.length > 0; frame++)
      lines.push(`${(frame % 16).toString(16)}:${gap}${hex(bytes.splice(0, frame === 0 ? 6 : 7), gap)}`);
    const codes = words.map((word) => "PCBU"[word >> 14] + (word & 0x3fff).toString(16).toUpperCase().padStart(4, "0"));
    expect(readFaultCodes([...before, ...lines].join(end), true)).toEqual(codes);
    expect(readFaultCodes(lines.toSpliced(lost % lines.length, 1).join(end), true)).toBeNull();
  });
  fc.assert(property, cases(300));
});

test("a garbled OBD reply gives a possible value or none", () => {
  const replies = [
    "41 0D 32\r",
    "12.6V\r",
    "43 01 33 00 00 00 00\r",
    "008\r0: 43 03 01 33 02 44\r1: 03 55 00 00 00 00 00\r",
  ];
  const garbled = fc.oneof(...replies.map((reply) => damagedText(reply, ["\r", "F", ":", "NO DATA", "?"])));
  const property = fc.property(garbled, fc.boolean(), (reply, can) => {
    for (const measure of ["speed", "battery"]) expect(readMeasure(measure, reply) ?? 0).toBeLessThanOrEqual(255);
    for (const code of readFaultCodes(reply, can) ?? []) expect(code).toMatch(/^[PCBU][0-3][0-9A-F]{3}$/);
  });
  fc.assert(property, cases(1000));
});

test("a damaged position frame is refused in words, or puts everyone somewhere on Earth", () => {
  const sightings = [1, 2, 3].map((slot) => ({ slot, lat: 46 + slot / 100, lon: 11, heading: 90, seenAt: START_T }));
  const property = fc.asyncProperty(
    damagedText(packFrame({ now: START_T, sightings }), ["////", "AAAA"]),
    async (packed) => {
      const frame = await valueOrRefusal(() => unpackFrame(packed));
      expect(latLonSchema.array().safeParse(frame?.sightings ?? []).error).toBeUndefined();
    },
  );
  return fc.assert(property, cases(500));
});

const SECRET = "7d1a4c9e-52b8-4f06-9a3d-c81e5f70b624";
const target = { id: randomUUID() };
const event = { targets: [target.id] };
const entry = { id: SECRET, number: 7, driverName: "Sweep", vehicleLabel: "Jeep", categoryId: SECRET };
const framesOf = (slip) => slipFrames(event, slip, slipKeyOf(SECRET, entry.id));
const scanned = (frames: string[]) => readSlip(event, frames.reduce(withFrame, null), SECRET);

test("any scores come back from a time slip", () => {
  const kinds = [
    (at) => passed(target, at),
    (at, lasted) => timed(target, at - 1000 * lasted, lasted),
    (at, lasted) => trespassed(target, at, at + lasted),
    (at) => trespassed(target, at),
  ];
  const property = fc.property(
    fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(1e7), fc.nat(1e5)), { maxLength: 100, size: "max" }),
    (drive) => {
      let at = START_T;
      const slip = { entry, scores: drive.map(([make, gap, lasted]) => make((at += gap), lasted)), finishedAt: at };
      expect(scanned(framesOf(slip).reverse())).toEqual(slip);
    },
  );
  fc.assert(property, cases(50));
});

test("a misread time slip is refused in words, or is still the same slip", () => {
  const slip = { entry, scores: [passed(target, START_T), timed(target, START_T, 90)], finishedAt: null };
  const property = fc.asyncProperty(damagedText(framesOf(slip)[0], [".", "-", "0", ":"]), async (frame) => {
    expect((await valueOrRefusal(() => scanned([frame]))) ?? slip).toEqual(slip);
  });
  return fc.assert(property, cases(500));
});
