import { PbfReader, PbfWriter } from "pbf";

/** What `readSVarint` gives, without its remainder, which is slow for numbers as large as ids. */
export function readSigned(pbf: PbfReader): number {
  const zigzag = pbf.readVarint();
  return zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;
}

/** Their count, and then each whole number as its difference from the one before. */
export function packDeltas(values: Float64Array | Int32Array): Uint8Array {
  const writer = new PbfWriter(new Uint8Array(3 * values.length));
  writer.writeVarint(values.length);
  for (let i = 0, before = 0; i < values.length; before = values[i++]) writer.writeSVarint(values[i] - before);
  return writer.finish();
}

export function unpackDeltas<Typed extends Float64Array | Int32Array>(
  Kind: new (length: number) => Typed,
  bytes: Uint8Array,
): Typed {
  const reader = new PbfReader(bytes);
  const values = new Kind(reader.readVarint());
  for (let i = 0, sum = 0; i < values.length; i++) values[i] = sum += readSigned(reader);
  return values;
}
