import { loadSettingsFile } from "@twotrack/maps/settingsFile";
import type { Context } from "../context";
import { openPool } from "./database";
import { consoleLogger } from "./logger";

/** Runs the server or the worker until a signal ends it. What keeps it from starting is told without a stack. */
export async function launch<Settings extends { DATABASE_URL: string }>(
  read: (variables: NodeJS.ProcessEnv) => Settings,
  start: (settings: Settings, given: Pick<Context, "pool" | "logger">) => Promise<{ stop(): Promise<void> }>,
): Promise<void> {
  try {
    loadSettingsFile();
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
