import { clamp, RADIANS, turnAngle } from "../geo/point";

/** Radians about the phone's z, then x, then y axis, from lying on its back with its top to magnetic north. */
export interface Attitude {
  alpha: number;
  beta: number;
  gamma: number;
}

/** Where the back camera looks, in degrees. Pitch is upwards, and roll clockwise as its holder sees it. */
export interface Pose {
  heading: number;
  pitch: number;
  roll: number;
}

/** A compass at rest wanders by about this much. */
const TREMOR = 0.8;
/** A turn of this size between two readings is followed at once. */
const SWING = 12;

/** Goes through the rotation's matrix, because the three angles alone jump about when the phone is upright. */
export function poseOf({ alpha, beta, gamma }: Attitude): Pose {
  const [sinA, sinB, sinG] = [alpha, beta, gamma].map(Math.sin);
  const [cosA, cosB, cosG] = [alpha, beta, gamma].map(Math.cos);
  const east = -cosA * sinG - sinA * sinB * cosG;
  const north = cosA * sinB * cosG - sinA * sinG;
  return {
    heading: (Math.atan2(east, north) / RADIANS + 360) % 360,
    pitch: Math.asin(-cosB * cosG) / RADIANS,
    roll: Math.atan2(cosB * sinG, sinB) / RADIANS,
  };
}

function follow(shown: number, sensed: number): number {
  const gap = turnAngle(shown, sensed);
  const beyondTremor = Math.sign(gap) * Math.max(Math.abs(gap) - TREMOR, 0);
  return shown + beyondTremor * clamp(Math.abs(gap) / SWING, 0.1, 1);
}

/** Stands still through a tremor, and keeps up with a turn. */
export function steadied(shown: Pose, sensed: Pose): Pose {
  return {
    heading: follow(shown.heading, sensed.heading),
    pitch: follow(shown.pitch, sensed.pitch),
    roll: follow(shown.roll, sensed.roll),
  };
}
