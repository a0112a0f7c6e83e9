import { travel } from "@twotrack/core/geo/point";
import type { App } from "./support/app";
import { permit } from "./support/hands";
import { expect, test } from "./support/test";

async function openTool(app: App, name: RegExp) {
  await app.tab("More");
  await app.tap(name);
}

async function openVehicleTab(app: App, name: string) {
  await openTool(app, /^Vehicle/);
  await app.tap(/^My 4/);
  await app.page.getByRole("radio", { name }).click();
}

test("acceptance 11: a square of 100 m sides shows about 10,000 m² and 1.0 ha", async ({ app, page }) => {
  const start = await page.evaluate(() => window.simulator.phone.vehicle.position.current());
  const square = [start, travel(start, 0, 100), travel(start, 45, 100 * Math.SQRT2), travel(start, 90, 100)];
  await openTool(app, /^Area Survey/);
  await app.tap("New survey");
  await app.panTo(travel(start, 90, 70), 17);

  for (const corner of [0, 2]) await app.tapMap(square[corner]);
  await expect(app.text("A survey needs at least 3 points.")).toBeVisible();
  for (const corner of [1, 3]) await app.tapMap(square[corner]);
  await expect(app.map.getByAltText("The edges cross here")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.shot("survey-crossing");
  await app.tap("Undo");
  await expect.poll(() => app.figure("Hectares")).toMatch(/^0\.(5|49)/);
  await app.tap("Discard");
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();

  await app.tap("Walk");
  await expect(app.button("Pause")).toBeVisible();
  await page.evaluate(
    (line) => window.simulator.phone.vehicle.drive(line, 5),
    [...square, start, travel(start, 5, 20)],
  );
  await app.tap("Back");
  await app.tap("Back");
  await app.tab("Map");
  await app.pass(85);
  await app.tap("Survey walk is running");
  await app.tap("Save");
  await app.answerName("Paddock");
  await expect(app.button("Export")).toBeVisible();
  expect(Number((await app.figure("Area")).replace(/\D/g, ""))).toBeCloseTo(10_000, -2);
  expect(await app.figure("Hectares")).toBe("1.0\u00A0ha");
  await app.shot("survey");

  await app.tap("Rename");
  await app.answerName("Top field");
  await app.tap("Back");
  await openTool(app, /^Area Survey/);
  await app.shot("surveys");
  await app.tap(/^Top field/);
  await app.tap("Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.text("No surveys yet")).toBeVisible();
});

test("acceptance 12: a reminder due in 8 days with 7 days' notice fires the next day", async ({ app, page }) => {
  const setClock = (day: number, hour: number, minute: number) =>
    page.evaluate(
      ([day, hour, minute]) => {
        const { clock } = window.simulator.phone;
        clock.move(new Date(2029, 4, day, hour, minute).getTime() - clock.now());
      },
      [day, hour, minute],
    );
  const notified = async () => (await app.heard()).filter((line) => line.startsWith("notified"));
  await setClock(28, 15, 0);
  await openVehicleTab(app, "Reminders");
  await app.tap(/^Odometer/);
  await page.getByRole("textbox", { name: "Reading (km)" }).fill("84,200");
  await app.tap("Save");

  await app.tap("Add a reminder");
  await page.getByRole("radio", { name: "Inspection" }).click();
  await app.tap(/^Due date/);
  await app.shot("reminder-form");
  await page.getByRole("radio", { name: /, 5 June 2029/ }).click();
  await page.getByRole("textbox", { name: /^Notify me/ }).fill("x");
  await page.getByRole("textbox", { name: /^Or due at/ }).fill("90000");
  await app.tap("Save");
  await expect(app.text("Type a whole number of days, or 0.")).toBeVisible();
  await page.getByRole("textbox", { name: /^Notify me/ }).fill("7");
  await app.tap("Save");
  await expect(app.text("in 8 days")).toBeVisible();
  await expect(app.text(/in 5,800\skm/)).toBeVisible();
  await app.shot("reminders");

  await setClock(29, 8, 55);
  expect(await notified()).toEqual([]);
  await setClock(29, 9, 1);
  expect(await notified()).toEqual([expect.stringMatching(/Inspection: .*Due on 5 Jun 2029/)]);
});

test("a paired adapter feeds the gauges and Navigation, and overheating sounds the alarm", async ({ app, page }) => {
  await page.evaluate(() => {
    const { radio, adapter } = window.simulator.phone.bluetooth;
    radio.set("off");
    adapter.faultCodes.set(["P0171", "P0302", "C1234"]);
  });
  await openVehicleTab(app, "Gauges");
  await expect(app.text("Turn on Bluetooth")).toBeVisible();
  await page.evaluate(() => window.simulator.phone.bluetooth.radio.set("on"));
  await app.tap("Scan for adapters");
  await app.tap(/^OBDII/);
  await expect(app.text("Cylinder 2 misfires")).toBeVisible();
  await expect.poll(() => app.figure("RPM")).toBe("820\u00A0rpm");
  await app.shot("gauges");

  await page.evaluate(async () => {
    const { samples, services } = window.simulator;
    services.planner.begin(samples.route.waypoints.slice(0, 2));
    await services.planner.route();
    await services.guide.start({ ...services.planner.state.course, name: "Hot climb" });
  });
  await page.waitForTimeout(300);
  await app.relaunch();
  await expect.poll(() => app.figure("Battery")).toBe("14.1\u00A0V");
  await page.evaluate(() => window.simulator.phone.bluetooth.adapter.coolantC.set(114));
  await expect(app.text("Engine overheating")).toBeVisible();
  expect(await app.heard()).toContain("sound: alarm");
  await app.shot("overheating");
});

test("the peak finder labels a peak where the camera points, and follows a drag", async ({ app, page }) => {
  await permit(app, "refused", "camera");
  await openTool(app, /^Peak Finder/);
  await expect(app.button("Open Settings")).toBeVisible();
  await permit(app, "granted", "camera");
  await expect(app.text(/\d+ peaks? in sight/)).toBeVisible();

  const name = await page.evaluate(() => {
    const { services, phone } = window.simulator;
    const { peaks, declination } = services.peakFinder.state.lookout;
    const [highest] = [...peaks].sort((a, b) => b.ele - a.ele);
    phone.motion.heading.set(highest.bearing - declination);
    return highest.name;
  });
  const { width, height } = page.viewportSize();
  const offCentre = async () => {
    const box = await page.getByRole("listitem", { name: new RegExp(`^${name}, [\\d,]+\\sm · `) }).boundingBox();
    return box.x + box.width / 2 - width / 2;
  };
  await expect.poll(async () => Math.abs(await offCentre())).toBeLessThan(12);
  await app.shot("peaks");
  await page.mouse.move(100, height / 2);
  await page.mouse.down();
  await page.mouse.move(200, height / 2, { steps: 10 });
  await page.mouse.up();
  await expect.poll(offCentre).toBeGreaterThan(60);
  await app.tap("Back to the compass");
  await expect.poll(offCentre).toBeLessThan(12);
});

test("the radar and alerts stay offline, marked with their age", async ({ app, page, server }) => {
  await fetch(`${server.url}/dev/weather/alerts/storm`, { method: "PUT" });
  await openTool(app, /^Weather/);
  const time = page.getByRole("timer");
  await expect(time).not.toHaveText(await time.textContent());
  await page.getByRole("slider").click({ position: { x: 3, y: 24 } });
  await expect(app.button("Play")).toBeVisible();
  await expect(time).toHaveText(/:\d\d([89]\d|100) min ago/);
  await app.shot("weather");
  await app.tap(/^1 weather alert/);
  await expect(app.text("Gale-force gusts")).toBeVisible();
  await app.shot("alerts");
  await app.tap("Back");
  await fetch(`${server.url}/dev/weather/alerts/calm`, { method: "PUT" });

  await app.signal(false);
  await page.evaluate(() => window.simulator.phone.clock.move(9 * 3_600_000));
  await expect(app.text(/Last update: .*\(9 h ago\)/)).toBeVisible();
  await expect(app.button(/^Current alerts are unknown.*9 h ago/)).toBeVisible();
  await app.shot("weather-offline");
});
