import { clamp } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";

export const WIDTH = 720;
export const HEIGHT = 1280;
export const FPS = 30;
/** In pixels. */
export const FOCAL_LENGTH = 1100;

/** Metres east, south and up, on a Web Mercator plane that is true to scale at the trip. */
export interface Spot extends Xy {
  z: number;
}

/**
 * The camera stays level and looks down by shifting its picture, as a shift lens does. So every column of pixels
 * shows one straight line over the ground, which is what makes the terrain quick to draw.
 */
export interface Pose extends Spot {
  /** A unit vector. */
  ahead: Xy;
  /** The row of the horizon, which may lie above the picture. */
  horizon: number;
}

/** One frame. */
export interface Shot {
  pose: Pose;
  /** No ground outside these depths is in the picture. */
  nearM: number;
  farM: number;
  /** The depth at which the haze hides everything. */
  hazeM: number;
  /** How much of the trail has been driven, from 0 to 1. */
  progress: number;
  /** 0 during the flight, and 1 in the closing overview. */
  closing: number;
  seconds: number;
}

export interface Projected extends Xy {
  depthM: number;
}

export function project(pose: Pose, spot: Spot): Projected {
  const east = spot.x - pose.x;
  const south = spot.y - pose.y;
  const depthM = east * pose.ahead.x + south * pose.ahead.y;
  const scale = FOCAL_LENGTH / depthM;
  return {
    x: WIDTH / 2 + (south * pose.ahead.x - east * pose.ahead.y) * scale,
    y: pose.horizon + (pose.z - spot.z) * scale,
    depthM,
  };
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Rises gently from 0 at `from` to 1 at `to`, which may be the smaller. */
export function ease(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}
