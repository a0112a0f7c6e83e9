import { migrate } from "../config/database";
import { failVideo } from "../models/videos";
import { CLEAN_UPS } from "./cleanUps";
import { makeVideo } from "./flyover";
import { CLEAN_UP, FLYOVER, FLYOVER_GIVEN_UP, type JobContext, openQueue } from "./queue";

export interface RunningWorker {
  /** Hands a video under way back to the queue. The pool stays open. */
  stop(): Promise<void>;
}

/** Renders one video at a time, and takes its turn at cleaning up. */
export async function startWorker(context: JobContext): Promise<RunningWorker> {
  const { pool, logger } = context;
  const stopping = new AbortController();
  const log = ({ stack }: Error): void => void (stopping.signal.aborted || logger.error(stack));
  await migrate(pool);
  // With connections of its own, pg-boss drops the writes that trail its stop. On ours they would throw.
  const ownPool = { db: undefined, connectionString: pool.options.connectionString, max: 3 };
  const boss = await openQueue(context, {
    ...ownPool,
    supervise: true,
    schedule: true,
    maintenanceIntervalSeconds: 30,
  });
  await boss.expire();

  await boss.work<{ id: string }>(FLYOVER.name, { pollingIntervalSeconds: 1 }, ([{ data }]) =>
    makeVideo(context, data.id, stopping.signal).catch((error: Error) => {
      log(error);
      throw error;
    }),
  );
  await boss.work<{ id: string }>(FLYOVER_GIVEN_UP.name, ([{ data }]) =>
    failVideo(pool, data.id, { code: "video.failed", params: {} }),
  );
  await boss.schedule(CLEAN_UP.name, "*/10 * * * *");
  await boss.send(CLEAN_UP.name, {});
  await boss.work(CLEAN_UP.name, async () => {
    for (const cleanUp of CLEAN_UPS) await cleanUp(pool).catch(log);
  });

  return {
    stop() {
      stopping.abort();
      return boss.stop();
    },
  };
}
