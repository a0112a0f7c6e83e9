import { randomUUID } from "node:crypto";
import getPort from "get-port";
import pg from "pg";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import { sqlOn } from "../support/sql";

const database = `twotrack_test_${randomUUID().slice(0, 8)}`;

afterEach(() => vi.unstubAllEnvs());
afterAll(() => dropDatabase(database));

test("a database that can't be reached gets one line, with a command", async () => {
  vi.stubEnv("DATABASE_URL", `postgres://127.0.0.1:${await getPort()}/twotrack`);
  await expect(ensureDatabase()).rejects.toThrow(/^PostgreSQL does not answer at 127\.0\.0\.1:\d+\. Run: .+$/);
});

test("what is no address is told how to be one", async () => {
  vi.stubEnv("DATABASE_URL", "twotrack");
  await expect(ensureDatabase()).rejects.toThrow(/^DATABASE_URL must be PostgreSQL's address, as postgres:/);
});

test("an address with its host in the query works, and keeps its other options", async () => {
  const url = new URL(await ensureDatabase("postgres"));
  const { user } = new pg.Client(url.href);
  url.searchParams.delete("user");
  url.searchParams.set("application_name", "two track");
  vi.stubEnv("DATABASE_URL", `postgres://${encodeURIComponent(user)}@/${database}${url.search}`);
  const sql = sqlOn(await ensureDatabase());
  expect(await sql("SELECT current_database(), current_user, current_setting('application_name')")).toEqual([
    { current_database: database, current_user: user, current_setting: "two track" },
  ]);
});
