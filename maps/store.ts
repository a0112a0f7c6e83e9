import { createHash } from "node:crypto";
import { open, readdir, readFile, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";
import type { MapSource } from "@twotrack/core/cells/reader";
import {
  cataloguePath,
  CELL_ZOOM,
  cellFromNumber,
  filesOf,
  mapFilePath,
  withOverviews,
  WORLD,
} from "@twotrack/core/cells/sheets";
import {
  type Catalogue,
  CATALOGUE_FORMAT,
  catalogueSchema,
  type CountryPack,
  type MapFile,
  type Sheet,
  type Sheets,
  sheetSchema,
} from "@twotrack/core/contract/catalogue";
import { type Bbox, bboxOf, cornersOf } from "@twotrack/core/geo/bbox";
import { ancestorOf, type Tile, tileBbox, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { DAY_MS } from "@twotrack/core/geo/units";
import { sumOf } from "@twotrack/core/work/collections";
import { BuildError } from "./buildError";
import { writeWhole } from "./files";
import type { Source } from "./sources/source";

export type SheetContent = { [Part in keyof Sheet]: Uint8Array };

/** A phone that began a download can still finish it for this long. */
const KEEP_REPLACED_MS = 30 * DAY_MS;

function bboxOfCells(cells: Tile[]): Bbox {
  return bboxOf(cells.flatMap((cell) => cornersOf(tileBbox(cell))));
}

/** A folder of built maps. What is added can be read here at once, but by nobody else until it is published. */
export class MapStore implements MapSource {
  private readonly sheets: Map<string, Sheet>;
  private readonly replaced: MapFile[] = [];

  constructor(
    private readonly folder: string,
    sheets: Sheets = {},
  ) {
    this.sheets = new Map(Object.entries(sheets));
  }

  static async open(folder: string): Promise<MapStore> {
    const store = new MapStore(folder);
    const names = await readdir(join(folder, "catalogue")).catch(() => []);
    for (const path of names.filter((name) => name.endsWith(".json")).map((name) => join(folder, "catalogue", name))) {
      try {
        const { sheets } = catalogueSchema.parse(JSON.parse(await readFile(path, "utf8")));
        for (const [key, sheet] of Object.entries(sheets)) store.sheets.set(key, sheet);
      } catch (cause) {
        throw new BuildError(`${path} is not a catalogue that this version can read.`, { cause });
      }
    }
    return store;
  }

  async sheet(tile: Tile): Promise<Sheet | null> {
    return this.sheets.get(tileKey(tile)) ?? null;
  }

  async read(file: MapFile, offset: number, length: number): Promise<Uint8Array> {
    const handle = await open(this.pathOf(file));
    try {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await handle.close();
    }
  }

  /** The sheets of zoom `z` under a tile, in a fixed order. */
  below(above: Tile, z: number): Tile[] {
    const tiles = [...this.sheets.keys()].sort().map(tileFromKey);
    return tiles.filter((tile) => tile.z === z && tileKey(ancestorOf(tile, above.z)) === tileKey(above));
  }

  /** Those of the tiles that are built, in the same order. */
  sheetsOf(tiles: Tile[]): Sheets {
    const sheets: Sheets = {};
    for (const key of tiles.map(tileKey)) {
      const sheet = this.sheets.get(key);
      if (sheet) sheets[key] = sheet;
    }
    return sheets;
  }

  async add(tile: Tile, content: SheetContent): Promise<Sheet> {
    const sheet: Record<string, MapFile> = {};
    for (const [part, bytes] of Object.entries(content)) {
      sheet[part] = { hash: createHash("sha256").update(bytes).digest("hex"), bytes: bytes.length };
      await writeWhole(this.pathOf(sheet[part]), bytes);
    }
    this.list(tile, sheet as Sheet);
    return sheet as Sheet;
  }

  /** For a sheet whose files are there already. */
  list(tile: Tile, sheet: Sheet): void {
    this.replaced.push(...Object.values<MapFile>(this.sheets.get(tileKey(tile)) ?? {}));
    this.sheets.set(tileKey(tile), sheetSchema.parse(sheet));
  }

  async publish(overviews: Tile[], sources: Source[]): Promise<void> {
    const packs = sources.flatMap(({ name, title, cells }) =>
      title ? [[name, this.packOf(title, cells)] as const] : [],
    );
    for (const tile of [...overviews, WORLD]) {
      const listed = [...this.sheets].filter(([key]) => cataloguePath(tileFromKey(key)) === cataloguePath(tile));
      const bbox = bboxOfCells(this.below(tile, CELL_ZOOM));
      const countries = Object.fromEntries(tile === WORLD ? packs : []);
      const catalogue: Catalogue = { ...CATALOGUE_FORMAT, bbox, countries, sheets: Object.fromEntries(listed.sort()) };
      await writeWhole(join(this.folder, cataloguePath(tile)), JSON.stringify(catalogue));
    }
    await this.removeLongReplaced();
  }

  private packOf(name: CountryPack["name"], numbers: number[]): CountryPack {
    const cells = numbers.map(cellFromNumber);
    const files = filesOf(this.sheetsOf(withOverviews(cells)));
    return {
      name,
      cells: numbers.toSorted((a, b) => a - b),
      bbox: bboxOfCells(cells),
      bytes: sumOf(files, ({ bytes }) => bytes),
    };
  }

  /** A file that is no longer listed bears the time at which it was replaced. */
  private async removeLongReplaced(): Promise<void> {
    const now = new Date();
    const listed = new Set(filesOf(Object.fromEntries(this.sheets)).map(({ hash }) => hash));
    const justReplaced = new Set(this.replaced.splice(0).map(({ hash }) => hash));
    for (const entry of await readdir(join(this.folder, "files"), { recursive: true, withFileTypes: true })) {
      if (!entry.isFile() || listed.has(entry.name)) continue;
      const path = join(entry.parentPath, entry.name);
      if (justReplaced.has(entry.name)) await utimes(path, now, now);
      else if (now.getTime() - (await stat(path)).mtimeMs > KEEP_REPLACED_MS) await rm(path);
    }
  }

  private pathOf(file: MapFile): string {
    return join(this.folder, mapFilePath(file));
  }
}
