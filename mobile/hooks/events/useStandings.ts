import type { Event } from "@twotrack/core/contract/event";
import { leaderboardOf } from "@twotrack/core/scoring/leaderboard";
import { useMemo } from "react";
import { useServices } from "../../contexts/ServicesContext";
import type { HeldBoard, HeldLedger } from "../../services/events/shelf";
import { useNow } from "../useNow";
import { useWatch } from "../useWatch";
import { useWhileFocused } from "../useWhileFocused";
import { useDocument } from "./useDocument";

export interface Standings {
  board?: HeldBoard;
  /** `desk` is ranked on the organiser's phone, which may know more than the server. */
  source: "live" | "stored" | "desk";
}

/** The field as the organiser's phone ranks it by itself. */
export function useDeskBoard(event: Event, ledger?: HeldLedger): HeldBoard | undefined {
  const rankedAt = useNow() >= event.endsAt ? event.endsAt : 0;
  return useMemo(
    () => ledger && { ...leaderboardOf(event, ledger.cards, rankedAt), receivedAt: ledger.receivedAt },
    [event, ledger, rankedAt],
  );
}

export function useStandings(event: Event): Standings {
  const { events, realtime, outbox } = useServices();
  useWhileFocused(() => events.watchLeaderboard(event.id));
  const connected = useWatch(realtime, (state) => state.connected);
  const aheadOfServer = useWatch(outbox, () => events.desk.waiting(event.id).length > 0);
  const stored = useDocument(events.shelf.boards, event.id).value;
  const held = useDocument(events.shelf.ledgers, event.id).value;
  const ledger = connected && !aheadOfServer ? undefined : held;
  const own = useDeskBoard(event, ledger);
  return own ? { board: own, source: "desk" } : { board: stored, source: connected ? "live" : "stored" };
}
