import { toBase64 } from "@exodus/bytes/base64.js";
import { type Camera, MAX_ZOOM, MIN_ZOOM } from "@twotrack/core/geo/camera";
import { type LatLon, RADIANS } from "@twotrack/core/geo/point";
import { getOrMake } from "@twotrack/core/work/collections";
import type { Pace } from "@twotrack/core/work/pace";
import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";
import { paceOn } from "@twotrack/mobile/services/base/pacing";
import { defaults as usualInteractions } from "ol/interaction/defaults";
import OpenLayersMap from "ol/Map";
import Overlay from "ol/Overlay";
import View from "ol/View";
import pLimit from "p-limit";
import type { Disk } from "../../standins/disk";
import { folderLayer } from "./folderLayer";
import { ImageLayers } from "./imageLayers";
import { OlShapes } from "./olShapes";
import { project, unproject } from "./projection";

const LONG_PRESS_MS = 550;
const SLOP = 6;

function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function viewOptions({ center, zoom, heading }: Camera): { center: number[]; zoom: number; rotation: number } {
  return { center: project(center), zoom, rotation: -heading * RADIANS };
}

/** OpenLayers, doing what react-native-maps does on a phone. `props` is always the latest. */
export class OlMap {
  private readonly map: OpenLayersMap;
  private readonly shapes = new OlShapes();
  private readonly images: ImageLayers;
  private readonly inTurn = pLimit(1);
  private shaped?: FlatMapProps;
  private readonly overlays = new Map<string, Overlay>();
  private readonly imageUrls = new Map<string, string>();

  constructor(
    target: HTMLElement,
    private readonly disk: Disk,
    private props: FlatMapProps,
  ) {
    const view = new View({
      ...viewOptions(props.camera),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      constrainRotation: false,
    });
    this.images = new ImageLayers(disk);
    const interactions = usualInteractions({ doubleClickZoom: false });
    this.map = new OpenLayersMap({
      target,
      view,
      controls: [],
      interactions,
      moveTolerance: SLOP,
      layers: [folderLayer(disk, () => this.props.tiles), this.images.group, this.shapes.layer],
    });
    this.map.on("moveend", () => this.reportView());
    this.listenForPresses(target);
    this.images.show(props.images);
    this.catchUp();
  }

  update(props: FlatMapProps): void {
    const before = this.props;
    this.props = props;
    if (props.camera !== before.camera) {
      this.map.getView().cancelAnimations();
      this.map
        .getView()
        .animate({ ...viewOptions(props.camera), duration: 250, easing: (share) => 1 - (1 - share) ** 3 });
    }
    if (props.tiles.revision !== before.tiles.revision) this.map.render();
    if (props.images !== before.images) this.images.show(props.images);
    this.catchUp();
  }

  dispose(): void {
    this.map.setTarget(undefined);
  }

  private reportView(): void {
    const view = this.map.getView();
    if (view.getAnimating() && !view.getInteracting()) return;
    this.props.onView({
      center: unproject(view.getCenter() ?? []),
      zoom: view.getZoom() ?? 0,
      heading: (720 - view.getRotation() / RADIANS) % 360,
    });
  }

  private listenForPresses(viewport: HTMLElement): void {
    let timer: number | undefined;
    let held = false;
    viewport.addEventListener("pointerdown", (event) => {
      held = false;
      if (event.target instanceof HTMLImageElement) return;
      clearTimeout(timer);
      timer = window.setTimeout(() => {
        held = true;
        this.props.onLongPress?.(unproject(this.map.getEventCoordinate(event)));
      }, LONG_PRESS_MS);
    });
    viewport.addEventListener("pointerup", () => clearTimeout(timer));
    this.map.on(
      "click",
      ({ coordinate }) => void ((held && this.props.onLongPress) || this.props.onTap?.(unproject(coordinate))),
    );
    this.map.on("pointerdrag", () => {
      clearTimeout(timer);
      this.props.onPan?.();
      this.reportView();
    });
  }

  /** A phone's map takes a new scene in on a thread of its own. This one does so in slices, after the app's render. */
  private catchUp(): void {
    if (this.inTurn.pendingCount > 0) return;
    void this.inTurn(async () => {
      await breathe();
      const pace = paceOn({ breathe });
      const { props, shaped } = this;
      if (props.lines !== shaped?.lines || props.polygons !== shaped.polygons) this.shapes.show(props);
      this.shaped = props;
      await this.showMarkers(pace);
    });
  }

  private async showMarkers(pace: Pace): Promise<void> {
    const gone = new Map(this.overlays);
    for (const { id, position, label, imageUri, size, draggable, order } of this.props.markers) {
      gone.delete(id);
      const overlay = getOrMake(this.overlays, id, () => this.addMarker(id));
      const image = overlay.getElement() as HTMLImageElement;
      const pointerEvents = draggable || (this.props.onMarkerTap && id !== "vehicle") ? "auto" : "none";
      const look = [position.lat, position.lon, label, imageUri, order, pointerEvents].join();
      // One that was dragged may have to go back to where it was.
      if (overlay.get("look") === look && !draggable) continue;
      overlay.set("look", look, true);
      const url = getOrMake(
        this.imageUrls,
        imageUri,
        () => `data:image/png;base64,${toBase64(this.disk.bytesOf(imageUri) ?? new Uint8Array())}`,
      );
      if (image.src !== url) image.src = url;
      Object.assign(image, { alt: label, ...size });
      Object.assign(image.parentElement?.style ?? {}, { zIndex: order, pointerEvents });
      if (!image.dataset.dragged) overlay.setPosition(project(position));
      await pace();
    }
    for (const [id, overlay] of gone) {
      this.map.removeOverlay(overlay);
      this.overlays.delete(id);
    }
  }

  private addMarker(id: string): Overlay {
    const image = Object.assign(new Image(), { draggable: false });
    const overlay = new Overlay({ element: image, positioning: "center-center" });
    image.style.display = "block";
    image.onpointerdown = (down) => {
      image.setPointerCapture(down.pointerId);
      image.onpointermove = (move) => {
        const draggable = this.props.markers.find((marker) => marker.id === id)?.draggable;
        if (draggable && Math.hypot(move.x - down.x, move.y - down.y) > SLOP) image.dataset.dragged = "yes";
        if (image.dataset.dragged) overlay.setPosition(this.map.getEventCoordinate(move));
      };
      image.onpointerup = (up) => {
        image.onpointermove = image.onpointerup = null;
        if (!image.dataset.dragged) return this.props.onMarkerTap?.(id);
        delete image.dataset.dragged;
        this.props.onMarkerDrop?.(id, unproject(this.map.getEventCoordinate(up)));
      };
    };
    this.map.addOverlay(overlay);
    return overlay;
  }

  /** For browser tests: where a place is on the page, and a way to pan there as a finger would. */
  pixelOf(place: LatLon): number[] | null {
    return this.map.getView().getAnimating() ? null : this.map.getPixelFromCoordinate(project(place));
  }

  panTo(center: LatLon, zoom: number): void {
    this.props.onPan?.();
    this.map.getView().cancelAnimations();
    this.map.getView().animate({ ...viewOptions({ center, zoom, heading: 0 }), duration: 0 });
    this.map.renderSync();
    this.reportView();
  }
}
