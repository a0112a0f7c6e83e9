import { rm } from "node:fs/promises";
import { basename } from "node:path";
import { cellFromNumber, OVERVIEW_ZOOM } from "@twotrack/core/cells/sheets";
import { ancestorOf, distinctTiles, type Tile } from "@twotrack/core/geo/tiles";
import { ElevationFolder } from "./elevation/hgt";
import { workFolder } from "./files";
import { fetchElevation } from "./sources/remote";
import {
  DEFAULT_SPLIT_ABOVE_BYTES,
  type ExtractFile,
  keepSource,
  sliceExtract,
  type Source,
  withKeptSources,
} from "./sources/source";
import { MapStore } from "./store";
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
  const { osm, out, splitAboveBytes = DEFAULT_SPLIT_ABOVE_BYTES, report } = options;
  const sources: Source[] = [];
  for (const extract of typeof osm === "string" ? [extractAt(osm)] : osm) {
    report?.(`Reading ${extract.file}`);
    sources.push(await sliceExtract(extract, { work: workFolder(out), splitAboveBytes, workers, report }));
  }
  return sources;
}

/** Builds cells into a folder, beside any that are there. Nothing changes for readers until the end. */
export async function buildMaps(options: BuildOptions): Promise<Tile[]> {
  const { dem, out, demUrl, report } = options;
  const store = await MapStore.open(out);
  if (!demUrl) await ElevationFolder.open(dem);
  const workers = await Workers.start(workFolder(out));
  try {
    // The later steps' libraries load while a worker reads.
    const [fresh, { buildCells, buildOverviews }] = await Promise.all([
      sliceExtracts(options, workers),
      import("./sheets"),
    ]);
    const sources = await withKeptSources(fresh, out);
    const inhabited = new Set(sources.flatMap(({ cells }) => cells));
    const numbers = [...new Set(fresh.flatMap(({ sliced }) => sliced))].filter((number) => inhabited.has(number));
    const cells = numbers.map(cellFromNumber);
    if (demUrl) await fetchElevation(cells, demUrl, dem, report);
    await buildCells(numbers, sources, store, workers, options);

    report?.("Building overviews");
    const overviews = distinctTiles(cells.map((cell) => ancestorOf(cell, OVERVIEW_ZOOM)));
    await buildOverviews(overviews, store, workers, out);
    for (const source of fresh) await keepSource(source, out);
    await store.publish(overviews, sources);
    await rm(workFolder(out), { recursive: true });
    return cells;
  } finally {
    await workers.stop();
  }
}
