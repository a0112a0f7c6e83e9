import { randomUUID } from "node:crypto";
import type { EventCourse } from "@twotrack/core/contract/event";
import type { Passage } from "@twotrack/core/contract/score";
import type { RawFix } from "@twotrack/core/fixes/fix";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { withIds, mergeScores } from "@twotrack/core/scoring/merge";
import { pointsFor } from "@twotrack/core/scoring/points";
import { distinctScores } from "@twotrack/core/scoring/sheet";
import { replay } from "@twotrack/core/scoring/step";
import { tracePointOf } from "@twotrack/core/scoring/trace";
import { filtered } from "./filtered";

export function score({ event, fixes }: { event: EventCourse; fixes: RawFix[] }): Record<Passage["type"], number> {
  const course = new CourseIndex({ ...event, version: 1 });
  const trace = filtered(fixes)
    .flat()
    .filter(({ good }) => good)
    .map(tracePointOf);
  const { scores } = mergeScores([], withIds(randomUUID(), replay(course, trace)));
  const sums = { checkpoint: 0, tsd: 0, nogo: 0 };
  for (const [first] of distinctScores(scores)) sums[first.type] += pointsFor(course, first) ?? 0;
  return sums;
}
