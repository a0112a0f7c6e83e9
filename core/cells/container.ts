import { strFromU8, strToU8 } from "fflate";
import { AppError } from "../contract/error";

/**
 * The frame round heights, graphs and places: four letters, a version, the count and the lengths of the sections, then
 * the sections. Each starts on a multiple of 8 bytes, so that a typed array can lie over it without a copy.
 */
export interface ContainerFormat {
  magic: string;
  version: number;
}

/** The builder hands the encoders Node's own, which is faster. */
export type Deflate = (bytes: Uint8Array, options?: { level: 9 }) => Uint8Array;

const HEADER_BYTES = 8;

function aligned(offset: number): number {
  return Math.ceil(offset / 8) * 8;
}

export function packSections({ magic, version }: ContainerFormat, sections: ArrayBufferView[]): Uint8Array {
  let offset = aligned(HEADER_BYTES + 4 * sections.length);
  const bytes = new Uint8Array(sections.reduce((size, section) => size + aligned(section.byteLength), offset));
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8(magic));
  view.setUint16(4, version, true);
  view.setUint16(6, sections.length, true);
  sections.forEach(({ buffer, byteOffset, byteLength }, index) => {
    view.setUint32(HEADER_BYTES + 4 * index, byteLength, true);
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += aligned(byteLength);
  });
  return bytes;
}

export function unpackSections({ magic, version }: ContainerFormat, file: Uint8Array): Uint8Array[] {
  if (file.length < HEADER_BYTES || strFromU8(file.subarray(0, 4), true) !== magic) throw new AppError("map.damaged");
  const bytes = file.byteOffset % 8 === 0 ? file : new Uint8Array(file);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint16(4, true) !== version) throw new AppError("map.tooNew");
  const count = view.getUint16(6, true);
  let offset = aligned(HEADER_BYTES + 4 * count);
  const sections: Uint8Array[] = [];
  for (let index = 0; index < count && offset <= bytes.length; index++) {
    const length = view.getUint32(HEADER_BYTES + 4 * index, true);
    sections.push(bytes.subarray(offset, offset + length));
    offset += aligned(length);
  }
  if (offset !== bytes.length) throw new AppError("map.damaged");
  return sections;
}

export interface ArrayKind<Typed> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Typed;
  BYTES_PER_ELEMENT: number;
}

export function viewAs<Typed>(Kind: ArrayKind<Typed>, section: Uint8Array): Typed {
  return new Kind(section.buffer as ArrayBuffer, section.byteOffset, section.length / Kind.BYTES_PER_ELEMENT);
}

/** Whatever a decoder trips over in a map file is damage. */
export function asDamage(cause: unknown): AppError {
  return cause instanceof AppError ? cause : new AppError("map.damaged", {}, { cause });
}
