import type { TileLayer } from "../cells/vectorTile";
import type { Xy } from "../geo/tiles";
import { type Box, boxesMeet, type Frame } from "./frame";
import type { Rule } from "./rules";

/** How much longer than its chord a stretch may be and still carry straight text. */
const BEND_LIMIT = 1.02;

/** Stretches of a line that are at least `length` long and nearly straight: their middles and directions. */
function* straightRuns(points: Xy[], length: number): Generator<Xy & { angle: number }> {
  for (let first = 0, last = 1, along = 0; last < points.length; last++) {
    along += Math.hypot(points[last].x - points[last - 1].x, points[last].y - points[last - 1].y);
    if (along < length) continue;
    const from = points[first];
    const to = points[last];
    if (along <= BEND_LIMIT * Math.hypot(to.x - from.x, to.y - from.y)) {
      yield { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, angle: Math.atan((to.y - from.y) / (to.x - from.x)) };
    }
    first = last;
    along = 0;
  }
}

/** Names lines where there is room wholly inside the tile, so that none is cut at a seam. Adds to `taken`. */
export function drawLineLabels(frame: Frame, layer: TileLayer, rule: Rule, taken: Box[]): void {
  const { pixels, ratio, canvas, surface, tile } = frame;
  const placement = frame.placementOf(layer);
  const named = new Map<string, Xy>();
  for (const { feature, look, parts } of frame.shown(layer, rule, 0)) {
    const text = rule.textOf(tile.z, feature);
    const ink = frame.inkOf(look);
    const narrowest = (text.length * ink.size * 0.4) / placement.scale;
    const roomy = parts.filter((part) => part.right - part.left + part.bottom - part.top > narrowest);
    if (!text || roomy.length === 0) continue;
    const width = canvas.textWidth(text, ink) + 2 * ink.haloWidth;
    const spacing = ((look["symbol-spacing"] ?? 250) / 4) * ratio;
    for (const { points } of roomy) {
      if (named.has(text)) break;
      for (const run of straightRuns(points, width / placement.scale)) {
        const x = run.x * placement.scale + placement.x;
        const y = run.y * placement.scale + placement.y;
        const cos = Math.cos(run.angle);
        const sin = Math.sin(run.angle);
        const halfWidth = (width * cos + 1.3 * ink.size * Math.abs(sin)) / 2;
        const halfHeight = (width * Math.abs(sin) + 1.3 * ink.size * cos) / 2;
        const box = { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
        if (Math.min(box.left, box.top, pixels - box.right, pixels - box.bottom) < spacing / 4) continue;
        if (taken.some((other) => boxesMeet(other, box))) continue;
        if ([...named.values()].some((other) => Math.hypot(other.x - x, other.y - y) < spacing)) continue;
        surface.text(text, { x: x - 0.36 * ink.size * sin, y: y + 0.36 * ink.size * cos }, run.angle, ink);
        taken.push(box);
        named.set(text, { x, y });
        break;
      }
    }
  }
}
