import { createRequire } from "node:module";
import { type Canvas as Bitmap, createCanvas, GlobalFonts, loadImage, Path2D } from "@napi-rs/canvas";
import { type Canvas, JPEG_QUALITY, type Surface } from "@twotrack/core/cartography/canvas";
import { cssFont, FONT_FAMILIES, surfaceOn } from "@twotrack/core/cartography/canvas2d";

const FONT_FILES = [
  [FONT_FAMILIES.regular, "400Regular"],
  [FONT_FAMILIES.bold, "600SemiBold"],
  [FONT_FAMILIES.italic, "400Regular_Italic"],
];

const { resolve } = createRequire(import.meta.url);
for (const [family, file] of FONT_FILES)
  GlobalFonts.registerFromPath(resolve(`@expo-google-fonts/noto-sans/${file}/NotoSans_${file}.ttf`), family);
const ruler = createCanvas(1, 1).getContext("2d");

export function surfaceOf(bitmap: Bitmap): Surface {
  const encode: Surface["encode"] = (format) =>
    format === "png" ? bitmap.encode("png") : bitmap.encode("jpeg", JPEG_QUALITY * 100);
  return surfaceOn(bitmap.getContext("2d"), (data) => new Path2D(data), encode);
}

export const nodeCanvas: Canvas = {
  surface: async (width, height) => surfaceOf(createCanvas(width, height)),
  picture: (encoded) => loadImage(Buffer.from(encoded)),
  textWidth(text, font) {
    ruler.font = cssFont(font);
    return ruler.measureText(text).width;
  },
};
