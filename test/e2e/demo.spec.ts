import { App } from "./support/app";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 1366, height: 768 } });

test("a newcomer can try all that the demo lists, by its words alone", async ({ page, server }) => {
  const app = await new App(page).open(server.url, { demo: true });
  const phone = page.frameLocator("iframe");
  const panel = page.locator("#simulator");
  const text = (words: string | RegExp) => phone.getByText(words).filter({ visible: true }).last();
  const press = (name: string) => panel.getByRole("button", { name, exact: true }).last().click();
  async function tap(...names: string[]) {
    for (const name of names)
      await phone
        .getByRole("button", { name: new RegExp(`^${name}`) })
        .last()
        .click();
  }
  async function open(tab: string, ...names: string[]) {
    await phone.getByRole("tab", { name: tab }).click();
    await tap(...names);
  }
  await expect(panel.getByText("Things to try")).toBeInViewport();
  for (const name of await panel.locator("dd b").allTextContents())
    await expect(panel.getByRole("button", { name, exact: true })).toBeInViewport();
  await app.shot("demo-start");

  await open("More", "Tracks");
  await expect(text("Demo: coast to the fells")).toBeVisible();
  await tap("Back", "Vehicles", "Gauges");
  await expect(text("Adapter connected")).toBeVisible();
  await tap("Back", "Reminders");
  await expect(text("in 9 days")).toBeVisible();
  await tap("Back", "Back", "Weather");
  await expect(text(/^\d weather alert/)).toBeVisible();
  await tap("Back", "Offline Areas", "Download a country");
  await app.shot("demo-countries");
  await tap("Download Demo island");
  await expect(text("Country packs need Premium.")).toBeVisible();
  await press("Sign in with Premium");
  await expect(text(/Ready offline/)).toBeVisible();
  await press("Open with Twotrack");
  await expect(text("Stage 3")).toBeVisible();

  await app.relaunch();
  await open("Convoy", "Sample convoy");
  await press("Drive the route");
  await expect(text("to the leader")).toBeVisible();
  await press("Talk");
  await expect(panel.getByText(/played: /)).toBeVisible();
  await app.shot("demo-convoy");
  await press("Stop driving");

  await open("Events", "Sample rally", "Start$");
  await press("Drive to the checkpoints");
  await panel.getByRole("slider", { name: /^Speed/ }).fill("10");
  await expect(text(/^[1-4] of 4 passed/)).toBeVisible();
  await press("Stop driving");
  await app.shot("demo-event");
  await tap("Finish", "Finish");
  await press("Be its organiser");
  await tap("Scan time slips");
  await press("Hold up a time slip");
  await expect(text(/^Team Bracken: \d scores read/)).toBeVisible();
  await app.shot("demo-desk");
  expect(app.errors).toEqual([]);
});

test("a file that has grown in hundreds of small pieces is the same after a reload", async ({ page, server }) => {
  const app = await new App(page).open(server.url);
  const bytes = Array.from({ length: 250 }, (_, index) => index);
  await page.evaluate(async (all) => {
    for (const byte of all) await window.simulator.phone.disk.files.append("grown", Uint8Array.of(byte));
  }, bytes);
  await app.relaunch();
  expect(await page.evaluate(() => [...window.simulator.phone.disk.bytesOf("grown")])).toEqual(bytes);
});
