import { createHash, randomUUID } from "node:crypto";
import { existsSync, renameSync, rmSync } from "node:fs";
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { MapReader } from "@twotrack/core/cells/reader";
import { placeInTile, type Tile } from "@twotrack/core/geo/tiles";
import { buildMaps } from "@twotrack/maps/build";
import { MapStore } from "@twotrack/maps/store";
import { writeIsland } from "../island/island";
import type { Samples } from "../samples";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const CACHE = join(ROOT, ".cache");

export interface DevMaps {
  folder: string;
  samples: Samples;
}

export interface MapSources {
  osm: string;
  dem: string;
}

type Report = (line: string) => void;

/** Changes with the sources and with the code that builds from them. */
async function fingerprint(sources: MapSources | undefined): Promise<string> {
  const hash = createHash("sha256");
  const folders = ["maps", "core/cells", "core/routing", "dev/island"].map((folder) => join(ROOT, folder));
  for (const path of [...folders, ...Object.values(sources ?? {}).map((source) => resolve(source as string))]) {
    for (const name of await readdir(path, { recursive: true }).catch(() => [""])) {
      hash.update(`${path}/${name}:${(await stat(join(path, name)).catch(() => null))?.mtimeMs}`);
    }
  }
  return hash.digest("hex").slice(0, 16);
}

async function realSamples(folder: string, cells: Tile[]): Promise<Samples> {
  const reader = new MapReader(await MapStore.open(folder));
  for (const cell of cells) {
    const village = (await reader.places(cell))?.settlements.find(({ kind }) => kind !== "hamlet");
    if (village) return { label: null, start: village, route: null };
  }
  return { label: null, start: placeInTile(cells[0], 0.5, 0.5), route: null };
}

async function buildIsland(out: string, report?: Report): Promise<Samples> {
  const scratch = await mkdtemp(join(tmpdir(), "twotrack-island-"));
  try {
    report?.("Raising the demo island");
    const { osm, samples } = await writeIsland(scratch);
    await buildMaps({
      osm: [{ name: "DEMO", file: osm, title: { en: "Demo island", de: "Demo-Insel" } }],
      dem: scratch,
      out,
      report,
    });
    return samples;
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** The given data's cells, or else the demo island's. They are built only when something has changed. */
export async function prepareMaps(sources?: MapSources, report?: Report): Promise<DevMaps> {
  const folder = join(CACHE, sources ? "maps" : "island");
  const samplesFile = join(folder, `samples-${await fingerprint(sources)}.json`);
  if (!existsSync(samplesFile)) {
    // Another run may be building them too, so each has a folder of its own, and the first to finish counts.
    const out = `${folder}-${randomUUID()}`;
    try {
      const samples = sources
        ? await realSamples(out, await buildMaps({ ...sources, out, report }))
        : await buildIsland(out, report);
      await writeFile(join(out, basename(samplesFile)), JSON.stringify(samples));
      if (!existsSync(samplesFile)) {
        rmSync(folder, { recursive: true, force: true });
        renameSync(out, folder);
      }
    } finally {
      await rm(out, { recursive: true, force: true });
    }
  }
  return { folder, samples: JSON.parse(await readFile(samplesFile, "utf8")) as Samples };
}
