import { setImmediate as nextTurn } from "node:timers/promises";
import { getHeapCodeStatistics, getHeapStatistics, setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc") as () => void;

/** What this thread still holds on to. Compiled code is left out, since that grows as the engine warms up. */
export async function heapBytes(): Promise<number> {
  collectGarbage();
  // Weak references and finalizers let go only after a turn.
  await nextTurn();
  collectGarbage();
  const code = getHeapCodeStatistics();
  return getHeapStatistics().used_heap_size - code.code_and_metadata_size - code.bytecode_and_metadata_size;
}
