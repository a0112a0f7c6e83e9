import {
  BlendMode,
  FontHinting,
  ImageFormat,
  loadData,
  PaintStyle,
  type SkFont,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkTypeface,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";
import { type Canvas, type Font, JPEG_QUALITY, type Placement, type Surface } from "@twotrack/core/cartography/canvas";
import { AppError } from "@twotrack/core/contract/error";
import { RADIANS } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";
import { getOrMake, sumOf } from "@twotrack/core/work/collections";
import { MAP_FONT_ASSETS } from "../../constants/mapFonts";

type FontOf = (font: Font) => SkFont;

function brush(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function nib(color: string, width: number): SkPaint {
  const paint = brush(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function pathOf(lines: Xy[][]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const line of lines) builder.addPoly(line, false);
  return builder.detach();
}

/** By default Skia rounds each letter's width to whole pixels. Its `setSubpixel` would throw on a phone. */
function unhinted(font: SkFont): SkFont {
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  return font;
}

function widthOf(text: string, font: SkFont): number {
  return sumOf(font.getGlyphWidths(font.getGlyphIDs(text)), (width) => width);
}

function skiaSurface(width: number, height: number, fontOf: FontOf): Surface {
  // In memory, not on the GPU, which iOS refuses to an app in the background.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new AppError("common.unexpected");
  const canvas = surface.getCanvas();

  function placed({ x, y, scale }: Placement, angle: number, draw: () => void): void {
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(angle / RADIANS, 0, 0);
    canvas.scale(scale, scale);
    draw();
    canvas.restore();
  }

  function drawOnce(path: SkPath | null, placement: Placement, angle: number, paint: SkPaint): void {
    if (path) placed(placement, angle, () => canvas.drawPath(path, paint));
    path?.dispose();
  }

  function stretch(image: SkImage, { x, y, scale }: Placement, paint: SkPaint): void {
    const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
    canvas.drawImageRectCubic(image, whole, Skia.XYWHRect(x, y, scale, scale), 1 / 3, 1 / 3, paint);
  }

  return {
    flood: (color) => canvas.clear(Skia.Color(color)),
    fill: (rings, placement, color) => drawOnce(pathOf(rings), placement, 0, brush(color)),
    shape: (path, placement, angle, color) =>
      drawOnce(Skia.Path.MakeFromSVGString(path), placement, angle, brush(color)),
    stroke(lines, placement, pen) {
      const paint = nib(pen.color, pen.width / placement.scale);
      paint.setStrokeCap(pen.cap === "round" ? StrokeCap.Round : StrokeCap.Butt);
      if (pen.dash)
        paint.setPathEffect(
          Skia.PathEffect.MakeDash(
            pen.dash.map((length) => length / placement.scale),
            0,
          ),
        );
      drawOnce(pathOf(lines), placement, 0, paint);
    },
    text(text, at, angle, ink) {
      const font = fontOf(ink);
      const left = -widthOf(text, font) / 2;
      placed({ ...at, scale: 1 }, angle, () => {
        if (ink.haloWidth > 0) canvas.drawText(text, left, 0, nib(ink.haloColor, 2 * ink.haloWidth), font);
        canvas.drawText(text, left, 0, brush(ink.color), font);
      });
    },
    image: (picture, placement) => stretch(picture as SkImage, placement, Skia.Paint()),
    shade(picture, placement, opacity) {
      const paint = Skia.Paint();
      paint.setAlphaf(opacity);
      paint.setBlendMode(BlendMode.HardLight);
      stretch(picture as SkImage, placement, paint);
    },
    async encode(format) {
      const image = surface.makeImageSnapshot();
      const bytes = image.encodeToBytes(format === "png" ? ImageFormat.PNG : ImageFormat.JPEG, JPEG_QUALITY * 100);
      image.dispose();
      surface.dispose();
      return bytes;
    },
  };
}

export function createCanvas(): Canvas {
  const typefaces = new Map<string, SkTypeface | null>();
  const fonts = new Map<string, SkFont>();
  const loaded = Promise.all(
    Object.entries(MAP_FONT_ASSETS).map(async ([face, asset]) => {
      typefaces.set(face, await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)));
    }),
  );
  const fontOf: FontOf = ({ face, size }) => {
    const font = getOrMake(fonts, face, () => unhinted(Skia.Font(typefaces.get(face) ?? undefined, size)));
    font.setSize(size);
    return font;
  };
  return {
    surface: (width, height) => loaded.then(() => skiaSurface(width, height, fontOf)),
    textWidth: (text, font) => widthOf(text, fontOf(font)),
    async picture(encoded) {
      // Skia copies a view's whole buffer, so it gets one that holds nothing else.
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(encoded)));
      if (!image) throw new AppError("map.damaged");
      return image;
    },
  };
}
