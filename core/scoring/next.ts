import type { Checkpoint, EventPlan } from "../contract/event";
import { distanceM, type LatLon } from "../geo/point";
import type { ScoringState } from "./step";

/** Those with no order come last. */
export function inCourseOrder(checkpoints: readonly Checkpoint[]): Checkpoint[] {
  return [...checkpoints].sort((a, b) => (a.order ?? Number.MAX_VALUE) - (b.order ?? Number.MAX_VALUE));
}

/**
 * The checkpoints still to pass, the next one first: the nearest in a hunt, else by their order. One that the driver
 * has chosen comes first, and the order goes on from it, with those that were skipped at the end.
 */
export function openCheckpoints(
  { mode, checkpoints }: Pick<EventPlan, "mode" | "checkpoints">,
  done: ScoringState["done"],
  place: LatLon | null,
  chosenId?: string,
): Checkpoint[] {
  const all = inCourseOrder(checkpoints);
  const chosen = all.findIndex(({ id }) => id === chosenId);
  function turnOf(checkpoint: Checkpoint, index: number): number {
    if (mode === "hunt" && place) return index === chosen ? -1 : distanceM(place, checkpoint);
    return index < chosen ? index + all.length : index;
  }
  return all
    .flatMap((checkpoint, index) => (done[checkpoint.id] ? [] : [{ checkpoint, turn: turnOf(checkpoint, index) }]))
    .sort((a, b) => a.turn - b.turn)
    .map(({ checkpoint }) => checkpoint);
}
