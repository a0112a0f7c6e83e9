import { mailedCode } from "../../dev/standins/logins";
import { newEmail, newUser } from "../support/accounts";
import { found } from "../support/convoys";
import { signIn } from "./support/accounts";
import { answer, choose, fill } from "./support/hands";
import { expect, test } from "./support/test";

test("forms lead from field to field, and ask before what was typed is lost", async ({ app }) => {
  const { page } = app;
  const field = (name: string | RegExp) => page.getByRole("textbox", { name, exact: true });
  await signIn(app);
  await app.tab("Events");
  await app.tap(/^Organise/);
  await answer(app, "Cancel");
  await app.tap(/^Organise/);
  await choose(app, "Hunt");
  await app.tap("Cancel");
  await answer(app, "Discard");
  await app.tap(/^Organise/);
  await app.tap("Save");
  await expect(field("Name")).toBeFocused();
  await expect(app.text("Type a name.")).toBeInViewport();
  await fill(app, "Name", "Autumn run");
  await page.keyboard.press("Enter");
  await expect(field("Start time")).toBeFocused();
  const suggested = await field("Start time").inputValue();
  await page.evaluate(() => window.simulator.phone.clock.move(3_600_000));
  await app.pass(1);
  await app.tap("Cancel");
  await app.tap("Keep editing");
  await expect(field("Start time")).toHaveValue(suggested);
  await expect(field("Name")).toHaveValue("Autumn run");
  await page.keyboard.press("Escape");
  await answer(app, "Discard");
  await expect(app.text("No events yet")).toBeVisible();

  await app.tap(/^Organise/);
  await app.answerName("Autumn run");
  await app.tap("Name and times");
  await fill(app, "Name", "Winter run");
  await app.tap("Delete the draft");
  await app.tap("Keep editing");
  await expect(field("Name")).toHaveValue("Winter run");
  await answer(app, "Save");
  await page.evaluate(() => window.simulator.phone.clock.move(86_400_000));
  await app.tap("Publish");
  await expect(app.text(/Its end time has passed/)).toBeVisible();
  await answer(app, "Close");
  await app.tab("Categories");
  await app.tap("Add");
  await fill(app, "Name", "open ");
  await app.tap("Save");
  await expect(app.text("Another category has that name.")).toBeVisible();
  await app.answerName("Trucks");
  await expect(page.getByRole("button", { name: /^(Open|Trucks)$/i })).toHaveCount(2);
  await app.tab("No-go zones");
  for (const wayOut of ["Cancel", "Back"]) {
    await app.tap("Add");
    await page.mouse.click(150, 300);
    await expect(app.map.getByAltText(/^Corner/)).toHaveCount(1);
    await app.tap(wayOut);
    await answer(app, "Discard");
  }
  await expect(app.button(/^Winter run/)).toContainText("Draft");

  await app.tab("Convoy");
  await app.tap(/^Type/);
  await page.getByRole("textbox").first().fill("ABCD");
  await app.tap("Back");
  await answer(app, "Cancel");
  await expect(page.getByRole("textbox").first()).toHaveValue("ABCD");
  await app.tap("Back");
  await answer(app, "Discard");
  await expect(page.getByRole("textbox")).toHaveCount(0);
});

test("closing the sign-in sheet loses neither the address nor the code that is on its way", async ({ app, server }) => {
  const email = newEmail();
  await app.tab("Events");
  await app.tap(/^Organise/);
  await fill(app, "Email address", email);
  await answer(app, "Close");
  await app.tap(/^Organise/);
  await app.tap("Send code");
  await expect(app.button("Send a new code")).toBeVisible();
  await answer(app, "Close");
  await app.tap(/^Organise/);
  await fill(app, "Code", await mailedCode(server.url, email));
  await expect(app.page.getByRole("radio", { name: "Hunt" })).toBeVisible();
});

test("a vehicle keeps its size through a refused number and a change of kind", async ({ app }) => {
  await app.tab("More");
  await app.tap(/^Vehicles/);
  await app.tap(/^My 4x4/);
  await fill(app, "Height (m)", "2,85");
  await fill(app, "Weight (t)", "");
  await app.page.keyboard.type("3500");
  await expect(app.text(/it stays 3\st/)).toBeVisible();
  await choose(app, "Truck");
  await answer(app, "Keep it");
  await app.tap("Back");
  await expect(app.button(/^My 4x4/)).toContainText(/Truck · 1\.9\sm × 2\.85\sm · 3\st/);
});

test("a change of convoy that waits for a signal shows, and can be taken back", async ({ app, server }) => {
  for (const name of ["Morning run", "Evening run"]) {
    const { inviteCode } = (await found(await newUser(server.url), name)).convoy;
    await app.signal(name === "Morning run");
    await app.page.evaluate((code) => window.simulator.phone.openLink(`twotrack://join/${code}`), inviteCode);
    await fill(app, "Nickname", "Sweep");
    await app.tap("Join convoy");
    await expect(app.button("Convoy options")).toBeVisible();
  }
  await app.tap("Waiting to switch convoy");
  await answer(app, "Stay with this convoy");
  await expect(app.button("Waiting to switch convoy")).toHaveCount(0);
  await app.signal(true);
  await app.page.waitForFunction(() => window.simulator.services.realtime.state.connected);
  const seats = await app.page.evaluate(() => window.simulator.services.convoys.seats());
  expect(seats).toMatchObject([{ convoy: { name: "Morning run" } }]);
  await expect(app.text("Morning run")).toBeVisible();
});

test("a link that was cut short says so", async ({ app }) => {
  await app.tab("More");
  for (const link of ["twotrack://join/ACDE", "twotrack://event/"]) {
    await app.page.evaluate((cut) => window.simulator.phone.openLink(cut), link);
    await expect(app.text(/cut short or damaged/)).toBeInViewport();
    await app.text(/cut short or damaged/).click();
    await expect(app.text(/cut short or damaged/)).not.toBeInViewport();
  }
});
