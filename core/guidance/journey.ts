import { z } from "zod";
import type { Manoeuvre, RouteCourse } from "../contract/route";
import type { Fix } from "../fixes/fix";
import { clamp, type LinePoint } from "../geo/point";
import { flattened, sumOf } from "../work/collections";
import { type Drive, driveStep, type DriveStep, placedAt, startDrive } from "./drive";
import { type Hazard, usualSeconds } from "./outlook";
import { nextManoeuvreIndex } from "./prompts";

export const detourKindSchema = z.enum(["back", "start", "blocked"]);
export type DetourKind = z.infer<typeof detourKindSchema>;

export interface DetourPlan {
  course: RouteCourse;
  /** Where on the route it ends. */
  rejoinM: number;
}

/** The line being followed. On a detour, the driver's own route waits at the place where the detour ends. */
export interface Guidance extends Drive {
  detour?: {
    kind: DetourKind;
    route: Drive;
    /** Null when the driver had not been on the route yet. */
    leftAtM: number | null;
  };
}

/** The driver's own tempo counts for half once they have driven this long. */
const TEMPO_PRIOR_S = 600;
const HAZARD_SIGHT_M = 1000;
const BACK_ON_ROUTE_M = 20;

export function routeOf(guidance: Guidance): Drive {
  return guidance.detour?.route ?? guidance;
}

export function onDetour(before: Guidance, kind: DetourKind, { course, rejoinM }: DetourPlan): Guidance {
  const { joinedAtM, progress } = routeOf(before).state;
  const leftAtM = before.detour ? before.detour.leftAtM : joinedAtM === null ? null : progress.alongM;
  const route = placedAt(routeOf(before), rejoinM, Math.min(joinedAtM ?? rejoinM, rejoinM));
  const drive = placedAt(startDrive({ ...course, name: route.course.name }), 0);
  return { ...drive, setOut: true, detour: { kind, route, leftAtM } };
}

/** The route as it was when the detour began. */
export function withoutDetour(guidance: Guidance): Guidance {
  if (!guidance.detour) return guidance;
  const { route, leftAtM } = guidance.detour;
  if (leftAtM === null) return startDrive(route.course, route.line);
  return placedAt(route, leftAtM, route.state.joinedAtM ?? leftAtM);
}

function drivesLeft(guidance: Guidance): Drive[] {
  return guidance.detour ? [guidance, guidance.detour.route] : [guidance];
}

/** A way back has done its job as soon as the driver is on the route, by whichever way. */
function isBackOnRoute({ detour, state }: Guidance, fix: Fix): boolean {
  const leftDetour = state.offSince !== null;
  return (
    detour?.kind === "back" && leftDetour && fix.good && detour.route.line.passesNear(fix, BACK_ON_ROUTE_M).length > 0
  );
}

/** The end of a detour is no arrival: the route takes over. */
export function journeyStep(before: Guidance, fix: Fix): DriveStep<Guidance> {
  const step = driveStep(before, fix);
  const { detour, state } = step.drive;
  if (!detour || !(state.arrived || isBackOnRoute(step.drive, fix))) return step;
  const onRoute = driveStep(detour.route, fix);
  return onRoute.drive.state.arrived ? onRoute : { ...onRoute, events: ["onRoute"] };
}

export function nextManoeuvre({ manoeuvres, state: { progress } }: Drive): Manoeuvre | undefined {
  const next = manoeuvres.at(nextManoeuvreIndex(manoeuvres, progress.alongM));
  return next && next.atM > progress.alongM ? next : undefined;
}

export function nextHazard({ outlook, state: { progress } }: Drive): Hazard | undefined {
  return outlook?.hazards.find(({ fromM, toM }) => toM > progress.alongM && fromM < progress.alongM + HAZARD_SIGHT_M);
}

/** To the end of the route, by way of any detour. */
export function remainingM(guidance: Guidance): number {
  return sumOf(drivesLeft(guidance), ({ state }) => state.remainingM);
}

/** To a place on the route, by way of any detour. */
export function distanceToM(guidance: Guidance, routeM: number): number {
  return remainingM(guidance) - (routeOf(guidance).line.lengthM - routeM);
}

export function remainingSeconds(guidance: Guidance): number {
  const { tookS, usualS } = routeOf(guidance).tempo;
  const usual = sumOf(drivesLeft(guidance), ({ outlook, state, line }) =>
    usualSeconds(outlook, state.progress.alongM, line.lengthM),
  );
  return usual * clamp((tookS + TEMPO_PRIOR_S) / (usualS + TEMPO_PRIOR_S), 0.25, 5);
}

/** What is left to drive, with heights: the line's own, or else the map's as far as they have been looked up. */
export function reliefAhead(guidance: Guidance): LinePoint[] {
  const reliefs = drivesLeft(guidance).map(({ line, outlook, state: { progress } }) => {
    const own = line.slice(progress.alongM, line.lengthM);
    if (!outlook || own.some(({ ele }) => ele !== own[0].ele)) return own;
    const share = (progress.alongM - outlook.fromM) / (outlook.toM - outlook.fromM);
    return outlook.relief.slice(Math.max(Math.floor(share * (outlook.relief.length - 1)), 0));
  });
  return flattened(reliefs);
}
