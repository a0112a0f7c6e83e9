import { join } from "node:path";
import { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, cellFromNumber, OVERVIEW_ZOOM, WORLD } from "@twotrack/core/cells/sheets";
import type { Sheet } from "@twotrack/core/contract/catalogue";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { ancestorOf, distinctTiles, placeInTile, type Tile, tileKey } from "@twotrack/core/geo/tiles";
import type { BuildOptions } from "./build";
import { ElevationFolder } from "./elevation/hgt";
import { squareName } from "./elevation/squareFiles";
import { cellShade, overviewShade } from "./elevation/shadeArchive";
import { readNote, slicePath, workFolder, writeWhole } from "./files";
import { fetchElevation } from "./sources/remote";
import { seaOf } from "./sources/sea";
import { keepSource, type Source, withKeptSources } from "./sources/source";
import { MapStore } from "./store";
import type { Geometry } from "./tiles/geometry";
import type { Workers } from "./workers";

interface Site extends BuildOptions {
  sources: Source[];
  seaByCell?: Map<number, Geometry[]>;
  elevation: ElevationFolder;
  store: MapStore;
  workers: Workers;
}

function overviewOf(number: number): Tile {
  return ancestorOf(cellFromNumber(number), OVERVIEW_ZOOM);
}

/** Cells of one elevation file follow each other, so that it need not be unpacked again and again. */
function inBuildingOrder(numbers: number[]): number[] {
  return numbers
    .map((number) => ({ number, square: squareName(placeInTile(cellFromNumber(number), 0.5, 0.5)) }))
    .sort((a, b) => (a.square === b.square ? a.number - b.number : a.square < b.square ? -1 : 1))
    .map(({ number }) => number);
}

/** False when an unfinished build has left it ready. */
async function buildCell(number: number, site: Site): Promise<boolean> {
  const { dem, sea, out, store, workers } = site;
  const cell = cellFromNumber(number);
  const own = site.sources.filter(({ sliced }) => sliced.includes(number));
  const inputs = [dem, sea, ...own.map(({ stamp }) => stamp)].join();
  const note = join(workFolder(out), "cells", `${number}.json`);
  const earlier = await readNote<{ inputs: string; sheet: Sheet }>(note);
  if (earlier?.inputs === inputs) {
    store.list(cell, earlier.sheet);
    return false;
  }
  const slices = own.map(({ folder }) => slicePath(folder, number));
  // The neighbours' peaks are labelled on this cell too.
  const squares = await site.elevation.squaresIn(bboxOf([placeInTile(cell, -1, -1), placeInTile(cell, 2, 2)]));
  const task = { cell, slices, squares, dem, sea: site.seaByCell?.get(number) ?? [] };
  const [map, { shadePixels, ...ground }] = await Promise.all([
    workers.run("mapOf", task),
    workers.run("groundOf", task),
  ]);
  const sheet = await store.add(cell, { ...map, ...ground, shade: await cellShade(cell, shadePixels) });
  await writeWhole(note, JSON.stringify({ inputs, sheet }));
  return true;
}

function tilesOver(overview: Tile, below: Tile[], { out, store, workers }: Site): Promise<Uint8Array> {
  return workers.run("overviewTiles", { overview, below: store.sheetsOf(below), folder: out });
}

async function buildOverview(overview: Tile, site: Site): Promise<void> {
  const { store } = site;
  const cells = store.below(overview, CELL_ZOOM);
  const [tiles, shade] = await Promise.all([
    tilesOver(overview, cells, site),
    overviewShade(new MapReader(store), overview, cells),
  ]);
  await store.add(overview, { tiles, shade });
  site.report?.(`Built overview ${tileKey(overview)}`);
}

/** An overview follows its last cell, while the other threads go on. */
async function buildSheets(numbers: number[], site: Site): Promise<void> {
  const cellsLeft: Record<string, number> = {};
  for (const key of numbers.map(overviewOf).map(tileKey)) cellsLeft[key] = (cellsLeft[key] ?? 0) + 1;
  let done = 0;
  await site.workers.keepBusy(inBuildingOrder(numbers), async (number) => {
    const verb = (await buildCell(number, site)) ? "Built" : "Kept";
    site.report?.(`${verb} cell ${++done} of ${numbers.length} (${tileKey(cellFromNumber(number))})`);
    const overview = overviewOf(number);
    if (--cellsLeft[tileKey(overview)] === 0) await buildOverview(overview, site);
  });
  await site.store.add(WORLD, { tiles: await tilesOver(WORLD, site.store.below(WORLD, OVERVIEW_ZOOM), site) });
}

/** Builds and publishes every cell that the fresh sources reach, with its overviews. */
export async function publishSheets(fresh: Source[], workers: Workers, options: BuildOptions): Promise<Tile[]> {
  const { dem, sea, out, demUrl, report } = options;
  const store = await MapStore.open(out);
  const sources = await withKeptSources(fresh, out);
  const inhabited = new Set(sources.flatMap(({ cells }) => cells));
  const numbers = [...new Set(fresh.flatMap(({ sliced }) => sliced))].filter((number) => inhabited.has(number));
  const cells = numbers.map(cellFromNumber);
  if (demUrl) await fetchElevation(cells, demUrl, dem, report);
  const seaByCell = sea ? await seaOf(sea, new Set(numbers)) : undefined;
  const elevation = await ElevationFolder.open(dem);
  await buildSheets(numbers, { ...options, sources, seaByCell, elevation, store, workers });
  for (const source of fresh) await keepSource(source, out);
  await store.publish(distinctTiles(numbers.map(overviewOf)), sources);
  return cells;
}
