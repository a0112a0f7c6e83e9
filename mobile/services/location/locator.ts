import { filterFix, FRESH_FILTER } from "@twotrack/core/fixes/filter";
import { type Fix, GPS_LOST_MS, type RawFix } from "@twotrack/core/fixes/fix";
import pLimit from "p-limit";
import type { LocationReach } from "../../device/types/location";
import type { Permission, Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";

export interface LocatorState {
  /** Null until the phone has been asked. */
  foreground: Permission | null;
  background: Permission | null;
  /** The latest that passed the filter, however old. */
  fix: Fix | null;
  gpsLost: boolean;
}

type FixListener = (fix: Fix) => Promise<void> | void;

/** The one stream of fixes. The receiver runs only as far as those who hold it need. */
export class Locator extends Observable<LocatorState> {
  private readonly holds = new Set<{ reach: LocationReach }>();
  private readonly listeners = new Set<FixListener>();
  private readonly fixesInOrder = pLimit(1);
  private readonly tuningInOrder = pLimit(1);
  private filter = FRESH_FILTER;
  private mode: LocationReach | "off" | null = null;
  private started = false;
  private awaitedSince = 0;
  private stopLostTimer?: Stop;

  constructor(private readonly base: Pick<BaseServices, "device" | "schedule" | "faults" | "words">) {
    super({ foreground: null, background: null, fix: null, gpsLost: false });
  }

  /** Called once every service has come back from storage, so that none misses a fix of a launch in the background. */
  async start(): Promise<void> {
    const { receiver, onScreen } = this.base.device;
    this.started = true;
    receiver.listen((fixes) => this.fixesInOrder(() => this.take(fixes)));
    onScreen.watch(() => {
      this.base.schedule.runDue();
      void this.retune();
    });
    await this.retune();
  }

  /** Keeps fixes coming until released: `background` also with the screen off. */
  hold(reach: LocationReach): Stop {
    const hold = { reach };
    this.holds.add(hold);
    void this.retune();
    return () => {
      this.holds.delete(hold);
      void this.retune();
    };
  }

  /** The next fix waits for every listener's promise, so a listener must not wait for the network. */
  onFix(listener: FixListener): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async ask(reach: LocationReach): Promise<Permission> {
    const { receiver } = this.base.device;
    const foreground = await receiver.ask("foreground");
    const answer = reach === "background" && foreground === "granted" ? await receiver.ask("background") : foreground;
    await this.retune();
    return answer;
  }

  /** Whoever has refused the background is not asked again at each start. */
  async askBeforeDriving(): Promise<void> {
    if (this.state.foreground !== "granted" || this.state.background === "unasked") await this.ask("background");
  }

  private async take(fixes: RawFix[]): Promise<void> {
    for (const raw of fixes) {
      const { state, passed } = filterFix(this.filter, raw);
      this.filter = state;
      for (const fix of passed) {
        // The listeners run after the state is set but before the screen renders, so that it renders once for them all.
        const heard = [...this.listeners].map((listener) =>
          Promise.resolve(fix).then(listener).catch(this.base.faults.report),
        );
        this.set({ fix, gpsLost: this.state.gpsLost && !fix.good });
        if (fix.good) this.expectGoodFix();
        await Promise.all(heard);
      }
    }
    this.base.schedule.runDue();
  }

  /** A timer that is running is left to run: on a phone, setting one for each fix is two calls into native code. */
  private expectGoodFix(): void {
    this.awaitedSince = this.base.device.clock.now();
    if (!this.stopLostTimer) this.watchForLoss();
  }

  private watchForLoss(): void {
    const { device, schedule } = this.base;
    const waitedMs = device.clock.now() - this.awaitedSince;
    this.stopLostTimer = undefined;
    if (this.mode === "off") return;
    if (waitedMs >= GPS_LOST_MS || waitedMs < 0) this.set({ gpsLost: true });
    else this.stopLostTimer = schedule.after(GPS_LOST_MS - waitedMs, () => this.watchForLoss());
  }

  private retune(): Promise<void> {
    return this.tuningInOrder(() => (this.started ? this.tune() : undefined)).catch(this.base.faults.report);
  }

  private async tune(): Promise<void> {
    const { receiver, onScreen } = this.base.device;
    const [foreground, background] = await Promise.all([
      receiver.permission("foreground"),
      receiver.permission("background"),
    ]);
    if (foreground !== this.state.foreground || background !== this.state.background)
      this.set({ foreground, background });

    const reaches = foreground === "granted" ? [...this.holds].map(({ reach }) => reach) : [];
    const mode = reaches.includes("background")
      ? "background"
      : reaches.length > 0 && onScreen.current()
        ? "foreground"
        : "off";
    // Off screen the task can't be started; after a launch in the background it is running already.
    if (mode === this.mode || (mode === "background" && !onScreen.current())) return;
    const { t } = this.base.words.state;
    await receiver.run(mode, { title: t("map.running.title"), body: t("map.running.body") });
    this.mode = mode;
    this.expectGoodFix();
  }
}
