import { z } from "zod";
import type { Checkpoint, NoGoZone } from "../contract/event";
import { type Passage, passageSchema, type TracePoint, tracePointSchema } from "../contract/score";
import { bboxOf } from "../geo/bbox";
import { MeasuredLine } from "../geo/line";
import { distanceM } from "../geo/point";
import { ringsHold } from "../geo/polygon";
import type { CourseIndex } from "./courseIndex";

/** The longest gap over which the line between two fixes counts as driven. */
const BRIDGED_MS = 3000;
/** How far outside a start circle or a zone a vehicle must be to have left it. */
export const CLEAR_M = 30;

const stageClockSchema = z.object({
  stageId: z.string(),
  startedAt: z.number(),
  creditM: z.number(),
  begun: z.boolean(),
  broken: z.boolean(),
});

export const scoringStateSchema = z.object({
  last: tracePointSchema.nullable(),
  /** The checkpoints passed and the stages completed. */
  done: z.record(z.string(), z.literal(true)),
  /** The latest started comes last. */
  clocks: z.array(stageClockSchema),
  /** The zones that the vehicle has entered and not left. */
  visits: z.array(passageSchema),
});
export type ScoringState = z.infer<typeof scoringStateSchema>;

export interface ScoringStep {
  state: ScoringState;
  /** A zone's passage comes twice: on entering, and with its `leftAt`. */
  passages: Passage[];
}

export const FRESH_SCORING: ScoringState = { last: null, done: {}, clocks: [], visits: [] };

/** When a vehicle was in a circle, and how far from its centre. */
interface Touch {
  checkpoint: Checkpoint;
  at: number;
  offM: number;
}

function touchOf(checkpoint: Checkpoint, from: TracePoint, to: TracePoint): Touch | null {
  const metres = distanceM(checkpoint, to);
  if (metres <= checkpoint.radiusM) return { checkpoint, at: to.t, offM: metres };
  if (from === to || distanceM(checkpoint, from) <= checkpoint.radiusM) return null;
  const driven = new MeasuredLine([from, to]);
  const { alongM, offM } = driven.match(checkpoint);
  if (offM > checkpoint.radiusM) return null;
  return { checkpoint, at: Math.round(from.t + ((to.t - from.t) * alongM) / (driven.lengthM || 1)), offM };
}

function complete({ state, passages }: ScoringStep, passage: Passage): void {
  state.done = { ...state.done, [passage.targetId]: true };
  passages.push(passage);
}

function passCheckpoint(course: CourseIndex, step: ScoringStep, { checkpoint, at, offM }: Touch): void {
  const { state } = step;
  const courseVersion = course.version;
  if (!state.done[checkpoint.id]) complete(step, { type: "checkpoint", targetId: checkpoint.id, at, courseVersion });
  for (const { id, startCheckpointId, endCheckpointId } of course.stages.values()) {
    if (state.done[id]) continue;
    const ended =
      endCheckpointId === checkpoint.id && state.clocks.find((clock) => clock.stageId === id && clock.begun);
    if (!ended && startCheckpointId !== checkpoint.id) continue;
    state.clocks = state.clocks.filter(({ stageId }) => stageId !== id);
    if (ended) {
      const { startedAt, broken } = ended;
      const creditM = Math.round((ended.creditM + offM) * 100) / 100;
      complete(step, { type: "tsd", targetId: id, at, courseVersion, startedAt, creditM, broken });
    } else state.clocks.push({ stageId: id, startedAt: at, creditM: offM, begun: false, broken: false });
  }
}

function beginStages(course: CourseIndex, { state }: ScoringStep, point: TracePoint): void {
  for (const waiting of state.clocks) {
    if (waiting.begun) continue;
    const start = course.checkpoints.get(course.stages.get(waiting.stageId)?.startCheckpointId ?? "");
    if (start && distanceM(start, point) >= start.radiusM + CLEAR_M)
      state.clocks = state.clocks.map((clock) => (clock === waiting ? { ...clock, begun: true } : clock));
  }
}

function leaveZones(course: CourseIndex, { state, passages }: ScoringStep, point: TracePoint): void {
  for (const visit of state.visits) {
    const zone = course.zones.get(visit.targetId);
    if (zone && course.metresOutside(zone, point) <= CLEAR_M) continue;
    state.visits = state.visits.filter((other) => other !== visit);
    passages.push({ ...visit, leftAt: Math.max(point.t, visit.at) });
  }
}

function enterZone(course: CourseIndex, { state, passages }: ScoringStep, zone: NoGoZone, point: TracePoint): void {
  if (state.visits.some(({ targetId }) => targetId === zone.id) || !ringsHold([zone.polygon], point)) return;
  const visit: Passage = { type: "nogo", targetId: zone.id, at: point.t, courseVersion: course.version };
  state.visits = [...state.visits, visit];
  passages.push(visit);
}

/** Scores one good fix. The phone runs it live and the server runs it over the trace, with the same result. */
export function scoringStep(course: CourseIndex, before: ScoringState, point: TracePoint): ScoringStep {
  const { last, done, visits } = before;
  const clocks = point.afterBreak ? before.clocks.map((clock) => ({ ...clock, broken: true })) : before.clocks;
  const step: ScoringStep = { state: { last: point, done, clocks, visits }, passages: [] };
  const from = last && !point.afterBreak && point.t > last.t && point.t - last.t <= BRIDGED_MS ? last : point;

  leaveZones(course, step, point);
  const touches: Touch[] = [];
  for (const place of course.placesIn(bboxOf([from, point]))) {
    if ("polygon" in place) enterZone(course, step, place, point);
    else {
      const touch = touchOf(place, from, point);
      if (touch) touches.push(touch);
    }
  }
  beginStages(course, step, point);
  if (touches.length > 1) touches.sort((a, b) => a.at - b.at);
  for (const touch of touches) passCheckpoint(course, step, touch);
  return step;
}

export function doneIn(passages: readonly Passage[]): ScoringState["done"] {
  return Object.fromEntries(passages.flatMap(({ type, targetId }) => (type === "nogo" ? [] : [[targetId, true]])));
}

export function replay(course: CourseIndex, points: readonly TracePoint[]): Passage[] {
  const passages: Passage[] = [];
  let state = FRESH_SCORING;
  for (const point of points) {
    const step = scoringStep(course, state, point);
    state = step.state;
    for (const passage of step.passages) passages.push(passage);
  }
  return passages;
}
