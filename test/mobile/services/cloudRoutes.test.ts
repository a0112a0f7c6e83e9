import type { Services } from "@twotrack/mobile/services";
import { AxiosError, getAdapter } from "axios";
import { expect, test } from "vitest";
import type { Host } from "../../../dev/standins/phone";
import { endPremium, signIn } from "../../support/accounts";
import { someRoute } from "../../support/cloudRoutes";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";
import { sqlOn } from "../../support/sql";

const { url, databaseUrl } = await testServer();

async function shown({ routes, cloudRoutes }: Services) {
  return (await routes.list()).map((route) => `${route.name}: ${cloudRoutes.stateOf(route)}`).sort();
}

function sees(app: Services, ...expected: string[]) {
  return expect.poll(() => app.cloudRoutes.pull().then(() => shown(app))).toEqual(expected);
}

async function twoPhones(host?: Partial<Host>) {
  const [a, b] = [await testPhone(url, host), await testPhone(url)];
  const email = await signIn(b, { email: await signIn(a, { premium: true }) });
  const { id } = await a.routes.save(someRoute());
  await a.cloudRoutes.enable(id);
  await sees(b, "Ridge: synced");
  await sees(a, "Ridge: synced");
  return { a, b, id, email };
}

test("a cloud route, its changes and its deletion reach the second phone, and other routes don't", async () => {
  const { a, b, id } = await twoPhones();
  expect(await b.routes.get(id)).toEqual(await a.routes.get(id));
  await a.routes.save(someRoute({ name: "Private" }));
  b.phone.clock.move(-3_600_000);
  await b.routes.change(id, { name: "Pass" });
  await sees(a, "Pass: synced", "Private: local");
  await a.routes.remove(id);
  await sees(b);
  await sees(a, "Private: local");
});

test("a route taken out of the cloud stays on the phone that did so", async () => {
  const { a, b, id } = await twoPhones();
  await a.cloudRoutes.disable(id);
  await sees(b);
  await sees(a, "Ridge: local");
  await a.cloudRoutes.enable(id);
  await sees(b, "Ridge: synced");
});

test("two phones that changed one route both keep their version", async () => {
  const { a, b, id } = await twoPhones();
  b.phone.signal.set(false);
  await b.routes.change(id, { name: "South" });
  await a.routes.change(id, { name: "North" });
  await sees(a, "North: synced");
  const back = await b.relaunch((phone) => phone.signal.set(true));
  for (const app of [a, back]) await sees(app, "North: synced", "South (other version): synced");
});

test("a plan that was begun before the other phone's change does not overwrite it", async () => {
  const { a, b, id } = await twoPhones();
  const route = await b.routes.get(id);
  b.planner.begin(route.waypoints, route);
  b.planner.add({ lat: 42.53, lon: 1.53 });
  await a.routes.change(id, { name: "North" });
  await sees(a, "North: synced");
  await b.cloudRoutes.pull();
  await b.routes.save({ ...route, waypoints: b.planner.state.waypoints });
  await sees(a, "North: synced", "Ridge (other version): synced");
});

test.each(["deletion", "change"])("a change outlives a deletion when the %s arrives last", async (last) => {
  const { a, b, id } = await twoPhones();
  const late = last === "deletion" ? a : b;
  late.phone.signal.set(false);
  await a.routes.remove(id);
  await b.routes.change(id, { name: "Pass" });
  await (late === a ? sees(b, "Pass: synced") : sees(a));
  late.phone.signal.set(true);
  for (const app of [a, b]) await sees(app, "Pass: synced");
});

test("a change after a lost acknowledgement is no conflict", async () => {
  let losing = false;
  let lost = 0;
  const { a, b, id } = await twoPhones({
    async http(request) {
      const reply = await getAdapter("http")(request);
      if (!losing || request.method !== "put") return reply;
      lost += 1;
      throw new AxiosError("Network Error");
    },
  });
  losing = true;
  await a.routes.change(id, { name: "First" });
  await expect.poll(() => lost).toBeGreaterThan(0);
  await a.routes.change(id, { name: "Second" });
  losing = false;
  for (const app of [a, b]) await sees(app, "Second: synced");
});

test("when Premium runs out routes can still be read, and changes wait for it", async () => {
  const { a, id, email } = await twoPhones();
  await endPremium(a);
  await a.routes.change(id, { name: "Pass" });
  await sees(a, "Pass: needsPremium");
  await expect(a.cloudRoutes.enable(id)).rejects.toThrow("premium.cloudRoutes");
  const fresh = await testPhone(url);
  await signIn(fresh, { email });
  await sees(fresh, "Ridge: synced");
  await a.purchases.buy("premium");
  await sees(fresh, "Pass: synced");
});

test("a phone learns from a refusal that Premium has ended, and sends again once it is back", async () => {
  const { a, b, id } = await twoPhones();
  await endPremium(a);
  await b.routes.change(id, { name: "Pass" });
  await sees(b, "Pass: needsPremium");
  await b.purchases.buy("premium");
  await sees(a, "Pass: synced");
});

test("a queued change never goes to the next account on the phone", async () => {
  const { a, b, id, email } = await twoPhones();
  a.phone.signal.set(false);
  await a.routes.change(id, { name: "Pass" });
  await expect.poll(() => a.outbox.state.items).toHaveLength(1);
  await a.account.signOut();
  a.phone.signal.set(true);
  await signIn(a, { premium: true });
  await sees(a, "Pass: otherAccount");
  expect((await a.api.send({ url: "/api/routes" })).data).toEqual({ routes: [] });
  await a.cloudRoutes.enable(id);
  await sees(a, "Pass: otherAccount", "Pass: synced");
  await sees(b, "Ridge: synced");
  await a.account.signOut();
  await signIn(a, { email });
  await sees(b, "Pass: synced");
});

test("what the server or the phone has lost comes back from the other", async () => {
  const { a, id } = await twoPhones();
  const sql = sqlOn(databaseUrl);
  await sql("DELETE FROM cloud_routes WHERE id = $1", id);
  await sees(a, "Ridge: synced");
  expect(await sql("SELECT 1 FROM cloud_routes WHERE id = $1", id)).toHaveLength(1);
  a.phone.signal.set(false);
  await a.routes.change(id, { name: "Pass" });
  await expect.poll(() => a.outbox.state.items).toHaveLength(1);
  await a.device.keyValues.set(`route/${id}`, "{damaged");
  await sees(await a.relaunch((phone) => phone.signal.set(true)), "Ridge: synced");
});

test("deleting the account leaves its routes on the phone", async () => {
  const { a } = await twoPhones();
  await a.account.remove();
  await sees(a, "Ridge: local");
});
