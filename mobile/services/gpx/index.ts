import type { BaseServices } from "../base";
import type { RouteServices } from "../routes";
import { GpxFiles } from "./files";
import { GpxImporter } from "./importer";

export interface GpxServices {
  gpx: GpxFiles;
  importer: GpxImporter;
}

export async function createGpxServices(given: BaseServices & RouteServices): Promise<GpxServices> {
  const gpx = new GpxFiles(given);
  return { gpx, importer: new GpxImporter({ ...given, gpx }) };
}
