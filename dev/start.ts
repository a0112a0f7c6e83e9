import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { BuildError } from "@twotrack/maps/buildError";
import getPort from "get-port";
import { ensureDatabase, SetupError } from "./server/database";
import { prepareMaps } from "./server/devMaps";
import { startDevServer } from "./server/devServer";
import { runExpo, warmBundle } from "./server/expo";

function addressOnNetwork(): string {
  const cards = Object.values(networkInterfaces()).flat();
  return cards.find((card) => card?.family === "IPv4" && !card.internal)?.address ?? "localhost";
}

async function main(): Promise<void> {
  const { osm, dem, phone } = parseArgs({
    options: { osm: { type: "string" }, dem: { type: "string" }, phone: { type: "boolean" } },
  }).values;
  if (!osm !== !dem) throw new SetupError("Give both or neither: npm run dev -- --osm FILE.osm.pbf --dem DIR");

  console.log("[1/4] Preparing the database");
  const databaseUrl = await ensureDatabase();
  console.log("[2/4] Preparing the maps");
  const maps = await prepareMaps(osm && dem ? { osm, dem } : undefined, (line) => console.log(`      ${line}`));
  console.log("[3/4] Starting the server");
  const server = await startDevServer({ databaseUrl, maps, port: await getPort({ port: 4000 }), worker: true });

  console.log("[4/4] Bundling the app, which takes about a minute the first time");
  const port = String(await getPort({ port: Number(process.env.PORT ?? 8081) }));
  const bundler = phone
    ? runExpo(
        "dev/phone",
        ["start", "--dev-client", "--port", port],
        { TWOTRACK_SERVER_URL: `http://${addressOnNetwork()}:${server.port}` },
        "inherit",
      )
    : runExpo("dev/browser", ["start", "--port", port], { EXPO_PUBLIC_SERVER_PORT: String(server.port) }, [
        "ignore",
        "ignore",
        "inherit",
      ]);
  process.once("exit", () => bundler.kill());
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => bundler.kill());
  bundler.once("exit", (code) => void server.stop().then(() => process.exit(code ?? 0)));
  if (phone) return;

  const began = Date.now();
  const ticker = setInterval(() => console.log(`      ${Math.round((Date.now() - began) / 1000)} s`), 10_000);
  await warmBundle(bundler, `http://localhost:${port}`).finally(() => clearInterval(ticker));
  console.log(`Open http://localhost:${port}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError || error instanceof BuildError ? error.message : error);
  process.exit(1);
});
