import { instantSchema, latLonSchema } from "@twotrack/core/contract/basics";
import type { Position } from "@twotrack/core/contract/convoySocket";
import { isPositionDue } from "@twotrack/core/convoy/presence";
import type { Fix } from "@twotrack/core/fixes/fix";
import { DAY_MS } from "@twotrack/core/geo/units";
import { z } from "zod";
import type { Given } from "./given";
import type { Roster } from "./roster";

export const BEACON = {
  name: "convoyBeacon",
  /** Both instants are by the phone's clock. */
  schema: z.object({ openedAt: instantSchema, last: latLonSchema.extend({ at: instantSchema }).nullable() }),
};

type Memory = z.infer<typeof BEACON.schema>;

/** Sends this phone's position, and remembers the last one for an SOS. */
export class Beacon {
  private fix: Fix | null = null;
  private takenAt = 0;
  private sent: Fix | null = null;

  private constructor(
    private readonly given: Given,
    private readonly roster: Roster,
    private readonly memory: Memory,
  ) {}

  static async open(given: Given, roster: Roster): Promise<Beacon> {
    const stored = await given.records.get(BEACON, roster.state.convoy.id);
    const { fix } = given.locator.state;
    return new Beacon(
      given,
      roster,
      stored ?? { openedAt: given.device.clock.now(), last: fix && { ...fix, at: fix.t } },
    );
  }

  get lastKnown(): Memory["last"] {
    return this.memory.last;
  }

  /** Someone who forgot to leave must not be followed home for days. */
  get forgotten(): boolean {
    const { clock, onScreen } = this.given.device;
    return !onScreen.current() && clock.now() - this.memory.openedAt > DAY_MS;
  }

  noteOpened(): void {
    this.memory.openedAt = this.given.device.clock.now();
  }

  /** Returns whether the position went out. */
  take(fix: Fix): boolean {
    this.fix = fix;
    this.takenAt = this.roster.serverClock.now();
    this.memory.last = { lat: fix.lat, lon: fix.lon, at: this.given.device.clock.now() };
    return isPositionDue(this.sent, fix) && this.send();
  }

  /** On a new connection the server's time is known afresh, so the last fix is dated again. */
  resume(): void {
    const ageMs = Math.max(this.given.device.clock.now() - (this.memory.last?.at ?? 0), 0);
    this.takenAt = Math.max(Math.round(this.roster.serverClock.now() - ageMs), 0);
    if (!this.forgotten) this.send();
  }

  keep(): Promise<void> {
    return this.given.records.put(BEACON, this.memory, this.roster.state.convoy.id);
  }

  private send(): boolean {
    const { fix, given } = this;
    if (!fix || !given.realtime.state.connected) return false;
    const heading = fix.heading === null ? null : Math.round(fix.heading) % 360;
    const position: Position = [Number(fix.lat.toFixed(5)), Number(fix.lon.toFixed(5)), heading, this.takenAt];
    given.realtime.emit("position", position);
    this.sent = fix;
    return true;
  }
}
