import { MapReader, type MapSource } from "@twotrack/core/cells/reader";
import { type MapChoices, mapChoicesSchema } from "@twotrack/core/contract/mapLayers";
import { type LastView, lastViewSchema } from "@twotrack/core/contract/settings";
import type { BaseServices } from "../base";
import { StoredValue } from "../storage/storedValue";
import { AreaFiles } from "./areaFiles";
import { Areas } from "./areas";
import { DownloadLink } from "./downloadLink";
import { Finder } from "./finder";
import { MapServer } from "./mapServer";
import { PhoneMapSource } from "./mapSource";
import { MarkerImages } from "./markerImages";
import { Satellite } from "./satellite";
import { TileFolder } from "./tileFolder";

export interface MapServices {
  mapServer: MapServer;
  satellite: Satellite;
  downloadLink: DownloadLink;
  areas: Areas;
  mapSource: MapSource;
  reader: MapReader;
  finder: Finder;
  tiles: TileFolder;
  markerImages: MarkerImages;
  mapChoices: StoredValue<MapChoices>;
  lastView: StoredValue<LastView>;
}

export async function createMapServices(base: BaseServices): Promise<MapServices> {
  const mapServer = new MapServer(base);
  const satellite = await Satellite.open(base);
  const downloadLink = await DownloadLink.open(base, mapServer);
  const areas = await Areas.open(base, new AreaFiles(base, mapServer, satellite), downloadLink);
  const mapSource = new PhoneMapSource(base.device, areas, mapServer);
  const reader = new MapReader(mapSource);
  const tiles = new TileFolder(base, reader, satellite);
  for (const { store } of [mapServer, satellite]) store.subscribe(() => void tiles.review());
  // A new area may bring pictures too, and the tiles are reviewed on that word.
  areas.store.subscribe(({ sheets }, before) => sheets !== before.sheets && satellite.tryAgain());
  const mapChoices = await StoredValue.open(base.records, { name: "mapChoices", schema: mapChoicesSchema });
  if (mapChoices.state.base === "satellite") void satellite.refresh();
  const lastView = await StoredValue.open(base.records, { name: "lastView", schema: lastViewSchema });
  const finder = new Finder(base, reader, areas);
  const markerImages = new MarkerImages(base);
  return {
    mapServer,
    satellite,
    downloadLink,
    areas,
    mapSource,
    reader,
    finder,
    tiles,
    markerImages,
    mapChoices,
    lastView,
  };
}
