import { Agent } from "node:http";
import { deserialize, serialize } from "node:v8";
import type { Event } from "@twotrack/core/contract/event";
import type { Route } from "@twotrack/core/contract/route";
import type { MeasuredLine } from "@twotrack/core/geo/line";
import type { LinePoint } from "@twotrack/core/geo/point";
import type { Ride } from "@twotrack/mobile/services/convoy/ride";
import { isActive } from "@twotrack/mobile/services/convoy/sos";
import { RESERVE_FOLDER } from "@twotrack/mobile/services/storage/reserve";
import { Disk } from "../../dev/standins/disk";
import { mumble } from "../../dev/standins/voice";
import { type App, killApp, launchApp } from "../support/app";
import { type Deed, type Mishap, SPEED } from "./script";
import type { Traffic } from "./traffic";

const MOST_SKEW_MS = 3 * 3_600_000;
const IDLE_CONNECTION_MS = 5000;

export interface World {
  traffic: Traffic;
  /** Of the nodes that are up. */
  nodeUrls: string[];
  /** How far the simulation's true time is ahead of the machine's. */
  aheadMs: number;
}

/** One person and their phone. It notes what they did and what they were told, for the audit. */
export class Driver implements Record<Deed | Mishap, () => unknown> {
  app!: App;
  readonly spoke: string[] = [];
  readonly called: string[] = [];
  readonly played: string[] = [];
  readonly alarmed: string[] = [];
  readonly faults = new Set<string>();
  isDiskFull = false;
  /** Its connections end with the app. One that lived on would keep the dead app in memory. */
  private readonly agent = new Agent({ keepAlive: true, timeout: IDLE_CONNECTION_MS });
  private isInValley = false;
  private skewMs = 0;
  private stopNoting?: () => void;

  constructor(
    private readonly world: World,
    readonly number: number,
    readonly random: () => number,
  ) {}

  get ride(): Ride {
    return this.app.convoys.state.ride!;
  }

  get name(): string {
    return `Car ${this.number}`;
  }

  /** Half of the phones stamp a fix with the satellites' time, and the others with their own. */
  private get fixTime(): number {
    return this.app.phone.clock.now() - (this.number % 4 < 2 ? 0 : this.skewMs);
  }

  /** Up and down the line all day. */
  placeAt(line: MeasuredLine, second: number): LinePoint {
    const drivenM = (this.number + second * SPEED) % (2 * line.lengthM);
    return line.pointAt(line.lengthM - Math.abs(line.lengthM - drivenM));
  }

  async launch(disk: Disk = new Disk(), hasSignal: boolean = true): Promise<void> {
    const { traffic, aheadMs } = this.world;
    // As a load balancer would.
    const url = (): string => this.world.nodeUrls[this.number % this.world.nodeUrls.length];
    const host = { disk, serverUrl: url(), http: traffic.http(url, this.agent), socket: traffic.socket(url) };
    this.app = await launchApp(host, ({ signal, clock, log, notifications }) => {
      signal.set(hasSignal);
      clock.move(aheadMs + this.skewMs);
      log.watch((lines) => this.played.push(...(/^played: .*\/(.*)\./.exec(lines.at(-1)!)?.slice(1) ?? [])));
      const show = notifications.show.bind(notifications);
      notifications.show = (notice) => {
        if (notice.channel === "alarm") this.alarmed.push(notice.id);
        return show(notice);
      };
    });
    const { faults, convoys } = this.app;
    const note = ({ latest }: typeof faults.state): void => {
      if (latest && latest.problem.code !== "common.diskFull") this.faults.add(`${(latest.error as Error).stack}`);
    };
    note(faults.state);
    this.stopNoting = faults.store.subscribe(note);
    await convoys.askPermissions();
  }

