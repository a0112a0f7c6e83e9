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
const ground = new GroundPainter(new MapReader(await MapStore.open(mapsDir)));
const drawn = frameDrawer(film);

export function paintTile(slot: number): Promise<void> {
  return ground.fill(film.landscape, slot, film.tiles[slot], film.trail);
}

export function drawFrame({ frame, into }: { frame: number; into: Uint8Array }): void {
  into.set(drawn(frame));
}
