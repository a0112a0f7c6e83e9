import { once } from "node:events";
import { cloudEntrySchema, cloudListSchema } from "@twotrack/core/contract/cloudRoute";
import { type Problem, problemSchema } from "@twotrack/core/contract/error";
import { routeSchema } from "@twotrack/core/contract/route";
import { sessionSchema, userSchema } from "@twotrack/core/contract/user";
import express from "express";
import { onTestFinished } from "vitest";
import { someRoute } from "./cloudRoutes";

const guest = {
  id: "guest",
  isGuest: true,
  displayName: "",
  premiumUntil: null,
  trialStartedAt: null,
  eventsCreated: 0,
  language: "en",
};
const user = { ...guest, id: "user", isGuest: false, premiumUntil: Date.UTC(2100, 0) };
const route = someRoute({ ownerId: user.id, cloud: true });

/** Each passes the schema that the app reads it with. Null stands for a 204. */
const REPLIES = {
  "post /api/guests": sessionSchema.parse({ token: "guest-token", user: guest }),
  "post /api/codes": null,
  "post /api/session": sessionSchema.parse({ token: "user-token", user }),
  "delete /api/session": null,
  "get /api/me": userSchema.parse(user),
  "put /api/me": userSchema.parse(user),
  "delete /api/me": null,
  "put /api/me/receipt": userSchema.parse(user),
  "get /api/routes": cloudListSchema.parse({ routes: [] }),
  "get /api/routes/:id": routeSchema.parse(route),
  "put /api/routes/:id": cloudEntrySchema.parse({ ...route, deleted: false }),
  "delete /api/routes/:id": null,
};

const PROBLEMS: Record<number, Problem> = {
  401: problemSchema.parse({ code: "account.sessionEnded", params: {} }),
  503: problemSchema.parse({ code: "common.serverTrouble", params: {} }),
};

/** The API's routes with canned JSON, until the test ends. `trouble` is what it does in place of answering. */
export async function cannedServer() {
  const canned = {
    url: "",
    trouble: null as 401 | 503 | "silence" | "portal" | null,
    heard: [] as { call: string; authorization?: string }[],
  };
  const app = express().use(({ method, path, headers: { authorization } }, response, next) => {
    const { trouble, heard } = canned;
    heard.push({ call: `${method} ${path}`, authorization });
    if (!trouble) next();
    else if (trouble === "portal") response.send("<h1>Welcome to the campsite</h1>");
    else if (trouble !== "silence") response.status(trouble).json(PROBLEMS[trouble]);
  });
  for (const [call, reply] of Object.entries(REPLIES)) {
    const [method, path] = call.split(" ");
    app[method](path, (_request, response) => (reply ? response.json(reply) : response.sendStatus(204)));
  }
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(canned, { url: `http://127.0.0.1:${server.address().port}` });
}
