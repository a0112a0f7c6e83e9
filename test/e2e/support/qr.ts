import { createCanvas, loadImage } from "@napi-rs/canvas";
import jsQR from "jsqr";
import type { App } from "./app";

export async function qrOnScreen({ page }: App) {
  const image = await loadImage(await page.screenshot());
  const context = createCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  return jsQR(context.getImageData(0, 0, image.width, image.height).data, image.width, image.height)?.data;
}
