import type { Event } from "@twotrack/core/contract/event";
import type { Leaderboard } from "@twotrack/core/contract/score";
import { rank } from "@twotrack/core/scoring/leaderboard";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { fieldOf } from "../../models/eventEntries";
import { boardStamps, findEvent } from "../../models/events";

const REMEMBERED_BOARDS = 20;

export interface RankedEvent {
  event: Event;
  leaderboard: Leaderboard;
}

/** Ranks an event once for each change, however many ask. */
export class Boards {
  private readonly ranked = loadOnce<RankedEvent>(REMEMBERED_BOARDS);

  constructor(private readonly pool: Pool) {}

  async current(eventId: string): Promise<RankedEvent> {
    const [stamped] = await boardStamps(this.pool, [eventId]);
    return this.at(stamped ?? { id: eventId, stamp: eventId });
  }

  at({ id, stamp }: { id: string; stamp: string }): Promise<RankedEvent> {
    return this.ranked(stamp, async () => {
      const event = await findEvent(this.pool, id);
      if (!event) throw new Refusal(404, "events.gone");
      return { event, leaderboard: rank(event, await fieldOf(this.pool, id), Date.now()) };
    });
  }
}
