import { expect } from "./support/test";
import { starting, tour } from "./support/tour";

tour(
  "from the map to guidance",
  async ({ app, server, words, look }) => {
    await app.painted();
    await look("map");
    await app.tab(words.more.title);
    await app.tap(starting(words.areas.title));
    await app.tap(words.areas.draw);
    await look("draw-area");
    await app.tap(words.areas.download);
    await look("area-name");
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
    await expect(app.page.getByTestId("remaining")).toBeVisible();
    await app.driveGuidedRoute();
    await app.pass(600);
    await look("navigation");
  },
  ["light"],
);
