import { readWorkerEnvironment } from "@twotrack/backend/config/settings";
import pg from "pg";
import { expect, test } from "vitest";

const SOCKETS = "/var/run/postgresql";
const read = (DATABASE_URL?: string) => readWorkerEnvironment({ DATABASE_URL, MAPS_DIR: "maps" }).DATABASE_URL;

test.each([
  ["postgres://app:p%40ss@db.example.org:6432/trails", { host: "db.example.org", port: 6432, password: "p@ss" }],
  [" postgresql://app@[::1]/trails?sslmode=disable\n", { host: "::1", user: "app", ssl: false }],
  [`postgres://app@/trails?host=${SOCKETS}`, { host: SOCKETS, user: "app" }],
  ["postgres://app:secret@/trails?host=/cloudsql/a:b:c", { host: "/cloudsql/a:b:c", password: "secret" }],
  [`postgres:///trails?host=${SOCKETS}&port=5433`, { host: SOCKETS, port: 5433 }],
  [`postgres://app@${encodeURIComponent(SOCKETS)}/trails`, { host: SOCKETS }],
  [`socket://app@${SOCKETS}?db=trails`, { host: SOCKETS, user: "app" }],
  [`socket:${SOCKETS}?db=trails`, { host: SOCKETS }],
  [`${SOCKETS} trails`, { host: SOCKETS }],
])("DATABASE_URL may be %j", (address, meaning) => {
  const { host, port, user, password, database, ssl } = new pg.Client(read(address));
  expect({ host, port, user, password, database, ssl }).toMatchObject({ ...meaning, database: "trails" });
});

test.each([
  undefined,
  " ",
  "trails",
  "localhost:5432/trails",
  "app:secret@localhost/trails",
  "host=localhost dbname=trails password=secret",
  "jdbc:postgresql://localhost/trails",
  "postgres://app:secret@localhost:port/trails",
])("DATABASE_URL %j is refused in one line, which does not repeat it", (address) => {
  expect(() => read(address)).toThrow(
    new Error("DATABASE_URL: must be PostgreSQL's address, as postgres://USER:PASSWORD@HOST:5432/DATABASE"),
  );
});

test("a certificate that DATABASE_URL names must be there", () => {
  expect(() => read("postgres://app@localhost/trails?sslrootcert=missing.pem")).toThrow(
    "DATABASE_URL: names a file that can't be read: missing.pem",
  );
});
