import { z } from "zod";
import type { Radio } from "../../device/types/bluetooth";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { GuideServices } from "../guide";
import { StoredValue } from "../storage/storedValue";
import type { VehicleServices } from "../vehicles";
import { BLANK, type Dashboard, Session } from "./session";
import { readingText } from "./units";

const ALARM_AGAIN_MS = 60_000;
const COOLED_BY_C = 3;

const OPTIONS = {
  name: "gauges",
  schema: z.object({ onNavigation: z.boolean().default(true), alarmC: z.number().default(110) }),
};

export interface ObdState extends Dashboard {
  /** Null until the phone has said. */
  radio: Radio | null;
  overheating: boolean;
}

/** The gauges of the vehicle that is being looked at, or else guided. */
export class Obd extends Observable<ObdState> {
  private readonly holds = new Set<{ vehicleId: string }>();
  private session?: Session;
  private adapterId: string | null = null;
  private stopWatchingRadio?: Stop;
  private alarmedAt = 0;

  private constructor(
    private readonly given: BaseServices & VehicleServices & Pick<GuideServices, "guide">,
    readonly options: StoredValue<z.infer<typeof OPTIONS.schema>>,
  ) {
    super({ ...BLANK, radio: null, overheating: false });
    for (const { store } of [given.vehicles, given.guide, options]) store.subscribe(() => this.retune());
    this.retune();
  }

  static async open(given: Obd["given"]): Promise<Obd> {
    return new Obd(given, await StoredValue.open(given.records, OPTIONS));
  }

  /** Keeps the vehicle's adapter connected until released. */
  hold(vehicleId: string): Stop {
    const hold = { vehicleId };
    this.holds.add(hold);
    this.retune();
    return () => {
      this.holds.delete(hold);
      this.retune();
    };
  }

  readFaults(): void {
    this.session?.readFaults();
  }

  private retune(): void {
    const { vehicles, guide, device } = this.given;
    const held = [...this.holds].pop();
    const guided = this.options.state.onNavigation && guide.state.guidance?.state.arrived === false;
    const vehicle = held
      ? vehicles.state.vehicles.find(({ id }) => id === held.vehicleId)
      : guided
        ? vehicles.active
        : null;
    const paired = vehicle?.obdDeviceId ?? null;

    if (held || paired) {
      this.stopWatchingRadio ??= device.bluetooth.watchRadio((radio) => {
        this.set({ radio });
        this.retune();
      });
    } else {
      this.stopWatchingRadio?.();
      this.stopWatchingRadio = undefined;
    }

    const adapterId = this.state.radio === "on" ? paired : null;
    if (adapterId === this.adapterId) return;
    this.adapterId = adapterId;
    this.session?.stop();
    this.set({ ...BLANK, overheating: false });
    if (adapterId) this.session = new Session(this.given, adapterId, (change) => this.take(change), this.session);
  }

  private take(change: Partial<Dashboard>): void {
    this.set(change);
    const { coolant } = change;
    if (typeof coolant !== "number") return;
    const wasOverheating = this.state.overheating;
    const overheating = coolant >= this.options.state.alarmC - (wasOverheating ? COOLED_BY_C : 0);
    if (overheating !== wasOverheating) this.set({ overheating });
    const quietMs = Math.abs(this.given.device.clock.now() - this.alarmedAt);
    if (overheating && (!wasOverheating || quietMs >= ALARM_AGAIN_MS)) this.soundAlarm(coolant);
  }

  private soundAlarm(coolant: number): void {
    const { device, words, faults } = this.given;
    const title = words.state.t("obd.overheating");
    const body = words.state.t("obd.overheatingHint", { coolant: readingText(words.state, "coolant", coolant) });
    this.alarmedAt = device.clock.now();
    device.system.haptic("alarm");
    device.speaker.play("alarm").catch(faults.report);
    device.speaker.say(title, words.state.language);
    if (!device.onScreen.current())
      device.notifications.show({ id: "overheating", channel: "alarm", title, body }).catch(faults.report);
  }
}
