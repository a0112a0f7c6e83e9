import { once } from "node:events";
import express from "express";
import supertest from "supertest";
import { onTestFinished } from "vitest";

/** Serves documents by path until the test ends, and gives the address. */
export async function serveDocuments(documents: Record<string, string | Buffer>) {
  const server = express()
    .use(({ path }, response) => void response.status(documents[path] ? 200 : 404).send(documents[path]))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export async function alertReport(serverUrl: string, language = "en") {
  const query = { bbox: "70,35,30,-15", language };
  return (await supertest(serverUrl).get("/api/weather/alerts").query(query).expect(200)).body;
}
