import { ffmpegConverter } from "@twotrack/backend/services/convoy/voiceConverter";
import { describe, expect, test } from "vitest";
import { mumble } from "../../../dev/standins/voice";
import { lacks } from "../../support/programs";

const convert = ffmpegConverter();

/** An Ogg page's header holds the samples so far, at 48 kHz for Opus. */
function opusSeconds(ogg: Buffer) {
  return Number(ogg.readBigUInt64LE(ogg.lastIndexOf("OggS") + 6)) / 48_000;
}

describe.skipIf(lacks("ffmpeg"))("the voice converter", () => {
  test("makes Opus of a phone's long m4a, and never more than 20 s", async () => {
    const m4a = await convert(Buffer.from(mumble(30).bytes), "aac");
    expect(m4a.toString("latin1", 4, 11)).toBe("ftypM4A");
    const opus = await convert(m4a, "opus");
    expect(opus.includes("OpusHead")).toBe(true);
    expect(opusSeconds(opus)).toBeCloseTo(20, 0);
  });

  test("refuses what is no recording", async () => {
    for (const bytes of [Buffer.from("hello"), Buffer.alloc(0), Buffer.from(mumble(0).bytes)])
      expect(await convert(bytes, "opus")).toBeNull();
  });
});
