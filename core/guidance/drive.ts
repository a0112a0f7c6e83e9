import { z } from "zod";
import { type Manoeuvre, routeCourseSchema } from "../contract/route";
import type { Fix } from "../fixes/fix";
import { distanceM } from "../geo/point";
import { type Outlook, usualSeconds } from "./outlook";
import { progressAt } from "./progress";
import { duePrompt, dueWarnings, type Prompt, type Said, type Warning } from "./prompts";
import { RouteLine } from "./routeLine";
import { type GuideEvent, type GuideState, guideStep, isOffTrack, startGuide } from "./step";

/** Any line to be guided along. It need not be a saved route. The end of a `growing` one is no destination. */
export const guidedCourseSchema = routeCourseSchema.extend({ name: z.string(), growing: z.boolean().optional() });
export type GuidedCourse = z.infer<typeof guidedCourseSchema>;

/** Whoever starts guidance this near the finish has yet to leave it. */
const AT_FINISH_M = 100;
/** A longer time or way between two fixes says nothing of the driver's tempo. */
const TIMED_STEP = { seconds: 10, metres: 300 };

/** All that is known of one course being driven. */
export interface Drive {
  course: GuidedCourse;
  line: RouteLine;
  state: GuideState;
  outlook: Outlook | null;
  /** The course's own, or else those of the outlook. */
  manoeuvres: Manoeuvre[];
  said: Said | null;
  warnedToM: number;
  /** The seconds spent moving along the line, and those that a usual driver would have needed. */
  tempo: { tookS: number; usualS: number; at: number };
  /** False until the driver has been away from the finish. */
  setOut: boolean;
}

export interface DriveStep<Driven> {
  drive: Driven;
  events: GuideEvent[];
  prompt: Prompt | null;
  warnings: Warning[];
}

export function startDrive(course: GuidedCourse, line: RouteLine = new RouteLine(course.geometry)): Drive {
  return {
    course,
    line,
    state: startGuide(line),
    outlook: null,
    manoeuvres: course.growing ? [] : course.manoeuvres,
    said: null,
    warnedToM: -Infinity,
    tempo: { tookS: 0, usualS: 0, at: 0 },
    setOut: line.lengthM < 3 * AT_FINISH_M || line.isLoop,
  };
}

/** The drive with its driver known to be at a place on the line. */
export function placedAt<Driven extends Drive>(drive: Driven, alongM: number, joinedAtM: number = alongM): Driven {
  const { line } = drive;
  const progress = progressAt(alongM, line.pointAt(alongM));
  const state = { ...startGuide(line), progress, joinedAtM, remainingM: line.lengthM - alongM };
  return { ...drive, state, said: null, warnedToM: -Infinity };
}

export function withOutlook<Driven extends Drive>(drive: Driven, outlook: Outlook): Driven {
  const { course, line } = drive;
  if (course.growing) return { ...drive, outlook, manoeuvres: outlook.manoeuvres };
  if (course.manoeuvres.length > 0) return { ...drive, outlook };
  return { ...drive, outlook, manoeuvres: [...outlook.manoeuvres, { atM: line.lengthM, kind: "arrive" }] };
}

export function lengthened<Driven extends Drive>(drive: Driven, geometry: GuidedCourse["geometry"]): Driven {
  const line = new RouteLine(geometry, drive.line);
  const state = { ...drive.state, remainingM: line.lengthM - drive.state.progress.alongM };
  return { ...drive, course: { ...drive.course, geometry }, line, state };
}

/** The whole of guidance for one fix. */
export function driveStep<Driven extends Drive>(before: Driven, fix: Fix): DriveStep<Driven> {
  const { line, outlook } = before;
  const setOut = before.setOut || distanceM(fix, line.points[line.points.length - 1]) > AT_FINISH_M;
  const { state, events } = guideStep(line, before.state, fix, setOut && !before.course.growing);
  const { alongM } = state.progress;
  const onLine = state.joinedAtM !== null && state.offSince === null && !isOffTrack(state) && !state.arrived;
  const prompt = onLine ? duePrompt(before.manoeuvres, alongM, fix.speed, before.said) : null;
  const warnings = onLine && outlook ? dueWarnings(outlook.hazards, alongM, fix.speed, before.warnedToM) : [];

  const tempo = { ...before.tempo, at: fix.t };
  const seconds = (fix.t - before.tempo.at) / 1000;
  const metres = alongM - before.state.progress.alongM;
  if (onLine && fix.moving && seconds > 0 && seconds < TIMED_STEP.seconds && Math.abs(metres) < TIMED_STEP.metres) {
    tempo.tookS += seconds;
    tempo.usualS = Math.max(tempo.usualS + usualSeconds(outlook, alongM - metres, alongM), 0);
  }
  const said = prompt ?? (events.length > 0 ? null : before.said);
  const warnedToM = warnings.at(-1)?.hazard.fromM ?? (metres < -TIMED_STEP.metres ? -Infinity : before.warnedToM);
  return { drive: { ...before, state, said, warnedToM, tempo, setOut }, events, prompt, warnings };
}
