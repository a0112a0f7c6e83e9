import escapeForPattern from "escape-string-regexp";
import { type Attributes, damagedLine, parsed, tagOf, type XmlNode } from "./xml";

/** The element that stands for a run, and holds its number. */
export const RUN = "twotrack-run";

/** A longer one is left to the parser, since a pattern can hold only so many groups. */
const POINT = /<(trkpt|rtept)\b[^<>]{0,200}(?:\/>|>[^]{0,2000}?<\/\1>)/g;
/** A text or an attribute's value of which the parser would change nothing. */
const PLAIN = String.raw`[^<>&"'?\0- ][^<>&"'?\0-\x1f]*`;
const VALUE = new RegExp(`(>|=["'])${PLAIN}(?=[<"'])`, "g");
/** A stray quote in one could swallow a run. */
const UNENDED_TAG = /<[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*(?:"[^<"]*|'[^<']*)?</;
const BLANK = "twotrack-value";
const MOST_SHAPES = 200;

type Slot = [holder: Attributes, key: string];

/** A parsed point whose values are left blank, and the pattern that finds those of the next such point. */
interface Shape {
  nodes: XmlNode[];
  slots: Slot[];
  pattern: RegExp;
}

function slotsIn(nodes: XmlNode[]): Slot[] {
  return nodes.flatMap((node) => {
    const isText = node["#text"] !== undefined;
    const holder = (isText ? node : (node[":@"] ?? {})) as Attributes;
    const own = Object.keys(holder).flatMap((key): Slot[] => (holder[key] === BLANK ? [[holder, key]] : []));
    return isText ? own : own.concat(slotsIn(node[tagOf(node)]));
  });
}

function shapeOf(blanked: string): Shape | null {
  const nodes = damagedLine(blanked) === null ? parsed(blanked) : null;
  const slots = slotsIn(nodes ?? []);
  const parts = blanked.split(BLANK).map(escapeForPattern);
  if (!nodes || slots.length !== parts.length - 1) return null;
  return { nodes, slots, pattern: new RegExp(`[ \t\r\n]*${parts.join(`(${PLAIN})`)}`, "y") };
}

/** Most of a file is runs of points that differ only in their values. The parser is given just one of each shape. */
export class PointRuns {
  private readonly shapes = new Map<string, Shape | null>();
  private runs: { shape: Shape; points: string[][] }[] = [];

  /** The text with an element in place of each run. Those of the text before are forgotten. */
  shortened(xml: string): string {
    this.runs = [];
    // In CDATA, what looks like a point is text.
    if (/<!|twotrack-(run|value)/.test(xml)) return xml;
    let short = "";
    let copied = 0;
    POINT.lastIndex = 0;
    for (let first = POINT.exec(xml); first; first = POINT.exec(xml)) {
      const shape = this.knownShape(first[0].replace(VALUE, `$1${BLANK}`));
      if (!shape) continue;
      const { pattern } = shape;
      const points: string[][] = [];
      short += `${xml.slice(copied, first.index)}<${RUN}>${this.runs.push({ shape, points }) - 1}</${RUN}>`;
      copied = pattern.lastIndex = first.index;
      for (let values = pattern.exec(xml); values; values = pattern.exec(xml)) {
        points.push(values);
        copied = POINT.lastIndex = pattern.lastIndex;
      }
    }
    short += xml.slice(copied);
    return UNENDED_TAG.test(short) ? xml : short;
  }

  /** Gives each point of the run that an element stands for, as the parser would have. The nodes are used again. */
  eachPoint(element: XmlNode, visit: (nodes: XmlNode[]) => void): void {
    const run = this.runs[Number(element[RUN][0]?.["#text"])];
    if (!run) return;
    const { nodes, slots } = run.shape;
    for (const values of run.points) {
      for (let index = 0; index < slots.length; index++) slots[index][0][slots[index][1]] = values[index + 1];
      visit(nodes);
    }
  }

  private knownShape(blanked: string): Shape | null | undefined {
    const { shapes } = this;
    if (!shapes.has(blanked) && shapes.size < MOST_SHAPES) shapes.set(blanked, shapeOf(blanked));
    return shapes.get(blanked);
  }
}
