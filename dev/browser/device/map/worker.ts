import { getOrMake } from "@twotrack/core/work/collections";
import { type Drawable, drawMap, inWorld } from "./drawMap";
import { type Change, type Content, type LayerName, LAYERS, type MapView } from "./drawing";

type Layer = (Drawable & { key: number })[];

async function unpacked(content: Content | undefined): Promise<Drawable["subject"]> {
  if (content instanceof Float64Array) return inWorld(content);
  // As on a phone, a file that is no picture leaves a gap.
  return createImageBitmap(new Blob([content as BlobPart])).catch(() => null);
}

function replaced(layer: Layer, items: Change["items"]): Promise<Layer> {
  const subjects = new Map(layer.map(({ key, subject }) => [key, Promise.resolve(subject)]));
  return Promise.all(
    items.map(async ({ manner, key, content }) => ({
      manner,
      key,
      subject: await getOrMake(subjects, key, () => unpacked(content)),
    })),
  );
}

function serveMap(canvas: OffscreenCanvas, port: MessagePort): void {
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  const layers: Record<LayerName, Layer> = { tiles: [], images: [], shapes: [], markers: [] };
  let taken = Promise.resolve();
  let view: MapView | undefined;
  let frame = 0;

  async function take(change: Change): Promise<void> {
    layers[change.layer] = await replaced(layers[change.layer], change.items);
    view = change.view ?? view;
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => {
      const drawables = LAYERS.flatMap((name) => layers[name]);
      if (view) drawMap(context, view, drawables);
      port.postMessage(change.serial);
    });
  }
  port.onmessage = ({ data }: MessageEvent<Change>) => (taken = taken.then(() => take(data)));
}

onmessage = ({ data, ports }: MessageEvent<OffscreenCanvas>) => serveMap(data, ports[0]);
