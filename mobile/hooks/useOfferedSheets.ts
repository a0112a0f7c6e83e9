import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { Tile } from "@twotrack/core/geo/tiles";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";
import { type Loaded, useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";

/** The tiles of any zoom that a rectangle or a corridor touches. */
export type Outline = (zoom: number) => Iterable<Tile>;

/** What the server has inside an outline. */
export function useOfferedSheets(outline: Outline): Loaded<Sheets> {
  const { mapServer } = useServices();
  const load = useCallback(() => mapServer.sheetsOfArea(outline(CELL_ZOOM)), [outline, mapServer]);
  return useLoaded(load, useWatch(mapServer).reachable);
}
