import { launch } from "./src/config/launch";
import { readWorkerEnvironment } from "./src/config/settings";
import { startWorker } from "./src/jobs/start";

await launch(readWorkerEnvironment, async ({ MAPS_DIR }, given) => {
  const worker = await startWorker({ ...given, mapsDir: MAPS_DIR });
  given.logger.info("Waiting for jobs");
  return worker;
});
