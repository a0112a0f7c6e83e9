import { RADIANS } from "./point";
import type { Xy } from "./tiles";

/** A view that is `height` screen points high, and leans `pitch` degrees away from straight down. */
export interface Tilt {
  pitch: number;
  height: number;
}

/** How far the eye is from the view's middle, in heights of the view. It follows from MapLibre's field of view. */
const EYE_AWAY = 1.5;
/** Keeps a point of the sky on the ground, far off. */
const FLATTEST_SIGHT = 0.05;

/** Where level ground shows in the tilted view, from where it would in a flat one. Both are from the view's middle. */
export function tilted({ x, y }: Xy, { pitch, height }: Tilt): Xy {
  const depth = Math.max(1 - (y * Math.sin(pitch * RADIANS)) / (EYE_AWAY * height), FLATTEST_SIGHT);
  return { x: x / depth, y: (y * Math.cos(pitch * RADIANS)) / depth };
}

/** The reverse of `tilted`. */
export function untilted({ x, y }: Xy, { pitch, height }: Tilt): Xy {
  const cos = Math.cos(pitch * RADIANS);
  const sight = Math.max(cos + (y * Math.sin(pitch * RADIANS)) / (EYE_AWAY * height), FLATTEST_SIGHT);
  return { x: (x * cos) / sight, y: y / sight };
}
