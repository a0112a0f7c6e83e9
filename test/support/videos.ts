import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { travel } from "@twotrack/core/geo/point";
import { inject } from "vitest";
import type { Caller } from "./accounts";

/** Two kilometres on the demo island. */
export function islandTrip(changes = {}) {
  const { lat, lon } = inject("island").samples.start;
  const segments = [[{ lat, lon }, travel({ lat, lon }, 30, 2000)]];
  return {
    name: "Trip",
    language: "en",
    units: "metric",
    segments,
    distanceM: 2000,
    ascentM: 90,
    movingS: 300,
    ...changes,
  };
}

export async function orderVideo({ http }: Caller, changes = {}) {
  const id = randomUUID();
  const { status, body } = await http.put(`/api/videos/${id}`).send(islandTrip(changes));
  return { id, status, body, state: async () => (await http.get(`/api/videos/${id}`)).body };
}

export function ffprobe(file: string) {
  const printed = execFileSync("ffprobe", ["-v", "error", "-of", "json", "-show_streams", "-show_format", file]);
  return JSON.parse(printed.toString());
}
