import { MAP_ICONS } from "@twotrack/core/cartography/icons";
import { styleZoom } from "@twotrack/core/cartography/rules";
import { mapStyle, TILE_PROTOCOL } from "@twotrack/core/cartography/style";
import { type Camera, MAX_ZOOM, MIN_ZOOM } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import {
  addProtocol,
  type CameraOptions,
  type GeoJSONSource,
  Map as LibreMap,
  type LngLat,
  type MapMouseEvent,
  type MapTouchEvent,
  setWorkerUrl,
  type StyleSpecification,
} from "maplibre-gl";
import { worker } from "../../assets/mapWorker.json";
import type { TerrainBridge } from "./bridge";
import { iconImage } from "./rasterTiles";
import { SHAPE_LAYERS, SHAPES } from "./shapes";
import { TerrainMarkers } from "./terrainMarkers";
import { tileLoader } from "./tileLoader";

const PITCH = 58;
const MOVE_MS = 300;
const LONG_PRESS_MS = 550;
const ICON_RATIO = 3;

setWorkerUrl(URL.createObjectURL(new Blob([worker], { type: "text/javascript" })));

function libreCamera({ center, zoom, heading }: Camera): CameraOptions {
  return { center, zoom: styleZoom(zoom), bearing: heading };
}

function placeOf(position: LngLat): LatLon {
  return { lat: position.lat, lon: position.wrap().lng };
}

/** The scene's shapes lie under the labels. */
function styleOf({ options, shapes }: TerrainBridge): StyleSpecification {
  const style = mapStyle(options);
  style.sources[SHAPES] = { type: "geojson", data: JSON.parse(shapes) };
  style.layers.splice(
    style.layers.findIndex(({ type }) => type === "symbol"),
    0,
    ...SHAPE_LAYERS,
  );
  return style;
}

/** MapLibre, showing the scene that the flat map would. `bridge` is always the latest. */
export class TerrainMap {
  private readonly map: LibreMap;
  private readonly markers: TerrainMarkers;
  /** What the map was last told, once its style can be changed. */
  private shown?: TerrainBridge;

  constructor(
    container: HTMLElement,
    private bridge: TerrainBridge,
  ) {
    addProtocol(
      TILE_PROTOCOL,
      tileLoader(() => this.bridge),
    );
    const map = (this.map = new LibreMap({
      ...libreCamera(bridge.camera),
      container,
      style: styleOf(bridge),
      pitch: PITCH,
      maxPitch: 72,
      minZoom: styleZoom(MIN_ZOOM),
      maxZoom: styleZoom(MAX_ZOOM),
      attributionControl: false,
      doubleClickZoom: false,
    }));
    this.markers = new TerrainMarkers(map, () => this.bridge);
    void map.once("style.load", () => {
      for (const [name, icon] of Object.entries(MAP_ICONS))
        if (icon) map.addImage(name, iconImage(icon, ICON_RATIO), { pixelRatio: ICON_RATIO });
      this.shown = bridge;
      this.update(this.bridge);
    });
    // A vector tile shows that the worker and the way to the map files both work.
    map.on("sourcedata", function alive({ sourceId, tile }) {
      if (sourceId !== "cells" || !tile) return;
      map.off("sourcedata", alive);
      bridge.onReady();
    });
    map.on("webglcontextlost", () => this.bridge.onFail());
    map.on("dataloading", () => (container.ariaBusy = "true"));
    map.on("idle", () => (container.ariaBusy = "false"));
    map.on("dragstart", () => this.bridge.onPan());
    map.on("moveend", ({ originalEvent }) => originalEvent && this.reportView());
    map.on("pitchend", () => this.bridge.onPitch(map.getPitch()));
    bridge.onPitch(PITCH);
    this.listenForPresses();
  }

  update(bridge: TerrainBridge): void {
    const { map, shown } = this;
    this.bridge = bridge;
    if (!shown) return;
    this.shown = bridge;
    if (JSON.stringify(bridge.options) !== JSON.stringify(shown.options)) map.setStyle(styleOf(bridge));
    else if (bridge.shapes !== shown.shapes)
      void map.getSource<GeoJSONSource>(SHAPES)?.setData(JSON.parse(bridge.shapes));
    if (bridge.revision !== shown.revision)
      for (const source in mapStyle(bridge.options).sources) map.refreshTiles(source);
    if (bridge.camera.move !== shown.camera.move) map.easeTo({ ...libreCamera(bridge.camera), duration: MOVE_MS });
    this.markers.show(bridge.markers);
  }

  dispose(): void {
    this.map.remove();
  }

  private reportView(): void {
    const { map } = this;
    this.bridge.onView({
      center: placeOf(map.getCenter()),
      zoom: map.getZoom() - styleZoom(0),
      heading: (map.getBearing() + 360) % 360,
    });
  }

  private listenForPresses(): void {
    let timer: number | undefined;
    let held = false;
    const release = (): void => clearTimeout(timer);
    const press = ({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent): void => {
      release();
      held = false;
      if (
        originalEvent.target instanceof HTMLImageElement ||
        ("touches" in originalEvent && originalEvent.touches.length > 1)
      )
        return;
      timer = window.setTimeout(() => {
        held = true;
        this.bridge.onLongPress(placeOf(lngLat));
      }, LONG_PRESS_MS);
    };
    this.map.on("mousedown", press);
    this.map.on("touchstart", press);
    for (const ended of ["mouseup", "touchend", "touchcancel", "dragstart", "pitchstart"] as const)
      this.map.on(ended, release);
    this.map.on("click", ({ lngLat, point }) => {
      const { width, height } = this.bridge.size;
      if (!held) this.bridge.onTap(placeOf(lngLat), { x: point.x - width / 2, y: point.y - height / 2 });
    });
  }
}
