import { RADIANS } from "../geo/point";
import type { Canvas } from "./canvas";
import { discPath } from "./icons";

/** Markers are pictures with their place in the middle, because react-native-maps draws those cheaply. */
export type MarkerLook =
  | { kind: "dot"; color: string; heading?: number | null }
  | { kind: "arrow"; color: string; heading: number }
  | { kind: "badge"; color: string; text: string };

/** Larger than what is drawn, so that a gloved finger finds it. */
export const MARKER_POINTS = 56;
const WHITE = "#FFFFFF";
const SHADOW = "rgba(15, 23, 42, 0.22)";

/** A PNG. `color` is `#RRGGBB`, and `heading` counts from the top of the screen. */
export async function paintMarker(canvas: Canvas, look: MarkerLook, ratio: number): Promise<Uint8Array> {
  const pixels = Math.round(MARKER_POINTS * ratio);
  const surface = await canvas.surface(pixels, pixels);
  const middle = { x: pixels / 2, y: pixels / 2, scale: ratio };
  const ringed = (radius: number, color: string): void => {
    surface.shape(discPath(radius + 4), middle, 0, SHADOW);
    surface.shape(discPath(radius + 3), middle, 0, WHITE);
    surface.shape(discPath(radius), middle, 0, color);
  };
  if (look.kind === "dot") {
    surface.shape(discPath(22), middle, 0, `${look.color}2E`);
    if (typeof look.heading === "number") surface.shape("M0 -21L8 -10H-8Z", middle, look.heading * RADIANS, look.color);
    ringed(8, look.color);
  } else if (look.kind === "arrow") {
    ringed(20, look.color);
    surface.shape("M0 -14L10 11L0 6L-10 11Z", middle, look.heading * RADIANS, WHITE);
  } else {
    ringed(13, look.color);
    const ink = { size: 14 * ratio, face: "bold", color: WHITE, haloColor: WHITE, haloWidth: 0 } as const;
    surface.text(look.text, { x: middle.x, y: middle.y + 5 * ratio }, 0, ink);
  }
  return surface.encode("png");
}
