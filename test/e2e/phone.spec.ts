import { App } from "./support/app";
import { expect, test } from "./support/test";

test("a screen that throws shows a way back, and recording goes on", async ({ app }) => {
  await app.page.evaluate(async () => {
    const { recorder, areas } = window.simulator.services;
    await recorder.start();
    areas.store.setState({
      areas: [
        {
          id: "spoilt",
          get name() {
            throw new Error("Spoilt on purpose");
          },
        },
      ],
    });
  });
  await app.tab("More");
  await app.tap(/^Offline Areas/);
  await expect(app.text("This screen has a fault")).toBeVisible();
  expect(await app.heard()).toContainEqual(expect.stringMatching(/^crash report/));
  await app.button("Back").dispatchEvent("click");
  await expect(app.text("Maps, tools and settings")).toBeVisible();
  expect(await app.page.evaluate(() => window.simulator.phone.receiver.mode)).toBe("background");
  await app.pass(30);
  expect((await app.page.evaluate(() => window.simulator.services.recorder.stop())).durationS).toBeGreaterThan(25);
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1400, height: 900 } });

  test("the phone sits in a frame, and the simulator shows the car's view at 800 × 480", async ({ page, server }) => {
    await page.goto(`${process.env.APP_URL}/?server=${server.url}`);
    await page.waitForFunction(() => frames[0]?.simulator?.phone, null, { timeout: 120_000 });
    const app = new App(page);
    await app.shot("desk");
    await page.getByLabel("Connected to the car").check();
    const car = page.getByRole("region", { name: "Car screen" });
    expect(await car.evaluate(({ clientWidth, clientHeight }) => [clientWidth, clientHeight])).toEqual([800, 480]);
    await car.getByRole("button", { name: "Routes" }).click();
    await car
      .getByRole("button", { name: /^Demo: coast/ })
      .first()
      .click();
    await expect(car).toContainText(/14\.\d km/);
    await expect.poll(() => car.locator("img").count()).toBeGreaterThanOrEqual(8);
    await app.shot("car");
    expect(app.errors).toEqual([]);
  });
});
