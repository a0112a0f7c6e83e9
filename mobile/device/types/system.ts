export type Stop = () => void;

export type Permission = "granted" | "refused" | "unasked";

/** A value that the phone changes by itself. */
export interface Watched<Value> {
  current(): Value;
  watch(listener: (value: Value) => void): Stop;
}

export interface Clock {
  now(): number;
  /** Does not fire while the screen is off. */
  after(ms: number, task: () => void): Stop;
  /** Lets the screen draw and take touches. Returns at once while the screen is off. */
  breathe(): Promise<void>;
}

export interface Crypto {
  uuid(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}

export interface System {
  /** Language codes, the favourite first. */
  languages(): string[];
  openSettings(): Promise<void>;
  keepAwake(): Stop;
  haptic(kind: "tap" | "alarm"): void;
}
