import { type Leaderboard, leaderboardSchema } from "@twotrack/core/contract/score";
import { z } from "zod";
import type { EventBase } from ".";
import type { Stop } from "../../device/types/system";

/** A board may come every second, and the stored one is only for the next launch with no signal. */
const STORE_EVERY_MS = 30_000;

/** Keeps an event's leaderboard on the shelf up to date over the socket, until stopped. */
export function watchLeaderboard({ realtime, shelf, device, faults }: EventBase, eventId: string): Stop {
  let storedAt = -Infinity;
  const keep = async (board: Leaderboard): Promise<void> => {
    if (board.eventId !== eventId) return;
    const held = { ...board, receivedAt: device.clock.now() };
    if (Math.abs(held.receivedAt - storedAt) < STORE_EVERY_MS) return shelf.boards.hold(eventId, held);
    storedAt = held.receivedAt;
    await shelf.boards.put(eventId, held);
  };
  const stopListening = realtime.on("score", z.compile(leaderboardSchema), keep);
  const release = realtime.hold(() => realtime.request("score_watch", { eventId }, leaderboardSchema).then(keep));
  return () => {
    stopListening();
    realtime.emit("score_watch", { eventId: null });
    release();
    shelf.boards.flush(eventId).catch(faults.report);
  };
}
