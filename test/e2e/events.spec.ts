import { travel } from "@twotrack/core/geo/point";
import { events as de } from "../../mobile/locales/de/events";
import { newUser } from "../support/accounts";
import { categoriesNamed, checkpointAt, entered, passed, planWith, published, stageOf } from "../support/events";
import { answerSignIn } from "./support/accounts";
import type { App } from "./support/app";
import { answer, fill } from "./support/hands";
import { qrOnScreen } from "./support/qr";
import { expect, test } from "./support/test";
import { starting } from "./support/tour";

const standing = ({ page }: App, name: string) => page.getByRole("group", { name });

async function drive(app: App, line, seconds: number, speed = 20) {
  await expect(app.page.getByTestId("next-step")).toBeVisible();
  await app.page.evaluate(([line, speed]) => window.simulator.phone.vehicle.drive(line, speed), [line, speed]);
  await app.pass(seconds);
}

test("acceptance 9: a checkpoint passed with no signal is on the leaderboard once after reconnecting", async ({
  app,
  server,
}) => {
  const { start } = server.samples;
  const [near, far] = [200, 900].map((metres) => checkpointAt(metres, travel(start, 0, metres)));
  const organiser = await newUser(server.url);
  const event = await published(organiser, planWith({ mode: "hunt", checkpoints: [far, near] }));
  await organiser.http.put(`${event.path}/spectators`).send({ spectators: true });
  const spectator = await app.page.context().newPage();
  await spectator.goto(`${server.url}/live/${event.id}`);

  const tapLink = () =>
    app.page.evaluate((link) => window.simulator.phone.openLink(link), `${server.url}/event/${event.code}`);
  await tapLink();
  await fill(app, "Driver or team", "Sweep");
  await app.tap("Register");
  await expect(app.button("Download the map")).toBeVisible();
  await app.signal(false);
  await app.tap("Back");
  await tapLink();
  await app.tap("Start");
  await expect(app.page.getByTestId("next-step")).toContainText(/200\sm.*At 200 · north/);
  await drive(app, [start, far], 15);
  await app.relaunch();
  await expect(app.text("10 points")).toBeVisible();
  await drive(app, [travel(start, 0, 300), start], 15);

  await app.signal(true);
  await app.tap("Finish");
  await answer(app, "Finish");
  await app.tap(/^Leaderboard/);
  await expect(standing(app, "1. Sweep: 10 points")).toBeVisible();
  await expect(spectator.getByRole("row", { name: /Sweep/ }).getByRole("cell").last()).toHaveText("10");
  if (process.env.SHOTS_DIR) await spectator.screenshot({ path: `${process.env.SHOTS_DIR}/events-spectators.png` });
  await app.signal(false);
  await expect(app.text("Updated just now")).toBeVisible();
  await expect(standing(app, "1. Sweep: 10 points")).toBeVisible();
});

