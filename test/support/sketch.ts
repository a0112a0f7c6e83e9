import { at, Ground } from "./ground";

/** A sketch is points in metres east and north, such as `0,0 400,0 400,300`. */
export function pointsOf(sketch: string) {
  return sketch.split(" ").map((point) => point.split(",").map(Number));
}

export function lineOf(sketch: string) {
  return pointsOf(sketch).map(([east, north]) => at(east, north));
}

/** Ways by their sketch, numbered from 1. */
export function groundOf(ways: Record<string, object>) {
  const ground = new Ground();
  for (const [sketch, tags] of Object.entries(ways)) ground.way(pointsOf(sketch), tags);
  return ground;
}
