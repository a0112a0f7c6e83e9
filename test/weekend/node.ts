import { startDevServer } from "../../dev/server/devServer";
import { heapBytes } from "./heap";

/** A node whose clocks and repeated tasks keep the simulation's time, and which tells the size of its heap when asked. */

let aheadMs = 0;
for (const clock of [Date, performance]) {
  const realNow = clock.now.bind(clock);
  clock.now = () => realNow() + aheadMs;
}

const repeated: { task: () => void; everyMs: number }[] = [];
const { setInterval } = globalThis;
Object.assign(globalThis, {
  setInterval(task: () => void, everyMs: number) {
    repeated.push({ task, everyMs });
    return setInterval(task, everyMs);
  },
});
const { port } = await startDevServer(JSON.parse(process.argv[2]));
Object.assign(globalThis, { setInterval });

function moveClocks(toMs: number): void {
  const due = repeated.filter(({ everyMs }) => Math.floor(toMs / everyMs) > Math.floor(aheadMs / everyMs));
  aheadMs = toMs;
  for (const { task } of due) task();
}

process.on("message", (message: "heap" | { aheadMs: number }) =>
  message === "heap" ? heapBytes().then((bytes) => process.send?.(bytes)) : moveClocks(message.aheadMs),
);
process.once("disconnect", () => process.exit());
process.send?.(`http://127.0.0.1:${port}`);
