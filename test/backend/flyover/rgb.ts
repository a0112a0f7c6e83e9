import { execFileSync } from "node:child_process";

/** A picture's colours as ffmpeg reads them. */
export function rgbOf(picture: Uint8Array, width: number, height: number) {
  const settings = `-v error -f rawvideo -pix_fmt yuv420p -s ${width}x${height} -i - -vf scale=in_color_matrix=bt709:flags=accurate_rnd+full_chroma_int -f rawvideo -pix_fmt rgb24 -`;
  return execFileSync("ffmpeg", settings.split(" "), { input: picture, maxBuffer: Infinity });
}
