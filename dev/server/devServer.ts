import { openPool } from "@twotrack/backend/config/database";
import { consoleLogger } from "@twotrack/backend/config/logger";
import type { SatelliteSettings } from "@twotrack/backend/config/satellite";
import { startWorker } from "@twotrack/backend/jobs/start";
import { type RunningServer, startServer } from "@twotrack/backend/start";
import cors from "cors";
import express from "express";
import { accountStandIns } from "./accounts";
import { convoyStandIns } from "./convoys";
import type { DevMaps } from "./devMaps";
import { startSatelliteSource } from "./satellite";
import type { WeatherSources } from "@twotrack/backend/config/weather";
import { weatherStandIn } from "../weather/standIn";

export interface DevServerOptions {
  databaseUrl: string;
  maps: DevMaps;
  port: number;
  /** In place of the stand-in. */
  weather?: WeatherSources;
  /** Also runs the jobs. */
  worker?: boolean;
  /** In place of the stand-in. Null is no source at all. */
  satellite?: SatelliteSettings | null;
}

/** The real server, with stand-ins handed in and the simulator's routes under `/dev`. */
export async function startDevServer({
  databaseUrl,
  weather,
  maps,
  port,
  worker,
  satellite,
}: DevServerOptions): Promise<RunningServer> {
  const logger = consoleLogger("warn");
  const pool = openPool({ connectionString: databaseUrl }, logger);
  const imagery = await startSatelliteSource(maps.folder);
  const host = express().use("/dev", cors());
  host.get("/dev/samples", (_request, response) => void response.json(maps.samples));
  const sky = await weatherStandIn(host, maps.samples);
  const server: RunningServer = await startServer(
    {
      pool,
      logger,
      mapsDir: maps.folder,
      satellite: satellite === null ? undefined : (satellite ?? imagery.settings),
      weather: weather ?? sky.sources,
      ...accountStandIns(host, pool),
      ...convoyStandIns(() => server.hub),
    },
    port,
    host,
  );
  const jobs = worker ? await startWorker({ pool, logger, mapsDir: maps.folder }) : null;
  return {
    ...server,
    stop: () =>
      Promise.all([server.stop(), jobs?.stop()]).then(() =>
        pool
          .end()
          .then(imagery.stop)
          .then(() => sky.stop()),
      ),
  };
}
