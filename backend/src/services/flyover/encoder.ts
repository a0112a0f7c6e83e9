import { execFile } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { AppError } from "@twotrack/core/contract/error";
import { FPS, HEIGHT, WIDTH } from "./lens";

const SETTINGS = [
  `-v error -f rawvideo -pix_fmt yuv420p -s ${WIDTH}x${HEIGHT} -r ${FPS} -i pipe:0`,
  "-colorspace bt709 -color_primaries bt709 -color_trc bt709",
  "-c:v libx264 -preset ultrafast -threads 2 -crf 23 -maxrate 5M -bufsize 10M -movflags +faststart",
  // One steady flight has no cuts or fades to search for, but its thin lines need these.
  "-x264-params cabac=1:deblock=0,0:8x8dct=1:subme=1",
].flatMap((line) => line.split(" "));

/** Makes an MP4 of YUV frames. Each frame has left for ffmpeg before the next is asked for. */
export async function encode(frames: AsyncIterable<Uint8Array>, scratchFolder: string): Promise<Buffer> {
  // A file, because a video can only start playing early if ffmpeg can go back and put its index first.
  const file = join(scratchFolder, "video.mp4");
  const encoding = promisify(execFile)("ffmpeg", [...SETTINGS, file]);
  const ended = encoding.catch(() => undefined);
  const { child } = encoding;
  try {
    await once(child, "spawn").catch((cause: unknown) => {
      throw new AppError("video.noEncoder", {}, { cause });
    });
    // When the pipe breaks, ffmpeg's own message tells more.
    child.stdin?.on("error", () => undefined);
    for await (const frame of frames) if (await new Promise((written) => child.stdin?.write(frame, written))) break;
    child.stdin?.end();
    await encoding;
    return await readFile(file);
  } finally {
    child.kill("SIGKILL");
    await ended;
  }
}
