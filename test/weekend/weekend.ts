import { setTimeout as sleep } from "node:timers/promises";
import type { Event } from "@twotrack/core/contract/event";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { DAY_MS } from "@twotrack/core/premium/limits";
import { isActive } from "@twotrack/mobile/services/convoy/sos";
import alea from "alea";
import type { DevMaps } from "../../dev/server/devMaps";
import { auditCalls, auditEvents, auditTracks, type Tally } from "./audit";
import { type Cluster, startCluster } from "./cluster";
import { Driver, SPEED, type World } from "./driver";
import { heapBytes } from "./heap";
import { formConvoy, planRoute, publishHunt } from "./preparations";
import { type Deed, drawSpell, type Mishap, type Spell, SPELL_STEPS, STEP_S } from "./script";
import { Traffic } from "./traffic";

const DAYS = ["Saturday", "Sunday"];
const CONVOY_SIZE = 20;
const DEEDS: Deed[] = ["talk", "callForHelp"];
const MISHAPS: Mishap[] = ["loseSignal", "findSignal", "fillDisk", "freeDisk", "misadjustClock", "kill"];
const DATABASE_DOWN_STEPS = 12;
/** In real time. It runs out only when something has been lost. */
const EVENING_PATIENCE_MS = 45_000;

export interface Size {
  phones: number;
  /** Of driving on each day, with a fix every second. The rest of the day passes in one leap. */
  minutes: number;
  seed: string;
}

export interface Outcome {
  tallies: Record<"tracks" | "alerts" | "voice" | "scores" | "traces", Tally>;
  /** How often each thing happened to a phone. */
  happened: Partial<Record<Deed | Mishap, number>>;
  /** Errors other than a full disk that a driver was shown, and whatever never left an outbox. */
  faults: string[];
  /** Bytes on each evening: of the process with all the phones, and of the node that is never killed. */
  heaps: Record<"phones" | "node", number[]>;
}

class Weekend implements World {
  readonly traffic = new Traffic();
  aheadMs = 0;
  private readonly drivers: Driver[];
  private readonly convoys: Driver[][] = [];
  private readonly spells = new Map<Driver, Spell>();
  private readonly happened: Outcome["happened"] = {};
  private readonly dayS: number;

  constructor(
    readonly cluster: Cluster,
    { phones, minutes, seed }: Size,
  ) {
    this.dayS = minutes * 60;
    this.drivers = Array.from({ length: phones }, (_, number) => new Driver(this, number, alea(seed, number)));
    for (let first = 0; first < phones; first += CONVOY_SIZE)
      this.convoys.push(this.drivers.slice(first, first + CONVOY_SIZE));
  }

  async live({ samples }: DevMaps): Promise<Outcome> {
    const { cluster, drivers, convoys, dayS, happened } = this;
    await cluster.started();
    for (const driver of drivers) await driver.launch();
    const route = await planRoute(drivers[0].app, samples);
    const line = new MeasuredLine(route.geometry);
    await Promise.all(convoys.map(formConvoy));
    const events: Event[] = [];
    const heaps: Outcome["heaps"] = { phones: [], node: [] };
    for (const [index, day] of DAYS.entries()) {
      await this.rest(index * DAY_MS - this.aheadMs);
      events.push(await publishHunt(drivers[0].app, day, line, dayS * SPEED));
      for (const convoy of convoys) await Promise.all(convoy.map((driver) => driver.setOff(route, events[index])));
      await this.driveAllDay(line);
      await this.spendEvening();
      heaps.phones.push(this.phonesHeapBytes());
      heaps.node.push(await cluster.heapBytes());
    }
    const tallies = {
      tracks: await auditTracks(drivers, line, DAYS.length, dayS),
      ...(await auditCalls(cluster, convoys)),
      ...(await auditEvents(cluster, drivers, events, dayS)),
    };
    const unsent = drivers.flatMap(({ app }) => app.outbox.state.items.map((item) => JSON.stringify(item)));
    return { tallies, happened, heaps, faults: [...drivers.flatMap(({ faults }) => faults), ...unsent] };
  }

  end(): void {
    for (const driver of this.drivers) driver.switchOff();
  }

