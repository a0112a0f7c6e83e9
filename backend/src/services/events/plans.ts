import { flawsOf } from "@twotrack/core/scoring/checks";
import { LARGE_BODIES } from "../../config/bodies";
import { Refusal } from "../../middlewares/errors";
import { readLargeJson } from "../largeJson";

/** A plan with no flaw, and the little that publishing needs to know of it. */
export interface SoundPlan {
  json: string;
  targetIds: string[];
  categoryIds: string[];
}

export function readPlan(body: Uint8Array): SoundPlan {
  const plan = readLargeJson(LARGE_BODIES.plan, body);
  const [flaw] = flawsOf(plan);
  if (flaw) throw new Refusal(422, flaw.code, flaw.params);
  return {
    json: JSON.stringify(plan),
    targetIds: [...plan.checkpoints, ...plan.stages, ...plan.zones].map(({ id }) => id),
    categoryIds: plan.categories.map(({ id }) => id),
  };
}