test("acceptance 10: a free organiser runs one event, to results with no signal, and the second asks for Premium", async ({
  app,
  anotherPhone,
  server,
}) => {
  const { start, route } = server.samples;
  async function begin(name: string) {
    await fill(app, "Name", name);
    await app.page.getByRole("radio", { name: "Competition" }).click();
    await answer(app, "Save");
    await app.tap("Add");
    await answer(app, "At my position");
  }
  await app.tab("Events");
  await app.tap(/^Organise an event/);
  await answerSignIn(app);
  await app.place(route.waypoints[0]);
  await begin("Fell Trophy");
  await app.tap("Add");
  await app.tap("Type coordinates");
  await fill(app, "Coordinates", `${route.waypoints[1].lat}, ${route.waypoints[1].lon}`);
  await fill(app, "Radius (m)", "500");
  await app.tap("Save");
  await expect(app.text("Type a number from 10 to 200.")).toBeVisible();
  await fill(app, "Radius (m)", "60,5");
  await answer(app, "Save");

  await app.tab("TSD stages");
  await app.tap("Add");
  await app.tap("Route along the trails");
  await expect(app.text(/The line is/)).toBeVisible();
  await app.tap(/^End checkpoint/);
  await app.tap("Checkpoint 2");
  await expect(app.text(/The line is [\d.]+\skm long/)).toBeVisible();
  await answer(app, "Save");
  await app.tab("No-go zones");
  await app.tap("Add");
  const meadow = travel(start, 60, 900);
  await app.panTo(meadow, 14);
  for (const heading of [0, 120, 240]) await app.tapMap(travel(meadow, heading, 200));
  await app.tap("Done");
  await answer(app, "Save");
  await app.tab("Penalties");
  await app.tap("Add");
  await fill(app, "Name", "Gate left open");
  await fill(app, "Penalty points", "4");
  await answer(app, "Save");

  await app.tap("Publish");
  await expect(app.text(/its radius can be at most 50\sm/)).toBeVisible();
  await answer(app, "Close");
  await app.tab("Checkpoints");
  await app.panTo(route.waypoints[1], 12);
  await app.map.getByAltText("Checkpoint 2").click();
  await fill(app, "Radius (m)", "50");
  await answer(app, "Save");
  await app.tap("Publish");
  await expect(app.page.getByTestId("invite-code")).toHaveText(/^\w{6}$/);

  const competitor = await anotherPhone();
  const holdUp = async (shown: App, to: App, read: string | RegExp) =>
    expect(async () => {
      await to.page.evaluate((code) => code && window.simulator.phone.camera.showCode(code), await qrOnScreen(shown));
      await expect(to.text(read)).toBeVisible({ timeout: 3000 });
    }).toPass();
  await competitor.tab("Events");
  await competitor.tap(/^Join an event/);
  await competitor.tap("Scan a QR code");
  await holdUp(app, competitor, "Fell Trophy");
  await fill(competitor, "Driver or team", "Sweep");
  await competitor.tap("Register");
  await expect(competitor.button("Start")).toBeVisible();
  await app.tap("Back");
  await expect(app.text("1 slip is missing")).toBeVisible();
  for (const phone of [app, competitor]) await phone.signal(false);
  await competitor.tap("Start");
  await competitor.place(route.waypoints[0]);
  await expect(competitor.text("10 points")).toBeVisible();
  await competitor.pass(5);
  await competitor.tap("Finish");
  await answer(competitor, "Finish");
  await competitor.tap(/^Time slip/);
  await app.tap(/^Scan time slips/);
  await holdUp(competitor, app, "Sweep: 1 score read");

  await app.tap("Back");
  await app.tap(/^Entries/);
  await expect(app.text("Current course")).toBeVisible();
  await app.tap(/^Sweep/);
  await app.tap("Add a penalty or bonus");
  await fill(app, "Points", "9");
  await fill(app, "Reason", "The gate at the ford");
  await app.tap("Named penalty");
  await app.tap("Gate left open");
  await answer(app, "Save");
  await expect(app.button(/^The gate at the ford/)).toContainText("−4");
  await expect(app.text("6 points")).toBeVisible();
  await app.tap("Back");
  await app.tap("Back");
  await app.page.evaluate(() => window.simulator.phone.clock.move(120_000));
  await app.tap("Finish the event");
  await answer(app, "Finish the event");
  await app.tap(/^Entries/);
  await app.tap(/^Sweep/);
  await app.tap(/^Stage 1.*Not completed/);
  await fill(app, "Reason", "Stopped to help");
  await answer(app, "Void the score");
  await app.tap("Back");
  await app.tap("Back");
  await app.tap(/^Leaderboard/);
  await expect(standing(app, "1. Sweep: 6 points")).toBeVisible();
  await app.tap("Export the results");
  await expect.poll(() => app.heard()).toContainEqual(expect.stringMatching(/^shared:.*\.csv/));

  for (const phone of [app, competitor]) await phone.signal(true);
  await expect(app.text(/^Live$/)).toBeVisible();
  await expect(standing(app, "1. Sweep: 6 points")).toBeVisible();
  await expect.poll(() => competitor.page.evaluate(() => window.simulator.services.outbox.state.items)).toEqual([]);
  await app.tap("Back");
  await app.tap(/^Entries/);
  await app.tap(/^Sweep/);
  await app.tap(/^Trace/);
  await expect(app.text("The replay agrees with every score")).toBeVisible();

  await app.relaunch();
  await app.tab("Events");
  await app.tap(/^Organise an event/);
  await begin("Winter Trophy");
  await app.tap("Publish");
  await expect(app.page.getByRole("dialog")).toContainText("Premium");
});

test.describe("in German on a small dark phone", () => {
  test.use({ colorScheme: "dark", locale: "de-DE", viewport: { width: 360, height: 740 } });

  test("a stage shows the seconds early, and the leaderboard filters by category", async ({ app, server }) => {
    const { start } = server.samples;
    const checkpoints = [100, 1100].map((metres) => checkpointAt(metres, travel(start, 0, metres)));
    const course = {
      mode: "club",
      checkpoints,
      stages: [stageOf(...checkpoints, 1000)],
      categories: categoriesNamed("Offen", "Lkw"),
    };
    const organiser = await newUser(server.url);
    const event = await published(organiser, planWith(course));
    const rival = await entered(organiser, event, { categoryId: event.categories[1].id });
    await rival.upload(checkpoints.map((checkpoint, index) => passed(checkpoint, Date.now() + index)));

    await app.tab(de.title);
    await app.tap(new RegExp(`^${de.join.title}`));
    await fill(app, de.join.code, event.code.toLowerCase());
    await app.tap(de.join.find);
    await fill(app, de.join.driver, "Team Enzian");
    await app.tap(de.join.register);
    await app.tap(de.home.start);
    await drive(app, [start, travel(start, 0, 1300)], 30);
    await expect(app.page.getByTestId("stage-time")).toContainText(/−\d\d\ss.*Zu früh/);
    await app.pass(40);
    await app.tap(de.drive.finish);
    await answer(app, de.drive.finish);
    await app.tap(starting(de.board.clubTitle));
    await expect(standing(app, "1. Team Enzian")).toBeVisible();
    await app.page.getByRole("radio", { name: "Lkw" }).click();
    await expect(standing(app, "1. Sweep: 20 Punkte")).toContainText("At 100 → At 1100");
    await expect(standing(app, "Team Enzian")).toBeHidden();
  });
});
