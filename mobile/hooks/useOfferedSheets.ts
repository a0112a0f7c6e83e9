import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import { AppError } from "@twotrack/core/contract/error";
import type { Tile } from "@twotrack/core/geo/tiles";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";
import { type Loaded, useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";

/** About 1,200 km square. */
const MAX_CELLS = 2000;

/** The tiles of any zoom that a rectangle or a corridor touches. */
export type Outline = (zoom: number) => Iterable<Tile>;

/** What the server has inside an outline. */
export function useOfferedSheets(outline: Outline): Loaded<Sheets> {
  const { mapServer } = useServices();
  const load = useCallback(async () => {
    const cells: Tile[] = [];
    for (const cell of outline(CELL_ZOOM)) if (cells.push(cell) > MAX_CELLS) throw new AppError("areas.tooLarge");
    const sheets = await mapServer.sheetsFor(cells);
    if (Object.keys(sheets).length === 0) throw new AppError("areas.nothingThere");
    return sheets;
  }, [outline, mapServer]);
  return useLoaded(load, useWatch(mapServer).reachable);
}
