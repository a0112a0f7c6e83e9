import { MapReader } from "@twotrack/core/cells/reader";
import { MapStore } from "@twotrack/maps/store";
import { workerData } from "piscina";
import { type Film, frameDrawer } from "./film";
import { GroundPainter } from "./groundTile";

/** What a thread is started with. It works on that one film. */
export interface Studio {
  film: Film;
  mapsDir: string;
}

const { film, mapsDir } = workerData as Studio;
const store = await MapStore.open(mapsDir);
const drawn = frameDrawer(film);
let ground: GroundPainter | undefined;

/** A tile to paint, or a frame to draw. */
export type Task = { slot: number } | { frame: number; into: Uint8Array };

export async function perform(task: Task): Promise<void> {
  if ("slot" in task) {
    ground ??= new GroundPainter(new MapReader(store));
    return ground.fill(film.landscape, task.slot, film.tiles[task.slot], film.trail);
  }
  // Frames come last, and each of their collections would otherwise go through all the map that was decoded.
  ground = undefined;
  task.into.set(drawn(task.frame));
}
