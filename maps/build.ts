import { readFile, rm } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { basename, join } from "node:path";
import { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, cellFromNumber, OVERVIEW_ZOOM, WORLD } from "@twotrack/core/cells/sheets";
import type { Sheet } from "@twotrack/core/contract/catalogue";
import { ancestorOf, distinctTiles, type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { Piscina } from "piscina";
import { BuildError } from "./buildError";
import type { CellResult, CellTask } from "./cell";
import { ElevationFolder } from "./elevation/hgt";
import { readNote, writeWhole } from "./files";
import { fetchElevation } from "./sources/remote";
import { seaOf } from "./sources/sea";
import {
  DEFAULT_SPLIT_ABOVE_BYTES,
  type ExtractFile,
  keepSource,
  sliceExtract,
  slicePath,
  type Source,
  withKeptSources,
} from "./sources/source";
import { MapStore } from "./store";
import { buildOverview } from "./tiles/overview";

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

type Workers = Piscina<CellTask, CellResult>;

/** What an unfinished build has done so far. */
export function workFolder(out: string): string {
  return join(out, "work");
}

/** `andorra-250119.osm.pbf` and `andorra-latest.osm.pbf` are two issues of one extract. */
function extractAt(file: string): ExtractFile {
  return { file, name: `file-${basename(file).replace(/(-(latest|\d{6,8}))?(\.osm)?\.pbf$/, "")}` };
}

async function buildCells(
  numbers: number[],
  sources: Source[],
  store: MapStore,
  workers: Workers,
  { dem, sea, out, report }: BuildOptions,
): Promise<void> {
  const seaByCell = sea ? await seaOf(sea, new Set(numbers)) : undefined;
  const waiting = numbers.values();
  let done = 0;
  async function buildWaiting(): Promise<void> {
    for (const number of waiting) {
      const cell = cellFromNumber(number);
      const own = sources.filter(({ sliced }) => sliced.includes(number));
      const inputs = [dem, sea, ...own.map(({ stamp }) => stamp)].join();
      const note = join(workFolder(out), "cells", `${number}.json`);
      const earlier = await readNote<{ inputs: string; sheet: Sheet }>(note);
      if (earlier?.inputs === inputs) {
        store.list(cell, earlier.sheet);
      } else {
        const slices = await Promise.all(own.map((source) => readFile(slicePath(source, number))));
        const result = await workers.run({ cell, slices, dem, sea: seaByCell?.get(number) ?? [] });
        if ("fault" in result) throw new BuildError(result.fault);
        await writeWhole(note, JSON.stringify({ inputs, sheet: await store.add(cell, result.content) }));
      }
      report?.(
        `${earlier?.inputs === inputs ? "Kept" : "Built"} cell ${++done} of ${numbers.length} (${tileKey(cell)})`,
      );
    }
  }
  await Promise.all(Array.from({ length: workers.maxThreads }, buildWaiting));
}

async function buildOverviews(store: MapStore, overviews: Tile[]): Promise<void> {
  const reader = new MapReader(store);
  for (const overview of overviews)
    await store.add(overview, await buildOverview(reader, overview, store.below(overview, CELL_ZOOM)));
  await store.add(WORLD, await buildOverview(reader, WORLD, store.below(WORLD, OVERVIEW_ZOOM)));
}

/** Builds cells into a folder, beside any that are there. Nothing changes for readers until the end. */
export async function buildMaps(options: BuildOptions): Promise<Tile[]> {
  const { osm, dem, out, demUrl, splitAboveBytes = DEFAULT_SPLIT_ABOVE_BYTES, report } = options;
  const store = await MapStore.open(out);
  if (!demUrl) await ElevationFolder.open(dem);
  // The threads load while the extract is read.
  const threads = availableParallelism();
  const workers: Workers = new Piscina({
    filename: new URL("worker.mjs", import.meta.url).href,
    minThreads: Math.min(threads, 3),
    maxThreads: threads,
    idleTimeout: 60_000,
    // A cell is millions of short-lived points, which a roomy nursery need not copy.
    resourceLimits: { maxYoungGenerationSizeMb: 96 },
  });
  try {
    const fresh: Source[] = [];
    for (const extract of typeof osm === "string" ? [extractAt(osm)] : osm) {
      report?.(`Reading ${extract.file}`);
      fresh.push(await sliceExtract(extract, workFolder(out), splitAboveBytes));
    }
    const sources = await withKeptSources(fresh, out);
    const inhabited = new Set(sources.flatMap(({ cells }) => cells));
    const numbers = [...new Set(fresh.flatMap(({ sliced }) => sliced))]
      .filter((number) => inhabited.has(number))
      .sort((a, b) => a - b);
    const cells = numbers.map(cellFromNumber);
    if (demUrl) await fetchElevation(cells, demUrl, dem, report);
    await buildCells(numbers, sources, store, workers, options);

    report?.("Building overviews");
    const overviews = distinctTiles(cells.map((cell) => ancestorOf(cell, OVERVIEW_ZOOM)));
    await buildOverviews(store, overviews);
    for (const source of fresh) await keepSource(source, out);
    await store.publish(overviews, sources);
    await rm(workFolder(out), { recursive: true });
    return cells;
  } finally {
    await workers.destroy();
  }
}
