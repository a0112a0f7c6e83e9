import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { MapServer } from "./mapServer";

const CHOICE = { name: "downloads", schema: z.object({ wifiOnly: z.boolean() }) };

/** Whether maps may be downloaded now, and if not, what they wait for. */
export class DownloadLink extends Observable<{ wifiOnly: boolean; waitsFor: "signal" | "wifi" | null }> {
  private onWifi: boolean;

  private constructor(
    private readonly base: BaseServices,
    private readonly server: MapServer,
    wifiOnly: boolean,
  ) {
    super({ wifiOnly, waitsFor: null });
    this.onWifi = base.device.onWifi.current();
    base.device.onWifi.watch((onWifi) => {
      this.onWifi = onWifi;
      this.review();
    });
    server.store.subscribe(() => this.review());
    this.review();
  }

  static async open(base: BaseServices, server: MapServer): Promise<DownloadLink> {
    return new DownloadLink(base, server, (await base.records.get(CHOICE))?.wifiOnly ?? false);
  }

  setWifiOnly(wifiOnly: boolean): Promise<void> {
    this.review(wifiOnly);
    return this.base.records.put(CHOICE, { wifiOnly });
  }

  private review(wifiOnly: boolean = this.state.wifiOnly): void {
    this.set({ wifiOnly, waitsFor: wifiOnly && !this.onWifi ? "wifi" : this.server.state.reachable ? null : "signal" });
  }
}
