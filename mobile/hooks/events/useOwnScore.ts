import type { Event } from "@twotrack/core/contract/event";
import { skipCostsOf } from "@twotrack/core/scoring/leaderboard";
import { type ScoreLine, ScoreSheets, totalOf } from "@twotrack/core/scoring/sheet";
import { statusAt } from "@twotrack/core/scoring/timetable";
import { useMemo } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { ownCard } from "../../services/events/entries";
import type { OwnEntry } from "../../services/events/shelf";
import { useNow } from "../useNow";
import { useDocument } from "./useDocument";

export function useOwnScore(event: Event, own: OwnEntry): { lines: ScoreLine[]; points: number; passed: number } {
  const heard = useDocument(useServices().events.shelf.boards, event.id).value?.skipCosts;
  const finished = statusAt(event, useNow()) === "finished";
  return useMemo(() => {
    const lines = new ScoreSheets(event).linesOf(ownCard(own), finished ? { ...skipCostsOf(event, []), ...heard } : {});
    return {
      lines,
      points: totalOf(lines),
      passed: lines.filter(({ type, counts }) => counts && type === "checkpoint").length,
    };
  }, [event, own, finished, heard]);
}
