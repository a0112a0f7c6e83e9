import { availableParallelism } from "node:os";
import { MapReader } from "@twotrack/core/cells/reader";
import type { FilmedTrip } from "@twotrack/core/contract/video";
import { MapStore } from "@twotrack/maps/store";
import type { Piscina } from "piscina";
import { threadsFor } from "../../work/threads";
import { encode } from "./encoder";
import { type Film, planFilm } from "./film";
import { HEIGHT, WIDTH } from "./lens";
import { pictureLength } from "./picture";
import type { Studio, Task } from "./tasks";

/** With more, a job would need over 1 GB of memory. */
const MOST_THREADS = 4;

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

/** The fly-over of a trip, as an MP4. */
export async function renderFlyover(trip: FilmedTrip, mapsDir: string, onProgress: OnProgress): Promise<Buffer> {
  const film = await planFilm(new MapReader(await MapStore.open(mapsDir)), trip);
  const threads = Math.min(availableParallelism(), MOST_THREADS);
  const pool = threadsFor<Task, void>(new URL("tasks.ts", import.meta.url), {
    workerData: { film, mapsDir } satisfies Studio,
    minThreads: threads,
    maxThreads: threads,
    // A thread that waits for work without its event loop never frees what the canvas has let go of.
    atomics: "disabled",
    // Collecting often keeps spent frames from piling up.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
    execArgv: [],
  });
  // A thread's failure also fails its task, which is where it is reported.
  pool.on("error", () => undefined);
  try {
    return await encode(framesOf(film, pool, onProgress));
  } finally {
    await pool.destroy();
  }
}
