import supertest from "supertest";
import { expect, test } from "vitest";
import { newGuest, newPremiumUser, newUser } from "../../support/accounts";
import { askToJoin, found, joinAs, newConvoyBody } from "../../support/convoys";
import { testServer } from "../../support/server";

const { url } = await testServer();

function atOnce<Result>(count: number, act: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, act));
}

test("the 151st is refused, even when many join at once", async () => {
  const { inviteCode } = (await found(await newUser(url))).convoy;
  for (let group = 0; group < 6; group++) await atOnce(20, async () => joinAs(await newGuest(url), inviteCode));
  const guests = await atOnce(40, () => newGuest(url));
  const replies = await Promise.all(guests.map((guest) => askToJoin(guest, inviteCode)));
  expect(replies.filter(({ ok }) => ok)).toHaveLength(29);
  expect(replies.filter(({ body }) => body.code === "convoy.full")).toHaveLength(11);
  const seated = replies.findIndex(({ ok }) => ok);
  expect((await joinAs(guests[seated], inviteCode)).key).toBe(replies[seated].body.key);
}, 90_000);

test("a free user leads one active convoy, and a Premium user any number", async () => {
  const [free, premium] = [await newUser(url), await newPremiumUser(url)];
  const replies = await atOnce(3, () => free.http.post("/api/convoys").send(newConvoyBody()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 402, 402]);
  await free.http.delete(`/api/convoys/${replies.find(({ ok }) => ok).body.convoy.id}`).expect(204);
  await found(free);
  await atOnce(3, () => found(premium));
  expect((await premium.http.get("/api/convoys")).body).toHaveLength(3);
});

test("wrong codes are rate-limited, and right ones are not", async () => {
  const { inviteCode } = (await found(await newUser(url))).convoy;
  const guest = await newGuest(url);
  for (let i = 0; i < 12; i++) await joinAs(guest, ` ${inviteCode.toLowerCase().split("").join(" ")}`);
  const statuses = [];
  for (let i = 0; i < 11; i++) statuses.push((await askToJoin(guest, "AAAAAAAA")).status);
  expect([statuses[0], statuses[10]]).toEqual([404, 429]);
});

test("the invite page shows the name as text, until the invite is renewed", async () => {
  const leader = await newUser(url);
  const { id, inviteCode } = (await found(leader, "<b>Mud & dust</b>")).convoy;
  const { text } = await supertest(url).get(`/join/${inviteCode}`).expect(200);
  expect(text).toContain("<h1>&lt;b&gt;Mud &amp; dust&lt;/b&gt;</h1>");
  expect(text).toContain(`<a href="twotrack://join/${inviteCode}">Open in Twotrack</a>`);
  await leader.http.post(`/api/convoys/${id}/invite`).expect(204);
  await supertest(url)
    .get(`/join/${inviteCode}`)
    .set("Accept-Language", "de")
    .expect(404, /gilt nicht mehr/);
});

test("the lead goes only to a member who may lead, and a removed member stays out", async () => {
  const [leader, guest, busy, heir] = [await newUser(url), await newGuest(url), await newUser(url), await newUser(url)];
  const { id, inviteCode } = (await found(leader)).convoy;
  await found(busy);
  const replies = [];
  for (const member of [guest, busy, heir])
    replies.push(await leader.http.post(`/api/convoys/${id}/leader`).send(await joinAs(member, inviteCode)));
  expect(replies.map(({ body, status }) => body.code ?? status)).toEqual([
    "convoy.heirIsGuest",
    "convoy.heirLeadsAnother",
    204,
  ]);

  const removal = `/api/convoys/${id}/members/${(await joinAs(guest, inviteCode)).memberId}`;
  await leader.http.delete(removal).expect(403);
  await heir.http.delete(removal).expect(204);
  expect((await askToJoin(guest, inviteCode)).body.code).toBe("convoy.removed");
});

test("bad input is refused as such", async () => {
  const { http } = await newUser(url);
  for (const change of [{ name: " " }, { name: "a\0b" }, { nickname: "x".repeat(31) }, { id: "1" }])
    expect((await http.post("/api/convoys").send({ ...newConvoyBody(), ...change })).status).toBe(400);
  await http.delete("/api/convoys/1").expect(404);
});
