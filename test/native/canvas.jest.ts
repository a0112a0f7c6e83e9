import { join } from "node:path";
import { createCanvas as createBitmap, loadImage } from "@napi-rs/canvas";
import type { Canvas } from "@twotrack/core/cartography/canvas";
import { paintMarker } from "@twotrack/core/cartography/markers";
import { Painter } from "@twotrack/core/cartography/painter";
import { MapReader } from "@twotrack/core/cells/reader";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { tilesIn } from "@twotrack/core/geo/tiles";
import { flatOut } from "@twotrack/core/work/pace";
import { MapStore } from "@twotrack/maps/store";
import { createCanvas } from "@twotrack/mobile/device/native/canvas";
import { server } from "./modules/system";

// Expo's preset reads `import.meta` from here, and the server finds its fonts by it.
Object.defineProperty(globalThis, "__ExpoImportMetaRegistry", { value: { url: __filename } });
const { nodeCanvas } = jest.requireActual("@twotrack/backend/services/nodeCanvas");
const skia = createCanvas();

async function pixelsOf(encoded: Uint8Array) {
  const image = await loadImage(Buffer.from(encoded));
  const context = createBitmap(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height).data;
}

/** The share of colour values that an eye would tell apart between the phone's picture and the server's. */
async function difference(paint: (canvas: Canvas) => Promise<Uint8Array>) {
  const [phones, servers] = await Promise.all([skia, nodeCanvas].map((canvas) => paint(canvas).then(pixelsOf)));
  expect(new Set(servers).size).toBeGreaterThan(50);
  expect(phones.length).toBe(servers.length);
  return phones.filter((value, index) => Math.abs(value - servers[index]) > 32).length / phones.length;
}

test.each([
  { zoom: 12, pixels: 512, night: false },
  { zoom: 15, pixels: 768, night: false },
  { zoom: 14, pixels: 512, night: true },
])("a tile looks the same as the server's: %j", async ({ zoom, pixels, night }) => {
  const reader = new MapReader(await MapStore.open(join(__dirname, "../../.cache/island")));
  const [tile] = tilesIn(bboxAround(server.samples.start, 1), zoom);
  const share = await difference(async (canvas) => {
    const painter = new Painter(reader, canvas, { night, language: "en", units: "metric" });
    return (await painter.paint(tile, pixels, flatOut))!.encode("jpeg");
  });
  expect(share).toBeLessThan(0.005);
});

test("a turned marker looks the same as the server's", async () => {
  const look = { kind: "arrow", color: "#2563EB", heading: 40 } as const;
  expect(await difference((canvas) => paintMarker(canvas, look, 3))).toBeLessThan(0.01);
});

test("text is as wide as the server's, so that the same labels fit", async () => {
  await skia.surface(1, 1);
  for (const face of ["regular", "bold", "italic"] as const) {
    const [phones, servers] = [skia, nodeCanvas].map((canvas) =>
      canvas.textWidth("Großglockner 3798", { face, size: 21 }),
    );
    expect(phones / servers).toBeCloseTo(1, 1.7);
  }
});

test("a picture is read from the middle of a larger buffer, and a damaged one is refused", async () => {
  const png = await (await skia.surface(4, 4)).encode("png");
  await expect(skia.picture(Uint8Array.of(0, ...png, 0).subarray(1, -1))).resolves.toBeDefined();
  await expect(skia.picture(png.subarray(4))).rejects.toThrow("map.damaged");
});
