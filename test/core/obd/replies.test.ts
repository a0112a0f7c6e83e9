import { Dialogue, GIVE_UP_MS, SILENCE_MS } from "@twotrack/core/obd/dialogue";
import { readFaultCodes, readIsCan, readMeasure } from "@twotrack/core/obd/replies";
import { serialPair } from "@twotrack/core/obd/serialPair";
import { describe, expect, onTestFinished, test, vi } from "vitest";

test.each([
  ["battery", "ATRV\r\n13.9V\r\n>", 13.9],
  ["battery", "?\r>", null],
  ["battery", "ELM327 v1.5\r>", null],
  ["speed", "010D\r41 0D 00 \r>", 0],
  ["speed", "SEARCHING...\r\x00410d41\r410d41\r>", 65],
  ["speed", "41 0D 20 AA AA AA\r>", 32],
  ["speed", "41 05 7B\r>", null],
  ["speed", "41 0D 3C <DATA ERROR\r>", null],
  ["speed", "SEARCHING...\rUNABLE TO CONNECT\r>", null],
  ["rpm", "BUS INIT: ...OK\r7F 01 12\r41 0C 10 01\r>", 1024.25],
  ["rpm", "41 0C 10\r>", null],
  ["rpm", "41 0C 1A 41 0C 1A F8\r>", null],
  ["rpm", "STOPPED\r>", null],
  ["coolant", "410519\r>", -15],
  ["coolant", "NO DATA\r>", null],
] as const)("%s from %j is %s", (measure, reply, value) => expect(readMeasure(measure, reply)).toBe(value));

test.each([
  [false, "43 02 17 00 00 00 00\r>", ["P0217"]],
  [false, "43 01 01 02 99 03 01\r43 04 55 00 00 00 00\r>", ["P0101", "P0299", "P0301", "P0455"]],
  [false, "43 00 00 00 00 00 00\r>", []],
  [false, "43 01 33 02\r>", null],
  [true, "4300\r7F0311\r4300\r>", []],
  [true, "43 02 24 63 04 01\r43 01 04 01\r>", ["P2463", "P0401"]],
  [true, "008\r0: 43 03 00 87 52 34\r43 00\r1: D1 21 55 55 55 55 55\r>", ["P0087", "C1234", "U1121"]],
  [true, "008\r0: 43 03 00 87 52 34\r>", null],
  [true, "008\r0: 43 03 00 52 34\r1: D1 21 55 55 55 55 55\r>", null],
  [true, "008\r0: 43 03 00 87 52 34\r2: D1 21 55 55 55 55 55\r>", null],
  [true, "43 02 01 33\r>", null],
  [true, "43 00\rBUFFER FULL\r>", null],
  [true, "NO DATA\r>", null],
  [true, "7F 03 11\r>", null],
])("with CAN %s, the fault codes of %j are %j", (can, reply, codes) =>
  expect(readFaultCodes(reply, can)).toEqual(codes),
);

test("the protocol's number tells CAN from the older buses", () => {
  expect(["A6\r>", "3\r>", "A\r>", "A0\r>", "?\r>"].map(readIsCan)).toEqual([true, false, true, null, null]);
});

test("the usual serial characteristics are preferred to any other pair", () => {
  const uuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
  const found = (service: string, own: string, isNotifiable: boolean, isWritableWithResponse: boolean) => ({
    serviceUUID: uuid(service),
    uuid: uuid(own),
    isNotifiable,
    isWritableWithResponse,
    isIndicatable: false,
    isWritableWithoutResponse: false,
  });
  const all = [
    found("1801", "2a05", true, true),
    found("abcd", "abce", true, true),
    found("fff0", "fff1", true, true),
    found("fff0", "fff2", false, true),
  ];
  expect(serialPair(all)).toEqual({ notify: all[2], write: all[3] });
  expect(serialPair(all.slice(0, 2))).toEqual({ notify: all[1], write: all[1] });
  expect(serialPair(all.slice(0, 1))).toBeUndefined();
});

describe("a dialogue", () => {
  function begin() {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const written: string[] = [];
    const onSilence = vi.fn();
    const dialogue = new Dialogue({
      onSilence,
      write: async (text) => void written.push(text),
      after: (ms, task) => clearTimeout.bind(null, setTimeout(task, ms)),
    });
    return { dialogue, written, onSilence };
  }

  test("sends nothing more until a late reply has come, so each reply meets its own command", async () => {
    const { dialogue, written, onSilence } = begin();
    const replies = Promise.all([dialogue.ask("010D"), dialogue.ask("ATRV")]);
    await vi.advanceTimersByTimeAsync(SILENCE_MS - 1);
    expect(onSilence).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(3000);
    expect(onSilence).toHaveBeenCalledOnce();
    expect(written).toEqual(["010D\r"]);
    for (const piece of ["41 0", "D 32\r", "\r>"]) dialogue.hear(piece);
    await vi.advanceTimersByTimeAsync(0);
    dialogue.hear("12.4V>");
    expect(await replies).toEqual(["41 0D 32\r\r", "12.4V"]);
  });

  test("passes over what is left from an earlier link", async () => {
    const { dialogue } = begin();
    const greeting = dialogue.ask("ATZ", /ELM/);
    await vi.advanceTimersByTimeAsync(0);
    for (const piece of ["41 0D 32\r>", "ELM327>"]) dialogue.hear(piece);
    expect(await greeting).toBe("ELM327");
  });

  test("ends when the prompt never comes", async () => {
    const ended = expect(begin().dialogue.ask("010D")).rejects.toThrow("obd.lost");
    await vi.advanceTimersByTimeAsync(GIVE_UP_MS);
    await ended;
  });
});
