import { givePremium } from "./support/accounts";
import { expect, test } from "./support/test";

test("a free user's corridor replaces their one area, and a country needs Premium and may wait for Wi-Fi", async ({
  app,
  server,
}) => {
  await app.downloadView("West coast");
  await app.panTo(server.samples.route.waypoints[1], 11);
  await app.plan(server.samples.route.waypoints.slice(0, 2));
  await app.saveRoute("Hill climb");
  if (!(await app.button("Download along this route").isVisible())) await app.tap("Details");
  await app.button("Download along this route").dispatchEvent("click");
  const size = await app.text(/Download size/).textContent();
  await app.page.getByRole("switch", { name: "Satellite pictures" }).click();
  await expect(app.text(/Download size/)).not.toHaveText(size);
  await app.shot("corridor");
  await app.page.getByRole("switch", { name: "Satellite pictures" }).click();
  await app.tap("Download");
  await expect(app.text("The free plan includes one offline area.")).toBeVisible();
  await app.tap("Replace my area");
  await expect(app.text("Replace West coast?")).toBeVisible();
  await app.tap("Replace");
  await expect(app.text(/Download size/)).toBeHidden();

  await app.relaunch();
  await app.tab("More");
  await app.tap(/^Offline Areas/);
  await expect(app.button("Delete Hill climb")).toBeVisible();
  await expect(app.button("Delete West coast")).toBeHidden();
  await expect.poll(() => app.figure("Used by maps")).toBe(size.split(": ")[1]);
  await app.page.getByRole("switch", { name: "Wi-Fi only" }).click();
  await app.page.evaluate(() => window.simulator.phone.wifi.set(false));
  await app.shot("areas");

  await app.tap("Download a country");
  await expect(app.text("Not built on this server")).toBeVisible();
  await app.shot("countries");
  await app.tap(/^Download .*[Ii]sland/);
  await expect(app.text("Country packs need Premium.")).toBeVisible();
  await app.tap("Close");
  await givePremium(app);
  await app.tap(/^Download .*[Ii]sland/);
  await expect(app.text(/Waiting for Wi-Fi/)).toBeVisible();
  await app.page.evaluate(() => window.simulator.phone.wifi.set(true));
  await expect(app.text(/Ready offline/)).toBeVisible();
});
