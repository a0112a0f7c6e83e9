import { AppError, hasCode, problemOf } from "@twotrack/core/contract/error";
import { beginVideo, failVideo, finishVideo, noteProgress } from "../models/videos";
import { renderFlyover } from "../services/flyover/render";
import { FLYOVER, type JobContext } from "./queue";

const PROGRESS_STEP = 0.02;

/** Throws only when another try may do better. */
export async function makeVideo({ pool, mapsDir }: JobContext, id: string, stopping: AbortSignal): Promise<void> {
  const expired = AbortSignal.timeout(FLYOVER.expireInSeconds * 1000);
  const trip = await beginVideo(pool, id);
  if (!trip) return;

  let noted = 0;
  async function onProgress(share: number): Promise<void> {
    for (const signal of [stopping, expired]) signal.throwIfAborted();
    if (share - noted < PROGRESS_STEP) return;
    noted = share;
    if (!(await noteProgress(pool, id, share))) throw new AppError("common.cancelled");
  }

  try {
    await finishVideo(pool, id, await renderFlyover(trip, mapsDir, onProgress));
  } catch (error) {
    if (!hasCode(error, "common.cancelled", "video.noMap", "video.noEncoder")) throw error;
    await failVideo(pool, id, problemOf(error));
  }
}
