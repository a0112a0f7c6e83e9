import type { Bluetooth, Nearby, Radio, SerialLink, SerialListener } from "@twotrack/mobile/device/types/bluetooth";
import type { Stop, Watched } from "@twotrack/mobile/device/types/system";
import { Elm327 } from "./elm327";
import { Switch } from "./switch";

export const ADAPTER: Nearby = { id: "00:10:CC:4F:36:03", name: "OBDII" };
const PACKET = /[^]{1,20}/g;
const TRAIL_KMH = 30;

/** A radio with one OBD adapter in range. */
export class SimulatedBluetooth implements Bluetooth {
  readonly radio = new Switch<Radio>("on");
  readonly pluggedIn = new Switch(true);
  /** Replies are held back while this is on, and come late when it goes off. */
  readonly stalled = new Switch(false);
  readonly adapter: Elm327;

  constructor(driving: Watched<boolean>) {
    this.adapter = new Elm327(() => (driving.current() ? TRAIL_KMH : 0));
  }

  watchRadio(listener: (radio: Radio) => void): Stop {
    queueMicrotask(() => listener(this.radio.current()));
    return this.radio.watch(listener);
  }

  scan(onFound: (device: Nearby) => void): Stop {
    const look = (): void => void (this.inReach() && onFound(ADAPTER));
    queueMicrotask(look);
    return this.pluggedIn.watch(look);
  }

  async connect(id: string, listener: SerialListener): Promise<SerialLink> {
    if (id !== ADAPTER.id || !this.inReach()) throw new Error("The device is out of reach");
    let unsent: string[] = [];
    const send = (): void => {
      if (!this.stalled.current()) for (const packet of unsent.splice(0)) listener.onText(packet);
    };
    const checkReach = (): void => void (this.inReach() || listener.onLost());
    const stops = [this.stalled.watch(send), this.radio.watch(checkReach), this.pluggedIn.watch(checkReach)];
    return {
      write: async (text) => {
        // As on the real chip, a character sent before the prompt cuts the command short.
        unsent = (unsent.length > 0 ? "STOPPED\r\r>" : this.adapter.answer(text.trim())).match(PACKET) ?? [];
        setTimeout(send, 5);
      },
      close: async () => stops.forEach((stop) => stop()),
    };
  }

  private inReach(): boolean {
    return this.radio.current() === "on" && this.pluggedIn.current();
  }
}
