import { randomUUID } from "node:crypto";
import { CLOUD_LIMITS } from "@twotrack/core/contract/cloudRoute";
import { DAY_MS } from "@twotrack/core/geo/units";
import { expect, test } from "vitest";
import { receiptFor } from "../../dev/standins/billing";
import { type Caller, newEmail, newPremiumUser, newUser } from "../support/accounts";
import { someRoute, upload } from "../support/cloudRoutes";
import { testServer } from "../support/server";
import { sqlOn } from "../support/sql";

const { url, databaseUrl } = await testServer();
const sql = sqlOn(databaseUrl);

async function redeem({ http }: Caller, receipt = receiptFor("trial", randomUUID())) {
  return (await http.put("/api/me/receipt").send({ receipt })).body;
}

test("Premium comes only from a receipt that the verifier accepts", async () => {
  const caller = await newUser(url);
  expect((await redeem(caller, "paid, honestly")).code).toBe("premium.receiptRefused");
  expect((await caller.http.put("/api/me").send({ premiumUntil: 9e12 })).body.premiumUntil).toBeNull();
});

test("one receipt serves one account, also when two show it at once", async () => {
  const receipt = receiptFor("premium", randomUUID());
  const replies = await Promise.all([await newUser(url), await newUser(url)].map((caller) => redeem(caller, receipt)));
  expect(replies.map(({ code }) => code).sort()).toEqual(["premium.receiptTaken", undefined]);
});

test("the trial lasts 14 days and works once, also for two requests at once", async () => {
  const caller = await newUser(url);
  const replies = await Promise.all([redeem(caller), redeem(caller)]);
  expect(replies.map((reply) => reply.code ?? reply.premiumUntil - reply.trialStartedAt).sort()).toEqual([
    14 * DAY_MS,
    "premium.trialUsed",
  ]);
});

test("a renewal prolongs Premium, and an older receipt takes nothing away", async () => {
  const caller = await newUser(url);
  const [trial, id] = [receiptFor("trial", randomUUID()), randomUUID()];
  await redeem(caller, trial);
  const { premiumUntil } = await redeem(caller, receiptFor("premium", id));
  await redeem(caller, receiptFor("premium", id, premiumUntil));
  expect((await redeem(caller, trial)).premiumUntil).toBe(premiumUntil + 365 * DAY_MS);
});

test("deleting an account erases its data, and gives back neither the trial nor the free event", async () => {
  const email = newEmail();
  const caller = await newUser(url, email);
  await redeem(caller);
  await upload(caller, someRoute()).expect(200);
  await sql("UPDATE users SET events_created = 1 WHERE email = $1", email);
  await caller.http.delete("/api/me").expect(204);
  await caller.http.get("/api/me").expect(401);
  expect(await sql("SELECT id FROM cloud_routes WHERE owner_id = $1", caller.user.id)).toEqual([]);
  expect(JSON.stringify(await sql("SELECT * FROM spent_offers"))).not.toContain(email);
  const again = await newUser(url, email);
  expect(again.user).toMatchObject({ premiumUntil: null, eventsCreated: 1 });
  expect((await redeem(again)).code).toBe("premium.trialUsed");
});

test("another Premium user can neither change nor delete a cloud route", async () => {
  const [owner, other, route] = [await newPremiumUser(url), await newPremiumUser(url), someRoute()];
  await upload(owner, route).expect(200);
  await upload(other, { ...route, name: "Mine", ownerId: owner.user.id }, [route.updatedAt]).expect(200);
  await other.http
    .delete(`/api/routes/${route.id}`)
    .send({ replaces: [route.updatedAt] })
    .expect(204);
  expect((await owner.http.get(`/api/routes/${route.id}`)).body).toEqual({
    ...route,
    ownerId: owner.user.id,
    cloud: true,
  });
});

test("the cloud takes a route of the most points, and no longer one", async () => {
  const owner = await newPremiumUser(url);
  const point = { lat: -42.123456789012344, lon: -101.12345678901234, ele: 2345.1234567890124 };
  const statusFor = async (points: number) =>
    (await upload(owner, { ...someRoute(), geometry: Array(points).fill(point) })).status;
  expect([await statusFor(CLOUD_LIMITS.points), await statusFor(CLOUD_LIMITS.points + 1)]).toEqual([200, 413]);
});

test("a full cloud refuses another route, and still takes changes", async () => {
  const [owner, route] = [await newPremiumUser(url), someRoute()];
  await sql(
    "INSERT INTO cloud_routes SELECT $1, gen_random_uuid(), 1, '{}' FROM generate_series(2, $2)",
    owner.user.id,
    CLOUD_LIMITS.routes,
  );
  await upload(owner, route).expect(200);
  expect((await upload(owner, someRoute())).body.code).toBe("cloud.full");
  await upload(owner, { ...route, updatedAt: 2000 }, [route.updatedAt]).expect(200);
});
