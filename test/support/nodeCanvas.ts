import { createRequire } from "node:module";
import { createCanvas, GlobalFonts, loadImage, Path2D } from "@napi-rs/canvas";
import { type Canvas, JPEG_QUALITY } from "@twotrack/core/cartography/canvas";
import { cssFont, FONT_FAMILIES, surfaceOn } from "@twotrack/core/cartography/canvas2d";

const { resolve } = createRequire(import.meta.url);
for (const [face, file] of Object.entries({
  regular: "400Regular",
  bold: "600SemiBold",
  italic: "400Regular_Italic",
})) {
  GlobalFonts.registerFromPath(
    resolve(`@expo-google-fonts/noto-sans/${file}/NotoSans_${file}.ttf`),
    FONT_FAMILIES[face],
  );
}
const ruler = createCanvas(1, 1).getContext("2d");

export const nodeCanvas: Canvas = {
  async surface(width, height) {
    const canvas = createCanvas(width, height);
    const encode = (format) => (format === "png" ? canvas.encode("png") : canvas.encode("jpeg", JPEG_QUALITY * 100));
    return surfaceOn(canvas.getContext("2d"), (data) => new Path2D(data), encode);
  },
  picture: (encoded) => loadImage(Buffer.from(encoded)),
  textWidth(text, font) {
    ruler.font = cssFont(font);
    return ruler.measureText(text).width;
  },
};
