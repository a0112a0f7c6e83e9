import type { Tags } from "../cells/graphFormat";
import { lookUp } from "../work/collections";

export type WayClass = "motorway" | "primary" | "secondary" | "minor" | "service" | "track" | "path";

const CLASS_OF_HIGHWAY: Record<string, WayClass> = {
  motorway: "motorway",
  motorway_link: "motorway",
  trunk: "primary",
  trunk_link: "primary",
  primary: "primary",
  primary_link: "primary",
  secondary: "secondary",
  secondary_link: "secondary",
  tertiary: "secondary",
  tertiary_link: "secondary",
  unclassified: "minor",
  residential: "minor",
  living_street: "minor",
  road: "minor",
  service: "service",
  track: "track",
  path: "path",
  footway: "path",
  cycleway: "path",
  bridleway: "path",
  pedestrian: "path",
  steps: "path",
};

export type Surface = "paved" | "gravel" | "dirt" | "sand" | "rock" | "unpaved" | "unknown";

const SURFACE_VALUES: Partial<Record<Surface, string>> = {
  paved: "paved asphalt chipseal concrete paving_stones sett cobblestone unhewn_cobblestone bricks metal wood",
  gravel: "compacted fine_gravel gravel pebblestone shells",
  dirt: "ground dirt earth soil clay grass grass_paver mud woodchips",
  sand: "sand",
  rock: "rock rocks rocky stone bare_rock scree",
  unpaved: "unpaved",
};
const SURFACE_OF_VALUE = new Map(
  Object.entries(SURFACE_VALUES).flatMap(([surface, values]) =>
    values.split(" ").map((value) => [value, surface as Surface]),
  ),
);

/** Undefined for what is no way to travel on, such as a platform or a planned road. */
export function wayClassOf(way: Tags): WayClass | undefined {
  return lookUp(CLASS_OF_HIGHWAY, way.highway);
}

/** The first word of a value such as `gravel;dirt` or `concrete:lanes`. */
export function mainSurfaceValue(way: Tags): string | undefined {
  return way.surface?.split(/[;:/]/)[0].trim();
}

export function surfaceOf(way: Tags): Surface {
  const tagged = SURFACE_OF_VALUE.get(mainSurfaceValue(way) ?? "");
  if (tagged) return tagged;
  if (way.tracktype) return way.tracktype === "grade1" ? "paved" : "unpaved";
  const wayClass = wayClassOf(way);
  return wayClass === "track" || wayClass === "path" ? "unknown" : "paved";
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

export function isFord(wayOrNode: Tags): boolean {
  return isSet(wayOrNode.ford);
}

export function isTunnel(way: Tags): boolean {
  return isSet(way.tunnel);
}

export function leavesTheGround(way: Tags): boolean {
  return isSet(way.bridge) || isTunnel(way);
}

export function isRoundabout(way: Tags): boolean {
  return way.junction === "roundabout" || way.junction === "circular";
}
