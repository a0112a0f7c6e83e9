import { travel } from "@twotrack/core/geo/point";
import { exportedGpx } from "../../dev/standins/exchange";
import { newEmail, newGuest, newUser } from "../support/accounts";
import {
  categoriesNamed,
  checkpointAt,
  entered,
  passed,
  planWith,
  published,
  stageOf,
  zoneFrom,
} from "../support/events";
import { signIn } from "./support/accounts";
import { answer, choose, fill, LONG_NAME, LONG_NICKNAME, permit } from "./support/hands";
import { expect } from "./support/test";
import { starting, tour } from "./support/tour";

tour("laying out an event", async ({ app, server, words: { events, common, gpx }, look }) => {
  const { page } = app;
  const { editor } = events;
  const { start } = server.samples;
  const line = [0, 600, 1200].map((metres) => travel(start, 80, metres));
  const waypoints = line.map((place, index) => ({ ...place, name: ["Start", LONG_NAME, "Ziel"][index] }));
  const file = exportedGpx({ name: "Kurs", waypoints, tracks: [{ name: "Kurs", segments: [line] }] });
  async function pickFile(button: string | RegExp) {
    const chooser = page.waitForEvent("filechooser");
    await app.tap(button);
    await (await chooser).setFiles({ name: "kurs.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(file) });
  }

  await signIn(app);
  await app.tab(events.title);
  await look("events-none");
  await app.tap(starting(events.create));
  await fill(app, common.name, LONG_NAME);
  await choose(app, events.modes.competition);
  await look("events-details");
  await answer(app, common.save);
  await look("editor-empty");
  await app.tap(editor.publish);
  await expect(app.text(events.errors.noCheckpoints)).toBeVisible();
  await look("editor-flawed");
  await answer(app, common.close);
  await app.tap(editor.add);
  await pickFile(editor.checkpoints.import);
  await expect(app.map.getByAltText("Ziel")).toBeAttached();
  await look("editor-checkpoints");
  await app.tap(editor.list);
  await app.tap(starting(LONG_NAME));
  await look("editor-checkpoint");
  await answer(app, common.save);

  await app.tab(editor.stages.tab);
  await app.tap(editor.add);
  await pickFile(gpx.import);
  await expect(app.text(/60\d\sm/)).toBeVisible();
  await look("editor-stage");
  await answer(app, common.save);
  await look("editor-stages");
  await app.tab(editor.zones.tab);
  await app.tap(editor.add);
  await look("editor-zone");
  await app.tap(common.cancel);
  for (const [kind, name] of [
    ["categories", "Enduro"],
    ["penalties", "Gatter offen gelassen"],
  ]) {
    await app.tab(editor[kind].tab);
    await app.tap(editor.add);
    await fill(app, common.name, name);
    await answer(app, common.save);
  }
  await app.tab(editor.categories.tab);
  await look("editor-categories");
  if (await page.getByRole("button", { name: editor.list, expanded: false }).count()) await app.tap(editor.list);
  await app.tap(editor.firstCategory);
  await app.tap(common.delete);
  await expect(app.text(common.deleteQuestion.replace("{{name}}", editor.firstCategory))).toBeVisible();
  await answer(app, common.delete);
  await expect(app.button(editor.firstCategory)).toHaveCount(0);
  await app.tap(editor.publish);
  await expect(page.getByTestId("invite-code")).toBeVisible();
  await look("events-invite");
  await page.getByRole("switch", { name: events.invite.spectators }).click();
  await app.tap(events.invite.sharePage);
  await expect.poll(() => app.heard()).toContainEqual(expect.stringContaining("/live/"));
  await app.tap(common.back);
  await look("events-organiser");
  await app.tap(events.home.takePart);
  await fill(app, events.join.driver, "Vorausfahrzeug");
  await app.tap(events.join.register);
  await expect(app.button(events.home.start)).toBeVisible();
  await app.tap(common.back);
  await look("events-list");
  await app.tap(starting(LONG_NAME));
  await app.tap(events.remove.erase);
  await answer(app, events.remove.erase);
  await expect(app.text(events.empty)).toBeVisible();
});

tour("driving and judging an event", async ({ app, server, words: { events, common }, look }) => {
  const { page } = app;
  const { start } = server.samples;
  const along = (metres: number) => travel(start, 0, metres);
  const checkpoints = [100, 700, 900].map((metres) => checkpointAt(metres, along(metres)));
  checkpoints[0].name = LONG_NAME;
  const misplaced = { ...checkpoints[2], ...travel(along(900), 90, 300) };
  const meadow = [0, 120, 240].map((heading) => travel(travel(along(400), 90, 70), heading, 50));
  const plan = planWith({
    name: LONG_NAME,
    checkpoints: [...checkpoints.slice(0, 2), misplaced],
    stages: [stageOf(checkpoints[0], checkpoints[1], 600, { name: "Gleichmäßigkeit am Steinbruch" })],
    zones: [zoneFrom(0, 0, { polygon: meadow })],
    categories: categoriesNamed("Seriennahe Geländewagen", "Lkw", "Enduro"),
  });
  const email = newEmail();
  const organiser = await newUser(server.url, email);
  const event = await published(organiser, plan);
  const rival = await entered(await newGuest(server.url), event);
  await rival.upload([passed(checkpoints[0], Date.now())]);

  await app.tab(events.title);
  await app.tap(starting(events.join.title));
  await fill(app, events.join.code, "ZZZZZZ");
  await app.tap(events.join.find);
  await expect(app.text(events.errors.unknownCode)).toBeVisible();
  await look("events-code");
  await fill(app, events.join.code, `${event.code.slice(0, 3)} ${event.code.slice(3)}`.toLowerCase());
  await app.tap(events.join.find);
  await fill(app, events.join.driver, LONG_NICKNAME);
  await look("events-register");
  await app.tap(events.join.register);
  await expect(app.button(events.home.start)).toBeVisible();
  await look("events-competitor");

  await app.signal(false);
  await permit(app, "refused", "background");
  await app.tap(events.home.start);
  await expect(app.text(events.drive.keepScreenOn)).toBeVisible();
  await look("events-drive");
  await app.tap(events.drive.keepScreenOn);
  await answer(app, common.openSettings);
  await page.evaluate((line) => window.simulator.phone.vehicle.drive(line, 20), [start, along(400)]);
  await app.pass(20);
  await expect(page.getByTestId("stage-time")).toContainText(events.drive.early);
  await look("events-stage");
  await page.evaluate((line) => window.simulator.phone.vehicle.drive(line, 20), [along(400), along(1000)]);
  await app.pass(32);
  await permit(app, "refused", "foreground");
  await look("events-no-location");
  await app.tap(events.drive.finish);
  await answer(app, events.drive.finish);
  await app.tap(starting(events.slip.title));
  await look("events-slip");
  await app.tap(common.back);
  await app.tap(starting(events.log.title));
  await look("events-log");
  await app.tap(common.back);
  await app.signal(true);
  await expect.poll(() => page.evaluate(() => window.simulator.services.outbox.state.items)).toEqual([]);
  await app.tap(starting(events.board.title));
  await expect(page.getByRole("group", { name: LONG_NICKNAME })).toBeVisible();
  await look("events-board");
  await app.tap(common.back);

  await organiser.http
    .put(event.path)
    .send({ ...plan, checkpoints })
    .expect(200);
  await signIn(app, email);
  await app.tap(starting(events.rescore.title));
  expect(await page.getByText("2/3").count()).toBe(1);
  await look("events-rescore");
  await answer(app, events.rescore.title);
  await expect(app.text("3/3")).toBeVisible();
  await app.tap(starting(events.desk.title));
  await look("events-desk");
  await app.tap(common.back);
  await app.tap(starting(events.entries.title));
  await look("events-entries");
  await app.tap(starting(LONG_NICKNAME));
  await look("events-entry");
  await app.tap(events.rulings.add);
  await choose(app, events.rulings.signs.bonus);
  await fill(app, events.columns.points, "5");
  await app.tap(common.save);
  await expect(app.text(events.rulings.reasonNeeded)).toBeVisible();
  await look("events-ruling");
  await fill(app, events.rulings.reason, "Pannenhilfe");
  await answer(app, common.save);
  await app.tap(starting(events.trace.title));
  await expect(app.text(events.trace.agrees)).toBeVisible();
  await look("events-trace");
});
