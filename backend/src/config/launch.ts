import { existsSync, readFileSync } from "node:fs";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { parse, populate } from "dotenv";
import type { Context } from "../context";
import { openPool } from "./database";
import { consoleLogger } from "./logger";

const SETTINGS_FILE = ".env";

/** Runs the server or the worker until a signal ends it. What keeps it from starting is told without a stack. */
export async function launch<Settings extends { DATABASE_URL: string }>(
  read: (variables: NodeJS.ProcessEnv) => Settings,
  start: (settings: Settings, given: Pick<Context, "pool" | "logger">) => Promise<{ stop(): Promise<void> }>,
): Promise<void> {
  try {
    // By its byte order mark, since Windows' tools save text as UTF-16 too.
    if (existsSync(SETTINGS_FILE)) populate(process.env, parse(legacyHookDecode(readFileSync(SETTINGS_FILE))));
    const settings = read(process.env);
    const logger = consoleLogger("http");
    const pool = openPool({ connectionString: settings.DATABASE_URL }, logger);
    const running = await start(settings, { pool, logger });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void running.stop().then(() => pool.end()));
  } catch (error) {
    console.error((error as Error).message || error);
    process.exit(1);
  }
}
