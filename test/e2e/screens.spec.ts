import AxeBuilder from "@axe-core/playwright";
import * as de from "../../mobile/locales/de/index";
import * as en from "../../mobile/locales/en/index";
import { expect, test } from "./support/test";

const LOOKS = [
  { name: "light", words: en, use: { colorScheme: "light" } },
  {
    name: "dark-german",
    words: de,
    use: { colorScheme: "dark", locale: "de-DE", viewport: { width: 360, height: 740 } },
  },
];

for (const { name, words, use } of LOOKS) {
  test.describe(name, () => {
    test.use(use);

    test("the main screens have nothing serious for axe", async ({ app, server }) => {
      const { page } = app;
      async function look(screen: string) {
        await page.waitForTimeout(900);
        await app.shot(`${name}-${screen}`);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
        expect.soft(serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
      }
      await app.painted();
      await look("map");
      await app.tab(words.more.title);
      await look("more");
      await app.tap(new RegExp(`^${words.settings.title}`));
      await look("settings");
      await app.tap(words.common.back);
      await app.tap(new RegExp(`^${words.areas.title}`));
      await app.tap(words.areas.draw);
      await look("draw-area");
      await app.tap(words.areas.download);
      await app.answerName("Gullhaven", words.areas.download);
      await look("areas");
      await app.tap(words.common.back);

      await app.tab(words.route.title);
      await look("routes");
      await app.tap(words.map.plan);
      await app.panTo({ lat: 44.56, lon: -24.67 }, 11);
      for (const place of server.samples.route.waypoints) await app.tapMap(place);
      await app.painted();
      await look("planner");
      await app.tap(words.planner.save);
      await app.answerName("Gullhaven – Bracken Farm", words.common.save);
      await look("route");
      await app.tap(words.route.navigate);
      await expect(page.getByTestId("remaining")).toBeVisible();
      await app.driveGuidedRoute();
      await app.pass(600);
      await look("navigation");
      await page.setViewportSize({ width: 740, height: 360 });
      await app.stray(150);
      await app.pass(20);
      await look("off-track");
    });
  });
}
