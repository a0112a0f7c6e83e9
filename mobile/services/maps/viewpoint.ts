import type { Fix } from "@twotrack/core/fixes/fix";
import type { Bbox } from "@twotrack/core/geo/bbox";
import {
  type Camera,
  cameraFitting,
  clearOf,
  type Insets,
  MAX_ZOOM,
  MIN_ZOOM,
  offsetOf,
  placeAtOffset,
  type Size,
} from "@twotrack/core/geo/camera";
import { clamp, type LatLon } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";
import type { Tilt } from "@twotrack/core/geo/tilt";
import { Observable } from "../base/observable";

export const EUROPE: Camera = { center: { lat: 48, lon: 10 }, zoom: 4, heading: 0 };
const FIT_MARGIN = 28;

export interface ViewpointState {
  /** Where the map was last sent. */
  camera: Camera;
  /** What it shows now. */
  view: Camera;
  /** Null until the screen is laid out. `covered` is what cards hide of the map. */
  frame: { size: Size; covered: Insets } | null;
  following: boolean;
  headingUp: boolean;
}

/** Hills shift a place on the screen, so the 3D view tells where the finger was. That holds for `view` only. */
interface Tap {
  place: LatLon;
  view: Camera;
  offset?: Xy;
}

function isUnderPanel({ x, y }: Xy, { width, height }: Size, { left, bottom }: Insets): boolean {
  return height / 2 - y < bottom + FIT_MARGIN || width / 2 + x < left + FIT_MARGIN;
}

/** One screen's camera. */
export class Viewpoint extends Observable<ViewpointState> {
  /** Whether the driver has dragged the map. */
  panned = false;
  private fix: Fix | null = null;
  /** Kept in view as cards come and go, until the driver moves the map. */
  private fitted: Bbox | null = null;
  private tapped: Tap | null = null;
  private pitch = 0;

  constructor(camera: Camera, following: boolean) {
    super({ camera, view: camera, frame: null, following, headingUp: following });
  }

  readonly showed = (view: Camera): void => this.set({ view });

  readonly pitched = (pitch: number): void => {
    this.pitch = pitch;
  };

  readonly dragged = (): void => {
    this.panned = true;
    this.letGo();
  };

  readonly letGo = (): void => {
    this.fitted = this.tapped = null;
    if (this.state.following) this.set({ following: false });
  };

  /** The map holds still under the finger, and slides only if a panel then grows over the place. */
  keepInView(place: LatLon | null, offset?: Xy): void {
    if (place) this.fitted = null;
    this.tapped = place && { place, offset, view: this.state.view };
  }

  laidOut(size: Size, covered: Insets): void {
    const before = this.state.frame?.covered ?? covered;
    const grown = covered.bottom > before.bottom || covered.left > before.left;
    const underWay = this.state.following && this.fix?.moving;
    const { tapped } = this;
    this.set({ frame: { size, covered } });
    if (this.fitted) this.fit(this.fitted);
    else if (tapped && grown && !underWay && isUnderPanel(this.shownAt(tapped), size, covered)) {
      this.set({ following: false });
      this.aim({ center: tapped.place });
    } else if (this.state.following) this.aim({ zoom: this.state.camera.zoom });
  }

  track(fix: Fix | null): void {
    this.fix = fix;
    if (fix && this.state.following) this.aim({});
  }

  follow(zoom: number = Math.max(this.state.view.zoom, 14)): void {
    this.fitted = this.tapped = null;
    this.set({ following: true });
    if (this.fix) this.aim({ zoom });
  }

  zoomBy(steps: number): void {
    this.fitted = null;
    this.aim({ zoom: clamp(Math.round(this.state.view.zoom + steps), MIN_ZOOM, MAX_ZOOM) });
  }

  setHeadingUp(headingUp: boolean): void {
    this.set({ headingUp });
    if (headingUp) this.follow();
    else this.aim({ heading: 0 });
  }

  fit(bbox: Bbox): void {
    this.letGo();
    this.fitted = bbox;
    if (!this.state.frame) return;
    const { size, covered } = this.state.frame;
    const [top, right, bottom, left] = [covered.top, covered.right, covered.bottom, covered.left].map(
      (inset) => inset + FIT_MARGIN,
    );
    this.send(cameraFitting(bbox, size, { top, right, bottom, left }, this.tilt));
  }

  /** The place at the given shares of the uncovered map's width and height. */
  placeAt(right: number, down: number): LatLon {
    const { view, frame } = this.state;
    if (!frame) return view.center;
    const { size, covered } = frame;
    const x = covered.left + right * (size.width - covered.left - covered.right) - size.width / 2;
    const y = covered.top + down * (size.height - covered.top - covered.bottom) - size.height / 2;
    return placeAtOffset(view, { x, y }, this.tilt);
  }

  private get tilt(): Tilt | undefined {
    const height = this.state.frame?.size.height;
    return this.pitch && height ? { pitch: this.pitch, height } : undefined;
  }

  private shownAt({ place, view, offset }: Tap): Xy {
    return offset && view === this.state.view ? offset : offsetOf(this.state.view, place, this.tilt);
  }

  private aim(change: Partial<Camera>): void {
    const { view, frame, following, headingUp } = this.state;
    const vehicle = following ? this.fix : null;
    const center = vehicle ? { lat: vehicle.lat, lon: vehicle.lon } : this.placeAt(0.5, 0.5);
    const camera = {
      center,
      zoom: view.zoom,
      heading: (headingUp ? vehicle?.heading : null) ?? view.heading,
      ...change,
    };
    if (!frame) return this.send(camera);
    const { size, covered } = frame;
    // Heading up, the vehicle sits low, to leave more room for the way ahead.
    const lead = vehicle && headingUp ? 0.4 * (size.height - covered.top - covered.bottom) : 0;
    this.send(clearOf(camera, { ...covered, top: covered.top + lead, right: vehicle ? 0 : covered.right }, this.tilt));
  }

  private send(camera: Camera): void {
    this.set({ camera, view: camera });
  }
}
