import { readdir } from "node:fs/promises";
import { join } from "node:path";
import type { LatLon } from "@twotrack/core/geo/point";
import { BuildError } from "../buildError";

/** Such as `N42E001`. */
export function squareName(place: LatLon): string {
  const [lat, lon] = [Math.floor(place.lat), Math.floor(place.lon)];
  return `${lat < 0 ? "S" : "N"}${String(Math.abs(lat)).padStart(2, "0")}${lon < 0 ? "W" : "E"}${String(Math.abs(lon)).padStart(3, "0")}`;
}

/** The paths of a folder's elevation files, by the names of their squares. */
export async function squareFilesIn(folder: string): Promise<Map<string, string>> {
  const names = await readdir(folder).catch(() => null);
  if (!names) throw new BuildError(`There is no folder at ${folder}.`);
  const files = names.filter((name) => /^[NS]\d\d[EW]\d{3}(\..+)?\.hgt(\.zip|\.gz)?$/i.test(name));
  if (files.length === 0)
    throw new BuildError(`${folder} holds no elevation files, such as N42E001.hgt or N42E001.hgt.zip.`);
  return new Map(files.map((name) => [name.slice(0, 7).toUpperCase(), join(folder, name)]));
}
