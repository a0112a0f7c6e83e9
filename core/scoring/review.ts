import type { Disagreement, DrivenScore, Scorecard, TracePoint, TraceReview } from "../contract/score";
import { distanceM, type LatLon } from "../geo/point";
import type { CourseIndex } from "./courseIndex";
import { withIds, isCovered, mergeScores } from "./merge";
import { pointsFor } from "./points";
import { distinctScores, voidReasons } from "./sheet";
import { replay } from "./step";
import { spanOf } from "./trace";

const DRAWN_STEP_M = 10;

/** An entry's scores with those that its trace covers replaced by the replay's. A voided one stays on record. */
export function rescored(course: CourseIndex, card: Scorecard, stretches: readonly TracePoint[][]): DrivenScore[] {
  const spans = stretches.map(spanOf);
  const voided = voidReasons(card.rulings);
  const kept = card.scores.filter((score) => voided.has(score.id) || !isCovered(spans, score));
  const replayed = withIds(
    card.entry.id,
    stretches.flatMap((stretch) => replay(course, stretch)),
  );
  return mergeScores(kept, replayed).scores;
}

function disagreementsOf(course: CourseIndex, card: Scorecard, stretches: readonly TracePoint[][]): Disagreement[] {
  const spans = stretches.map(spanOf);
  const voided = voidReasons(card.rulings);
  const counted = (scores: DrivenScore[]): Map<string, DrivenScore> =>
    new Map(
      distinctScores(scores)
        .filter((group) => !group.some(({ id }) => voided.has(id)) && pointsFor(course, group[0]) !== undefined)
        .map(([score]) => [score.id, score]),
    );
  const claims = counted(card.scores);
  const replays = counted(rescored(course, card, stretches));
  return [...new Map([...replays, ...claims]).values()].flatMap((score): Disagreement[] => {
    const [claim, again] = [claims.get(score.id), replays.get(score.id)];
    const [claimed, replayed] = [claim, again].map((found) => (found && pointsFor(course, found)) ?? 0);
    const figures = { score, claimed, replayed };
    if (!claim || !again) return [{ kind: claim ? "notInTrace" : "notClaimed", ...figures }];
    if (claimed !== replayed) return [{ kind: "otherPoints", ...figures }];
    return isCovered(spans, again) ? [] : [{ kind: "noTrace", ...figures }];
  });
}

/** The gap of a break is not drawn. */
function drawnLines(stretch: readonly TracePoint[]): LatLon[][] {
  const lines: LatLon[][] = [];
  for (const { lat, lon, afterBreak } of stretch) {
    const line = lines.at(-1);
    if (!line || afterBreak) lines.push([{ lat, lon }]);
    else if (distanceM(line[line.length - 1], { lat, lon }) >= DRAWN_STEP_M) line.push({ lat, lon });
  }
  return lines;
}

/** An entry's trace, and where its replay on the current course differs from the scores on record. */
export function reviewOf(course: CourseIndex, card: Scorecard, stretches: readonly TracePoint[][]): TraceReview {
  return {
    lines: stretches.flatMap(drawnLines),
    disagreements: disagreementsOf(course, card, stretches).sort((a, b) => a.score.at - b.score.at),
  };
}
