import { config } from "dotenv";
import { openPool } from "./src/config/database";
import { consoleLogger } from "./src/config/logger";
import { readWorkerEnvironment } from "./src/config/settings";
import { startWorker } from "./src/jobs/start";

try {
  config({ quiet: true });
  const { DATABASE_URL, MAPS_DIR } = readWorkerEnvironment(process.env);
  const logger = consoleLogger("http");
  const pool = openPool({ connectionString: DATABASE_URL }, logger);
  const worker = await startWorker({ pool, logger, mapsDir: MAPS_DIR });
  logger.info("Waiting for jobs");
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void worker.stop().then(() => pool.end()));
} catch (error) {
  console.error((error as Error).message || error);
  process.exit(1);
}
