import type { EventMode } from "@twotrack/core/contract/event";
import type { ScoreEvent } from "@twotrack/core/contract/score";
import type { PartKind } from "../../services/events/drafts";
import type { IconName } from "../ui";

export const MODE_ICONS: Record<EventMode, IconName> = { club: "people", hunt: "diamond", competition: "trophy" };

export const PART_ICONS: Record<PartKind, IconName> = {
  checkpoints: "flag",
  stages: "stopwatch",
  zones: "ban",
  categories: "car-sport",
  penalties: "hand-left",
};

export const SCORE_ICONS: Record<ScoreEvent["type"], IconName> = {
  checkpoint: PART_ICONS.checkpoints,
  tsd: PART_ICONS.stages,
  nogo: PART_ICONS.zones,
  manual: PART_ICONS.penalties,
};
