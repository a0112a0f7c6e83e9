import { dropDatabase, ensureDatabase } from "../../../dev/server/database";
import { prepareMaps } from "../../../dev/server/devMaps";
import { startDevServer } from "../../../dev/server/devServer";

/** The server in a process of its own, which ends when its parent lets go. */
const [osm, dem] = process.argv.slice(2);
const database = `twotrack_test_browser_${process.pid}`;
const maps = await prepareMaps(osm ? { osm, dem } : undefined);
const server = await startDevServer({ databaseUrl: await ensureDatabase(database), maps, port: 0, worker: true });
process.once("disconnect", async () => {
  await server.stop();
  await dropDatabase(database);
  process.exit();
});
process.send({ url: `http://127.0.0.1:${server.port}`, samples: maps.samples });
