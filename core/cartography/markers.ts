import type { Size } from "../geo/camera";
import { RADIANS } from "../geo/point";
import type { Canvas, Ink } from "./canvas";
import { discPath } from "./icons";

/** Markers are pictures with their place in the middle, because react-native-maps draws those cheaply. */
export type MarkerLook =
  | { kind: "dot"; color: string; heading?: number | null }
  | { kind: "ring"; color: string }
  | { kind: "arrow"; color: string; heading: number }
  | { kind: "named"; color: string; name: string }
  | { kind: "pointer"; color: string; heading: number }
  | { kind: "badge"; color: string; text: string; small?: boolean };

/** Larger than what is drawn, so that a gloved finger finds it. */
const MARKER_POINTS = 56;
const WHITE = "#FFFFFF";
const SHADOW = "rgba(15, 23, 42, 0.22)";

/** A name hangs below its dot, so its picture is larger. */
const NAMED_POINTS = { width: 120, height: 72 };
const NAME_LETTERS = 14;

export function markerSize({ kind }: MarkerLook): Size {
  return kind === "named" ? NAMED_POINTS : { width: MARKER_POINTS, height: MARKER_POINTS };
}

function whiteInk(size: number): Ink {
  return { size, face: "bold", color: WHITE, haloColor: WHITE, haloWidth: 0 };
}

/** The hole runs the other way round. */
function ringPath(outer: number, inner: number): string {
  return `${discPath(outer)}M${-inner} 0A1 1 0 0 1 ${inner} 0A1 1 0 0 1 ${-inner} 0Z`;
}

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > NAME_LETTERS ? `${letters.slice(0, NAME_LETTERS - 1).join("")}…` : name;
}

/** A PNG. `color` is `#RRGGBB`, and `heading` counts from the top of the screen. */
export async function paintMarker(canvas: Canvas, look: MarkerLook, ratio: number): Promise<Uint8Array> {
  const size = markerSize(look);
  const [width, height] = [Math.round(size.width * ratio), Math.round(size.height * ratio)];
  const surface = await canvas.surface(width, height);
  const middle = { x: width / 2, y: height / 2, scale: ratio };
  const ringed = (radius: number, color: string): void => {
    surface.shape(discPath(radius + 4), middle, 0, SHADOW);
    surface.shape(discPath(radius + 3), middle, 0, WHITE);
    surface.shape(discPath(radius), middle, 0, color);
  };
  if (look.kind === "dot") {
    surface.shape(discPath(22), middle, 0, `${look.color}2E`);
    if (typeof look.heading === "number") surface.shape("M0 -21L8 -10H-8Z", middle, look.heading * RADIANS, look.color);
    ringed(8, look.color);
  } else if (look.kind === "ring") {
    surface.shape(ringPath(19, 12), middle, 0, WHITE);
    surface.shape(ringPath(17.5, 13.5), middle, 0, look.color);
  } else if (look.kind === "arrow") {
    ringed(20, look.color);
    surface.shape("M0 -14L10 11L0 6L-10 11Z", middle, look.heading * RADIANS, WHITE);
  } else if (look.kind === "pointer") {
    surface.shape("M0 -23L11 -7H-11Z", middle, look.heading * RADIANS, WHITE);
    surface.shape("M0 -20L8 -8H-8Z", middle, look.heading * RADIANS, look.color);
  } else if (look.kind === "named") {
    ringed(8, look.color);
    const name = shortened(look.name);
    const natural = canvas.textWidth(name, whiteInk(11));
    const half = Math.min(natural, size.width - 16) / 2;
    const plate = [
      [
        { x: 3 - half, y: 26 },
        { x: half - 3, y: 26 },
      ],
    ];
    surface.stroke(plate, middle, { color: WHITE, width: 19 * ratio, cap: "round" });
    surface.stroke(plate, middle, { color: look.color, width: 17 * ratio, cap: "round" });
    if (name) surface.text(name, { x: middle.x, y: middle.y + 30 * ratio }, 0, whiteInk((22 * ratio * half) / natural));
  } else {
    ringed(look.small ? 7 : 13, look.color);
    surface.text(look.text, { x: middle.x, y: middle.y + 5 * ratio }, 0, whiteInk(14 * ratio));
  }
  return surface.encode("png");
}
