import { type Canvas, type Font, JPEG_QUALITY, type Surface } from "@twotrack/core/cartography/canvas";
import { cssFont, FONT_FAMILIES, surfaceOn } from "@twotrack/core/cartography/canvas2d";
import { MAP_FONT_ASSETS } from "@twotrack/mobile/constants/mapFonts";
import { fromBase64 } from "@exodus/bytes/base64.js";
import { Asset } from "expo-asset";

function newContext(): CanvasRenderingContext2D {
  return document.createElement("canvas").getContext("2d", { willReadFrequently: true }) as CanvasRenderingContext2D;
}

/**
 * A phone's Skia draws within the call, so the painter's pacing counts that time. The browser would put it all off to the
 * end of the task, unless a pixel is asked for.
 */
function drawingAtOnce(surface: Surface, context: CanvasRenderingContext2D): Surface {
  function atOnce<Given extends unknown[]>(draw: (...given: Given) => void): typeof draw {
    return (...given) => {
      draw(...given);
      context.getImageData(0, 0, 1, 1);
    };
  }
  const { fill, stroke, text, image, shade } = surface;
  return {
    ...surface,
    fill: atOnce(fill),
    stroke: atOnce(stroke),
    text: atOnce(text),
    image: atOnce(image),
    shade: atOnce(shade),
  };
}

export function createBrowserCanvas(): Canvas {
  const ruler = newContext();
  // The browser frees dropped canvases in one pause, and a convoy's markers would leave it hundreds.
  const spare: CanvasRenderingContext2D[] = [];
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
      const context = spare.pop() ?? newContext();
      Object.assign(context.canvas, { width, height });
      async function encode(format: string): Promise<Uint8Array> {
        // `toBlob` waits for the page to be idle, which a moving map never is.
        const url = context.canvas.toDataURL(`image/${format}`, JPEG_QUALITY);
        spare.push(context);
        return fromBase64(url.split(",")[1]);
      }
      const surface = surfaceOn(context, (data) => new Path2D(data), encode);
      return drawingAtOnce(surface, context);
    },
    picture: (encoded) => createImageBitmap(new Blob([new Uint8Array(encoded)])),
    textWidth(text, font) {
      ruler.font = cssFont(font);
      return ruler.measureText(text).width;
    },
  };
}
