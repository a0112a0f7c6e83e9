import { mapFilePath } from "@twotrack/core/cells/sheets";
import request from "supertest";
import { expect, test } from "vitest";
import { testServer } from "../support/server";

const api = request((await testServer()).url);

test("map files are served by range, for any cache to keep", async () => {
  const { tiles } = (await api.get("/maps/catalogue/0-0-0.json")).body.sheets["0/0/0"];
  const { status, body, headers } = await api.get(`/maps/${mapFilePath(tiles)}`).set("Range", "bytes=0-6");
  expect([status, body.toString(), headers["content-range"]]).toEqual([206, "PMTiles", `bytes 0-6/${tiles.bytes}`]);
  expect(headers["cache-control"]).toContain("immutable");
});

test("what is not there is a code, not a page", async () => {
  expect(await api.get("/maps/catalogue/6-1-1.json")).toMatchObject({ status: 404, body: { code: "common.notFound" } });
});
