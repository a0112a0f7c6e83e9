import type { MapReader } from "@twotrack/core/cells/reader";
import type { FilmedTrip } from "@twotrack/core/contract/video";
import type { Tile } from "@twotrack/core/geo/tiles";
import { Captions } from "./captions";
import { planFlight } from "./flight";
import { findLandmarks, type Landmark } from "./landmarks";
import { type Landscape, layOutLandscape } from "./landscape";
import { HEIGHT, type Shot, WIDTH } from "./lens";
import { drawLine } from "./line";
import { Overlay } from "./overlay";
import { pictureLength } from "./picture";
import { drawSigns, signsFor } from "./signs";
import { terrainDrawer } from "./terrain";
import { layTrail, type Trail } from "./trail";
import { videoWords } from "./words";

/** All that a thread needs to paint any tile and draw any frame. */
export interface Film {
  trip: FilmedTrip;
  trail: Trail;
  shots: Shot[];
  landmarks: Landmark[];
  landscape: Landscape;
  tiles: Tile[];
}

export async function planFilm(reader: MapReader, trip: FilmedTrip): Promise<Film> {
  const trail = await layTrail(reader, trip.segments);
  const shots = await planFlight(reader, trail);
  return { trip, trail, shots, landmarks: await findLandmarks(reader, trail), ...layOutLandscape(trail, shots) };
}

/** Draws frames of a film whose landscape is filled. Each is a YUV picture, and good until the next is drawn. */
export function frameDrawer({ trip, trail, shots, landmarks, landscape }: Film): (frame: number) => Uint8Array {
  const overlay = new Overlay();
  const picture = new Uint8Array(pictureLength(WIDTH, HEIGHT));
  const drawTerrain = terrainDrawer(picture, landscape);
  const words = videoWords(trip);
  const signs = signsFor(overlay.pen, landmarks, words);
  const captions = new Captions(overlay, trip, trail, words);
  return (frame) => {
    const shot = shots[frame];
    const clearance = drawTerrain(shot);
    drawLine(overlay, trail, shot, clearance);
    drawSigns(overlay, signs, trail, shot, clearance);
    captions.draw(shot);
    overlay.layOn(picture);
    return picture;
  };
}
