import { withList } from "@twotrack/backend/middlewares/packedJson";
import { getAdapter } from "axios";
import { expect, test } from "vitest";
import { z } from "zod";
import type { Host } from "../../../dev/standins/phone";
import { cannedServer } from "../../support/cannedServer";
import { someRoute } from "../../support/cloudRoutes";
import { testPhone } from "../../support/phone";

async function signedIn(host?: Partial<Host>) {
  const server = await cannedServer();
  const app = await testPhone(server.url, host);
  await app.account.signIn("driver@example.org", "123456");
  await expect.poll(() => server.heard.map(({ call }) => call)).toContain("GET /api/me");
  await app.cloudRoutes.pull();
  const route = someRoute();
  await app.routes.put(route);
  return {
    ...app,
    server,
    route,
    calls: (start: string) => server.heard.filter(({ call }) => call.startsWith(start)),
    syncState: () => app.cloudRoutes.stateOf(app.routes.state.routes[0]),
  };
}

test("a fresh install is a guest, and calls nobody", async () => {
  const server = await cannedServer();
  const { account, outbox } = await testPhone(server.url);
  await outbox.loaded;
  expect([account.isSignedIn, account.isPremium, server.heard]).toEqual([false, false, []]);
});

test("the token is sent with calls, and stored in the keychain only", async () => {
  const { calls, phone } = await signedIn();
  expect(new Set(calls("GET /api").map(({ authorization }) => authorization))).toEqual(new Set(["Bearer user-token"]));
  const holders = [...phone.disk.entries].filter(([, entry]) => String(entry).includes("user-token"));
  expect(holders.map(([key]) => key)).toEqual(["secrets:account"]);
});

test("after a 5xx an idempotent call is tried three more times, and another is not", async () => {
  const { server, account, calls } = await signedIn();
  server.trouble = 503;
  await expect(account.rename("Sweep")).rejects.toThrow("common.serverTrouble");
  await expect(account.requestCode("driver@example.org")).rejects.toThrow("common.serverTrouble");
  expect([calls("PUT /api/me").length, calls("POST /api/codes").length]).toEqual([4, 1]);
  expect([account.isSignedIn, account.isPremium]).toEqual([true, true]);
});

test.each([503, "silence"] as const)("%s keeps the route, which is sent later", async (trouble) => {
  let impatient = false;
  const http = (request) => getAdapter("http")(impatient ? Object.assign(request, { timeout: 100 }) : request);
  const { server, route, routes, cloudRoutes, calls, syncState } = await signedIn({ http });
  server.trouble = trouble;
  impatient = trouble === "silence";
  await cloudRoutes.enable(route.id);
  await expect.poll(() => calls("PUT /api/routes").length).toBeGreaterThanOrEqual(4);
  expect(syncState()).toBe("waiting");
  expect((await routes.get(route.id)).geometry).toEqual(route.geometry);
  server.trouble = null;
  impatient = false;
  await expect.poll(syncState).toBe("synced");
});

test("a 401 asks for sign-in, loses nothing, and the queue goes on afterwards", async () => {
  const { server, route, account, outbox, cloudRoutes, calls } = await signedIn();
  server.trouble = 401;
  await cloudRoutes.enable(route.id);
  await expect.poll(() => account.sessionEnded).toBe(true);
  expect(outbox.state.items).toMatchObject([{ refused: null }]);
  expect([account.isPremium, calls("PUT /api/routes").length]).toEqual([true, 1]);
  server.trouble = null;
  await account.signIn("driver@example.org", "123456");
  await expect.poll(() => calls("PUT /api/routes").length).toBeGreaterThan(1);
});

test("a campsite's sign-in page is not taken for the server's yes", async () => {
  const { server, account } = await signedIn();
  server.trouble = "portal";
  await expect(account.remove()).rejects.toThrow("common.unreachable");
  expect(account.isSignedIn).toBe(true);
});

test("a reply that is laid out in lines is read whole, and refused when it is cut short", async () => {
  const reply = {
    secret: "a\nb",
    cards: Array.from({ length: 50 }, (_, count) => ({ scores: Array(count).fill({ note: "{" }) })),
  };
  const pieces = withList({ secret: reply.secret }, "cards", reply.cards, ({ scores }) =>
    withList({}, "scores", scores, (score) => [JSON.stringify(score)]),
  );
  let data = [...pieces].join("");
  expect(JSON.parse(data)).toEqual(reply);
  const http = async (config) => ({ data, config, status: 200, statusText: "OK", headers: {} });
  const { api } = await testPhone((await cannedServer()).url, { http });
  expect(await api.call(z.unknown(), { url: "/api/long" })).toEqual(reply);
  data = data.slice(0, -4);
  await expect(api.call(z.unknown(), { url: "/api/long" })).rejects.toThrow("common.unreachable");
});
