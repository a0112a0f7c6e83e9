import { DAY_MS } from "@twotrack/core/geo/units";
import { isOnTrial, LIMITS, premiumDaysLeft } from "@twotrack/core/premium/limits";
import { expect, test } from "vitest";
import { callerOf, newEmail, newUser, signIn } from "../../support/accounts";
import { found } from "../../support/convoys";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();

test("a guest stays the same across a relaunch, and a refused token is renewed unnoticed", async () => {
  const first = await testPhone(url);
  const [session, same] = await Promise.all([first.account.identity(), first.account.identity()]);
  expect(same).toEqual(session);
  await callerOf(url, session).http.delete("/api/session").expect(204);
  const { account } = await first.relaunch();
  await account.rename("Sweep");
  expect(account.state.user).toMatchObject({ id: session.user.id, isGuest: true, displayName: "Sweep" });
});

test("a guest's convoy goes on through signing in, a 401 and signing out", async () => {
  const { inviteCode } = (await found(await newUser(url))).convoy;
  const app = await testPhone(url);
  await app.convoys.join({ code: inviteCode, nickname: "Sweep", vehicleLabel: "Enduro" });
  async function sosArrives() {
    const id = await app.sos.raise(app.convoys.state.ride);
    await expect.poll(() => app.sos.state.alerts.find((alert) => alert.id === id)).toMatchObject({ delivered: true });
  }
  const email = newEmail();
  const known = await newUser(url, email);
  await signIn(app, { email });
  expect((await known.http.get("/api/convoys")).body).toHaveLength(1);
  await sosArrives();
  await app.api.send({ method: "delete", url: "/api/session" });
  await expect(app.account.rename("Sweep")).rejects.toThrow("account.sessionEnded");
  await sosArrives();
  await app.account.signOut();
  await sosArrives();
});

test("signing out works offline, and the token is revoked when the signal returns", async () => {
  const first = await testPhone(url);
  await signIn(first);
  const { http } = callerOf(url, await first.account.identity());
  first.phone.signal.set(false);
  await first.account.signOut();
  const { account, phone } = await first.relaunch();
  expect(account.state.user).toBeNull();
  await http.get("/api/me").expect(200);
  phone.signal.set(true);
  await expect.poll(async () => (await http.get("/api/me")).status).toBe(401);
});

test("the trial lifts every limit, holds offline, and ends after 14 days", async () => {
  const first = await testPhone(url);
  await signIn(first);
  await first.purchases.buy("trial");
  await expect(first.purchases.buy("trial")).rejects.toThrow("premium.trialUsed");
  first.phone.signal.set(false);
  const { account, phone } = await first.relaunch();
  expect([isOnTrial(account.state.user), premiumDaysLeft(account.state.user, phone.clock.now())]).toEqual([true, 14]);
  for (const limit of LIMITS) expect(() => account.enforceLimit(limit, 99)).not.toThrow();
  phone.clock.move(14 * DAY_MS);
  await expect.poll(() => account.state.isPremium).toBe(false);
  for (const limit of LIMITS) expect(() => account.enforceLimit(limit, 1)).toThrow(`premium.${limit}`);
});

test("a purchase whose receipt never reached the server counts after the next start", async () => {
  const first = await testPhone(url);
  await signIn(first);
  const { purchase } = first.device.billing;
  first.device.billing.purchase = (product) => purchase(product).finally(() => first.phone.signal.set(false));
  await expect(first.purchases.buy("premium")).rejects.toThrow("premium.pending");
  const { account } = await first.relaunch((phone) => phone.signal.set(true));
  await expect.poll(() => account.isPremium).toBe(true);
});

test("a purchase is not restored to another account", async () => {
  const app = await testPhone(url);
  await signIn(app, { premium: true });
  await app.account.signOut();
  await signIn(app);
  await expect(app.purchases.restore()).rejects.toThrow("premium.receiptTaken");
  expect([app.account.isPremium, app.faults.state.latest]).toEqual([false, null]);
});

test("a build without billing says that purchases are not available", async () => {
  const app = await testPhone(url, {}, ({ device }) => delete device.billing);
  await signIn(app);
  await expect(app.purchases.buy("trial")).rejects.toThrow("premium.unavailable");
});
