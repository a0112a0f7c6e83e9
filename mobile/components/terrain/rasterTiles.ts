import type { Placement } from "@twotrack/core/cartography/canvas";
import { placementIn, shadePlacement } from "@twotrack/core/cartography/frame";
import type { Icon } from "@twotrack/core/cartography/icons";
import type { Photo } from "@twotrack/core/cartography/painter";
import type { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, sheetOf } from "@twotrack/core/cells/sheets";
import { descendantsOf, type Tile } from "@twotrack/core/geo/tiles";

const PIXELS = 256;
const TERRARIUM_ZERO = 32_768;

function blank(pixels: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width: pixels, height: pixels });
  return canvas.getContext("2d", { willReadFrequently: true }) as CanvasRenderingContext2D;
}

async function cropped(picture: Photo | null, place: (pictured: Tile) => Placement): Promise<ImageData> {
  const context = blank(PIXELS);
  if (picture) {
    const { x, y, scale } = place(picture.tile);
    context.imageSmoothingQuality = "high";
    context.drawImage(await createImageBitmap(new Blob([new Uint8Array(picture.image)])), x, y, scale, scale);
  }
  return context.getImageData(0, 0, PIXELS, PIXELS);
}

export function photoTile(photo: Photo | null, tile: Tile): Promise<ImageData> {
  return cropped(photo, (pictured) => placementIn(tile, PIXELS, { tile: pictured, extent: 1 }));
}

/** MapLibre has no hard light. Black and white, each as opaque as the grey is far from the middle, come to the same. */
export async function shadeTile(reader: MapReader, tile: Tile): Promise<ImageData> {
  const image = await cropped(await reader.shade(tile), (shaded) => shadePlacement(tile, PIXELS, shaded));
  const { data } = image;
  for (let at = 0; at < data.length; at += 4) {
    data[at + 3] *= Math.abs(data[at] - 128) / 128;
    data[at] = data[at + 1] = data[at + 2] = data[at] > 128 ? 255 : 0;
  }
  return image;
}

/** In the Terrarium encoding, and at sea level where there is no map. */
export async function heightTile(reader: MapReader, tile: Tile): Promise<ImageData> {
  const metres = new Float32Array(PIXELS * PIXELS);
  for (const part of descendantsOf(tile, Math.max(tile.z, CELL_ZOOM))) {
    const { x: left, y: top, scale: size } = placementIn(tile, PIXELS, { tile: part, extent: 1 });
    // The middles of the pixels are every other point of a grid that is twice as fine.
    const grid = (await reader.heights(sheetOf(part)))?.resample(part, 2 * size, 0);
    for (let y = 0; grid && y < size; y++) {
      for (let x = 0; x < size; x++)
        metres[(top + y) * PIXELS + left + x] = grid[(2 * y + 1) * (2 * size + 1) + 2 * x + 1] || 0;
    }
  }
  const image = new ImageData(PIXELS, PIXELS);
  const pixels = new DataView(image.data.buffer);
  metres.forEach((height, at) => pixels.setUint32(4 * at, Math.round((height + TERRARIUM_ZERO) * 256) * 256 + 255));
  return image;
}

export function iconImage({ radius, shapes }: Icon, ratio: number): ImageData {
  const pixels = Math.ceil(2 * radius * ratio);
  const context = blank(pixels);
  context.setTransform(ratio, 0, 0, ratio, pixels / 2, pixels / 2);
  for (const { path, color } of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return context.getImageData(0, 0, pixels, pixels);
}
