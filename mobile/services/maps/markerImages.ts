import { type MarkerLook, paintMarker } from "@twotrack/core/cartography/markers";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";

const FOLDER = "cache/markers";

/** Marker pictures as files, each painted once. */
export class MarkerImages extends Observable<{ revision: number }> {
  private readonly uris = new Map<string, string | null>();
  private readonly emptied: Promise<void>;

  constructor(private readonly base: Pick<BaseServices, "device" | "faults" | "records">) {
    super({ revision: 0 });
    this.emptied = base.device.files.remove(FOLDER).catch(base.faults.report);
  }

  /** While it is being painted, the same marker at its last heading, or null. The revision rises when it is there. */
  uriOf(look: MarkerLook, pixelRatio: number): string | null {
    const key = JSON.stringify([look, pixelRatio]);
    if (!this.uris.has(key)) {
      this.uris.set(key, null);
      this.paint(key, look, pixelRatio).catch(this.base.faults.report);
    }
    const atAnyHeading = JSON.stringify({ ...look, heading: null });
    const uri = this.uris.get(key) ?? this.uris.get(atAnyHeading) ?? null;
    this.uris.set(atAnyHeading, uri);
    return uri;
  }

  private async paint(key: string, look: MarkerLook, pixelRatio: number): Promise<void> {
    const { files, canvas, crypto } = this.base.device;
    // iOS reads a picture's scale from its name.
    const path = `${FOLDER}/${crypto.uuid()}@${Math.round(pixelRatio)}x.png`;
    const [bytes] = await Promise.all([paintMarker(canvas, look, pixelRatio), this.emptied]);
    await this.base.records.writing(() => files.write(path, bytes));
    this.uris.set(key, files.uri(path));
    this.set({ revision: this.state.revision + 1 });
  }
}
