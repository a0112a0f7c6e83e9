import { type Camera, MAX_ZOOM, MIN_ZOOM } from "@twotrack/core/geo/camera";
import { type LatLon, RADIANS } from "@twotrack/core/geo/point";
import type { FlatMapProps, MapPin } from "@twotrack/mobile/device/types/flatMap";
import { defaults as usualInteractions } from "ol/interaction/defaults";
import OpenLayersMap from "ol/Map";
import { fromLonLat, toLonLat } from "ol/proj";
import View from "ol/View";
import type { Disk } from "../../../standins/disk";
import type { Manner } from "./drawing";
import { folderTiles } from "./folderTiles";
import { type Item, MapCanvas } from "./mapCanvas";
import { MarkerTargets, SLOP } from "./markerTargets";

const LONG_PRESS_MS = 550;
const OUTLINE_WIDTH = 2;

function project({ lat, lon }: LatLon): number[] {
  return fromLonLat([lon, lat]);
}

function unproject(coordinate: number[]): LatLon {
  const [lon, lat] = toLonLat(coordinate);
  return { lat, lon };
}

function viewOptions({ center, zoom, heading }: Camera): { center: number[]; zoom: number; rotation: number } {
  return { center: project(center), zoom, rotation: -heading * RADIANS };
}

/** Does what react-native-maps does on a phone. OpenLayers takes the gestures and moves the camera, and draws nothing. */
export class OlMap {
  private readonly map: OpenLayersMap;
  private readonly canvas: MapCanvas;
  private readonly targets = new MarkerTargets({
    tap: (id) => this.props.onMarkerTap?.(id),
    drag: (id, event) => this.carry({ id, position: this.placeOf(event) }),
    drop: (id, event) => {
      this.props.onMarkerDrop?.(id, this.placeOf(event));
      this.carry(undefined);
    },
  });
  private carried?: Pick<MapPin, "id" | "position">;
  /** Where the camera is, or is on its way to. */
  private goal: Camera;
  private shown?: FlatMapProps;
  private timer?: number;
  private tiles = { missing: NaN, serial: 0 };

  constructor(
    target: HTMLElement,
    private readonly disk: Disk,
    worker: Worker,
    private props: FlatMapProps,
  ) {
    this.goal = props.camera;
    this.canvas = new MapCanvas(worker, (serial) => {
      if (serial >= this.tiles.serial) this.noteMissingTiles(String(this.tiles.missing));
    });
    const view = new View({
      ...viewOptions(props.camera),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      constrainRotation: false,
    });
    const interactions = usualInteractions({ doubleClickZoom: false });
    this.map = new OpenLayersMap({ target, view, controls: [], interactions, moveTolerance: SLOP });
    target.prepend(this.canvas.element);
    target.append(this.targets.element);
    this.map.on("postrender", () => this.showTiles());
    this.map.on("moveend", () => this.reportView());
    this.listenForPresses(this.map.getViewport() ?? target);
    this.catchUp();
  }

  update(props: FlatMapProps): void {
    const before = this.props;
    this.props = props;
    if (props.camera !== before.camera) this.moveTo(props.camera, 250);
    if (props.tiles.revision !== before.tiles.revision) this.map.render();
    this.catchUp();
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.map.setTarget(undefined);
    this.canvas.dispose();
    this.targets.element.remove();
  }

  private get camera(): Camera {
    const view = this.map.getView();
    return {
      center: unproject(view.getCenter() ?? []),
      zoom: view.getZoom() ?? 0,
      heading: (720 - view.getRotation() / RADIANS) % 360,
    };
  }

  private moveTo(goal: Camera, duration: number): void {
    this.goal = goal;
    this.map.getView().cancelAnimations();
    this.map.getView().animate({ ...viewOptions(goal), duration, easing: (share) => 1 - (1 - share) ** 3 });
  }

  private placeOf(event: PointerEvent): LatLon {
    return unproject(this.map.getEventCoordinate(event));
  }

  private reportView(): void {
    const view = this.map.getView();
    if (view.getAnimating() && !view.getInteracting()) return;
    this.goal = this.camera;
    this.targets.show(this.props, this.goal);
    this.props.onView(this.goal);
  }

  private listenForPresses(viewport: HTMLElement): void {
    let timer: number | undefined;
    let held = false;
    viewport.addEventListener("pointerdown", (event) => {
      held = false;
      clearTimeout(timer);
      timer = window.setTimeout(() => {
        held = true;
        this.props.onLongPress?.(this.placeOf(event));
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

  private showTiles(): void {
    const view = { camera: this.camera, size: this.props.size, pixelRatio: devicePixelRatio };
    const { items, missing } = folderTiles(this.disk, this.props.tiles, view);
    const serial = this.canvas.show("tiles", items, view);
    if (missing === this.tiles.missing && this.map.getView().getAnimating()) return;
    this.tiles = { missing, serial };
    this.noteMissingTiles("undrawn");
  }

  /** A phone's map takes a new scene in on its own thread, after the app's render. */
  private catchUp(): void {
    this.timer ??= window.setTimeout(() => {
      this.timer = undefined;
      this.showShapes(this.shown);
      this.shown = this.props;
      this.showMarkers();
    });
  }

  private showShapes(before?: FlatMapProps): void {
    const { images, polygons, lines } = this.props;
    if (images !== before?.images) {
      const pictures = images.flatMap(({ uri, bbox, opacity }) => this.picture(uri, { bbox, opacity }));
      this.canvas.show("images", pictures);
    }
    if (lines !== before?.lines || polygons !== before.polygons)
      this.canvas.show("shapes", [
        ...polygons.map(({ points, fill, outline }) => ({
          subject: points,
          manner: { fill, color: outline, width: OUTLINE_WIDTH },
        })),
        ...lines.map(({ points, ...manner }) => ({ subject: points, manner })),
      ]);
  }

  private showMarkers(): void {
    const { carried } = this;
    const pictures = this.props.markers.flatMap(({ id, imageUri, position, size }) =>
      this.picture(imageUri, { size, position: id === carried?.id ? carried.position : position }),
    );
    this.canvas.show("markers", pictures);
    this.targets.show(this.props, this.goal);
  }

  private carry(marker: OlMap["carried"]): void {
    this.carried = marker;
    this.catchUp();
  }

  private picture(uri: string, manner: Manner): Item[] {
    const subject = this.disk.bytesOf(uri);
    return subject ? [{ subject, manner }] : [];
  }

  /** For browser tests: whether the map is whole, where a place is on the page, and a way to pan as a finger would. */
  private noteMissingTiles(count: string): void {
    const { dataset } = this.canvas.element;
    if (dataset.missingTiles !== count) dataset.missingTiles = count;
  }

  pixelOf(place: LatLon): number[] | null {
    return this.map.getView().getAnimating() ? null : this.map.getPixelFromCoordinate(project(place));
  }

  panTo(center: LatLon, zoom: number): void {
    this.props.onPan?.();
    this.moveTo({ center, zoom, heading: 0 }, 0);
    this.map.renderSync();
    this.reportView();
  }
}
