import type { Clock } from "../../device/types/system";

/** The server's time, carried on by the phone's clock from the last that the server told. */
export class ServerClock {
  private latest = 0;

  constructor(
    private readonly clock: Clock,
    public offsetMs: number,
  ) {}

  setTo(serverNow: number): void {
    this.latest = serverNow;
    this.offsetMs = serverNow - this.clock.now();
  }

  /** Does not run backwards when the phone's clock is set back. */
  now(): number {
    this.setTo(Math.max(this.latest, Math.round(this.clock.now() + this.offsetMs)));
    return this.latest;
  }
}
