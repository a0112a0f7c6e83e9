import { watchScoresSchema } from "@twotrack/core/contract/score";
import { boardStamps } from "../models/events";
import { visibleEvent } from "../services/events/access";
import { Boards } from "../services/events/boards";
import type { LiveContext } from "./hub";

const ROOM = "event:";
const LOOK_EVERY_MS = 250;
const UPDATE_GAP_MS = 1000;

/**
 * Each node looks for changes in the events that its own sockets watch. So a watcher gets at most one `score` a
 * second however many nodes take uploads, and no lost broadcast can leave it behind.
 */
export function serveEvents({ hub, pool }: LiveContext): void {
  const boards = new Boards(pool);
  const sent = new Map<string, { stamp: string; at: number }>();

  hub.on("score_watch", { schema: watchScoresSchema, perMinute: 120 }, async (client, { eventId }) => {
    for (const room of client.rooms) if (room.startsWith(ROOM)) await client.leave(room);
    if (eventId === null) return null;
    const { id } = await visibleEvent(pool, { userId: client.data.userId, eventId });
    await client.join(ROOM + id);
    return (await boards.current(id)).leaderboard;
  });

  hub.every(LOOK_EVERY_MS, async () => {
    const { rooms } = hub.io.sockets.adapter;
    for (const id of sent.keys()) if (!rooms.has(ROOM + id)) sent.delete(id);
    const due = [...rooms.keys()]
      .filter((room) => room.startsWith(ROOM))
      .map((room) => room.slice(ROOM.length))
      .filter((id) => performance.now() - (sent.get(id)?.at ?? -Infinity) >= UPDATE_GAP_MS);
    for (const { id, stamp } of due.length > 0 ? await boardStamps(pool, due) : []) {
      if (stamp === sent.get(id)?.stamp) continue;
      hub.io.local.to(ROOM + id).emit("score", (await boards.at({ id, stamp })).leaderboard);
      sent.set(id, { stamp, at: performance.now() });
    }
  });
}