  private async driveAllDay(line: MeasuredLine): Promise<void> {
    const { cluster, drivers } = this;
    const steps = this.dayS / STEP_S;
    const [nodeDiesAt, databaseStopsAt] = [Math.floor(steps / 3), Math.floor((2 * steps) / 3)];
    for (let step = 0; step < steps; step++) {
      if (step % SPELL_STEPS === 0) this.drawSpells(SPELL_STEPS / steps);
      for (let second = step * STEP_S; second < (step + 1) * STEP_S; second++) {
        this.moveClocks(1000);
        for (const driver of drivers) await driver.drive(line, second);
      }
      await this.befall(DEEDS, step);
      if (step === nodeDiesAt || step === databaseStopsAt) await this.callInEveryConvoy();
      // Whatever that has set going is still under way.
      await this.befall(MISHAPS, step);
      if (step === nodeDiesAt) cluster.killNode();
      if (step === nodeDiesAt + 1) cluster.replaceNode();
      if (step === databaseStopsAt - 1) await cluster.started();
      if (step === databaseStopsAt) cluster.database.down();
      if (step === databaseStopsAt + DATABASE_DOWN_STEPS) await cluster.database.up();
      await this.rest(0);
    }
  }

  /** In camp there is a signal, and time for all that is waiting to arrive. */
  private async spendEvening(): Promise<void> {
    const isLevel = (convoy: Driver[]): boolean => {
      const messages = convoy.flatMap(({ spoke }) => spoke).length;
      return convoy.every(
        ({ app: { outbox, sos }, ride }) =>
          outbox.state.items.length === 0 &&
          !sos.state.alerts.some(isActive) &&
          ride.radio.state.notes.length >= messages,
      );
    };
    for (const driver of this.drivers) await driver.makeCamp();
    const giveUpAt = Date.now() + EVENING_PATIENCE_MS;
    do {
      await sleep(200);
      await this.rest(STEP_S * 1000);
    } while (!this.convoys.every(isLevel) && Date.now() < giveUpAt);
  }

  private async callInEveryConvoy(): Promise<void> {
    for (const convoy of this.convoys) for (const deed of DEEDS) await convoy[convoy.length - 1][deed]();
    await sleep(2);
  }

  private drawSpells(shareOfDay: number): void {
    for (const convoy of this.convoys)
      for (const [seat, driver] of convoy.entries())
        this.spells.set(driver, drawSpell(driver.random, seat, shareOfDay / convoy.length));
  }

  private async befall(kinds: (Deed | Mishap)[], step: number): Promise<void> {
    for (const [driver, spell] of this.spells)
      for (const kind of kinds.filter((due) => spell[due] === step % SPELL_STEPS)) {
        await driver[kind]();
        this.happened[kind] = (this.happened[kind] ?? 0) + 1;
      }
  }

  private async rest(ms: number): Promise<void> {
    this.moveClocks(ms);
    this.cluster.setClock(this.aheadMs);
    for (const convoy of this.convoys) for (const driver of convoy) await driver.callOffOnceHeard(convoy);
    await this.traffic.quiet();
  }

  private moveClocks(ms: number): void {
    this.aheadMs += ms;
    for (const { app } of this.drivers) app.phone.clock.move(ms);
  }

  /** Each file is first made one piece, so that what is on the disks does not count as memory. */
  private phonesHeapBytes(): number {
    for (const { disk } of this.drivers.map(({ app }) => app.phone))
      for (const [path, entry] of disk.entries) if (typeof entry !== "string") disk.bytesOf(path);
    return heapBytes();
  }
}

/** Two days of recording, guidance, convoys and competing, through every kind of mishap, and what is left of them. */
export async function liveWeekend(maps: DevMaps, size: Size): Promise<Outcome> {
  const cluster = await startCluster(maps);
  const weekend = new Weekend(cluster, size);
  try {
    return await weekend.live(maps);
  } finally {
    weekend.end();
    await cluster.stop();
  }
}

/** From the first evening to the second. */
export function growthPercent([first, second]: number[]): number {
  return (100 * (second - first)) / first;
}

/** Room for compiled code and for caches that are still filling. */
export const MOST_GROWTH_PERCENT = 10;
