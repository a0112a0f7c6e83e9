import { strFromU8, strToU8 } from "fflate";
import { AppError } from "../contract/error";
import { type ArrayKind, type ContainerFormat, packSections, unpackSections, viewAs } from "./container";

const FORMAT: ContainerFormat = { magic: "TTGR", version: 1 };

/** Coordinates are whole numbers of these: 0.44 m, at which most steps along a trail fit one byte each way. */
export const UNITS_PER_DEGREE = 250_000;
/** The index counts in steps of this many units from the cell's origin, to fit 16 bits. */
export const INDEX_STEP = 2;

/** OpenStreetMap tags, as the map gives them. */
export type Tags = Readonly<Record<string, string | undefined>>;

export const KIND_BACKWARD = 1;
export const KIND_STEEP = 2;
export const KIND_PROTECTED = 4;

export const ROLE_CHOICE = 0;
/** One way leads in and one on, apart from footpaths and dead ends. */
export const ROLE_PASSAGE = 1;
/** On a branch from which the only way out is back. */
export const ROLE_DEAD_END = 2;

/**
 * An edge is a trail between two nodes, and an arc is one direction of it. Arcs that are alike share a kind, so a
 * vehicle's cost is worked out once for each kind. An arc that a turn restriction starts from ends at a copy of its
 * junction, whose own arcs name the restriction: the search then needs no memory of where it came from. The first
 * nodes are portals, where a trail leaves the cell.
 */
const COLUMNS = {
  nodeX: Int32Array,
  nodeY: Int32Array,
  /** A node's arcs run from here up to the next node's. */
  nodeFirstArc: Uint32Array,
  arcTo: Uint32Array,
  arcEdge: Uint32Array,
  arcKind: Uint32Array,
  edgeFrom: Uint32Array,
  edgeTo: Uint32Array,
  edgeLengthM: Float32Array,
  /** An index into the texts, like the three columns of tags below. Text 0 is empty. */
  edgeName: Uint32Array,
  /** Where in `shapes` the edge's steps from its first node begin. */
  edgeShape: Uint32Array,
  kindWayTags: Uint32Array,
  /** The gate, ford or other obstacle at the arc's end. */
  kindNodeTags: Uint32Array,
  /** The restriction that forbids turning into the arc. */
  kindTurnTags: Uint32Array,
  kindFlags: Uint8Array,
  portalCell: Uint32Array,
  /** The same number on both sides of the border. */
  portalKey: Float64Array,
  /** For each copied junction, the node that it copies. The copies are the last nodes. */
  copyOf: Uint32Array,
  /** Zigzag varints. */
  shapes: Uint8Array,
  textStart: Uint32Array,
  texts: Uint8Array,
  /** The south-west corner, in units. */
  origin: Int32Array,
  /** A Flatbush of the edges. */
  index: Uint8Array,
  nodeRole: Uint8Array,
};

/** Such a column is stored in 16 bits where its values fit. The file's last section says which are. */
export type Indexes = Uint32Array | Uint16Array;
type Stored<Typed> = Typed extends Uint32Array ? Indexes : Typed;

export type GraphColumns = { [Name in keyof typeof COLUMNS]: Stored<(typeof COLUMNS)[Name]["prototype"]> };
export type GraphValues = Record<Exclude<keyof GraphColumns, "texts" | "textStart">, ArrayLike<number>>;

const NAMES = Object.keys(COLUMNS) as (keyof GraphColumns)[];

export function encodeGraph(values: GraphValues, texts: string[]): Uint8Array {
  const textStart = [0];
  for (const text of texts) textStart.push(textStart[textStart.length - 1] + strToU8(text).length);
  const all = { ...values, textStart, texts: strToU8(texts.join("")) };
  const columns = NAMES.map((name) => {
    const column = new COLUMNS[name](all[name] as number[]);
    return column instanceof Uint32Array && column.every((value) => value <= 0xffff) ? new Uint16Array(column) : column;
  });
  return packSections(FORMAT, [
    ...columns,
    Uint8Array.from(columns, (column) => Number(column instanceof Uint16Array)),
  ]);
}

export function decodeGraph(file: Uint8Array): GraphColumns {
  const sections = unpackSections(FORMAT, file);
  if (sections.length !== NAMES.length + 1) throw new AppError("map.damaged");
  const isNarrow = sections[NAMES.length];
  const columns = NAMES.map((name, i) => [
    name,
    viewAs((isNarrow[i] ? Uint16Array : COLUMNS[name]) as ArrayKind<unknown>, sections[i]),
  ]);
  return Object.fromEntries(columns) as GraphColumns;
}

export function textAt({ texts, textStart }: GraphColumns, index: number): string {
  return strFromU8(texts.subarray(textStart[index], textStart[index + 1]));
}
