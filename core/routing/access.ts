import type { Tags } from "../cells/graphFormat";
import type { VehicleBuild, VehicleKind } from "../contract/vehicle";
import { lookUp } from "../work/collections";
import { conditionalValues } from "./conditions";
import { metresOf, tonnesOf } from "./measures";
import type { Trip } from "./profile";
import { isRoundabout, wayClassOf } from "./ways";

/** `destination` is open only to reach a waypoint there. */
export type Access = "open" | "destination" | "unknown" | "closed";

/** From the most specific key to the least. */
export const ACCESS_KEYS: Record<VehicleKind, string[]> = {
  "4x4": ["motorcar", "motor_vehicle", "vehicle", "access"],
  truck: ["hgv", "motorcar", "motor_vehicle", "vehicle", "access"],
  atv: ["atv", "motor_vehicle", "vehicle", "access"],
  enduro: ["motorcycle", "motor_vehicle", "vehicle", "access"],
};

const OPEN_VALUES = ["yes", "permissive", "designated", "official", "public", "discouraged"];
const DESTINATION_VALUES = ["destination", "customers", "permit"];
const CLOSED_VALUES =
  "no private agricultural forestry delivery military emergency residents restricted psv bus dismount".split(" ");

/** These can be opened or driven over, whoever may do so. */
const GATES = "gate lift_gate swing_gate sliding_gate bump_gate hampshire_gate sliding_beam yes".split(" ");
const NO_OBSTACLE = "no cattle_grid toll_booth border_control entrance height_restrictor kerb sally_port arch".split(
  " ",
);
/** The gap that a barrier leaves when the map gives none. Every barrier not listed leaves no gap. */
const USUAL_GAP_M: Record<string, number> = { bollard: 1.2 };

function accessOfValue(value: string): Access {
  const values = value.toLowerCase().split(/\s*[;,]\s*/);
  if (values.some((one) => OPEN_VALUES.includes(one))) return "open";
  if (values.some((one) => DESTINATION_VALUES.includes(one))) return "destination";
  return values.some((one) => CLOSED_VALUES.includes(one)) ? "closed" : "unknown";
}

function taggedAccess(tags: Tags, trip: Trip, untagged: Access): Access {
  return ACCESS_KEYS[trip.vehicle.kind].reduceRight<Access>((general, key) => {
    const plain = tags[key];
    const conditional = tags[`${key}:conditional`];
    let access = plain === undefined ? general : accessOfValue(plain);
    for (const { value, applies } of conditional ? conditionalValues(conditional, trip) : []) {
      if (applies) access = accessOfValue(value);
      else if (applies === undefined && accessOfValue(value) !== access) access = "unknown";
    }
    return access;
  }, untagged);
}

export type SizeLimits = Pick<VehicleBuild, "widthM" | "heightM" | "weightT">;

/** A tag's value on this trip: that of its last `:conditional` clause that is known to apply, or else its own. */
function valueOn(tags: Tags, key: string, trip: Trip): string | undefined {
  const conditional = tags[`${key}:conditional`];
  const clauses = conditional ? conditionalValues(conditional, trip) : [];
  return clauses.filter(({ applies }) => applies).pop()?.value ?? tags[key];
}

/** Infinity where there is no limit. */
export function sizeLimitsOf(tags: Tags, trip: Trip): SizeLimits {
  const least = (measure: typeof metresOf, ...keys: string[]): number =>
    Math.min(...keys.map((key) => measure(valueOn(tags, key, trip)) || Infinity));
  const forTrucks = trip.vehicle.kind === "truck" ? ["maxweight:hgv", "maxweightrating:hgv"] : [];
  return {
    widthM: least(metresOf, "maxwidth", "maxwidth:physical"),
    heightM: least(metresOf, "maxheight", "maxheight:physical"),
    weightT: least(tonnesOf, "maxweight", "maxweightrating", ...forTrucks),
  };
}

export function tooLarge(tags: Tags, trip: Trip): boolean {
  if (!Object.keys(tags).some((key) => key.startsWith("max"))) return false;
  const { widthM, heightM, weightT } = sizeLimitsOf(tags, trip);
  return trip.vehicle.widthM > widthM || trip.vehicle.heightM > heightM || trip.vehicle.weightT > weightT;
}

