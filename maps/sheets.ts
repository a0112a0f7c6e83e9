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
import type { Workers } from "./workers";

/** Cells of one elevation file follow each other, so that it need not be unpacked again and again. */
function inBuildingOrder(numbers: number[]): number[] {
  return numbers
    .map((number) => ({ number, square: squareName(placeInTile(cellFromNumber(number), 0.5, 0.5)) }))
    .sort((a, b) => (a.square === b.square ? a.number - b.number : a.square < b.square ? -1 : 1))
    .map(({ number }) => number);
}

async function buildCells(
  numbers: number[],
  sources: Source[],
  store: MapStore,
  workers: Workers,
  { dem, sea, out, report }: BuildOptions,
): Promise<void> {
  const seaByCell = sea ? await seaOf(sea, new Set(numbers)) : undefined;
  const elevation = await ElevationFolder.open(dem);
  let done = 0;
  await workers.keepBusy(inBuildingOrder(numbers), async (number) => {
    const cell = cellFromNumber(number);
    const own = sources.filter(({ sliced }) => sliced.includes(number));
    const inputs = [dem, sea, ...own.map(({ stamp }) => stamp)].join();
    const note = join(workFolder(out), "cells", `${number}.json`);
    const earlier = await readNote<{ inputs: string; sheet: Sheet }>(note);
    const isKept = earlier?.inputs === inputs;
    if (isKept) {
      store.list(cell, earlier.sheet);
    } else {
      const slices = own.map(({ folder }) => slicePath(folder, number));
      // The neighbours' peaks are labelled on this cell too.
      const squares = await elevation.squaresIn(bboxOf([placeInTile(cell, -1, -1), placeInTile(cell, 2, 2)]));
      const task = { cell, slices, squares, dem, sea: seaByCell?.get(number) ?? [] };
      const [map, { shadePixels, ...ground }] = await Promise.all([
        workers.run("mapOf", task),
        workers.run("groundOf", task),
      ]);
      const sheet = await store.add(cell, { ...map, ...ground, shade: await cellShade(cell, shadePixels) });
      await writeWhole(note, JSON.stringify({ inputs, sheet }));
    }
    report?.(`${isKept ? "Kept" : "Built"} cell ${++done} of ${numbers.length} (${tileKey(cell)})`);
  });
}

async function buildOverviews(overviews: Tile[], store: MapStore, workers: Workers, folder: string): Promise<void> {
  const reader = new MapReader(store);
  const tilesOf = (overview: Tile, below: Tile[]): Promise<Uint8Array> =>
    workers.run("overviewTiles", { overview, below: store.sheetsOf(below), folder });
  await workers.keepBusy(overviews, async (overview) => {
    const cells = store.below(overview, CELL_ZOOM);
    const [tiles, shade] = await Promise.all([tilesOf(overview, cells), overviewShade(reader, overview, cells)]);
    await store.add(overview, { tiles, shade });
  });
  await store.add(WORLD, { tiles: await tilesOf(WORLD, store.below(WORLD, OVERVIEW_ZOOM)) });
}

/** Builds and publishes every cell that the fresh sources reach, with its overviews. */
export async function publishSheets(fresh: Source[], workers: Workers, options: BuildOptions): Promise<Tile[]> {
  const { dem, out, demUrl, report } = options;
  const store = await MapStore.open(out);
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
  return cells;
}
