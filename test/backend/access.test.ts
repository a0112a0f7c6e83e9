import { Router } from "express";
import supertest from "supertest";
import { expect, test, vi } from "vitest";
import type { AccessRow } from "../support/access";
import { newGuest, newPremiumUser, newUser } from "../support/accounts";
import { testServer } from "../support/server";

const rows = Object.values(import.meta.glob<AccessRow[]>("./access/*.ts", { eager: true, import: "rows" })).flat();

// Express keeps no record of the path at which a router is mounted, so the mounting is watched.
const use = vi.spyOn(Router.prototype, "use");
const { url } = await testServer();
const mounts = use.mock.calls.map((given, index) => ({
  parent: use.mock.contexts[index] as Router,
  path: typeof given[0] === "string" ? given[0].replace(/\/$/, "") : "",
  children: given.flat() as Router[],
}));
use.mockRestore();

function pathOf(router: Router): string {
  const mount = mounts.find(({ children }) => children.includes(router));
  return mount ? pathOf(mount.parent) + mount.path : "";
}

function servedRoutes() {
  const routers = mounts.flatMap(({ parent, children }) => [parent, ...children]).filter(({ stack }) => stack);
  const routes = routers.flatMap((router) =>
    router.stack.flatMap(({ route }) =>
      (route?.stack ?? []).map(({ method }) =>
        `${method.toUpperCase()} ${pathOf(router)}${route.path}`.replace(/\/$/, ""),
      ),
    ),
  );
  return [...new Set(routes)].filter((route) => route.includes(" /api/"));
}

test("the table has a row for every route under /api, and no other", () => {
  expect([...new Set(rows.map(({ route }) => route))].sort()).toEqual(servedRoutes().sort());
});

test.each(rows)("$route gives nobody $nobody, a guest $guest and another user $stranger", async (row) => {
  const [method, pattern] = row.route.split(" ");
  async function statusFor(http: supertest.Agent) {
    const { params = {}, query = {}, body } = (await row.arrange?.({ owner: await newPremiumUser(url), url })) ?? {};
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    return (await http[method.toLowerCase()](path).query(query).send(body)).status;
  }
  expect({
    nobody: await statusFor(supertest.agent(url)),
    guest: await statusFor((await newGuest(url)).http),
    stranger: await statusFor((await newUser(url)).http),
  }).toEqual({ nobody: row.nobody, guest: row.guest, stranger: row.stranger });
});
