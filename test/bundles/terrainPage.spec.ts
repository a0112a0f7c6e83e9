import { readdirSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { MapStore } from "@twotrack/maps/store";
import sharp from "sharp";
import { MIDDLE } from "../../dev/island/grid";
import { prepareMaps } from "../../dev/server/devMaps";
import { shapesText } from "../../mobile/components/terrain/shapes";

const PAGES = new URL("../../mobile/dist/www.bundle/", import.meta.url);
const SIZE = { width: 390, height: 500 };

/** What Expo's web view gives the page: its first props, and calls to function props as messages. */
function beWebView(initialProps) {
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: "android", initialProps }),
    async postMessage(text) {
      const { type, data } = JSON.parse(text);
      if (type !== "$$native_action") return;
      const result = await window.callApp(data.actionId, data.args);
      window.dispatchEvent(
        new CustomEvent("$$dom_event", { detail: { type: "$$native_action_result", data: { ...data, result } } }),
      );
    },
  };
}

test("the exported 3D page renders terrain from file://", async ({ page }) => {
  const store = await MapStore.open((await prepareMaps()).folder);
  const read = new Set();
  const told = [];
  const actions = {
    sheet: (tile) => store.sheet(tile),
    read: async (file, offset, length) =>
      read.add(file.hash) && Buffer.from(await store.read(file, offset, length)).toString("base64"),
  };
  await page.exposeFunction("callApp", (name, args) => (actions[name] ? actions[name](...args) : void told.push(name)));
  const camera = { center: MIDDLE, zoom: 14, heading: 0, move: "first" };
  const props = {
    size: SIZE,
    camera,
    options: { night: false, language: "en", units: "metric" },
    shapes: shapesText([], []),
    markers: [],
    revision: "0",
  };
  await page.addInitScript(beWebView, {
    props,
    names: ["sheet", "read", "photo", "markerPicture", "onReady", "onFail", "onView", "onPan", "onPitch"],
  });
  await page.goto(
    new URL(
      readdirSync(PAGES).find((name) => name.endsWith(".html")),
      PAGES,
    ).href,
  );

  async function forestShare() {
    const pixels = await sharp(await page.screenshot({ clip: { x: 0, y: 0, ...SIZE } }))
      .removeAlpha()
      .raw()
      .toBuffer();
    return (
      pixels.filter((green, i) => i % 3 === 1 && green > pixels[i - 1] + 10 && green > pixels[i + 1] + 20).length /
      (pixels.length / 3)
    );
  }
  await expect.poll(forestShare, { timeout: 120_000, intervals: [2000] }).toBeGreaterThan(0.15);
  expect(told).not.toContain("onFail");
  expect(read).toContain((await store.sheet({ z: 10, x: 442, y: 369 })).heights.hash);
});
