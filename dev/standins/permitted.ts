import type { Permitted } from "@twotrack/mobile/device/types/permitted";
import type { Permission } from "@twotrack/mobile/device/types/system";
import { granting } from "./receiver";
import { Switch } from "./switch";

export class SimulatedPermitted implements Permitted {
  readonly allowed = new Switch<Permission>("unasked");

  async permission(): Promise<Permission> {
    return this.allowed.current();
  }

  async ask(): Promise<Permission> {
    return granting(this.allowed);
  }
}
