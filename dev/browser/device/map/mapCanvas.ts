import type { LatLon } from "@twotrack/core/geo/point";
import type { Change, Content, LayerName, Manner, MapView } from "./drawing";

type Subject = Uint8Array | readonly LatLon[];

export interface Item {
  manner: Manner;
  subject: Subject;
}

function packed(subject: Subject): Content {
  if (subject instanceof Uint8Array) return subject;
  const degrees = new Float64Array(2 * subject.length);
  subject.forEach(({ lat, lon }, index) => {
    degrees[2 * index] = lat;
    degrees[2 * index + 1] = lon;
  });
  return degrees;
}

/** A phone's map draws on a thread of its own, and the app's thread only hands it what has changed. So does this. */
export class MapCanvas {
  readonly element = document.createElement("canvas");
  private readonly port: MessagePort;
  /** What the worker holds, and by which keys. */
  private readonly held = new Map<LayerName, Map<Subject, number>>();
  private lastKey = 0;
  private serial = 0;

  constructor(worker: Worker, onDrawn: (serial: number) => void) {
    this.element.style.cssText = "position: absolute; width: 100%; height: 100%";
    const canvas = this.element.transferControlToOffscreen();
    const { port1, port2 } = new MessageChannel();
    worker.postMessage(canvas, [canvas, port2]);
    this.port = port1;
    this.port.onmessage = ({ data }: MessageEvent<number>) => onDrawn(data);
  }

  /** Gives the serial number that `onDrawn` will reach. */
  show(layer: LayerName, shown: Item[], view?: MapView): number {
    const before = this.held.get(layer);
    const keys = new Map<Subject, number>();
    const items = shown.map(({ manner, subject }) => {
      const known = keys.get(subject) ?? before?.get(subject);
      const key = known ?? ++this.lastKey;
      keys.set(subject, key);
      return known ? { manner, key } : { manner, key, content: packed(subject) };
    });
    this.held.set(layer, keys);
    this.port.postMessage({ serial: ++this.serial, layer, view, items } satisfies Change);
    return this.serial;
  }

  dispose(): void {
    this.port.close();
    this.element.remove();
  }
}
