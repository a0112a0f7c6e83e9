import { travel } from "@twotrack/core/geo/point";
import { newGuest, newUser } from "../support/accounts";
import { A_ROUTE, askToJoin, found, joinAs } from "../support/convoys";
import { signIn } from "./support/accounts";
import { answer, fill, hold, LONG_NAME, LONG_NICKNAME, permit } from "./support/hands";
import { expect } from "./support/test";
import { starting, tour } from "./support/tour";

tour("leading a convoy", async ({ app, server, words: { convoy, common, phone }, look }) => {
  const { page } = app;
  const current = () => page.evaluate(() => window.simulator.services.convoys.state.ride.roster.state.convoy);
  await signIn(app);
  await app.tab(convoy.title);
  await look("convoy-lobby");
  await app.tap(starting(`${convoy.create} `));
  await app.tap(convoy.createAction);
  await expect(app.text(convoy.nicknameNeeded)).toBeVisible();
  await look("convoy-new");
  await fill(app, convoy.name, LONG_NAME);
  await fill(app, convoy.nickname, "Spitze");
  await app.tap(convoy.createAction);
  await expect(app.button(phone.shareLink)).toBeVisible();
  await look("convoy-invite");

  const first = await current();
  const [guest, heir] = [await newGuest(server.url), await newUser(server.url)];
  await app.tap(convoy.invite.renew);
  await answer(app, convoy.invite.renew);
  await expect.poll(async () => (await current()).inviteCode).not.toBe(first.inviteCode);
  const { id, inviteCode, leaderId } = await current();
  expect((await askToJoin(guest, first.inviteCode)).body.code).toBe("convoy.wrongCode");
  await joinAs(guest, inviteCode, LONG_NICKNAME);
  await joinAs(heir, inviteCode, "Zweiter");
  await app.tap(phone.shareLink);
  await app.tap(phone.copyLink);
  await expect.poll(async () => (await app.heard()).filter((line) => line.includes(inviteCode))).toHaveLength(2);
  await app.tap(common.back);

  await page.evaluate((route) => window.simulator.services.routes.save(route), {
    ...A_ROUTE,
    source: "planned",
    geometry: server.samples.route.waypoints,
  });
  await app.tap(convoy.options.title);
  await app.tap(starting(convoy.route.attach));
  await look("convoy-attach");
  await app.tap(starting(A_ROUTE.name));
  await expect(app.button(convoy.route.download)).toBeVisible();
  await look("convoy-options");
  await fill(app, convoy.options.emergency, "+49 (0) 30 23125-000");
  await app.tap(common.save);
  await expect
    .poll(async () => (await heir.http.get("/api/convoys")).body[0].convoy)
    .toMatchObject({ emergencyNumber: "+493023125000", route: { name: A_ROUTE.name } });

  await app.tap(starting(convoy.members.title));
  await look("convoy-members");
  await app.tap(starting(LONG_NICKNAME));
  await look("convoy-member");
  await app.tap(convoy.members.remove);
  await answer(app, convoy.members.remove);
  await expect(app.button(starting(LONG_NICKNAME))).toHaveCount(0);
  await app.tap(/^Zweiter/);
  await app.tap(convoy.members.handOver);
  await answer(app, convoy.members.handOver);
  await app.tap(common.back);
  await expect(app.button(convoy.options.leave)).toBeVisible();

  await heir.http.post(`/api/convoys/${id}/leader`).send({ memberId: leaderId }).expect(204);
  await app.tap(convoy.options.stepOut);
  await answer(app, convoy.options.stepOut);
  await app.tap(starting(LONG_NAME));
  await app.tap(convoy.go);
  await look("convoy-leading");
  await app.tap(convoy.options.title);
  await app.tap(convoy.options.end);
  await answer(app, convoy.options.end);
  expect((await heir.http.get("/api/convoys")).body).toEqual([]);
});

tour("riding in a convoy", async ({ app, server, words: { convoy, common }, look }) => {
  const { page } = app;
  const { start, route } = server.samples;
  const leader = await newUser(server.url);
  const { id, inviteCode } = (await found(leader, LONG_NAME)).convoy;
  await leader.http
    .put(`/api/convoys/${id}/route`)
    .send({ ...A_ROUTE, name: LONG_NAME, geometry: route.waypoints })
    .expect(204);

  await app.tab(convoy.title);
  await app.tap(starting(convoy.scan));
  await look("convoy-scan");
  await permit(app, "refused", "camera");
  await look("convoy-no-camera");
  await app.tap(convoy.type);
  await app.signal(false);
  await fill(app, convoy.code, inviteCode.toLowerCase());
  await fill(app, convoy.nickname, LONG_NICKNAME);
  await look("convoy-join");
  await app.tap(convoy.joinAction);
  await expect(app.text(convoy.queued)).toBeVisible();
  await look("convoy-queued");
  await app.signal(true);
  await expect(app.button(convoy.sos.button)).toBeVisible();
  await page.evaluate(
    ([line, code]) => window.simulator.fleet.addMember(line, code),
    [[travel(start, 70, 400), travel(start, 70, 900)], inviteCode],
  );
  await expect(app.map.getByAltText("Ibex")).toBeAttached();
  await look("convoy-map");

  const companion = (act: "talk" | "callForHelp") =>
    page.evaluate((act) => window.simulator.fleet[act](window.simulator.fleet.companions.current()[0]), act);
  await companion("talk");
  await app.tap(convoy.options.title);
  await app.tap(convoy.voice.title);
  await app.tap(/^Ibex/);
  await look("convoy-voice");
  await app.tap(common.back);
  await app.tap(common.back);
  await companion("callForHelp");
  await expect(app.text(/^400\sm /)).toBeVisible();
  await expect(app.button(convoy.routeTo)).toBeInViewport();
  await look("convoy-sos-incoming");
  await app.tap(convoy.sos.putAside);
  await app.tap(convoy.members.title);
  const rowTop = async (words: string) => (await app.text(starting(words)).boundingBox()).y;
  await expect
    .poll(async () => (await rowTop(convoy.members.leader)) - (await rowTop(convoy.members.calling)))
    .toBeGreaterThan(0);
  await app.tap(common.back);

  await app.signal(false);
  await hold(app, convoy.sos.button, () => expect(app.text(convoy.sos.confirm)).toBeVisible());
  await look("convoy-sos-confirm");
  await app.tap(convoy.sos.send);
  await expect(app.button(convoy.sos.sms)).toBeInViewport();
  await look("convoy-sos-own");
  await app.tap(convoy.sos.putAside);
  await permit(app, "refused", "foreground", "background", "microphone", "notifications");
  await app.tap(convoy.unlocated);
  expect(await app.heard()).toContain("opened: Settings");
  await look("convoy-refused");
  await expect.soft(app.button(convoy.sos.button)).toBeInViewport({ ratio: 1 });
  await app.tap(convoy.options.title);
  await expect(app.text(convoy.backgroundRefused)).toBeVisible();
  await look("convoy-options-member");
});
