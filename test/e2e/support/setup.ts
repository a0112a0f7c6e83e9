import { execFile } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import express from "express";
import { launchServer } from "./server";

/** Bundles and serves the app, unless `APP_URL` names a running `npm run dev`. */
export default async function setup() {
  // The first server builds the island, which those of the workers then share.
  await (await launchServer()).stop();
  if (process.env.APP_URL) return;
  const cwd = fileURLToPath(new URL("../../../dev/browser", import.meta.url));
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const server = express()
    .use(express.static(`${cwd}/dist`))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
