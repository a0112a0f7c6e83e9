import { type MarkerLook, paintMarker } from "@twotrack/core/cartography/markers";
import { getOrMake } from "@twotrack/core/work/collections";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import { launchFolder } from "./launchFolder";

const SHOWN_AT_ONCE = 25;

/** Of one marker. A heading has null while it is being painted. */
interface Pictures {
  byHeading: Map<number | null, string | null>;
  latest: string | null;
}

function wordsOn(look: MarkerLook): string {
  return look.kind === "named" ? look.name : look.kind === "badge" ? `${look.small} ${look.text}` : "";
}

/** Marker pictures as files, each painted once. */
export class MarkerImages extends Observable<{ revision: number }> {
  private readonly pictures = new Map<string, Pictures>();
  private readonly waiting: (() => Promise<void>)[] = [];
  private readonly folder: string;

  constructor(private readonly base: Pick<BaseServices, "device" | "faults" | "records" | "schedule">) {
    super({ revision: 0 });
    this.folder = launchFolder(base, "cache/markers");
  }

  /** While it is being painted, the same marker at its last heading, or null. The revision rises when it is there. */
  uriOf(look: MarkerLook, pixelRatio: number): string | null {
    const atAnyHeading = `${pixelRatio} ${look.kind} ${look.color} ${wordsOn(look)}`;
    const pictures = getOrMake(this.pictures, atAnyHeading, () => ({ byHeading: new Map(), latest: null }));
    const heading = "heading" in look ? (look.heading ?? null) : null;
    const uri = pictures.byHeading.get(heading);
    if (uri) pictures.latest = uri;
    if (uri === undefined) {
      pictures.byHeading.set(heading, null);
      const paint = async (): Promise<void> => void pictures.byHeading.set(heading, await this.paint(look, pixelRatio));
      if (this.waiting.push(paint) === 1) void this.work();
    }
    return pictures.latest;
  }

  private async work(): Promise<void> {
    const { device, faults } = this.base;
    // Not in the task of the render that asked.
    await device.clock.breathe();
    const pace = paceOn(device.clock);
    for (let left = this.waiting.length; left > 0;) {
      await pace();
      await this.waiting[0]().catch(faults.report);
      this.waiting.shift();
      left = this.waiting.length;
      if (left % SHOWN_AT_ONCE === 0) this.set({ revision: this.state.revision + 1 });
    }
  }

  private async paint(look: MarkerLook, pixelRatio: number): Promise<string> {
    const { files, canvas, crypto } = this.base.device;
    // iOS reads a picture's scale from its name.
    const path = `${this.folder}/${crypto.uuid()}@${Math.round(pixelRatio)}x.png`;
    const bytes = await paintMarker(canvas, look, pixelRatio);
    await this.base.records.writing(() => files.write(path, bytes));
    return files.uri(path);
  }
}
