import { CLEAN_UPS } from "@twotrack/backend/jobs/cleanUps";
import pg from "pg";
import { afterAll, expect, test } from "vitest";
import { newGuest, newUser } from "../support/accounts";
import { found, joinAs } from "../support/convoys";
import { entered, published } from "../support/events";
import { testPhone } from "../support/phone";
import { testServer } from "../support/server";

const { url, databaseUrl } = await testServer();
const pool = new pg.Pool({ connectionString: databaseUrl });
afterAll(() => pool.end());

const owner = await newUser(url);
const { convoy } = await found(owner);

function letDaysPass(days: number) {
  return pool.query(`UPDATE users SET created_at = created_at - interval '${days} days';
    UPDATE sessions SET used_at = used_at - interval '${days} days'`);
}

async function survivorsOf(...callers) {
  for (const cleanUp of CLEAN_UPS) await cleanUp(pool);
  const { rows } = await pool.query("SELECT id FROM users");
  return callers.map(({ user }) => rows.some(({ id }) => id === user.id));
}

test("a guest is erased after 90 days away, unless they have anything on the server", async () => {
  const [idle, ...others] = await Promise.all([1, 2, 3, 4, 5].map(() => newGuest(url)));
  const [returning, named, member, competitor] = others;
  await named.http.put("/api/me").send({ displayName: "Sweep" }).expect(200);
  await joinAs(member, convoy.inviteCode);
  await entered(competitor, await published(owner));
  await letDaysPass(89);
  await returning.http.get("/api/convoys").expect(200);
  expect(await survivorsOf(idle)).toEqual([true]);
  await letDaysPass(2);
  expect(await survivorsOf(idle, owner, ...others)).toEqual([false, true, true, true, true, true]);
});

test("a guest whose first order is under way during the clean-up keeps it", async () => {
  const guest = await newGuest(url);
  await letDaysPass(91);
  const request = await pool.connect();
  await request.query(
    `BEGIN; INSERT INTO videos (id, owner_id, secret) VALUES (gen_random_uuid(), '${guest.user.id}', 'a')`,
  );
  const during = await survivorsOf(guest);
  await request.query("COMMIT").finally(() => request.release());
  expect([...during, ...(await survivorsOf(guest))]).toEqual([true, true]);
});

test("the phone of an erased guest joins a convoy as if nothing had happened", async () => {
  const app = await testPhone(url);
  const session = await app.account.identity();
  await letDaysPass(91);
  expect(await survivorsOf(session)).toEqual([false]);
  const back = await app.relaunch();
  await back.convoys.join({ code: convoy.inviteCode, nickname: "Back", vehicleLabel: "" });
  await expect
    .poll(() => back.convoys.state.ride?.roster.state.members.map(({ nickname }) => nickname))
    .toContain("Back");
  expect(back.faults.state.latest).toBeNull();
});
