import { type MarkerLook, paintMarker } from "@twotrack/core/cartography/markers";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

const FOLDER = "cache/markers";
const SHOWN_AT_ONCE = 25;

/** Marker pictures as files, each painted once. */
export class MarkerImages extends Observable<{ revision: number }> {
  private readonly uris = new Map<string, string | null>();
  /** The picture that each marker last had, whatever its heading. */
  private readonly latest = new Map<string, string>();
  private readonly waiting: (() => Promise<void>)[] = [];
  private readonly emptied: Promise<void>;

  constructor(private readonly base: Pick<BaseServices, "device" | "faults" | "records">) {
    super({ revision: 0 });
    this.emptied = base.device.files.remove(FOLDER).catch(base.faults.report);
  }

  /** While it is being painted, the same marker at its last heading, or null. The revision rises when it is there. */
  uriOf(look: MarkerLook, pixelRatio: number): string | null {
    const atAnyHeading = JSON.stringify({ ...look, heading: null, pixelRatio });
    const key = `${atAnyHeading} ${"heading" in look && look.heading}`;
    const uri = this.uris.get(key);
    if (uri) this.latest.set(atAnyHeading, uri);
    if (uri === undefined) {
      this.uris.set(key, null);
      if (this.waiting.push(() => this.paint(key, look, pixelRatio)) === 1) void this.work();
    }
    return this.latest.get(atAnyHeading) ?? null;
  }

  private async work(): Promise<void> {
    const { device, faults } = this.base;
    // Not in the task of the render that asked.
    await Promise.all([this.emptied, device.clock.breathe()]);
    const pace = paceOn(device.clock);
    for (let left = this.waiting.length; left > 0;) {
      await pace();
      await this.waiting[0]().catch(faults.report);
      this.waiting.shift();
      left = this.waiting.length;
      if (left % SHOWN_AT_ONCE === 0) this.set({ revision: this.state.revision + 1 });
    }
  }

  private async paint(key: string, look: MarkerLook, pixelRatio: number): Promise<void> {
    const { files, canvas, crypto } = this.base.device;
    // iOS reads a picture's scale from its name.
    const path = `${FOLDER}/${crypto.uuid()}@${Math.round(pixelRatio)}x.png`;
    const bytes = await paintMarker(canvas, look, pixelRatio);
    await this.base.records.writing(() => files.write(path, bytes));
    this.uris.set(key, files.uri(path));
  }
}
