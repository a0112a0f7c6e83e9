import type { Tags } from "../cells/graphFormat";
import { VEHICLE_PRESETS, type VehicleKind } from "../contract/vehicle";
import { ACCESS_KEYS, wayAccess } from "./access";
import { clausesOf } from "./conditions";

const KINDS = Object.keys(VEHICLE_PRESETS) as VehicleKind[];

/** A way's access rules that hold only at times, as the map words them: `no @ (Nov 01-Apr 30)`. */
export function timedRulesOf(way: Tags, kind: VehicleKind): string[] {
  return ACCESS_KEYS[kind].flatMap((key) => clausesOf(way[`${key}:conditional`]));
}

/** The kinds of vehicle that a way is closed to on every day and at any size, and those for which that depends. */
export function closuresOf(way: Tags): { closed: string; seasonal: string } {
  const seasonal = KINDS.filter((kind) => timedRulesOf(way, kind).length > 0);
  const isClosedTo = (kind: VehicleKind): boolean =>
    wayAccess(way, { vehicle: { kind, widthM: 0, heightM: 0, weightT: 0 }, date: "" }) === "closed";
  return {
    closed: KINDS.filter((kind) => !seasonal.includes(kind) && isClosedTo(kind)).join(),
    seasonal: seasonal.join(),
  };
}
