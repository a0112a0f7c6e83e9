import type { Pool } from "pg";
import type { Logger } from "winston";

/** All that the server takes from outside. The entry point builds one and hands it in. */
export interface Context {
  pool: Pool;
  logger: Logger;
  mapsDir: string;
}
