import type { TsdStage } from "../contract/event";
import type { Passage } from "../contract/score";
import type { CourseParts } from "./courseIndex";

export function secondsFor({ targetKmh }: Pick<TsdStage, "targetKmh">, metres: number): number {
  return (metres * 3.6) / targetKmh;
}

/** Positive when late, negative when early, `share` of the way along the stage. */
export function secondsLate(
  stage: TsdStage,
  { at, startedAt = at, creditM = 0 }: Pick<Passage, "at" | "startedAt" | "creditM">,
  share: number = 1,
): number {
  return Math.max(0, at - startedAt) / 1000 - secondsFor(stage, stage.distanceM * share - creditM);
}

/** Undefined when its checkpoint, stage or zone is no longer part of the course. */
export function pointsFor(course: CourseParts, passage: Passage): number | undefined {
  const { type, targetId } = passage;
  if (type === "checkpoint") return course.checkpoints.get(targetId)?.points;
  // Subtracting from 0 never gives -0, which a screen would show with its sign.
  const zone = course.zones.get(targetId);
  if (type === "nogo") return zone && 0 - zone.penaltyPoints;
  const stage = course.stages.get(targetId);
  return stage && 0 - Math.round(Math.abs(secondsLate(stage, passage)) * stage.penaltyPerSecond);
}
