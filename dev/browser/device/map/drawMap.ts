import { TILE_POINTS } from "@twotrack/core/geo/camera";
import { RADIANS } from "@twotrack/core/geo/point";
import { toWorld, type Xy } from "@twotrack/core/geo/tiles";
import type { Manner, MapView, Pinned, Stretched, Traced } from "./drawing";

export interface Drawable {
  manner: Manner;
  subject: ImageBitmap | Xy[] | null;
}

export function inWorld(degrees: Float64Array): Xy[] {
  return Array.from({ length: degrees.length / 2 }, (_, i) =>
    toWorld({ lat: degrees[2 * i], lon: degrees[2 * i + 1] }),
  );
}

export function drawMap(context: OffscreenCanvasRenderingContext2D, view: MapView, drawables: Drawable[]): void {
  const { camera, size, pixelRatio } = view;
  const [width, height] = [Math.round(size.width * pixelRatio), Math.round(size.height * pixelRatio)];
  const middle = toWorld(camera.center);
  const worldPixels = TILE_POINTS * 2 ** camera.zoom * pixelRatio;
  const turn = camera.heading * RADIANS;
  /** From the middle of the map, before it is turned. */
  const pixelOf = ({ x, y }: Xy): Xy => ({ x: (x - middle.x) * worldPixels, y: (y - middle.y) * worldPixels });

  function stretch(picture: ImageBitmap, { bbox: [north, south, east, west], opacity }: Stretched): void {
    const [first, last] = [toWorld({ lat: north, lon: west }), toWorld({ lat: south, lon: east })].map(pixelOf);
    const [left, top, right, bottom] = [first.x, first.y, last.x, last.y].map(Math.round);
    // Turned tiles overlap by a pixel, or their smoothed edges would show as seams.
    const overlap = turn && opacity === 1 ? 1 : 0;
    context.globalAlpha = opacity;
    context.drawImage(picture, left, top, right - left + overlap, bottom - top + overlap);
  }

  function pin(picture: ImageBitmap, marker: Pinned): void {
    const { x, y } = context.getTransform().transformPoint(pixelOf(toWorld(marker.position)));
    const [across, down] = [marker.size.width * pixelRatio, marker.size.height * pixelRatio];
    context.resetTransform();
    context.drawImage(picture, Math.round(x - across / 2), Math.round(y - down / 2), across, down);
  }

  /** Leaves out the steps that are off the screen. Dashes count from the line's start, so they stay in place. */
  function strokeInView(pixels: Xy[]): void {
    const reach = Math.hypot(width, height) / 2 + context.lineWidth;
    const isBeside = (from: number, to: number): boolean => Math.min(from, to) > reach || Math.max(from, to) < -reach;
    let [along, drawnTo] = [0, -1];
    for (let index = 1; index < pixels.length; index++) {
      const from = pixels[index - 1];
      const to = pixels[index];
      if (!isBeside(from.x, to.x) && !isBeside(from.y, to.y)) {
        if (drawnTo !== index - 1) {
          context.stroke();
          context.beginPath();
          context.lineDashOffset = along;
          context.moveTo(from.x, from.y);
        }
        context.lineTo(to.x, to.y);
        drawnTo = index;
      }
      along += Math.hypot(to.x - from.x, to.y - from.y);
    }
    context.stroke();
  }

  function trace(places: Xy[], { color, dash, fill, ...line }: Traced): void {
    const pixels = places.map(pixelOf);
    const lineWidth = line.width * pixelRatio;
    Object.assign(context, { strokeStyle: color, lineWidth, lineJoin: "round", lineCap: dash ? "butt" : "round" });
    context.setLineDash(dash?.map((widths) => widths * lineWidth) ?? []);
    context.beginPath();
    if (!fill) return strokeInView(pixels);
    for (const { x, y } of pixels) context.lineTo(x, y);
    context.closePath();
    context.fillStyle = fill;
    context.fill();
    context.stroke();
  }

  Object.assign(context.canvas, { width, height });
  context.reset();
  context.translate(Math.round(width / 2), Math.round(height / 2));
  context.rotate(-turn);
  for (const { manner, subject } of drawables) {
    if (!subject) continue;
    context.save();
    if ("color" in manner) trace(subject as Xy[], manner);
    else if ("bbox" in manner) stretch(subject as ImageBitmap, manner);
    else pin(subject as ImageBitmap, manner);
    context.restore();
  }
}
