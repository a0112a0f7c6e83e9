import type { Pool } from "pg";
import { eraseEndedConvoys } from "../models/convoy/convoys";
import { eraseAbandonedGuests } from "../models/guests";
import { eraseLapsedSessions } from "../models/sessions";
import { eraseOldVideos } from "../models/videos";

/** One worker runs each of these every ten minutes. */
export const CLEAN_UPS: ((pool: Pool) => Promise<unknown>)[] = [
  eraseEndedConvoys,
  eraseOldVideos,
  eraseLapsedSessions,
  eraseAbandonedGuests,
];
