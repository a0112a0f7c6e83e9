import type { TileLayer } from "../cells/vectorTile";
import { clamp } from "../geo/point";
import type { Xy } from "../geo/tiles";
import { sumOf } from "../work/collections";
import type { Pace } from "../work/pace";
import type { Ink } from "./canvas";
import type { Box, Frame } from "./frame";
import { chained, gentleStretch } from "./labelPaths";
import type { Rule } from "./rules";

/** Shares of the text's size: how far it reaches from its line, and how far below that its baseline lies. */
const REACH = 0.7;
const BASELINE = 0.36;

/** `path` is in pixels, with its points `ink.size` apart. */
function drawAlong({ surface }: Frame, path: Xy[], letters: string[], widths: number[], ink: Ink): void {
  if (path[0].x > path[path.length - 1].x) path.reverse();
  const pointAt = (steps: number): Xy => {
    const index = clamp(Math.floor(steps), 0, path.length - 2);
    const { x, y } = path[index];
    return { x: x + (path[index + 1].x - x) * (steps - index), y: y + (path[index + 1].y - y) * (steps - index) };
  };
  let along = (path.length - 1 - sumOf(widths, Number) / ink.size) / 2;
  const places = widths.map((width) => {
    const middle = (along += width / ink.size) - width / ink.size / 2;
    const behind = pointAt(middle - 0.5);
    const ahead = pointAt(middle + 0.5);
    const x = (behind.x + ahead.x) / 2 - BASELINE * (ahead.y - behind.y);
    const y = (behind.y + ahead.y) / 2 + BASELINE * (ahead.x - behind.x);
    return { x, y, angle: Math.atan2(ahead.y - behind.y, ahead.x - behind.x) };
  });
  // All the halos come first, or each would eat into the letter before it.
  for (const coat of [
    { ...ink, color: ink.haloColor },
    { ...ink, haloWidth: 0 },
  ])
    places.forEach((place, index) => surface.text(letters[index], place, place.angle, coat));
}

/** Writes names along lines, wholly inside the tile so that none is cut at a seam. Adds to `taken`. */
export async function drawLineLabels(
  frame: Frame,
  layer: TileLayer,
  rule: Rule,
  taken: Box[],
  pace: Pace,
): Promise<void> {
  const { pixels, ratio, tile } = frame;
  const { x: left, y: top, scale } = frame.placementOf(layer);
  const named = new Set<string>();
  const crowded = [...taken];
  for (const { feature, look, parts } of frame.shown(layer, rule, 0)) {
    const text = rule.textOf(tile.z, feature);
    const size = (look["text-size"] ?? 16) * ratio;
    const span = sumOf(parts, (part) => part.right - part.left + part.bottom - part.top);
    if (!text || named.has(text) || span * scale < text.length * size * 0.5) continue;
    const ink = frame.inkOf(look);
    const letters = [...text];
    const widths = letters.map((letter) => frame.widthOf(letter, ink));
    const reach = REACH * size;
    const isFree = (point: Xy): boolean => {
      const x = point.x * scale + left;
      const y = point.y * scale + top;
      if (x < size || y < size || x > pixels - size || y > pixels - size) return false;
      for (let at = crowded.length - 1; at >= 0; at--) {
        const box = crowded[at];
        if (x + reach > box.left && x - reach < box.right && y + reach > box.top && y - reach < box.bottom)
          return false;
      }
      return true;
    };
    const count = Math.ceil(sumOf(widths, Number) / size) + 1;
    for (const line of chained(parts.map(({ points }) => points))) {
      const path = gentleStretch(line, size / scale, count, isFree)?.map(({ x, y }) => ({
        x: x * scale + left,
        y: y * scale + top,
      }));
      if (!path) continue;
      await pace();
      drawAlong(frame, path, letters, widths, ink);
      const around =
        (by: number) =>
        ({ x, y }: Xy): Box => ({ left: x - by, right: x + by, top: y - by, bottom: y + by });
      const boxes = path.filter((_, index) => index % 2 === 0).map(around(size));
      taken.push(...boxes);
      crowded.push(...boxes, around(((look["symbol-spacing"] ?? 250) / 8) * ratio)(path[count >> 1]));
      named.add(text);
      break;
    }
  }
}
