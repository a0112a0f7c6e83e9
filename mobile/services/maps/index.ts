import { MapReader } from "@twotrack/core/cells/reader";
import { type LastView, lastViewSchema } from "@twotrack/core/contract/settings";
import type { BaseServices } from "../base";
import { StoredValue } from "../storage/storedValue";
import { Areas } from "./areas";
import { MapServer } from "./mapServer";
import { PhoneMapSource } from "./mapSource";
import { MarkerImages } from "./markerImages";
import { TileFolder } from "./tileFolder";

export interface MapServices {
  mapServer: MapServer;
  areas: Areas;
  reader: MapReader;
  tiles: TileFolder;
  markerImages: MarkerImages;
  lastView: StoredValue<LastView>;
}

export async function createMapServices(base: BaseServices): Promise<MapServices> {
  const mapServer = new MapServer(base);
  const areas = await Areas.open(base, mapServer);
  const reader = new MapReader(new PhoneMapSource(base.device.files, areas, mapServer));
  const tiles = new TileFolder(base, reader);
  mapServer.store.subscribe(() => void tiles.review());
  areas.store.subscribe(({ sheets }, before) => {
    if (sheets !== before.sheets) void tiles.review();
  });
  const lastView = await StoredValue.open(base.records, { name: "lastView", schema: lastViewSchema });
  return { mapServer, areas, reader, tiles, markerImages: new MarkerImages(base), lastView };
}
