import { existsSync, readFileSync } from "node:fs";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { parse, populate } from "dotenv";

const FILE = ".env";

/** Adds what the environment lacks. The file is read by its byte order mark, since Windows' tools save UTF-16 too. */
export function loadSettingsFile(): void {
  if (existsSync(FILE)) populate(process.env, parse(legacyHookDecode(readFileSync(FILE))));
}
