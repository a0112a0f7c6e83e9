import type { BaseServices } from "../base";
import { GpxFiles } from "./files";

export interface GpxServices {
  gpx: GpxFiles;
}

export async function createGpxServices(given: BaseServices): Promise<GpxServices> {
  return { gpx: new GpxFiles(given) };
}
