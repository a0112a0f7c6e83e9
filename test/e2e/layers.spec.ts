import { choose, count, goOffline, nearest, reserveEdge, trailWith, WOODED_HILLS } from "./support/layers";
import { expect, test } from "./support/test";

test("with no signal, the three layers, their night versions and the hillshade show, and are remembered", async ({
  app,
}) => {
  await goOffline(app);
  await app.panTo(WOODED_HILLS, 14);
  await app.painted();
  await app.shot("layers-home");
  const shaded = await count(app, 0xb5d39b, 4);
  await choose(app, "Hillshade");
  await expect.poll(() => count(app, 0xb5d39b, 4)).toBeGreaterThan(2 * shaded + 1000);
  await choose(app, "Community");
  await expect.poll(() => count(app, 0xadd19e, 3)).toBeGreaterThan(20_000);
  await app.page.evaluate(() => window.simulator.services.settings.change({ theme: "dark" }));
  await expect.poll(() => count(app, 0x1e322b, 3)).toBeGreaterThan(20_000);
  await choose(app, "Topo");
  await expect.poll(() => count(app, 0x213d34, 4)).toBeGreaterThan(10_000);

  await choose(app, "Satellite");
  await app.relaunch();
  await app.panTo(WOODED_HILLS, 14);
  await expect.poll(() => count(app, 0x2c4528, 8)).toBeGreaterThan(10_000);
  expect(await count(app, 0xffb454, 40)).toBeGreaterThan(50);
  await expect(app.text("Simulated imagery")).toBeVisible();
  await app.tap("Layers");
  await expect(app.page.getByRole("switch", { name: "Hillshade" })).not.toBeChecked();
  await app.shot("layers-satellite");
  await app.panTo({ lat: 44.55, lon: -24.55 }, 16);
  await expect(app.text("No satellite pictures here")).toBeVisible();
});

test("with no signal, difficulty, closures, each kind of POI and protected areas come and go", async ({ app }) => {
  await goOffline(app);
  await app.panTo(await trailWith(app, "motor_vehicle", "forestry"), 15);
  await app.painted();
  expect(await count(app, 0xd0141e, 45)).toBe(0);
  await app.tap("Layers");
  await app.page.getByRole("switch", { name: "Difficulty" }).click();
  await expect(app.page.getByRole("list", { name: "Legend" })).toContainText(/Easy.*Extreme.*Unrated.*Closed to you/);
  await app.shot("layers-legend");
  await app.tap("Close");
  await expect.poll(() => count(app, 0xd0141e, 45)).toBeGreaterThan(50);
  await choose(app, "Difficulty");

  for (const [kind, color] of Object.entries({
    Camping: 0x15803d,
    Water: 0x0b79c4,
    Fuel: 0xc2410c,
    Viewpoint: 0x7c3aed,
  })) {
    await app.panTo(await nearest(app, kind), 16);
    await expect.poll(() => count(app, color), kind).toBeGreaterThan(40);
    await choose(app, kind);
    await app.painted();
    await expect.poll(() => count(app, color), kind).toBe(0);
  }

  await app.panTo(await reserveEdge(app), 16);
  await choose(app, "Hillshade");
  await expect.poll(() => count(app, 0x6eb096, 18)).toBeGreaterThan(200);
  await choose(app, "Protected");
  await app.painted();
  await expect.poll(() => count(app, 0x6eb096, 18)).toBe(0);
});

test("with no signal, a tap tells of a track or a reserve, and a search leads to a route", async ({ app }) => {
  await goOffline(app);
  for (const [key, value, told] of [
    ["motor_vehicle:conditional", "Nov", "Closed: 1 Nov – 30 Apr"],
    ["maxwidth", "1.5", "Closed to your vehicle"],
  ]) {
    const place = await trailWith(app, key, value);
    await app.panTo(place, 16);
    await app.tapMap(place);
    await expect(app.text(told)).toBeVisible();
    expect(await app.figure("Surface")).toMatch(/^[A-Z]/);
    if (key === "maxwidth") expect(await app.figure("Max. width")).toMatch(/^1.5\sm/);
    await app.shot(`tapped-${value}`);
    await app.tap("Close");
  }
  const edge = await reserveEdge(app);
  await app.panTo(edge, 17);
  await app.tapMap({ ...edge, lat: edge.lat - 0.0005 });
  await expect(app.text("High Fells Reserve")).toBeVisible();
  await expect(app.text("Nature reserve · IUCN category IV")).toBeVisible();
  await app.tap("Close");

  const field = app.page.getByRole("textbox", { name: "Place, peak or coordinates" });
  await app.tap("Search the map");
  await app.shot("search-empty");
  await field.fill("Atlantis");
  await expect(app.text("Nothing found")).toBeVisible();
  await field.fill(`44°37'30"N 24°38'24"W`);
  await app.tap(/^44.62500, -24.64000/);
  await expect(app.map.getByAltText("Chosen place")).toBeInViewport();
  await app.tap("Close");

  await app.tap("Search the map");
  await field.fill("GÜLLHÁVEN");
  await app.shot("search");
  await app.tap(/^Gullhaven Fuel/);
  await expect(app.text(/^Fuel · [\d.]+\sk?m away/)).toBeVisible();
  await app.shot("found");
  await app.tap("Route here");
  await expect(app.button("Save route")).toBeVisible();
  await app.panTo(await nearest(app, "Gullhaven"), 15);
  await expect.poll(() => count(app, 0x7c3aed)).toBeGreaterThan(100);
  await app.tap("Back");
  await expect(app.button("Record")).toBeVisible();
});
