import type { RawFix } from "@twotrack/core/fixes/fix";
import type { LocationReach, Receiver } from "@twotrack/mobile/device/types/location";
import type { Permission, Watched } from "@twotrack/mobile/device/types/system";
import { Switch } from "./switch";

/** The driver says yes when asked, unless they have refused before. */
export function granting(permission: Switch<Permission>): Permission {
  if (permission.current() === "unasked") permission.set("granted");
  return permission.current();
}

export class SimulatedReceiver implements Receiver {
  readonly permissions = {
    foreground: new Switch<Permission>("granted"),
    background: new Switch<Permission>("unasked"),
  };
  mode: LocationReach | "off" = "off";
  private handler?: (fixes: RawFix[]) => Promise<void>;

  constructor(private readonly onScreen: Watched<boolean>) {}

  async permission(reach: LocationReach): Promise<Permission> {
    return this.permissions[reach].current();
  }

  async ask(reach: LocationReach): Promise<Permission> {
    return granting(this.permissions[reach]);
  }

  listen(handler: (fixes: RawFix[]) => Promise<void>): void {
    this.handler = handler;
  }

  async run(mode: LocationReach | "off"): Promise<void> {
    if (mode === "background" && !this.onScreen.current())
      throw new Error("The location task can't start in the background");
    this.mode = mode;
  }

  /** Hands fixes to the app, if a phone would. */
  async deliver(fixes: RawFix[]): Promise<void> {
    const { foreground, background } = this.permissions;
    const running = this.onScreen.current()
      ? this.mode !== "off"
      : this.mode === "background" && background.current() !== "refused";
    if (running && foreground.current() === "granted") await this.handler?.(fixes);
  }
}
