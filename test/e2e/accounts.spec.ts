import { RECEIPT_KEY } from "../../dev/standins/billing";
import { someRoute } from "../support/cloudRoutes";
import { answerSignIn, givePremium, signIn } from "./support/accounts";
import { App } from "./support/app";
import { fill } from "./support/hands";
import { expect, test } from "./support/test";

async function openSavedRoute(app: App) {
  await app.page.evaluate(async (route) => {
    const { services, samples } = window.simulator;
    const geometry = [samples.start, { ...samples.start, lat: samples.start.lat + 0.01 }];
    await services.routes.save({ ...route, waypoints: geometry, geometry });
  }, someRoute());
  await app.tab("Routes");
  await app.tap(/^Ridge/);
}

async function openAccount(app: App) {
  await app.tab("More");
  await app.tap(/^Account/);
}

async function flipCloudSwitch(app: App) {
  await app.tap(/^Actions for Ridge/);
  await cloudSwitch(app).click();
}

function cloudSwitch({ page }: App) {
  return page.getByRole("switch", { name: "Keep in the cloud" });
}

test("accounts: a guest signs in, starts the trial, and sees a cloud route on a second phone", async ({
  app,
  anotherPhone,
}) => {
  await openSavedRoute(app);
  await flipCloudSwitch(app);
  await expect(app.text("Cloud routes need Premium.")).toBeVisible();
  await app.shot("premium");
  await app.tap("Start 14-day free trial");
  await app.tap("Send code");
  await expect(app.text(/^Type an email address/)).toBeVisible();
  await app.shot("address");
  const email = await answerSignIn(app);
  await expect(app.text(/^Synced$/)).toBeVisible();
  await app.shot("route");
  await app.tap("Back");

  const second = await anotherPhone();
  await openAccount(second);
  await second.shot("guest");
  await second.tap("Sign in");
  await answerSignIn(second, email);
  await expect(second.text(/^14 days left/)).toBeVisible();
  await second.tap(/^Your name/);
  await second.answerName("Sweep");
  await expect(second.text("Sweep")).toBeVisible();
  await second.shot("account");
  await second.tap("Back");
  await second.tab("Routes");
  await expect(second.text(/^Synced$/)).toBeVisible();
  await second.shot("routes");
  await flipCloudSwitch(second);
  await second.tap("Remove from the cloud");
  await expect(second.text("On this phone only")).toBeVisible();
  await app.tab("More");
  await app.tab("Routes");
  await expect(app.button(/^Ridge/)).toHaveCount(0);
});

test("accounts: Premium runs out, and nothing is lost", async ({ app, server }) => {
  await givePremium(app);
  await app.downloadView("Harbour");
  await openSavedRoute(app);
  await flipCloudSwitch(app);
  await expect(app.text(/^Synced$/)).toBeVisible();
  const distance = await app.figure("Distance");

  await app.page.evaluate((key) => window.simulator.phone.device.secrets.remove(key), RECEIPT_KEY);
  const accountId = await app.page.evaluate(() => window.simulator.services.account.accountId);
  await fetch(`${server.url}/dev/premium/${accountId}`, { method: "DELETE" });
  await app.relaunch();
  await openAccount(app);
  await expect(app.text(/^Premium ended on/)).toBeVisible();

  await app.signal(false);
  await app.relaunch();
  const [north, south, east, west] = await app.page.evaluate(() => window.simulator.services.areas.state.areas[0].bbox);
  await app.panTo({ lat: (north + south) / 2, lon: (east + west) / 2 }, 14);
  await app.painted();
  await app.tab("Routes");
  await app.tap(/^Ridge/);
  await expect(cloudSwitch(app)).toBeChecked();
  expect(await app.figure("Distance")).toBe(distance);
});

test("accounts: the Premium sheet waits for a purchase, though the phone had not heard of Premium's end", async ({
  app,
  server,
}) => {
  await givePremium(app);
  await app.page.evaluate(async (key) => {
    const { services, phone } = window.simulator;
    await services.convoys.create("First", { nickname: "Lead", vehicleLabel: "" });
    await services.convoys.leave();
    await phone.device.secrets.remove(key);
  }, RECEIPT_KEY);
  const accountId = await app.page.evaluate(() => window.simulator.services.account.accountId);
  await fetch(`${server.url}/dev/premium/${accountId}`, { method: "DELETE" });
  await app.tab("Convoy");
  await app.tap(/^Create a convoy /);
  await fill(app, "Convoy name", "Second");
  await app.tap("Create convoy");
  const led = () =>
    app.page.evaluate(async () => (await window.simulator.services.convoys.seats()).map(({ convoy }) => convoy.name));
  await expect(app.text("The free plan lets you lead one convoy at a time.")).toBeVisible();
  expect(await led()).toEqual(["First"]);
  await app.tap("Start 14-day free trial");
  await expect(app.page.getByTestId("invite-code")).toBeVisible();
  expect((await led()).sort()).toEqual(["First", "Second"]);
});

test("accounts: a 401 waits for navigation to end, and the account can be deleted", async ({ app }) => {
  const email = await signIn(app);
  await openSavedRoute(app);
  await app.tap("Navigate");
  await expect.poll(() => app.page.evaluate(() => Boolean(window.simulator.services.guide.state.guidance))).toBe(true);
  await app.page.evaluate(async () => {
    const { api, account } = window.simulator.services;
    await api.send({ method: "delete", url: "/api/session" });
    await account.refresh().catch(() => undefined);
  });
  await app.pass(2);
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
  await app.page.evaluate(() => window.simulator.services.guide.stop());
  await expect(app.text(/^Your session has ended/)).toBeVisible();
  await answerSignIn(app, email);

  await app.relaunch();
  await openAccount(app);
  await app.tap(/^Delete account/);
  await app.tap("Delete account");
  await expect(app.text(/^Guest$/)).toBeVisible();
});

test("accounts: Settings shows the storage and the data credits", async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 740 });
  await app.tab("More");
  await app.tap(/^Settings/);
  await app.text(/^Dark$/).click();
  await app.text("Deutsch").click();
  await app.tap(/^Speicher/);
  await expect(app.text("Freier Platz")).toBeVisible();
  await app.shot("storage");
  await app.tap("Zurück");
  await app.shot("settings");
  await app.tap(/^Über die App/);
  await expect(app.text(/© OpenStreetMap-Mitwirkende, unter/)).toBeVisible();
  await app.shot("about");
});

test("accounts: the demo's mailbox shows the code, and a wrong one can be corrected", async ({ page, server }) => {
  const app = await new App(page).open(server.url, { demo: true });
  await openAccount(app);
  await app.tap("Sign in");
  await page.getByRole("textbox", { name: "Email address" }).fill(" Demo@Example.org");
  await app.tap("Send code");
  const mailbox = page.getByLabel("Mailbox");
  await expect(mailbox).toContainText("demo@example.org");
  const [code] = /\d{6}/.exec(await mailbox.textContent());
  const field = page.getByRole("textbox", { name: "Code", exact: true });
  await field.fill(code === "000000" ? "000001" : "000000");
  await expect(app.text(/^That is not the code/)).toBeVisible();
  await app.shot("code");
  await page.setViewportSize({ width: 740, height: 360 });
  await app.shot("code-landscape");
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(app.button(/^Sign out/)).toBeVisible();
});
