import type { Xy } from "../geo/tiles";
import type { Font, Picture, Placement, Surface } from "./canvas";

/** The part of the web's 2D context that the painter uses. Browsers and @napi-rs/canvas both have it. */
export interface Context2d<Path> {
  fillStyle: unknown;
  strokeStyle: unknown;
  lineWidth: number;
  lineCap: string;
  lineJoin: string;
  font: string;
  textAlign: string;
  globalAlpha: number;
  globalCompositeOperation: string;
  imageSmoothingQuality: string;
  canvas: { width: number; height: number };
  setTransform(a: number, b: number, c: number, d: number, e: number, f: number): void;
  setLineDash(dash: number[]): void;
  beginPath(): void;
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  fill(): void;
  fill(path: Path): void;
  stroke(): void;
  fillRect(x: number, y: number, width: number, height: number): void;
  fillText(text: string, x: number, y: number): void;
  strokeText(text: string, x: number, y: number): void;
  drawImage(image: never, x: number, y: number, width: number, height: number): void;
}

/** The names under which the host registers the map's three font files. */
export const FONT_FAMILIES: Record<Font["face"], string> = {
  regular: "MapRegular",
  bold: "MapBold",
  italic: "MapItalic",
};

export function cssFont({ size, face }: Font): string {
  return `${size}px ${FONT_FAMILIES[face]}`;
}

export function surfaceOn<Path>(
  context: Context2d<NoInfer<Path>>,
  parsePath: (data: string) => Path,
  encode: Surface["encode"],
): Surface {
  context.lineJoin = "round";
  context.textAlign = "center";
  context.imageSmoothingQuality = "high";

  function place({ x, y, scale }: Placement, angle: number = 0): void {
    const cos = Math.cos(angle) * scale;
    const sin = Math.sin(angle) * scale;
    context.setTransform(cos, sin, -sin, cos, x, y);
  }

  function trace(lines: Xy[][], placement: Placement): void {
    place(placement);
    context.beginPath();
    for (const line of lines) {
      context.moveTo(line[0].x, line[0].y);
      for (let i = 1; i < line.length; i++) context.lineTo(line[i].x, line[i].y);
    }
  }

  function image(picture: Picture, { x, y, scale }: Placement): void {
    place({ x: 0, y: 0, scale: 1 });
    context.drawImage(picture as never, x, y, scale, scale);
  }

  return {
    encode,
    image,
    flood(color) {
      place({ x: 0, y: 0, scale: 1 });
      context.fillStyle = color;
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    },
    fill(rings, placement, color) {
      trace(rings, placement);
      context.fillStyle = color;
      context.fill();
    },
    stroke(lines, placement, { color, width, dash = [], cap }) {
      trace(lines, placement);
      context.strokeStyle = color;
      context.lineWidth = width / placement.scale;
      context.lineCap = cap;
      context.setLineDash(dash.map((length) => length / placement.scale));
      context.stroke();
    },
    shape(path, placement, angle, color) {
      place(placement, angle);
      context.fillStyle = color;
      context.fill(parsePath(path));
    },
    text(text, at, angle, ink) {
      place({ ...at, scale: 1 }, angle);
      context.font = cssFont(ink);
      if (ink.haloWidth > 0) {
        context.strokeStyle = ink.haloColor;
        context.lineWidth = 2 * ink.haloWidth;
        context.setLineDash([]);
        context.strokeText(text, 0, 0);
      }
      context.fillStyle = ink.color;
      context.fillText(text, 0, 0);
    },
    shade(picture, placement, opacity) {
      context.globalAlpha = opacity;
      context.globalCompositeOperation = "hard-light";
      image(picture, placement);
      context.globalAlpha = 1;
      context.globalCompositeOperation = "source-over";
    },
  };
}
