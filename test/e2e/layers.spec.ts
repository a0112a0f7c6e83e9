import sharp from "sharp";
import type { App } from "./support/app";
import { expect, test } from "./support/test";

const WOODED_HILLS = { lat: 44.625, lon: -24.64 };
/** Between the buttons, and above the layers panel. */
const CLEAR = { x: 90, y: 90, width: 210, height: 560 };

test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
    }),
});

/** Downloads the island, with satellite pictures of the wooded hills, and cuts the signal. */
async function goOffline(app: App) {
  await app.page.evaluate(async () => {
    const { areas, mapServer, satellite } = window.simulator.services;
    await satellite.refresh();
    const area = {
      name: "Island",
      kind: "custom",
      bbox: [45, 44, -24, -25],
      photos: { blocks: ["12/1767/1479"], zoom: 14 },
    };
    await areas.add(area, await mapServer.sheetsOfCountry("DEMO"));
  });
  await expect.poll(() => app.page.evaluate(() => window.simulator.services.areas.state.areas[0].status)).toBe("ready");
  await app.signal(false);
}

async function choose(app: App, ...names: string[]) {
  await app.tap("Layers");
  for (const name of names)
    await app.page.getByRole("switch", { name }).or(app.page.getByRole("radio", { name })).click();
  await app.tap("Close");
}

function pixelsOf(app: App) {
  return app.page.screenshot({ clip: CLEAR }).then((picture) => sharp(picture).removeAlpha().raw().toBuffer());
}

/** How many pixels have about that colour. */
async function count(app: App, color: number, within = 14) {
  const pixels = await pixelsOf(app);
  const wanted = [color >> 16, (color >> 8) & 255, color & 255];
  let found = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (wanted.every((value, i) => Math.abs(pixels[at + i] - value) <= within)) found++;
  return found;
}

function nearest(app: App, text: string) {
  return app.page.evaluate(
    async ([text, near]) => (await window.simulator.services.finder.search(text, near))[0],
    [text, WOODED_HILLS],
  );
}

/** The middle of the longest trail that has the tag. */
function trailWith(app: App, key: string, value: string) {
  return app.page.evaluate(
    async ([key, value]) => {
      const { areas, reader } = window.simulator.services;
      const lines = [];
      for (const [z, x, y] of Object.keys(areas.state.sheets).map((sheet) => sheet.split("/").map(Number))) {
        const graph = await reader.graph({ z, x, y });
        graph?.columns.edgeFrom.forEach(
          (_, edge) =>
            graph.facts(graph.arcAlong(edge, false)).way[key]?.includes(value) && lines.push(graph.line(edge)),
        );
      }
      const [line] = lines.sort((a, b) => b.lengthM - a.lengthM);
      return line.pointAt(line.lengthM / 2);
    },
    [key, value],
  );
}

function reserveEdge(app: App) {
  return app.page.evaluate(async () => {
    const { areas, reader } = window.simulator.services;
    const cells = Object.keys(areas.state.sheets).map((sheet) => sheet.split("/").map(Number));
    const places = await Promise.all(cells.map(([z, x, y]) => reader.places({ z, x, y })));
    return places
      .flatMap((list) => list?.protectedAreas.flatMap(({ rings }) => rings.flat()) ?? [])
      .sort((a, b) => b.lat - a.lat)[0];
  });
}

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
});

test("3D shows the terrain and a route with no signal, and gives way to the flat view when it fails", async ({
  app,
}) => {
  await goOffline(app);
  const track = await trailWith(app, "tracktype", "grade3");
  await app.place(track);
  await app.panTo(track, 14);
  await choose(app, "3D terrain");
  const terrain = app.page.getByTestId("terrain");
  await expect(terrain).toHaveAttribute("aria-busy", "false", { timeout: 120_000 });
  await expect(terrain.getByAltText("Your position")).toBeVisible();
  expect(await count(app, 0xb5d39b, 25)).toBeGreaterThan(3000);
  expect(await count(app, 0x7a3410, 25)).toBeGreaterThan(50);

  await app.page.mouse.move(150, 300);
  await app.page.mouse.down();
  await expect(app.text("Route Planner")).toBeVisible();
  await app.page.mouse.up();
  await expect(terrain.getByAltText("Waypoint 1")).toBeVisible();
  await app.page.mouse.click(200, 420);
  await expect(app.button("Save route")).toBeVisible();
  await expect.poll(() => count(app, 0x7c3aed, 20), { timeout: 120_000 }).toBeGreaterThan(600);
  await app.shot("terrain");

  await terrain
    .locator("canvas")
    .evaluate((canvas) => canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext());
  await expect(app.text(/flat again/)).toBeVisible();
  await app.painted();
});
