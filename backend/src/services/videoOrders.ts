import { type FilmedTrip, VIDEO_LIMITS } from "@twotrack/core/contract/video";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { Pool } from "pg";
import type PgBoss from "pg-boss";
import { transaction } from "../config/database";
import { bossDbOn, FLYOVER } from "../jobs/queue";
import { Refusal } from "../middlewares/errors";
import { lockUser } from "../models/users";
import { countVideos, findVideo, insertVideo, type VideoCounts, type VideoKey } from "../models/videos";

const MOST_WAITING = 200;

function checkTrip({ segments }: FilmedTrip): void {
  const { points, lengthM } = new MeasuredLine(segments.flat());
  const { shortestM, longestM } = VIDEO_LIMITS;
  if (points.length > VIDEO_LIMITS.points)
    throw new Refusal(413, "video.tooManyPoints", { limit: VIDEO_LIMITS.points });
  if (lengthM < shortestM) throw new Refusal(422, "video.tooShort");
  if (lengthM > longestM) throw new Refusal(422, "video.tooLong", { limitKm: longestM / 1000 });
  // The film is laid out on one Mercator plane, which tears at the date line and swells without bound at the poles.
  if (points.some(({ lat, lon }) => Math.abs(lat) > 80 || Math.abs(lon - points[0].lon) > 180))
    throw new Refusal(422, "video.noMap");
}

function checkCounts({ underWay, today, waiting }: VideoCounts): void {
  const { atOnce, perDay } = VIDEO_LIMITS;
  if (underWay >= atOnce) throw new Refusal(409, "video.tooManyAtOnce", { limit: atOnce });
  if (today >= perDay) throw new Refusal(409, "video.tooManyToday", { limit: perDay });
  if (waiting >= MOST_WAITING) throw new Refusal(409, "video.busy");
}

/** Queues a video. Asking again with the same id changes nothing. */
export async function orderVideo(pool: Pool, queue: PgBoss, key: VideoKey, trip: FilmedTrip): Promise<void> {
  checkTrip(trip);
  await transaction(pool, async (client) => {
    await lockUser(client, key.ownerId);
    if (await findVideo(client, key)) return;
    checkCounts(await countVideos(client, key.ownerId));
    if (await insertVideo(client, key, trip)) await queue.send(FLYOVER.name, { id: key.id }, { db: bossDbOn(client) });
  });
}
