import { availableParallelism } from "node:os";
import { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, OVERVIEW_ZOOM, WORLD } from "@twotrack/core/cells/sheets";
import { bboxesMeet, bboxHolds, widened } from "@twotrack/core/geo/bbox";
import { ancestorOf, distinctTiles, type Tile, tileBbox, tileKey, tilesIn } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { Piscina } from "piscina";
import { BuildError } from "./buildError";
import type { CellSource } from "./cell";
import { ElevationFolder, squareName } from "./elevation/hgt";
import { type Extract, readExtract } from "./osm/extract";
import { featuresOf } from "./osm/features";
import { trailsOf } from "./osm/trails";
import { MapStore, type SheetContent } from "./store";
import { buildOverview } from "./tiles/overview";

export interface BuildOptions {
  osm: string;
  dem: string;
  out: string;
  report?: (line: string) => void;
}

type CellShare = Omit<CellSource, "elevation">;

/** Labels up to a cell's width outside can reach into its widest tile. */
const LABEL_REACH_M = 40_000;
/** An extract that ends on a cell's border does not cover the cell beyond. */
const EDGE_SLACK_M = -50;

async function shareOut(extract: Extract, elevation: ElevationFolder): Promise<CellShare[]> {
  const features = [...featuresOf(extract)];
  const covered = extract.bbox && widened(extract.bbox, EDGE_SLACK_M);
  const shares = new Map<string, CellShare>();
  for (const { bbox, properties } of features) {
    if (properties.class === "peak") properties.ele ??= await elevation.heightAt({ lat: bbox[0], lon: bbox[2] });
    for (const cell of tilesIn(bbox, CELL_ZOOM)) {
      if (!covered || bboxesMeet(covered, tileBbox(cell)))
        getOrMake(shares, tileKey(cell), () => ({ cell, features: [], trails: [] }));
    }
  }
  for (const feature of features) {
    const reach = widened(feature.bbox, feature.layer === "point" ? LABEL_REACH_M : 500);
    for (const cell of tilesIn(reach, CELL_ZOOM)) shares.get(tileKey(cell))?.features.push(feature);
  }
  for (const trail of trailsOf(extract)) {
    for (const cell of tilesIn(trail.bbox, CELL_ZOOM)) shares.get(tileKey(cell))?.trails.push(trail);
  }
  return [...shares.values()].sort((a, b) => a.cell.y - b.cell.y || a.cell.x - b.cell.x);
}

function requireElevation(shares: CellShare[], elevation: ElevationFolder, folder: string): void {
  const missing = new Set<string>();
  for (const { cell, trails } of shares) {
    const bbox = tileBbox(cell);
    for (const { nodes } of trails) {
      const ends = [nodes[0], nodes[nodes.length - 1]];
      if (ends.every((end) => bboxHolds(bbox, end) && !elevation.covers(end)))
        missing.add(`${squareName(ends[0])}.hgt`);
    }
  }
  if (missing.size > 0)
    throw new BuildError(`${folder} lacks the elevation of trails in ${[...missing].sort().join(", ")}.`);
}

/** Builds an extract's cells into a folder, beside any that are there. Nothing changes for readers until the end. */
export async function buildMaps({ osm, dem, out, report }: BuildOptions): Promise<Tile[]> {
  const store = await MapStore.open(out);
  const elevation = await ElevationFolder.open(dem);
  const threads = availableParallelism();
  const workers = new Piscina<CellSource, SheetContent>({
    filename: new URL("worker.mjs", import.meta.url).href,
    maxThreads: threads,
    idleTimeout: 60_000,
  });
  try {
    report?.(`Reading ${osm}`);
    const shares = await shareOut(await readExtract(osm), elevation);
    if (shares.length === 0) throw new BuildError(`${osm} holds nothing that a map would show.`);
    requireElevation(shares, elevation, dem);

    const waiting = shares.values();
    let built = 0;
    const buildWaiting = async (): Promise<void> => {
      for (const share of waiting) {
        await store.add(
          share.cell,
          await workers.run({ ...share, elevation: await elevation.window(tileBbox(share.cell)) }),
        );
        report?.(`Built cell ${++built} of ${shares.length} (${tileKey(share.cell)})`);
      }
    };
    await Promise.all(Array.from({ length: threads }, buildWaiting));

    report?.("Building overviews");
    const reader = new MapReader(store);
    const overviews = distinctTiles(shares.map(({ cell }) => ancestorOf(cell, OVERVIEW_ZOOM)));
    for (const overview of overviews)
      await store.add(overview, await buildOverview(reader, overview, store.below(overview, CELL_ZOOM)));
    await store.add(WORLD, await buildOverview(reader, WORLD, store.below(WORLD, OVERVIEW_ZOOM)));
    await store.publish(overviews);
    return shares.map(({ cell }) => cell);
  } finally {
    await workers.destroy();
  }
}
