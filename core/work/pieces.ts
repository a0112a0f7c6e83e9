import { strToU8 } from "fflate";
import { sumOf } from "./collections";
import type { Pace } from "./pace";

/** About this much is joined, encoded or written in a few milliseconds on a phone. */
const PIECE_BYTES = 250_000;
const PACE_EVERY_CHARACTERS = 16_000;

/** Hands the text on in pieces of UTF-8, with a line break between each two lines. It is never one long string. */
export async function encodeLines(
  lines: Iterable<string>,
  take: (piece: Uint8Array) => unknown,
  pace: Pace,
): Promise<void> {
  let waiting: string[] = [];
  let characters = 0;
  let pacedAt = 0;
  for (const line of lines) {
    if (characters >= PIECE_BYTES) {
      await take(strToU8(`${waiting.join("\n")}\n`));
      [waiting, characters, pacedAt] = [[], 0, 0];
    }
    waiting.push(line);
    characters += line.length;
    if (characters - pacedAt < PACE_EVERY_CHARACTERS) continue;
    pacedAt = characters;
    await pace();
  }
  await take(strToU8(waiting.join("\n")));
}

export function* piecesOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) yield bytes.subarray(start, start + PIECE_BYTES);
}

/** One after another, in an array that `make` gives. */
export function joinedIn<Typed extends Pick<Uint8Array, "set">>(
  make: (length: number) => Typed,
  pieces: ArrayLike<number>[],
): Typed {
  const whole = make(sumOf(pieces, ({ length }) => length));
  let end = 0;
  for (const piece of pieces) {
    whole.set(piece, end);
    end += piece.length;
  }
  return whole;
}

export function joined(pieces: Uint8Array[]): Uint8Array {
  return joinedIn((length) => new Uint8Array(length), pieces);
}