/** On a footpath or at a bollard, `access=yes` speaks to those who could pass anyway. */
function withoutGeneralLeave(tags: Tags): Tags {
  return { ...tags, access: undefined, "access:conditional": undefined };
}

export function wayAccess(way: Tags, trip: Trip): Access {
  if (way.smoothness === "impassable" || way.highway === "steps" || tooLarge(way, trip)) return "closed";
  const wayClass = wayClassOf(way);
  if (wayClass === "path") return taggedAccess(withoutGeneralLeave(way), trip, "closed");
  return taggedAccess(way, trip, wayClass === "track" ? "unknown" : "open");
}

export function nodeAccess(node: Tags, trip: Trip): Access {
  const { barrier = "no" } = node;
  if (valueOn(node, "locked", trip) === "yes" || tooLarge(node, trip)) return "closed";
  if (NO_OBSTACLE.includes(barrier)) return taggedAccess(node, trip, "open");
  if (GATES.includes(barrier)) return taggedAccess(node, trip, "unknown");
  const { widthM } = sizeLimitsOf(node, trip);
  const gapM = Number.isFinite(widthM) ? widthM : (lookUp(USUAL_GAP_M, barrier) ?? 0);
  return gapM >= trip.vehicle.widthM
    ? taggedAccess(node, trip, "unknown")
    : taggedAccess(withoutGeneralLeave(node), trip, "closed");
}

/** The value of `key:motorcar` and the like, or else of `key`. */
function forVehicle(tags: Tags, key: string, trip: Trip): string | undefined {
  for (const mode of ACCESS_KEYS[trip.vehicle.kind]) if (tags[`${key}:${mode}`]) return tags[`${key}:${mode}`];
  return valueOn(tags, key, trip);
}

export function isWrongWay(way: Tags, backward: boolean, trip: Trip): boolean {
  const direction = backward ? ":backward" : ":forward";
  const signed = ACCESS_KEYS[trip.vehicle.kind].map((mode) => way[mode + direction]).find(Boolean);
  if (signed && accessOfValue(signed) === "closed") return true;
  return isAgainstTraffic(way, backward, forVehicle(way, "oneway", trip));
}

export function isAgainstTraffic(way: Tags, backward: boolean, oneway: string | undefined = way.oneway): boolean {
  const implied = isRoundabout(way) || way.highway === "motorway" ? "yes" : "no";
  return (backward ? ["yes", "true", "1"] : ["-1", "reverse"]).includes(oneway ?? implied);
}

export function isClosedToAll(way: Tags): boolean {
  return accessOfValue(way.motor_vehicle ?? way.vehicle ?? way.access ?? "yes") === "closed";
}

/** `turn` has a key for each restriction on the turn: the mode that it names, or `vehicle`, then its exceptions. */
export function isTurnForbidden(turn: Tags, trip: Trip): boolean {
  const modes = ACCESS_KEYS[trip.vehicle.kind];
  return Object.entries(turn).some(([scope, value = ""]) => {
    const [mode, ...exceptions] = scope.split(";");
    if (!modes.includes(mode) || exceptions.some((exception) => modes.includes(exception))) return false;
    return !value.includes("@") || conditionalValues(value, trip).some(({ applies }) => applies !== false);
  });
}

/** A gate, or anything else that stops at least some vehicles. */
export function isObstacle({ barrier = "no" }: Tags): boolean {
  return !NO_OBSTACLE.includes(barrier);
}

const MOTOR_KEYS = [...new Set(Object.values(ACCESS_KEYS).flat())].filter((key) => key !== "access");

/** A path that is open to no motor vehicle. */
export function isFootpath(way: Tags): boolean {
  const mayOpen = (key: string): boolean =>
    way[`${key}:conditional`] !== undefined || (way[key] !== undefined && accessOfValue(way[key]) !== "closed");
  return wayClassOf(way) === "path" && !MOTOR_KEYS.some(mayOpen);
}
