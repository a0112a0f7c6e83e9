import type { TileLayer } from "../cells/vectorTile";
import type { Xy } from "../geo/tiles";
import { getOrMake } from "../work/collections";
import type { Pace } from "../work/pace";
import type { Ink } from "./canvas";
import { type Box, boxesMeet, type Frame } from "./frame";
import { type Icon, MAP_ICONS } from "./icons";
import type { Rule, Shown } from "./rules";

/** A label as it would lie round the origin. */
export interface Typeset extends Box {
  rank: number;
  lines: string[];
  ink: Ink;
  icon?: Icon;
  firstBaseline: number;
}

export interface PointLabel extends Box, Xy {
  layerOrder: number;
  set: Typeset;
}

const WIDEST_POINTS = 150;
/** A label on this tile can be crowded out by one whose anchor lies this far outside it. */
const RIVAL_REACH_POINTS = 1.5 * WIDEST_POINTS + 20;
const PADDING_POINTS = 4;
const LINE_LETTERS = 15;
const MAX_LINES = 4;
const LEADING = 1.15;

function wrapped(text: string): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split("\n")) {
    const target = paragraph.length / Math.ceil(paragraph.length / LINE_LETTERS);
    let line = "";
    for (const word of paragraph.split(" ")) {
      if (line && line.length + word.length / 2 > target) {
        lines.push(line);
        line = "";
      }
      line += line ? ` ${word}` : word;
    }
    if (line) lines.push(line);
  }
  return lines.slice(0, MAX_LINES);
}

function typeset(frame: Frame, rule: Rule, { feature, look }: Shown): Typeset {
  const { ratio, tile } = frame;
  const padding = PADDING_POINTS * ratio;
  const ink = frame.inkOf(look);
  const lines = wrapped(rule.textOf(tile.z, feature));
  const natural = Math.max(0, ...lines.map((line) => frame.widthOf(line, ink)));
  const width = Math.min(natural, WIDEST_POINTS * ratio);
  if (width < natural) ink.size *= width / natural;
  const icon = MAP_ICONS[look["icon-image"] ?? ""];
  const radius = (icon?.radius ?? 0) * ratio;
  const height = lines.length * ink.size * LEADING;
  const right = Math.max(width / 2, radius) + padding;
  const textTop = icon ? radius : -height / 2;
  const top = Math.min(textTop, -radius) - padding;
  const rank = rule.rankOf(tile.z, feature);
  return {
    left: -right,
    right,
    top,
    bottom: textTop + height + padding,
    rank,
    lines,
    ink,
    icon,
    firstBaseline: textTop + 0.95 * ink.size,
  };
}

/** Nine tiles weigh each label, so it is typeset once and kept in `known`. */
export function pointLabelsOf(
  frame: Frame,
  layer: TileLayer,
  rule: Rule,
  layerOrder: number,
  known: Map<string, Typeset>,
): PointLabel[] {
  const placement = frame.placementOf(layer);
  const scope = `${rule.id} ${frame.tile.z} ${frame.pixels}`;
  const labels: PointLabel[] = [];
  for (const shown of frame.shown(layer, rule, RIVAL_REACH_POINTS)) {
    const set = getOrMake(known, scope + JSON.stringify(shown.feature.properties), () => typeset(frame, rule, shown));
    for (const { left, top } of shown.parts) {
      const x = left * placement.scale + placement.x;
      const y = top * placement.scale + placement.y;
      labels.push({
        left: x + set.left,
        right: x + set.right,
        top: y + set.top,
        bottom: y + set.bottom,
        x,
        y,
        layerOrder,
        set,
      });
    }
  }
  return labels;
}

/**
 * A label gives way to any more important one that it touches, shown or not. That looks no further than its neighbours,
 * so the tiles on both sides of a seam decide alike and no label is cut. Returns the space taken.
 */
export async function drawPointLabels(
  { surface, pixels, ratio }: Frame,
  labels: PointLabel[],
  pace: Pace,
): Promise<Box[]> {
  const tile: Box = { left: 0, top: 0, right: pixels, bottom: pixels };
  labels.sort((a, b) => b.layerOrder - a.layerOrder || a.set.rank - b.set.rank || a.y - b.y || a.x - b.x);
  const drawn = labels.filter(
    (label) => boxesMeet(label, tile) && labels.find((rival) => boxesMeet(rival, label)) === label,
  );
  for (const { x, y, set } of drawn) {
    await pace();
    const { icon, lines, ink, firstBaseline } = set;
    for (const { path, color } of icon?.shapes ?? []) surface.shape(path, { x, y, scale: ratio }, 0, color);
    lines.forEach((line, row) => surface.text(line, { x, y: y + firstBaseline + row * ink.size * LEADING }, 0, ink));
  }
  return drawn;
}
