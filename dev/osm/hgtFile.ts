import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { LatLon } from "@twotrack/core/geo/point";
import { squareName } from "@twotrack/maps/elevation/squareFiles";

/** Writes invented heights for the degree square that holds a place. */
export async function writeHgt(
  folder: string,
  within: LatLon,
  heightAt: (place: LatLon) => number,
  perDegree: number = 1200,
): Promise<void> {
  const size = perDegree + 1;
  const bytes = Buffer.alloc(2 * size * size);
  const north = Math.floor(within.lat) + 1;
  const west = Math.floor(within.lon);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      bytes.writeInt16BE(
        Math.round(heightAt({ lat: north - row / perDegree, lon: west + column / perDegree })),
        2 * (row * size + column),
      );
    }
  }
  await writeFile(join(folder, `${squareName(within)}.hgt`), bytes);
}
