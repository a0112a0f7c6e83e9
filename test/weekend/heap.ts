import { setImmediate as nextTurn } from "node:timers/promises";
import { getHeapCodeStatistics, getHeapStatistics, setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc") as () => void;

/** Moves something out of the heap, and returns what brings it back. */
type PutAside = () => () => void;

/** What this thread still holds on to. Compiled code is left out, since that grows as the engine warms up. */
export async function heapBytes(uncounted: PutAside[] = []): Promise<number> {
  collectGarbage();
  // Weak references and finalizers let go only after a turn.
  await nextTurn();
  const aside = uncounted.map((putAside) => putAside());
  collectGarbage();
  const code = getHeapCodeStatistics();
  const bytes = getHeapStatistics().used_heap_size - code.code_and_metadata_size - code.bytecode_and_metadata_size;
  for (const bringBack of aside) bringBack();
  return bytes;
}
