import type { Size } from "@twotrack/core/geo/camera";
import type { CarDisplay, CarScreen } from "@twotrack/mobile/device/types/car";
import { Switch } from "./switch";

/** A car whose microphone hears two seconds of a hum. */
export class SimulatedCar implements CarScreen {
  readonly size = new Switch<Size | null>(null);
  readonly display = new Switch<CarDisplay | null>(null);
  private finish?: () => void;

  plugIn(plugged: boolean): void {
    this.display.set(null);
    this.size.set(plugged ? { width: 800, height: 480 } : null);
  }

  show(display: CarDisplay): void {
    this.display.set(display);
  }

  async listen(): Promise<Uint8Array> {
    await new Promise<void>((resolve) => (this.finish = resolve));
    return new Uint8Array(Int16Array.from({ length: 32_000 }, (_, sample) => 9000 * Math.sin(sample / 9)).buffer);
  }

  stopListening(): void {
    this.finish?.();
  }
}
