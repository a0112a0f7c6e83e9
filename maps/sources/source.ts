import { readdir, rename, mkdir, rm, stat } from "node:fs/promises";
import { join, resolve } from "node:path";
import type { CountryPack } from "@twotrack/core/contract/catalogue";
import { tileKey } from "@twotrack/core/geo/tiles";
import { BuildError } from "../buildError";
import { readNote, writeWhole } from "../files";
import type { Workers } from "../workers";
import { type Block, blocksOf } from "./blocks";
import { sliceBlock } from "./sliceBlock";

export interface ExtractFile {
  /** A later extract of the same name takes this one's place. A country's is its code. */
  name: string;
  file: string;
  /** Lists it as a country pack. */
  title?: CountryPack["name"];
}

/** An extract that has been sliced into a folder. */
export interface Source extends Omit<ExtractFile, "file"> {
  folder: string;
  /** Tells whether an unfinished build was of this same file. */
  stamp: string;
  dated: number;
  /** The cells that it is a reason to build. */
  cells: number[];
  /** Those, and the cells in whose margins it lies. */
  sliced: number[];
  blocksDone: string[];
}

interface Slicing {
  work: string;
  splitAboveBytes: number;
  workers: Workers;
  report?: (line: string) => void;
}

export const DEFAULT_SPLIT_ABOVE_BYTES = 80e6;
const NOTE = "source.json";
const WHOLE = "whole";

async function addBlock(source: Source, block: Block, { workers, report }: Slicing): Promise<void> {
  const { dated, cells, sliced, leftOut } = await sliceBlock(block, source.folder, workers);
  for (const area of leftOut) report?.(`Protected area ${area} has too little outline in this extract to be drawn`);
  source.dated = dated;
  source.cells = source.cells.concat(cells);
  source.sliced = source.sliced.concat(sliced);
  source.blocksDone.push(block.tile ? tileKey(block.tile) : WHOLE);
  await writeWhole(join(source.folder, NOTE), JSON.stringify({ ...source, folder: undefined }));
}

/** Slices an extract into the work folder, going on from where a killed build left off. */
export async function sliceExtract({ name, file, title }: ExtractFile, slicing: Slicing): Promise<Source> {
  const { work, splitAboveBytes } = slicing;
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new BuildError(`There is no file at ${file}.`);
  const folder = join(work, "sources", name);
  const stamp = [resolve(file), found.size, found.mtimeMs].join();
  const begun = await readNote<Source>(join(folder, NOTE));
  if (begun?.stamp !== stamp) await rm(folder, { recursive: true, force: true });
  const source = {
    stamp,
    dated: 0,
    cells: [],
    sliced: [],
    blocksDone: [],
    ...(begun?.stamp === stamp && begun),
    name,
    title,
    folder,
  } as Source;
  if (!source.blocksDone.includes(WHOLE)) {
    const blocks =
      found.size > splitAboveBytes
        ? blocksOf(file, resolve(work), (tile) => source.blocksDone.includes(tileKey(tile)))
        : [{ file }];
    for await (const block of blocks) await addBlock(source, block, slicing);
  }
  if (source.cells.length === 0) throw new BuildError(`${file} holds nothing that a map would show.`);
  return source;
}

/** The fresh sources and the kept ones that they don't replace, the oldest data first. */
export async function withKeptSources(fresh: Source[], out: string): Promise<Source[]> {
  const sources = [...fresh];
  for (const name of await readdir(join(out, "sources")).catch(() => [])) {
    const folder = join(out, "sources", name);
    const kept = await readNote<Source>(join(folder, NOTE));
    if (kept && !fresh.some((source) => source.name === name)) sources.push({ ...kept, folder });
  }
  return sources.sort((a, b) => a.dated - b.dated || a.name.localeCompare(b.name, "en"));
}

export async function keepSource({ name, folder }: Source, out: string): Promise<void> {
  await mkdir(join(out, "sources"), { recursive: true });
  await rm(join(out, "sources", name), { recursive: true, force: true });
  await rename(folder, join(out, "sources", name));
}
