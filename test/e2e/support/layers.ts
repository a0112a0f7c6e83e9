import sharp from "sharp";
import type { App } from "./app";
import { expect } from "./test";

export const WOODED_HILLS = { lat: 44.625, lon: -24.64 };
/** Between the buttons. */
const CLEAR = { x: 90, y: 90, width: 210, height: 560 };

/** Downloads the island, with satellite pictures of the wooded hills, and cuts the signal. */
export async function goOffline(app: App) {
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

export async function choose(app: App, ...names: string[]) {
  await app.tap("Layers");
  for (const name of names)
    await app.page.getByRole("switch", { name }).or(app.page.getByRole("radio", { name })).click();
  await app.tap("Close");
}

function pixelsOf(app: App) {
  return app.page.screenshot({ clip: CLEAR }).then((picture) => sharp(picture).removeAlpha().raw().toBuffer());
}

/** How many pixels have about that colour. */
export async function count(app: App, color: number, within = 14) {
  const pixels = await pixelsOf(app);
  const wanted = [color >> 16, (color >> 8) & 255, color & 255];
  let found = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (wanted.every((value, i) => Math.abs(pixels[at + i] - value) <= within)) found++;
  return found;
}

export function nearest(app: App, text: string) {
  return app.page.evaluate(
    async ([text, near]) => (await window.simulator.services.finder.search(text, near))[0],
    [text, WOODED_HILLS],
  );
}

/** The middle of the longest trail that has the tag. */
export function trailWith(app: App, key: string, value: string) {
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

export function reserveEdge(app: App) {
  return app.page.evaluate(async () => {
    const { areas, reader } = window.simulator.services;
    const cells = Object.keys(areas.state.sheets).map((sheet) => sheet.split("/").map(Number));
    const places = await Promise.all(cells.map(([z, x, y]) => reader.places({ z, x, y })));
    return places
      .flatMap((list) => list?.protectedAreas.flatMap(({ rings }) => rings.flat()) ?? [])
      .sort((a, b) => b.lat - a.lat)[0];
  });
}
