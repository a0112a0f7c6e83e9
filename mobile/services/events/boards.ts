import { type Leaderboard, leaderboardSchema } from "@twotrack/core/contract/score";
import type { EventBase } from ".";
import type { Stop } from "../../device/types/system";

/** Keeps an event's leaderboard on the shelf up to date over the socket, until stopped. */
export function watchLeaderboard({ realtime, shelf, device }: EventBase, eventId: string): Stop {
  const keep = async (board: Leaderboard): Promise<void> => {
    if (board.eventId === eventId) await shelf.boards.put(eventId, { ...board, receivedAt: device.clock.now() });
  };
  const stopListening = realtime.on("score", leaderboardSchema, keep);
  const release = realtime.hold(() => realtime.request("score_watch", { eventId }, leaderboardSchema).then(keep));
  return () => {
    stopListening();
    realtime.emit("score_watch", { eventId: null });
    release();
  };
}
