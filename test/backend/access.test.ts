import supertest from "supertest";
import { expect, test } from "vitest";
import { servedRoutes } from "../../dev/server/servedRoutes";
import type { AccessRow } from "../support/access";
import { newGuest, newPremiumUser, newUser } from "../support/accounts";
import { testServer } from "../support/server";

const rows = Object.values(import.meta.glob<AccessRow[]>("./access/*.ts", { eager: true, import: "rows" })).flat();

const { url } = await testServer();

test("the table has a row for every route under /api, and no other", () => {
  const served = servedRoutes().filter((route) => route.includes(" /api/"));
  expect([...new Set(rows.map(({ route }) => route))].sort()).toEqual(served.sort());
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
