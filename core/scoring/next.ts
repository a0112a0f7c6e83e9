import type { Checkpoint, EventPlan } from "../contract/event";
import { distanceM, type LatLon } from "../geo/point";
import type { ScoringState } from "./step";

/** Those with no order come last. */
export function inCourseOrder(checkpoints: readonly Checkpoint[]): Checkpoint[] {
  return [...checkpoints].sort((a, b) => (a.order ?? Number.MAX_VALUE) - (b.order ?? Number.MAX_VALUE));
}

/** The checkpoints still to pass, the next one first: the nearest in a hunt, else by their order. */
export function openCheckpoints(
  { mode, checkpoints }: Pick<EventPlan, "mode" | "checkpoints">,
  done: ScoringState["done"],
  place: LatLon | null,
): Checkpoint[] {
  const open = inCourseOrder(checkpoints.filter(({ id }) => !done[id]));
  if (mode !== "hunt" || !place) return open;
  return open
    .map((checkpoint) => ({ checkpoint, metres: distanceM(place, checkpoint) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ checkpoint }) => checkpoint);
}
