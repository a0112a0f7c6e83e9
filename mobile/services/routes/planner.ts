import { AppError, hasCode, type Problem, problemOf } from "@twotrack/core/contract/error";
import { type Route, type Waypoint, waypointSchema } from "@twotrack/core/contract/route";
import { between, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { reversedWaypoints } from "@twotrack/core/gpx/reshape";
import { courseOf, type PlannedCourse } from "@twotrack/core/routing/course";
import { type Leg, straightLeg } from "@twotrack/core/routing/leg";
import { Router } from "@twotrack/core/routing/router";
import type { Pace } from "@twotrack/core/work/pace";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { MapServices } from "../maps";
import type { VehicleServices } from "../vehicles";

export const MAX_WAYPOINTS = 500;
const UNDO_STEPS = 100;

const PLAN = {
  name: "plan",
  schema: z.object({
    waypoints: z.array(waypointSchema),
    editing: z.object({ id: z.string(), name: z.string() }).nullable(),
    edited: z.boolean(),
  }),
};

type Given = BaseServices & MapServices & VehicleServices;
type Plan = z.infer<typeof PLAN.schema>;

/** Neither while the leg is being routed. */
export interface LegResult {
  leg?: Leg;
  problem?: Problem;
}

export interface PlannerState extends Plan {
  /** One fewer than the waypoints. */
  legs: LegResult[];
  /** Null until every leg is routed. */
  course: PlannedCourse | null;
  routing: boolean;
  history: Waypoint[][];
}

const EMPTY: PlannerState = {
  waypoints: [],
  editing: null,
  edited: false,
  legs: [],
  course: null,
  routing: false,
  history: [],
};

function legKey(from: Waypoint, to: Waypoint, profile: string): string {
  return [from.lat, from.lon, to.lat, to.lon, to.straight ? "straight" : profile].join();
}

/** Half-way along the leg that ends at a waypoint. */
export function middleOfLeg({ waypoints, legs }: Pick<PlannerState, "waypoints" | "legs">, end: number): LatLon {
  const line = legs[end - 1]?.leg?.line;
  return line ? line.pointAt(line.lengthM / 2) : between(waypoints[end - 1], waypoints[end], 0.5);
}

/** The route being planned. It outlives the screen, and a kill. */
export class Planner extends Observable<PlannerState> {
  private routed = new Map<string, Leg>();
  private abort = new AbortController();

  private constructor(
    private readonly base: Given,
    plan: Plan | undefined,
  ) {
    super({ ...EMPTY, ...plan });
    base.trip.onProfile(() => void this.route());
  }

  static async open(base: Given): Promise<Planner> {
    return new Planner(base, await base.records.get(PLAN));
  }

  get hasUnsavedWork(): boolean {
    return this.state.edited && this.state.waypoints.length > 1;
  }

  get isOpenEnded(): boolean {
    const { waypoints } = this.state;
    return waypoints.length > 1 && distanceM(waypoints[0], waypoints[waypoints.length - 1]) > 1;
  }

  /** Drops the plan for a new one, or for a saved route's. */
  begin(waypoints: Waypoint[], editing: Pick<Route, "id" | "name"> | null = null): void {
    this.set({ ...EMPTY, editing: editing && { id: editing.id, name: editing.name } });
    this.adopt(waypoints);
  }

  add(place: LatLon): void {
    this.insert(this.state.waypoints.length, place);
  }

  /** Into the leg that ends at `index`. Both halves of a straight leg stay straight. */
  insert(index: number, { lat, lon }: LatLon = middleOfLeg(this.state, index)): void {
    const waypoints = [...this.state.waypoints];
    waypoints.splice(index, 0, { lat, lon, ...(waypoints[index]?.straight && { straight: true }) });
    if (waypoints.length <= MAX_WAYPOINTS) this.edit(waypoints);
    else this.base.faults.report(new AppError("planner.tooManyWaypoints", { limit: MAX_WAYPOINTS }));
  }

  reverse(): void {
    this.edit(reversedWaypoints(this.state.waypoints));
  }

  closeLoop(): void {
    if (this.isOpenEnded) this.add(this.state.waypoints[0]);
  }

  change(index: number, change: Partial<Waypoint>): void {
    this.edit(this.state.waypoints.map((waypoint, at) => (at === index ? { ...waypoint, ...change } : waypoint)));
  }

  reorder(from: number, to: number): void {
    const waypoints = [...this.state.waypoints];
    waypoints.splice(to, 0, ...waypoints.splice(from, 1));
    this.edit(waypoints);
  }

  remove(index: number): void {
    this.edit(this.state.waypoints.filter((_, at) => at !== index));
  }

  clear(): void {
    this.edit([]);
  }

  undo(): void {
    const previous = this.state.history.at(-1);
    if (!previous) return;
    this.set({ history: this.state.history.slice(0, -1) });
    this.adopt(previous);
  }

  /** Routes the legs that are not routed yet, and tries the failed ones again. */
  async route(): Promise<void> {
    this.abort.abort();
    const { signal } = (this.abort = new AbortController());
    await this.routeLegs(paceOn(this.base.device.clock, signal)).catch(this.base.faults.report);
    if (!signal.aborted) this.set({ routing: false });
  }

  /** Stops the search. The legs found so far stay, and `route` goes on from them. */
  cancel(): void {
    this.abort.abort();
    this.set({ routing: false });
  }

  private edit(waypoints: Waypoint[]): void {
    this.set({ edited: true, history: [...this.state.history, this.state.waypoints].slice(-UNDO_STEPS) });
    this.adopt(waypoints);
  }

  private adopt(waypoints: Waypoint[]): void {
    this.set({ waypoints, legs: [], course: null });
    this.base.records.put(PLAN, this.state).catch(this.base.faults.report);
    void this.route();
  }

  private async routeLegs(pace: Pace): Promise<void> {
    const { waypoints } = this.state;
    const router = new Router(this.base.reader, this.base.trip.profile());
    const profile = JSON.stringify(router.profile);
    const keys = waypoints.slice(1).map((to, index) => legKey(waypoints[index], to, profile));
    const wanted = new Set(keys);
    this.routed = new Map([...this.routed].filter(([key]) => wanted.has(key)));
    const results: LegResult[] = keys.map((key) => ({ leg: this.routed.get(key) }));
    this.set({ legs: [...results], course: null, routing: keys.length > 0 });

    for (const [index, key] of keys.entries()) {
      if (results[index].leg) continue;
      const [from, to] = [waypoints[index], waypoints[index + 1]];
      try {
        const leg = await (to.straight ? straightLeg(this.base.reader, from, to, pace) : router.leg(from, to, pace));
        this.routed.set(key, leg);
        results[index] = { leg };
      } catch (error) {
        if (hasCode(error, "common.cancelled")) throw error;
        results[index] = { problem: problemOf(error) };
      }
      await pace();
      this.set({ legs: [...results] });
    }

    const legs = results.flatMap(({ leg }) => leg ?? []);
    if (legs.length === 0 || legs.length < keys.length) return;
    const course = await courseOf(waypoints, legs, router.profile, pace);
    await pace();
    this.set({ course });
  }
}
