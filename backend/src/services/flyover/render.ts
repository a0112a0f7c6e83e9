import { availableParallelism } from "node:os";
import { MapReader } from "@twotrack/core/cells/reader";
import type { FilmedTrip } from "@twotrack/core/contract/video";
import { MapStore } from "@twotrack/maps/store";
import { threadBundle } from "@twotrack/maps/threadBundle";
import { Piscina } from "piscina";
import { inScratchFolder } from "../scratchFolder";
import { encode } from "./encoder";
import { type Film, planFilm } from "./film";
import { HEIGHT, WIDTH } from "./lens";
import { pictureLength } from "./picture";
import type { Studio, Task } from "./tasks";

/** With more, a job would need over 1 GB of memory. */
const MOST_THREADS = 4;
/** One is native, and the other must be the very copy that runs the thread. */
const UNBUNDLED = ["@napi-rs/canvas", "piscina"];

/** Told the share that is done. By throwing it ends the work. */
type OnProgress = (share: number) => Promise<void> | void;

async function* framesOf(
  { tiles, shots }: Film,
  pool: Piscina<Task, void>,
  onProgress: OnProgress,
): AsyncGenerator<Uint8Array> {
  const ahead = 2 * pool.maxThreads;
  const tasks = tiles.length + shots.length;

  /** Keeps the threads a few tasks ahead, and gives each task's number when it and all before it are done. */
  async function* inOrder(count: number, taskOf: (index: number) => Task): AsyncGenerator<number> {
    const running: Promise<unknown>[] = [];
    for (let index = 0; index < count; index++) {
      while (running.length < Math.min(index + ahead, count)) {
        const task = pool.run(taskOf(running.length));
        task.catch(() => undefined);
        running.push(task);
      }
      await running[index];
      yield index;
    }
  }

  for await (const slot of inOrder(tiles.length, (slot) => ({ slot }))) await onProgress(slot / tasks);
  const pictures = Array.from(
    { length: ahead },
    () => new Uint8Array(new SharedArrayBuffer(pictureLength(WIDTH, HEIGHT))),
  );
  for await (const frame of inOrder(shots.length, (frame) => ({ frame, into: pictures[frame % ahead] }))) {
    yield pictures[frame % ahead];
    await onProgress((tiles.length + frame) / tasks);
  }
}

async function renderIn(folder: string, trip: FilmedTrip, mapsDir: string, onProgress: OnProgress): Promise<Buffer> {
  const keptAt = Object.fromEntries(UNBUNDLED.map((name) => [name, import.meta.resolve(name)]));
  const bundling = threadBundle(new URL("tasks.ts", import.meta.url), folder, keptAt);
  const planning = MapStore.open(mapsDir).then((store) => planFilm(new MapReader(store), trip));
  // Both must have ended before the folder can go.
  await Promise.allSettled([bundling, planning]);
  const film = await planning;
  const threads = Math.min(availableParallelism(), MOST_THREADS);
  const pool = new Piscina<Task, void>({
    ...(await bundling),
    workerData: { film, mapsDir } satisfies Studio,
    minThreads: threads,
    maxThreads: threads,
    // A thread that waits for work without its event loop never frees what the canvas has let go of.
    atomics: "disabled",
    // Collecting often keeps spent frames from piling up.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  // A thread's failure also fails its task, which is where it is reported.
  pool.on("error", () => undefined);
  try {
    return await encode(framesOf(film, pool, onProgress), folder);
  } finally {
    await pool.destroy();
  }
}

/** The fly-over of a trip, as an MP4. */
export function renderFlyover(trip: FilmedTrip, mapsDir: string, onProgress: OnProgress): Promise<Buffer> {
  return inScratchFolder("video", (folder) => renderIn(folder, trip, mapsDir, onProgress));
}
