import { appLinkRoutes } from "@twotrack/backend/routes/appLinks";
import express from "express";
import request from "supertest";
import { expect, test } from "vitest";

test("both association files name the operator's builds and the invite paths", async () => {
  const api = request(express().use(appLinkRoutes({ appleTeamId: "TEAM123456", androidCertificates: ["AB:CD"] })));
  expect(
    (await api.get("/.well-known/apple-app-site-association").expect("Content-Type", /json/)).body.applinks.details,
  ).toEqual([{ appIDs: ["TEAM123456.app.twotrack"], components: [{ "/": "/join/*" }, { "/": "/event/*" }] }]);
  expect((await api.get("/.well-known/assetlinks.json")).body).toMatchObject([
    { target: { package_name: "app.twotrack", sha256_cert_fingerprints: ["AB:CD"] } },
  ]);
});
