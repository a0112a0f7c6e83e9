import type { Problem } from "../contract/error";
import type { Checkpoint, EventPlan, TsdStage } from "../contract/event";
import { bboxOf } from "../geo/bbox";
import { boxSearch } from "../geo/boxSearch";
import { findCrossing } from "../geo/crossing";
import { MeasuredLine } from "../geo/line";
import { distanceM } from "../geo/point";
import { ringsHold } from "../geo/polygon";
import { byId } from "./courseIndex";
import { CLEAR_M } from "./step";

const MAX_STAGE_RADIUS_M = 50;

function flaw(cause: string, params: Problem["params"] = {}): Problem {
  return { code: `events.${cause}`, params };
}

/** How often a line goes clear of a circle that it was in, and how often it comes into it from well outside. */
function crossingsOf(line: MeasuredLine, circle: Checkpoint): { exits: number; arrivals: number } {
  const crossings = { exits: 0, arrivals: 0 };
  let inside = distanceM(line.points[0], circle) <= circle.radiusM;
  for (let segment = 0; segment < line.points.length - 1; segment++) {
    if (!inside && line.matchSegment(circle, segment).offM <= circle.radiusM) {
      inside = true;
      crossings.arrivals++;
    }
    if (inside && distanceM(line.points[segment + 1], circle) >= circle.radiusM + CLEAR_M) {
      inside = false;
      crossings.exits++;
    }
  }
  return crossings;
}

function lineFlaw(stage: TsdStage, start: Checkpoint, end: Checkpoint): string | null {
  if (stage.line.length < 2 || stage.distanceM <= 0) return "stageNoDistance";
  const [first, last] = [stage.line[0], stage.line[stage.line.length - 1]];
  if (distanceM(first, start) > start.radiusM || distanceM(last, end) > end.radiusM) return "stageAdrift";
  const line = new MeasuredLine(stage.line);
  const { exits, arrivals } = crossingsOf(line, start);
  if (exits === 0) return "stageNoDistance";
  if (arrivals > (start === end ? 1 : 0)) return "stageRecrosses";
  return crossingsOf(line, end).arrivals > 1 ? "stageEndsEarly" : null;
}

function stageFlaws(stage: TsdStage, checkpoints: Map<string, Checkpoint>): Problem[] {
  const [start, end] = [checkpoints.get(stage.startCheckpointId), checkpoints.get(stage.endCheckpointId)];
  if (!start || !end) return [flaw("stageNoCheckpoint", { stage: stage.name })];
  const cause = lineFlaw(stage, start, end);
  return [...new Set([start, end])]
    .filter(({ radiusM }) => radiusM > MAX_STAGE_RADIUS_M)
    .map(({ name }) => flaw("stageCircle", { stage: stage.name, checkpoint: name, limit: MAX_STAGE_RADIUS_M }))
    .concat(cause ? flaw(cause, { stage: stage.name }) : []);
}

function zoneFlaws({ zones, checkpoints }: EventPlan): Problem[] {
  const checkpointsIn = boxSearch(checkpoints.map((checkpoint) => bboxOf([checkpoint])));
  return zones.flatMap(({ name: zone, polygon }) => [
    ...(findCrossing(polygon) ? [flaw("zoneCrosses", { zone })] : []),
    ...checkpointsIn(bboxOf(polygon))
      .filter((index) => ringsHold([polygon], checkpoints[index]))
      .sort((a, b) => a - b)
      .map((index) => flaw("checkpointInZone", { checkpoint: checkpoints[index].name, zone })),
  ]);
}

/** All that keeps a plan from being published. The editor lists them, and the server refuses with the first. */
export function flawsOf(plan: EventPlan): Problem[] {
  const { checkpoints, stages, zones, categories, penalties } = plan;
  const parts = [...checkpoints, ...stages, ...zones, ...categories, ...penalties];
  const flaws: Problem[] = [];
  if (byId(parts).size < parts.length) flaws.push({ code: "common.badRequest", params: {} });
  if (plan.endsAt <= plan.startsAt) flaws.push(flaw("endsBeforeStart"));
  if (checkpoints.length === 0) flaws.push(flaw("noCheckpoints"));
  if (categories.length === 0) flaws.push(flaw("noCategories"));
  const circles = byId(checkpoints);
  return flaws.concat(
    zoneFlaws(plan),
    stages.flatMap((stage) => stageFlaws(stage, circles)),
  );
}
