import getPort from "get-port";
import { afterEach, expect, test, vi } from "vitest";
import { ensureDatabase } from "../../dev/server/database";

afterEach(() => vi.unstubAllEnvs());

test("a database that can't be reached gets one line, with a command", async () => {
  vi.stubEnv("DATABASE_URL", `postgres://127.0.0.1:${await getPort()}/twotrack`);
  await expect(ensureDatabase()).rejects.toThrow(/^PostgreSQL does not answer at 127\.0\.0\.1:\d+\. Run: .+$/);
});
