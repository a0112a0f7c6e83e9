import type { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { type MapLayers, POI_KINDS } from "@twotrack/core/contract/mapLayers";
import { bboxAround } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { distinctTiles, tileFromKey, tilesIn } from "@twotrack/core/geo/tiles";
import { parseCoordinates } from "@twotrack/core/places/coordinates";
import { type Finding, inspect } from "@twotrack/core/places/inspect";
import { PlaceSearch } from "@twotrack/core/places/search";
import type { Spot } from "@twotrack/core/places/spot";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { Areas } from "./areas";

/** With a signal, the server's cells this close to the view are searched too. */
const NEARBY_M = 25_000;

/** What the driver has searched for or tapped, which the home map shows. */
export class Finder extends Observable<{ finding: Finding | null; searched: boolean }> {
  private readonly places: PlaceSearch;
  private taps = 0;

  constructor(
    private readonly base: Pick<BaseServices, "device" | "words">,
    private readonly reader: MapReader,
    private readonly areas: Areas,
  ) {
    super({ finding: null, searched: false });
    this.places = new PlaceSearch(reader);
  }

  async search(text: string, near: LatLon, signal?: AbortSignal): Promise<Spot[]> {
    const typed = parseCoordinates(text);
    if (typed) return [{ ...typed, kind: "coordinates", name: null }];
    await this.areas.needed();
    const downloaded = Object.keys(this.areas.state.sheets)
      .map(tileFromKey)
      .filter(({ z }) => z === CELL_ZOOM);
    const cells = distinctTiles([...downloaded, ...tilesIn(bboxAround(near, NEARBY_M), CELL_ZOOM)]);
    const kindNames = Object.fromEntries(POI_KINDS.map((kind) => [kind, this.base.words.state.t(`map.kinds.${kind}`)]));
    return this.places.find({ text, near, kindNames }, cells, paceOn(this.base.device.clock, signal));
  }

  choose(spot: Spot): void {
    this.set({ finding: { spot }, searched: true });
  }

  async tap(place: LatLon, zoom: number, layers: MapLayers): Promise<void> {
    const tap = ++this.taps;
    const finding = await inspect(this.reader, place, zoom, layers);
    if (tap === this.taps) this.set({ finding, searched: false });
  }

  readonly dismiss = (): void => {
    this.taps++;
    this.set({ finding: null, searched: false });
  };
}
