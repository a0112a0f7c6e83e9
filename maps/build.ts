import { rm } from "node:fs/promises";
import { basename } from "node:path";
import type { Tile } from "@twotrack/core/geo/tiles";
import { squareFilesIn } from "./elevation/squareFiles";
import { workFolder } from "./files";
import type { ExtractFile, Source } from "./sources/source";
import { Workers } from "./workers";

export interface BuildOptions {
  /** One file, or several extracts. */
  osm: string | ExtractFile[];
  dem: string;
  out: string;
  /** An address template from which `dem` is filled. */
  demUrl?: string;
  /** A shapefile of water polygons. */
  sea?: string;
  splitAboveBytes?: number;
  report?: (line: string) => void;
}

/** `andorra-250119.osm.pbf` and `andorra-latest.osm.pbf` are two issues of one extract. */
function extractAt(file: string): ExtractFile {
  return { file, name: `file-${basename(file).replace(/(-(latest|\d{6,8}))?(\.osm)?\.pbf$/, "")}` };
}

async function sliceExtracts(options: BuildOptions, workers: Workers): Promise<Source[]> {
  const { DEFAULT_SPLIT_ABOVE_BYTES, sliceExtract } = await import("./sources/source");
  const { osm, out, splitAboveBytes = DEFAULT_SPLIT_ABOVE_BYTES, report } = options;
  const sources: Source[] = [];
  for (const extract of typeof osm === "string" ? [extractAt(osm)] : osm) {
    report?.(`Reading ${extract.file}`);
    sources.push(await sliceExtract(extract, { work: workFolder(out), splitAboveBytes, workers, report }));
  }
  return sources;
}

async function buildWith(workers: Workers, options: BuildOptions): Promise<Tile[]> {
  // The steps' libraries load while the workers start.
  const [fresh, { publishSheets }] = await Promise.all([sliceExtracts(options, workers), import("./sheets")]);
  return publishSheets(fresh, workers, options);
}

/** Builds cells into a folder, beside any that are there. Nothing changes for readers until the end. */
export async function buildMaps(options: BuildOptions): Promise<Tile[]> {
  const { dem, out, demUrl } = options;
  if (!demUrl) await squareFilesIn(dem);
  const workers = await Workers.start(workFolder(out));
  const cells = await buildWith(workers, options).finally(() => workers.stop());
  await rm(workFolder(out), { recursive: true });
  return cells;
}
