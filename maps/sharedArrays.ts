import { joinedIn } from "@twotrack/core/work/pieces";

interface ArrayKind<Typed> {
  new (buffer: SharedArrayBuffer): Typed;
  BYTES_PER_ELEMENT: number;
}

/** It goes to another thread without being copied. */
export function sharedArray<Typed>(Kind: ArrayKind<Typed>, length: number): Typed {
  return new Kind(new SharedArrayBuffer(length * Kind.BYTES_PER_ELEMENT));
}

/** One after another, in a shared array. */
export function joined<Typed extends Pick<Int32Array, "set">>(
  Kind: ArrayKind<Typed>,
  parts: ArrayLike<number>[],
): Typed {
  return joinedIn((length) => sharedArray(Kind, length), parts);
}
