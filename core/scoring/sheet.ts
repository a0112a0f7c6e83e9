import type { Event, TsdStage } from "../contract/event";
import type { DrivenScore, Leaderboard, Ruling, Scorecard, ScoreEvent } from "../contract/score";
import { sumOf } from "../work/collections";
import { byId, CourseParts } from "./courseIndex";
import { withIds } from "./merge";
import { pointsFor, secondsLate } from "./points";
import { closingTime } from "./timetable";

/** What the organiser should know of a score. The last two mean that it does not count. */
export type Remark = "broken" | "beforeStart" | "olderCourse" | "skipped" | "afterFinish" | "dropped";

/** One line of an entry's log. */
export interface ScoreLine extends Omit<ScoreEvent, "synced"> {
  targetId?: string;
  /** The target's name, or a manual score's reason. */
  name: string;
  lateS?: number;
  remarks: Remark[];
  voidReason?: string;
  counts: boolean;
}

type Card = Pick<Scorecard, "scores" | "rulings"> & { entry: { id: string } };

function inOrder(a: { at: number; id: string }, b: { at: number; id: string }): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

/** Each score alone, but overlapping visits to one zone together. A visit with no known end runs into the next. */
export function distinctScores(scores: readonly DrivenScore[]): DrivenScore[][] {
  const groups: DrivenScore[][] = [];
  const latest = new Map<string, { group: DrivenScore[]; until: number | undefined }>();
  for (const score of [...scores].sort(inOrder)) {
    const visit = score.type === "nogo" ? latest.get(score.targetId) : undefined;
    if (visit && score.at <= (visit.until ?? Infinity)) {
      visit.group.push(score);
      if (score.leftAt !== undefined) visit.until = Math.max(visit.until ?? 0, score.leftAt);
      continue;
    }
    const group = [score];
    groups.push(group);
    if (score.type === "nogo") latest.set(score.targetId, { group, until: score.leftAt });
  }
  return groups;
}

/** The reason by the id of each voided score. Of two, the first given stands. */
export function voidReasons(rulings: readonly Ruling[]): Map<string, string> {
  const latestFirst = [...rulings].sort(inOrder).reverse();
  return new Map(latestFirst.flatMap((ruling) => (ruling.kind === "void" ? [[ruling.scoreId, ruling.reason]] : [])));
}

export function totalOf(lines: readonly ScoreLine[]): number {
  return sumOf(lines, ({ counts, points }) => (counts ? points : 0));
}

/** Turns what entries drove, and what the organiser ruled, into points. */
export class ScoreSheets {
  private readonly parts: CourseParts;

  constructor(readonly event: Event) {
    this.parts = new CourseParts(event);
  }

  /** An entry's log, earliest first. */
  linesOf({ entry, scores, rulings }: Card, skipCosts: Leaderboard["skipCosts"] = {}): ScoreLine[] {
    const voided = voidReasons(rulings);
    const skipped = this.skippedStages(scores, skipCosts);
    const lines = distinctScores(scores.filter(({ type, targetId }) => type !== "tsd" || !skipped.has(targetId))).map(
      (group) => this.drivenLine(entry.id, group[0], group.map(({ id }) => voided.get(id)).find(Boolean)),
    );
    function add(line: Omit<ScoreLine, "entryId" | "voidReason" | "counts">): void {
      lines.push({ ...line, entryId: entry.id, voidReason: voided.get(line.id), counts: !voided.has(line.id) });
    }
    for (const ruling of rulings)
      if (ruling.kind === "manual")
        add({ id: ruling.id, type: "manual", at: ruling.at, points: ruling.points, name: ruling.reason, remarks: [] });

    const at = closingTime(this.event);
    for (const { id: targetId, name } of skipped.values()) {
      const [{ id }] = withIds(entry.id, [{ type: "tsd", targetId, at, courseVersion: this.event.version }]);
      add({ id, type: "tsd", targetId, at, points: 0 - skipCosts[targetId], name, remarks: ["skipped"] });
    }
    return lines.sort(inOrder);
  }

  /** Those that have a cost, and were not completed in time. */
  private skippedStages(scores: readonly DrivenScore[], skipCosts: Leaderboard["skipCosts"]): Map<string, TsdStage> {
    const skipped = byId(this.event.stages.filter(({ id }) => id in skipCosts));
    for (const { type, targetId, at } of scores)
      if (type === "tsd" && at <= closingTime(this.event)) skipped.delete(targetId);
    return skipped;
  }

  private drivenLine(entryId: string, score: DrivenScore, voidReason: string | undefined): ScoreLine {
    const { event, parts } = this;
    const { id, type, targetId, at } = score;
    const points = pointsFor(parts, score);
    const late = at > closingTime(event);
    const stage = parts.stages.get(targetId);
    const remarks: Remark[] = [];
    if (score.broken) remarks.push("broken");
    if (at < event.startsAt) remarks.push("beforeStart");
    if (score.courseVersion < event.version) remarks.push("olderCourse");
    if (late) remarks.push("afterFinish");
    if (points === undefined) remarks.push("dropped");
    return {
      id,
      entryId,
      type,
      targetId,
      at,
      name: parts.nameOf(targetId) ?? "",
      points: points ?? 0,
      lateS: stage && secondsLate(stage, score),
      remarks,
      voidReason,
      counts: points !== undefined && !late && voidReason === undefined,
    };
  }
}
