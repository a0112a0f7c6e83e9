import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { PbfReader, PbfWriter } from "pbf";
import { AppError } from "../contract/error";
import type { LatLon } from "../geo/point";

/** Where the member with that slot was. `seenAt` is by the server's clock. */
export interface Sighting extends LatLon {
  slot: number;
  heading: number | null;
  seenAt: number;
}

export interface Frame {
  now: number;
  sightings: Sighting[];
}

/** Coordinates travel as whole numbers of these, which are about a metre. */
export const STEPS_PER_DEGREE = 1e5;
const HEADING_STEP = 3;
const NO_HEADING = 127;

/** About 11 characters a vehicle: each place is a step from the last. Text, since Socket.IO sends binary as two messages. */
export function packFrame({ now, sightings }: Frame): string {
  const writer = new PbfWriter();
  let [lastNorth, lastEast] = [0, 0];
  writer.writeVarint(now);
  for (const { slot, lat, lon, heading, seenAt } of sightings) {
    const [north, east] = [Math.round(lat * STEPS_PER_DEGREE), Math.round(lon * STEPS_PER_DEGREE)];
    writer.writeVarint(slot);
    writer.writeSVarint(north - lastNorth);
    writer.writeSVarint(east - lastEast);
    writer.writeVarint(heading === null ? NO_HEADING : Math.round(heading / HEADING_STEP));
    writer.writeSVarint(now - seenAt);
    [lastNorth, lastEast] = [north, east];
  }
  return toBase64(writer.finish());
}

function readFrame(packed: string): Frame {
  const reader = new PbfReader(fromBase64(packed));
  const now = reader.readVarint();
  const sightings: Sighting[] = [];
  let [north, east] = [0, 0];
  while (reader.pos < reader.length) {
    const slot = reader.readVarint();
    north += reader.readSVarint();
    east += reader.readSVarint();
    if (Math.abs(north) > 90 * STEPS_PER_DEGREE || Math.abs(east) > 180 * STEPS_PER_DEGREE)
      throw new RangeError("A position is off the Earth");
    const turn = reader.readVarint();
    sightings.push({
      slot,
      lat: north / STEPS_PER_DEGREE,
      lon: east / STEPS_PER_DEGREE,
      heading: turn === NO_HEADING ? null : (turn * HEADING_STEP) % 360,
      seenAt: now - reader.readSVarint(),
    });
  }
  return { now, sightings };
}

export function unpackFrame(packed: string): Frame {
  try {
    return readFrame(packed);
  } catch (cause) {
    throw new AppError("common.serverTrouble", {}, { cause });
  }
}

/** Returns false, and keeps nothing, when a newer one is known. */
export function keepNewest(bySlot: Map<number, Sighting>, sighting: Sighting): boolean {
  if (sighting.seenAt < (bySlot.get(sighting.slot)?.seenAt ?? 0)) return false;
  bySlot.set(sighting.slot, sighting);
  return true;
}
