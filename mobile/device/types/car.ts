import type { Manoeuvre } from "@twotrack/core/contract/route";
import type { Size } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";
import type { Length } from "../../services/base/format";
import type { Watched } from "./system";

/** The car's map, north up and in its own points. Tiles and lines are then turned by `heading` about `vehicle`. */
export interface CarMapScene {
  size: Size;
  background: string;
  heading: number;
  vehicle: Xy;
  tiles: (Xy & { uri: string })[];
  lines: Xy[][];
  /** Already turned, so that their names stand upright. */
  dots: (Xy & { name: string; color: string })[];
  credit: string;
}

export interface CarButton {
  icon: "zoomIn" | "zoomOut" | "routes" | "stop" | "talk" | "send";
  label: string;
  press: () => void;
}

export interface CarTrip {
  name: string;
  from: LatLon;
  to: LatLon;
  remaining: Length;
  remainingS: number;
  step:
    | { manoeuvre: Manoeuvre; text: string; distance: Length; inS: number }
    | { title: string; text: string; urgent: boolean };
  /** For when the car itself ends it. */
  stop: () => void;
}

/** All that the car shows at one moment. */
export interface CarDisplay {
  map: CarMapScene;
  mapButtons: CarButton[];
  /** One or two. */
  barButtons: CarButton[];
  trip: CarTrip | null;
  alert: { id: string; title: string; text: string; action: string; act: () => void } | null;
  list: { title: string; rows: { title: string; text: string; choose: () => void }[]; close: () => void } | null;
}

export interface CarScreen {
  /** Null while no car is connected. */
  size: Watched<Size | null>;
  show(display: CarDisplay): void;
  /** Records through the car until `stopListening` or the limit: 16 kHz, 16-bit, mono, with no header. */
  listen(maxSeconds: number, prompt: string): Promise<Uint8Array>;
  stopListening(): void;
}
