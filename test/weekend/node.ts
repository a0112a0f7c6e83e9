import "../support/killableNode";
import { heapBytes } from "./heap";

/** A killable node whose date follows the simulation's, and which tells the size of its heap when asked. */

const realNow = Date.now;
process.on("message", (message: "heap" | { aheadMs: number }) => {
  if (message === "heap") process.send?.(heapBytes());
  else Date.now = () => realNow() + message.aheadMs;
});
