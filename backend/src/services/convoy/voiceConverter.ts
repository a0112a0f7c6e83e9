import { execFile, type ExecFileException } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import type { VoiceFormat } from "@twotrack/core/contract/convoySocket";
import { MAX_VOICE_S } from "@twotrack/core/convoy/limits";
import pLimit from "p-limit";
import { inScratchFolder } from "../scratchFolder";

/** Null when the bytes are no recording. Phones can't record Opus, and older iPhones can't play it. */
export type VoiceConverter = (recording: Buffer, to: VoiceFormat) => Promise<Buffer | null>;

const ENCODING: Record<VoiceFormat, string> = {
  opus: "-c:a libopus -b:a 16k -application voip -f ogg",
  aac: "-c:a aac -b:a 24k -f ipod",
};
/** Only what phones record, so that an upload is never read as a playlist of other files. */
const DECODING = "-protocol_whitelist file -format_whitelist mov,matroska,ogg,wav";
const TIMEOUT_MS = 10_000;

/** An m4a keeps its index at the end, so through a pipe a long one comes out empty. */
async function convertIn(cwd: string, recording: Buffer, to: VoiceFormat): Promise<Buffer | null> {
  const command = `-nostdin -v error -abort_on empty_output ${DECODING} -i in -map 0:a:0 -map_metadata -1 -t ${MAX_VOICE_S} -ac 1 -ar 16000 ${ENCODING[to]} out`;
  try {
    await writeFile(join(cwd, "in"), recording);
    await promisify(execFile)("ffmpeg", command.split(" "), { cwd, timeout: TIMEOUT_MS, killSignal: "SIGKILL" });
    return await readFile(join(cwd, "out"));
  } catch (error) {
    if (typeof (error as ExecFileException).code === "number") return null;
    throw error;
  }
}

export function ffmpegConverter(): VoiceConverter {
  const fewAtOnce = pLimit(availableParallelism());
  return (recording, to) => fewAtOnce(() => inScratchFolder("voice", (folder) => convertIn(folder, recording, to)));
}
