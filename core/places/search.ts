import type { MapReader } from "../cells/reader";
import { AppError, hasCode } from "../contract/error";
import { distanceM, type LatLon } from "../geo/point";
import { placeInTile, type Tile, tileKey } from "../geo/tiles";
import { loadOnce } from "../work/loadOnce";
import type { Pace } from "../work/pace";
import { folded } from "./folded";
import { type Spot, spotsOf } from "./spot";

const MAX_RESULTS = 40;

function plainWords(text: string): string {
  return folded(text)
    .replace(/[\s\-–'’.,/()]+/g, " ")
    .trim();
}

export interface Query {
  text: string;
  near: LatLon;
  /** What the driver calls each kind, so that "fuel" finds filling stations whatever their names. */
  kindNames: Partial<Record<Spot["kind"], string>>;
}

/** 0 for the whole name, 1 when each word begins one of its words, and 2 when they are inside words. */
function rankOf(name: string, kindName: string, words: string[]): number | undefined {
  const known = ` ${name} ${kindName}`;
  if (!words.every((word) => known.includes(word))) return undefined;
  return name === words.join(" ") ? 0 : words.every((word) => known.includes(` ${word}`)) ? 1 : 2;
}

/** Finds places by name, whatever their case and accents. */
export class PlaceSearch {
  private readonly indexes = loadOnce<{ spot: Spot; name: string }[]>(400);

  constructor(private readonly reader: MapReader) {}

  /** The best matches first, and among equals the nearest. It reads outwards, and stops once it has enough good ones. */
  async find({ text, near, kindNames }: Query, cells: Tile[], pace: Pace): Promise<Spot[]> {
    const words = plainWords(text).split(" ");
    if (!words[0]) return [];
    const kinds = new Map(Object.entries(kindNames).map(([kind, name]) => [kind, plainWords(name)]));
    const outwards = cells
      .map((cell) => ({ cell, awayM: distanceM(near, placeInTile(cell, 0.5, 0.5)) }))
      .sort((a, b) => a.awayM - b.awayM);
    const matches: { spot: Spot; rank: number; awayM: number }[] = [];
    for (const [read, { cell }] of outwards.entries()) {
      await pace();
      // At a corner, the nearest place may lie in any of four cells.
      if (read >= 4 && matches.filter(({ rank }) => rank < 2).length >= MAX_RESULTS) break;
      for (const { spot, name } of await this.indexOf(cell)) {
        const rank = rankOf(name, kinds.get(spot.kind) ?? "", words);
        if (rank !== undefined) matches.push({ spot, rank, awayM: distanceM(near, spot) });
      }
    }
    return matches
      .sort((a, b) => a.rank - b.rank || a.awayM - b.awayM)
      .slice(0, MAX_RESULTS)
      .map(({ spot }) => spot);
  }

  private async indexOf(cell: Tile): Promise<{ spot: Spot; name: string }[]> {
    const version = await this.reader.dataVersion(cell);
    if (version === null) return [];
    return this.indexes(tileKey(cell) + version, async () => {
      const places = await this.reader.places(cell);
      if (!places) throw new AppError("common.unreachable");
      return spotsOf(places).map((spot) => ({ spot, name: plainWords(spot.name ?? "") }));
    }).catch((error: unknown) => (hasCode(error, "common.unreachable") ? [] : Promise.reject(error as Error)));
  }
}
