import { type Canvas, type Font, JPEG_QUALITY } from "@twotrack/core/cartography/canvas";
import { cssFont, FONT_FAMILIES, surfaceOn } from "@twotrack/core/cartography/canvas2d";
import { MAP_FONT_ASSETS } from "@twotrack/mobile/constants/mapFonts";
import { fromBase64 } from "@exodus/bytes/base64.js";
import { Asset } from "expo-asset";

function contextOf(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  return canvas.getContext("2d", { willReadFrequently: true }) as CanvasRenderingContext2D;
}

export function createBrowserCanvas(): Canvas {
  const ruler = contextOf(1, 1);
  const fontsLoaded = Promise.all(
    Object.entries(MAP_FONT_ASSETS).map(async ([face, asset]) => {
      document.fonts.add(
        await new FontFace(FONT_FAMILIES[face as Font["face"]], `url("${Asset.fromModule(asset).uri}")`).load(),
      );
    }),
  );
  return {
    async surface(width, height) {
      await fontsLoaded;
      const context = contextOf(width, height);
      // `toBlob` waits for the page to be idle, which a moving map never is.
      const encode = async (format: string): Promise<Uint8Array> =>
        fromBase64(context.canvas.toDataURL(`image/${format}`, JPEG_QUALITY).split(",")[1]);
      return surfaceOn(context, (data) => new Path2D(data), encode);
    },
    picture: (encoded) => createImageBitmap(new Blob([new Uint8Array(encoded)])),
    textWidth(text, font) {
      ruler.font = cssFont(font);
      return ruler.measureText(text).width;
    },
  };
}
