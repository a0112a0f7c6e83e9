import { travel } from "@twotrack/core/geo/point";
import { newUser } from "../support/accounts";
import { A_ROUTE, found } from "../support/convoys";
import { answerSignIn } from "./support/accounts";
import { App } from "./support/app";
import { answer, fill, hold } from "./support/hands";
import { qrOnScreen } from "./support/qr";
import { expect, test } from "./support/test";

async function lead(app: App) {
  await app.tab("Convoy");
  await app.tap(/^Create a convoy/);
  await answerSignIn(app);
  await fill(app, "Convoy name", "Sunday run");
  await fill(app, "Nickname", "Lead");
  await app.tap("Create convoy");
  await expect.poll(() => qrOnScreen(app)).toMatch(/\/join\/\w{8}$/);
  const link = await qrOnScreen(app);
  await app.tap("Back");
  return link;
}

async function joinAs(app: App, nickname: string) {
  await fill(app, "Nickname", nickname);
  await fill(app, "Vehicle", "Enduro");
  await app.tap("Join convoy");
  await expect(app.button("SOS")).toBeVisible();
}

function tray({ page }: App) {
  return page.evaluate(() => window.simulator.phone.notifications.shown.current());
}

test("acceptance 7: a guest scans the leader's QR code, and both dots appear", async ({ app, anotherPhone }) => {
  const link = await lead(app);
  const guest = await anotherPhone();
  await guest.place(travel(await guest.page.evaluate(() => window.simulator.samples.start), 200, 300));
  await guest.tab("Convoy");
  await guest.tap(/^Scan an invite/);
  await guest.page.evaluate((link) => window.simulator.phone.camera.showCode(link), link);
  await joinAs(guest, "Sweep");

  await expect(app.map.getByAltText("Sweep")).toBeVisible({ timeout: 10_000 });
  await expect(guest.map.getByAltText("Lead")).toBeVisible({ timeout: 10_000 });
  expect(await guest.page.evaluate(() => window.simulator.services.account.state.user.isGuest)).toBe(true);
  await app.tap("Show everyone");
  await app.tap("Members");
  await expect(app.text(/300\sm away · Seen/)).toBeVisible();

  await guest.tap("Convoy options");
  await guest.tap("Leave convoy");
  await guest.page.getByRole("dialog").getByRole("button", { name: "Leave convoy" }).click();
  await expect(guest.page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await expect(app.text("1 vehicle")).toBeVisible();
});

test("a link from another app asks before it closes a form", async ({ app }) => {
  const link = await lead(app);
  const tapLink = () => app.page.evaluate((link) => window.simulator.phone.openLink(link), link);
  await app.tap("Convoy options");
  await app.page.getByRole("textbox").fill("+49 30");
  await tapLink();
  await answer(app, "Cancel");
  await expect(app.page.getByRole("textbox")).toHaveValue("+49 30");
  await tapLink();
  await answer(app, "Discard");
  await expect(app.button("SOS")).toBeVisible();
});

test("acceptance 8: an SOS reaches the leader with its coordinates, and stays until resolved", async ({
  app,
  anotherPhone,
}) => {
  const link = await lead(app);
  const member = await anotherPhone();
  await member.page.evaluate((link) => window.simulator.phone.openLink(link), link);
  await joinAs(member, "Sweep");
  const { lat, lon } = await member.page.evaluate(() => window.simulator.samples.start);
  const coordinates = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  await app.tab("More");

  await member.signal(false);
  await hold(member, "SOS", () => expect(member.text("Call for help?")).toBeVisible());
  await member.tap("Send SOS");
  await expect(member.page.getByRole("dialog").getByText("Not sent yet")).toBeVisible();
  await member.tap("Send as SMS");
  await expect.poll(() => member.heard()).toContainEqual(expect.stringContaining(encodeURIComponent(coordinates)));
  await member.signal(true);

  await expect(app.text(coordinates)).toBeVisible();
  expect(await tray(app)).toMatchObject([{ channel: "alarm", body: coordinates }]);
  expect(await app.heard()).toContain("sound: alarm");
  await expect(member.text("Seen by 1")).toBeVisible();

  await app.relaunch();
  await expect(app.text("SOS from Sweep")).toBeVisible();
  await app.tap("Resolve SOS");
  await app.tap("Yes, it is resolved");
  await expect(app.text("SOS from Sweep")).toHaveCount(0);
  await expect(member.text("Your SOS")).toHaveCount(0);
});

test("the sample convoy drives, talks and calls for help", async ({ page, server }) => {
  const app = await new App(page).open(server.url, { demo: true });
  const simulate = (name: string) => page.locator("#simulator button", { hasText: name }).last().dispatchEvent("click");
  await app.tab("Convoy");
  await app.tap(/^Sample convoy/);
  await expect(app.map.getByAltText("Ibex")).toBeAttached();

  await simulate("Talk");
  await expect.poll(() => app.heard()).toContainEqual(expect.stringMatching(/^played: /));
  await hold(app, "Hold to talk", () => expect(app.text(/^1\d\ss$/)).toBeVisible());
  await app.tap("Voice messages");
  await expect(app.button(/^Marmot/)).toBeVisible();
  await expect(app.button(/^Phone 1 \(you\)/)).toBeVisible();
  await app.signal(false);
  await hold(app, "Hold to talk", () => expect(app.text(/^1\d\ss$/)).toBeVisible());
  await app.tap("Delete");
  await answer(app, "Delete");
  await expect(app.text("Not sent yet")).toHaveCount(0);
  await app.signal(true);
  await app.tap("Back");

  await page.waitForFunction(() => window.simulator.services.convoys.state.ride.trail.state.points.length > 1);
  await app.tap("Follow leader");
  await expect(app.button("Trip and detours")).toBeVisible();
  await expect(app.button("SOS")).toBeVisible();
  await expect(app.map.getByAltText("Ibex")).toBeAttached();

  await simulate("Call for help");
  await app.tap("Route to them");
  await expect(app.button("Back to the app")).toHaveCount(0);
  await expect(app.button("SOS from Marmot")).toBeVisible();
  expect(await page.evaluate(() => window.simulator.services.guide.state.guidance.course.name)).toBe("Marmot");

  await app.tap("Trip and detours");
  await app.tap("Map");
  await page.evaluate(() => {
    const { phone } = window.simulator;
    phone.inSettings(() => phone.microphone.allowed.set("refused"));
  });
  await expect(app.button("Hold to talk")).toBeDisabled();
  await expect(app.button("Microphone not allowed")).toBeVisible();
});

test("a link opens the app from cold, and the leader's route comes with an offer of its map", async ({
  page,
  server,
}) => {
  const leader = await newUser(server.url);
  const { id, inviteCode } = (await found(leader)).convoy;
  await leader.http
    .put(`/api/convoys/${id}/route`)
    .send({ ...A_ROUTE, geometry: server.samples.route.waypoints })
    .expect(204);
  const app = new App(page);
  await page.goto(`${process.env.APP_URL}/?server=${server.url}&bare&link=twotrack://join/${inviteCode}`);
  await joinAs(app, "Sweep");
  await app.tap("Download its map");
  await expect(app.text(/Download size: \d/)).toBeVisible();
});
