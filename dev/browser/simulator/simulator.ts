import type { RootNavigation } from "@twotrack/mobile/app/Navigator";
import type { Services } from "@twotrack/mobile/services";
import type { Samples } from "../../samples";
import type { Fleet } from "../../standins/fleet";
import type { SimulatedPhone } from "../../standins/phone";
import type { Switch } from "../../standins/switch";

export interface SampleRally {
  code: string;
  endsAt: number;
  /** The address to sign in with. */
  organiser: string;
  /** The QR codes of a rival who finished with no signal. */
  slip: string[];
}

export interface Simulator {
  phone: SimulatedPhone;
  number: number;
  services: Services;
  navigation: RootNavigation;
  samples: Samples | null;
  /** Simulated seconds to a real one, while the vehicle drives. */
  pace: Switch<number>;
  fleet: Fleet;
  /** What all of this browser's phones take part in. */
  shared: { convoyCode: Switch<string | null>; rally: Switch<SampleRally | null> };
}

declare global {
  interface Window {
    /** For browser tests and the console. */
    simulator: Simulator;
  }
}

const MOST_TICKS_A_SECOND = 3;

interface Settable {
  set(value: never): void;
  watch(listener: (value: unknown) => void): unknown;
}

/** Keeps switches as they are across a reload, which stands for a restart of the app and not of the world. */
export function remember(owner: string, switches: Record<string, Settable>): void {
  for (const [name, setting] of Object.entries(switches)) {
    const key = `${owner}/${name}`;
    const stored = localStorage.getItem(key);
    if (stored) setting.set(JSON.parse(stored) as never);
    setting.watch((value) => localStorage.setItem(key, JSON.stringify(value)));
  }
}

export function keepTime({ phone: { vehicle }, pace }: Simulator): void {
  async function tick(): Promise<void> {
    const began = Date.now();
    const speed = vehicle.driving.current() ? pace.current() : 1;
    const seconds = Math.ceil(speed / MOST_TICKS_A_SECOND);
    await vehicle.pass(seconds);
    setTimeout(() => void tick(), (1000 * seconds) / speed - (Date.now() - began));
  }
  setTimeout(() => void tick(), 300);
}
