import { travel } from "@twotrack/core/geo/point";
import { mailedCode } from "../../dev/standins/logins";
import { newEmail } from "../support/accounts";
import { someRoute } from "../support/cloudRoutes";
import { answer, choose, fill, LONG_NAME, permit } from "./support/hands";
import { expect } from "./support/test";
import { starting, tour } from "./support/tour";

tour(
  "the tools",
  async ({ app, server, words, look }) => {
    const { common, vehicles, obd, reminders, weather, peaks, survey } = words;
    const { page } = app;
    const radio = (state: string) => page.evaluate((state) => window.simulator.phone.bluetooth.radio.set(state), state);
    await app.tab(words.more.title);
    await app.tap(starting(vehicles.title));
    await app.tap(vehicles.add);
    await answer(app, vehicles.kinds.truck);
    await fill(app, common.name, "Expeditionsmobil mit Wohnkoffer und Seilwinde");
    await look("vehicle");
    await radio("refused");
    await choose(app, obd.title);
    await look("gauges-refused");
    await radio("on");
    await app.tap(obd.scan);
    await look("gauges-scan");
    await app.tap(/^OBDII/);
    await expect(app.text(obd.noFaults)).toBeVisible();
    await look("gauges");
    await app.tap(obd.readAgain);
    await choose(app, /^105/);
    await look("gauges-options");
    await app.tap(obd.unpair);
    await permit(app, "refused", "notifications");
    await choose(app, reminders.title);
    await app.tap(reminders.add);
    await choose(app, reminders.types.inspection);
    await fill(app, starting(reminders.dueMileage), "120000");
    await app.tap(reminders.yearLater);
    await look("reminder");
    await answer(app, common.save);
    await expect(app.text(reminders.refused)).toBeVisible();
    await app.button(starting(common.edit)).scrollIntoViewIfNeeded();
    await look("reminders");
    await app.tap(common.back);
    await look("vehicles");
    await app.tap(common.back);

    await fetch(`${server.url}/dev/weather/alerts/storm`, { method: "PUT" });
    await app.tap(starting(weather.title));
    await app.tap(weather.pause);
    await look("weather");
    await app.tap(starting(weather.alerts_one));
    await look("weather-alerts");
    await app.tap(common.back);
    await app.tap(common.back);

    await app.tap(starting(peaks.title));
    await expect(app.text(peaks.turn.right.replace("{{name}}", "").trim())).toBeVisible();
    await app.tap(peaks.lens);
    await look("peaks");
    await permit(app, "refused", "camera");
    await look("peaks-refused");
    await app.tap(common.back);

    await app.tap(starting(survey.title));
    await app.tap(survey.new);
    await look("survey-new");
    await permit(app, "refused", "foreground");
    await app.tap(survey.walk);
    await answer(app, common.openSettings);
    expect(await app.heard()).toContain("opened: Settings");
    await permit(app, "granted", "foreground");
    const corners = [0, 120, 240].map((heading) => travel(server.samples.start, heading, 900));
    for (const corner of corners)
      await page.evaluate((corner) => window.simulator.services.surveyor.add(corner), corner);
    await app.tap(common.save);
    await app.answerName(LONG_NAME, common.save);
    await look("survey");
    await app.tap(survey.export);
    await expect.poll(() => app.heard()).toContainEqual(expect.stringMatching(/^shared: .*\.gpx$/));
    await app.tap(common.back);
    await look("surveys");
    await app.tap(common.back);

    await app.signal(false);
    await page.evaluate(() => window.simulator.phone.clock.move(30 * 3_600_000));
    await app.tap(starting(weather.title));
    await expect(app.text(weather.unknown)).toBeVisible();
    await look("weather-offline");
  },
  ["largeWide"],
);

tour("the account and settings", async ({ app, server, words, largeText, look }) => {
  const { common, more, account, premium, settings, route, cloud } = words;
  const startTrial = premium.buy.trial.replace("{{days}}", "14");
  await app.tab(more.title);
  await look("more");
  await app.tap(starting(account.title));
  await expect(app.text(premium.freeHint)).toBeVisible();
  await look("account-guest");
  await app.tap(account.signIn);
  await look("sign-in");
  await answer(app, common.close);
  await app.tap(premium.see);
  await look("premium");
  if (!largeText) await expect.soft(app.button(startTrial)).toBeInViewport({ ratio: 1 });
  await app.tap(startTrial);
  const email = newEmail();
  await fill(app, account.email, email);
  await app.tap(account.sendCode);
  await expect(app.button(account.resend)).toBeVisible();
  await look("sign-in-code");
  await fill(app, account.code, await mailedCode(server.url, email));
  await app.tap(starting(account.name));
  await app.answerName(LONG_NAME, common.save);
  await look("account");
  await app.tap(common.back);
  const geometry = server.samples.route.waypoints;
  await app.page.evaluate(
    async (draft) => {
      const { routes, cloudRoutes } = window.simulator.services;
      await cloudRoutes.enable((await routes.save(draft)).id);
    },
    { ...someRoute(), waypoints: geometry, geometry },
  );
  await app.tab(route.title);
  await expect(app.text(cloud.states.synced)).toBeVisible();
  await look("cloud-routes");
  await app.tab(more.title);
  await app.tap(starting(account.title));
  await app.tap(starting(account.remove));
  await look("account-delete");
  await answer(app, common.cancel);
  await app.tap(starting(account.signOut));
  await answer(app, account.signOut);
  await expect(app.button(account.signIn)).toBeVisible();
  await app.tap(common.back);

  await app.tap(starting(settings.title));
  await look("settings");
  const refusals = () =>
    app.page.evaluate(() => window.simulator.services.outbox.state.items.map((item) => item.refused?.code));
  await app.page.evaluate(() => {
    const { outbox, api } = window.simulator.services;
    outbox.register("stray", { priority: 9, send: () => api.send({ url: "/api/nowhere" }) });
    return outbox.add("stray", {});
  });
  await expect.poll(refusals).toEqual(["common.notFound"]);
  await app.signal(false);
  await app.tap(starting(settings.storage.title));
  await look("storage");
  await app.tap(common.delete);
  await answer(app, common.delete);
  expect(await refusals()).toEqual([]);
  await app.tap(common.back);
  await app.tap(starting(settings.about.title));
  await look("about");
});
