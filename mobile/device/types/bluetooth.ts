import type { Stop } from "./system";

export type Radio = "on" | "off" | "refused" | "missing";

export interface Nearby {
  id: string;
  name: string;
}

export interface SerialListener {
  /** In pieces of any length. */
  onText(text: string): void;
  onLost(): void;
}

export interface SerialLink {
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

export interface Bluetooth {
  /** Asks for permission, then reports the state now and whenever it changes. */
  watchRadio(listener: (radio: Radio) => void): Stop;
  /** Reports devices that have a name, some more than once. */
  scan(onFound: (device: Nearby) => void, onFailure: (error: unknown) => void): Stop;
  connect(id: string, listener: SerialListener): Promise<SerialLink>;
}
