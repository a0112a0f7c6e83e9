import { hasCode } from "@twotrack/core/contract/error";
import { Dialogue } from "@twotrack/core/obd/dialogue";
import {
  COMMANDS,
  FAULTS_COMMAND,
  type Measure,
  readFaultCodes,
  readIsCan,
  readMeasure,
} from "@twotrack/core/obd/replies";
import type { BaseServices } from "../base";

/** No echo, no line feeds, no headers, any protocol. */
const SET_UP = ["ATE0", "ATL0", "ATH0", "ATSP0"];
const GREETING = /ELM|STN|OBD/i;
const ENGINE_MEASURES = ["speed", "rpm", "coolant"] as const;
const REST_MS = 200;
/** With the ignition off each question to the engine takes seconds, so most rounds read only the battery. */
const ROUNDS_BETWEEN_KNOCKS = 10;
const RETRY_MS = [1000, 2000, 5000];

/** Null is shown as "—". */
export type Readings = Record<Measure, number | null>;

export interface Dashboard extends Readings {
  link: "connecting" | "connected" | "lost" | "notAnAdapter";
  faultCodes: string[] | null;
  readingFaults: boolean;
}

const NO_READINGS: Readings = { speed: null, rpm: null, coolant: null, battery: null };
export const BLANK: Dashboard = { ...NO_READINGS, link: "connecting", faultCodes: null, readingFaults: false };

/** Reads one adapter until stopped, and connects again whenever the link is lost. */
export class Session {
  readonly finished: Promise<void>;
  private stopped = false;
  private interrupt?: () => void;
  private failures = 0;
  private late = false;
  private faultsWanted = true;

  constructor(
    private readonly base: Pick<BaseServices, "device" | "schedule">,
    readonly adapterId: string,
    private readonly onChange: (change: Partial<Dashboard>) => void,
    previous?: Session,
  ) {
    this.finished = Promise.resolve(previous?.finished).then(() => this.run());
  }

  readFaults(): void {
    this.faultsWanted = true;
    this.show({ readingFaults: true });
  }

  stop(): void {
    this.stopped = true;
    this.interrupt?.();
  }

  private show(change: Partial<Dashboard>): void {
    if (!this.stopped) this.onChange(change);
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      const failure = await this.converse().catch((error: unknown) => error);
      this.show({ ...BLANK, link: hasCode(failure, "obd.notAnAdapter") ? "notAnAdapter" : "lost" });
      if (this.stopped) return;
      await new Promise<void>((resolve) => {
        this.interrupt = resolve;
        this.base.schedule.after(RETRY_MS[Math.min(this.failures++, RETRY_MS.length - 1)], resolve);
      });
    }
  }

  private async converse(): Promise<void> {
    const { device, schedule } = this.base;
    const dialogue: Dialogue = new Dialogue({
      write: (text) => link.write(text),
      after: (ms, task) => schedule.after(ms, task),
      onSilence: () => {
        this.late = true;
        this.show(NO_READINGS);
      },
    });
    const end = (this.interrupt = (): void => dialogue.end());
    const link = await device.bluetooth.connect(this.adapterId, { onText: (text) => dialogue.hear(text), onLost: end });
    try {
      await dialogue.ask("ATZ", GREETING);
      for (const command of SET_UP) await dialogue.ask(command);
      this.failures = 0;
      this.show({ link: "connected" });
      this.readFaults();
      await this.poll(dialogue);
    } finally {
      await link.close();
    }
  }

  private async poll(dialogue: Dialogue): Promise<never> {
    for (let idleRounds = 0; ;) {
      await this.read(dialogue, "battery");
      let engineAnswers = false;
      if (idleRounds % ROUNDS_BETWEEN_KNOCKS === 0)
        for (const measure of ENGINE_MEASURES) if (await this.read(dialogue, measure)) engineAnswers = true;
      idleRounds = engineAnswers ? 0 : idleRounds + 1;
      if (this.faultsWanted) {
        const can = engineAnswers ? readIsCan(await dialogue.ask("ATDPN")) : null;
        const faultCodes = can === null ? null : readFaultCodes(await dialogue.ask(FAULTS_COMMAND), can);
        this.faultsWanted = !engineAnswers;
        this.show({ faultCodes, readingFaults: false });
      }
      await new Promise<void>((resolve) => this.base.schedule.after(REST_MS, resolve));
    }
  }

  private async read(dialogue: Dialogue, measure: Measure): Promise<boolean> {
    this.late = false;
    const value = readMeasure(measure, await dialogue.ask(COMMANDS[measure]));
    if (!this.late) this.show({ [measure]: value });
    return value !== null;
  }
}