  /** The phone then rides in a pocket, with its screen off. */
  async setOff(route: Route, { id, code, categories }: Event): Promise<void> {
    const { events, recorder, guide, phone } = this.app;
    await events.sync.register(code, { driverName: this.name, vehicleLabel: "4x4", categoryId: categories[0].id });
    await events.run.start(id);
    await recorder.start();
    phone.onScreen.set(false);
    await guide.start(route);
    if (this.ride.roster.leads) await this.ride.trail.go();
  }

  async drive(line: MeasuredLine, second: number): Promise<void> {
    const { phone, guide, sos } = this.app;
    phone.clock.move(1000);
    const { lat, lon, ele } = this.placeAt(line, second);
    await phone.receiver.deliver([{ lat, lon, ele, t: this.fixTime, accuracy: 5, speed: SPEED, heading: null }]);
    if (!guide.state.guidance) this.faults.add(`${this.name} is no longer guided`);
    if (guide.state.guidance?.state.arrived) await guide.reverse();
    if (sos.state.inFront) await sos.putAside();
  }

  async makeCamp(): Promise<void> {
    const { events, recorder, guide, phone } = this.app;
    await guide.stop();
    phone.onScreen.set(true);
    await events.run.finish();
    await recorder.stop();
  }

  /** Hands over the fixes of the last seconds in one batch. */
  standStill(length: number): Promise<void> {
    const { fixTime } = this;
    const { lat, lon } = this.app.locator.state.fix!;
    return this.app.phone.receiver.deliver(
      Array.from({ length }, (_, second) => ({ lat, lon, t: fixTime - 1000 * (length - 1 - second), accuracy: 5 })),
    );
  }

  /** Into a buffer, which lies outside the heap. Returns what unpacks it. The reserve is large and never grows. */
  packDisk(): () => void {
    const { entries } = this.app.phone.disk;
    const packed = serialize([...entries].filter(([key]) => !key.startsWith(RESERVE_FOLDER) && entries.delete(key)));
    return () => {
      for (const [key, entry] of deserialize(packed)) entries.set(key, entry);
    };
  }

  async talk(): Promise<void> {
    this.spoke.push(await this.app.talk.send(this.ride.seat.key, mumble(1)));
  }

  async callForHelp(): Promise<void> {
    const { sos } = this.app;
    if (!sos.state.alerts.some((alert) => alert.mine && isActive(alert))) this.called.push(await sos.raise(this.ride));
  }

  /** An SOS stands until it has reached the whole convoy. */
  async callOffOnceHeard(convoy: Driver[]): Promise<void> {
    const { sos } = this.app;
    const own = sos.state.alerts.find((alert) => alert.mine && isActive(alert));
    if (own && convoy.every((other) => other === this || other.alarmed.includes(own.id))) await sos.resolve(own);
  }

  loseSignal(): void {
    this.app.phone.signal.set(false);
  }

  findSignal(): void {
    this.app.phone.signal.set(!this.isInValley);
  }

  beInValley(isInValley: boolean): void {
    this.isInValley = isInValley;
    this.findSignal();
  }

  fillDisk(): void {
    this.isDiskFull = true;
    this.app.phone.disk.freeBytes = 0;
  }

  freeDisk(): void {
    this.isDiskFull = false;
    this.app.phone.disk.freeBytes = new Disk().freeBytes;
  }

  misadjustClock(): void {
    const skewMs = Math.round((2 * this.random() - 1) * MOST_SKEW_MS);
    this.app.phone.clock.move(skewMs - this.skewMs);
    this.skewMs = skewMs;
  }

  /** If the disk was full, whatever filled it has also taken the room that the app had made. */
  async kill(): Promise<void> {
    const hasSignal = this.app.phone.signal.current();
    this.stopNoting?.();
    const disk = killApp(this.app.phone);
    this.agent.destroy();
    if (this.isDiskFull) disk.freeBytes = 0;
    await this.launch(disk, hasSignal);
    this.app.phone.onScreen.set(false);
  }
}
