import { setTimeout as sleep } from "node:timers/promises";
import { REMEMBERED_FIXES } from "@twotrack/core/fixes/filter";
import { DAY_MS } from "@twotrack/core/geo/units";
import { sumOf } from "@twotrack/core/work/collections";
import type { DevMaps } from "../../dev/server/devMaps";
import { type Cluster, startCluster } from "./cluster";
import { Parties } from "./parties";
import type { Findings } from "./party";
import { SPEED, STEP_S } from "./script";

const DAYS = ["Saturday", "Sunday"];
const CONVOY_SIZE = 20;
/** How far one convoy may run ahead of another, so that a launch on one thread does not idle the rest. */
const LEEWAY_STEPS = 2;
const SERVER_TROUBLE_EVERY_S = 2 * 3600;
const DATABASE_DOWN_STEPS = 8;
const DATABASE_STARTING_STEPS = 4;
/** Fills every phone's filter, so that the first evening of a short weekend is as warm as the second. */
const PARKED_S = 2 * REMEMBERED_FIXES;
/** In real time. It runs out only when something has been lost. */
const EVENING_PATIENCE_MS = 45_000;
/** News that no request waits for may still be on its way when all first seems level. */
const LEVEL_STEPS = 3;

export interface Size {
  phones: number;
  /** Of driving on each day, with a fix every second. The rest of the day passes in one leap. */
  minutes: number;
  seed: string;
}

export interface Outcome extends Findings {
  /** Bytes on each evening: of the phones, as if one process held them all, and of the node that is never killed. */
  heaps: Record<"phones" | "node", number[]>;
}

function together([first, ...others]: Findings[]): Findings {
  for (const { tallies, happened, faults } of others) {
    first.happened = first.happened.concat(happened);
    first.faults = first.faults.concat(faults);
    for (const [what, { expected, lost, doubled }] of Object.entries(tallies)) {
      const sum = first.tallies[what as keyof typeof tallies];
      sum.expected += expected;
      sum.lost = sum.lost.concat(lost);
      sum.doubled = sum.doubled.concat(doubled);
    }
  }
  return first;
}

/** Keeps the time, and brings the trouble on the server's side. */
class Weekend {
  private aheadMs = 0;

  constructor(
    private readonly cluster: Cluster,
    private readonly parties: Parties,
    private readonly dayS: number,
  ) {}

  async live({ samples }: DevMaps): Promise<Outcome> {
    const { cluster, parties } = this;
    const [, ...copiesOfCode] = await parties.all("heapBytes");
    await cluster.started();
    await parties.all("gather", cluster.urls());
    const route = await parties.first("planRoute", samples);
    const heaps: Outcome["heaps"] = { phones: [], node: [] };
    for (const [index, day] of DAYS.entries()) {
      await this.rest(index * DAY_MS - this.aheadMs);
      await parties.all("setOff", route, await parties.first("publishHunt", day, route));
      await this.driveAllDay(route.distanceM / SPEED);
      await this.spendEvening();
      heaps.phones.push(sumOf(await parties.all("turnIn"), Number) - sumOf(copiesOfCode, Number));
      heaps.node.push(await cluster.heapBytes());
    }
    const findings = together(await parties.all("audit"));
    return { ...findings, heaps, faults: [...findings.faults, ...cluster.errors] };
  }

  /** The first trouble falls within `scoringS`, in which the checkpoints are passed. */
  private async driveAllDay(scoringS: number): Promise<void> {
    const { cluster, parties, dayS } = this;
    const roundSteps = Math.floor(dayS / STEP_S / Math.ceil(dayS / SERVER_TROUBLE_EVERY_S));
    const troubles = this.troublesWithin(Math.min(roundSteps, scoringS / STEP_S));
    const underWay: Promise<unknown>[] = [];
    for (let step = 0; step < dayS / STEP_S; step++) {
      const trouble = troubles[step % roundSteps];
      await Promise.all(underWay.splice(0, underWay.length - (trouble ? 0 : LEEWAY_STEPS)));
      await trouble?.();
      this.moveClocks(STEP_S * 1000);
      const driven = parties.all("drive", step, cluster.urls());
      // It is awaited a few steps later.
      driven.catch(() => undefined);
      underWay.push(driven);
    }
    await Promise.all(underWay);
  }

  private troublesWithin(steps: number): Record<number, (() => unknown) | undefined> {
    const { cluster, parties } = this;
    const [nodeDies, databaseStops] = [Math.floor(steps / 3), Math.floor((2 * steps) / 3)];
    const duringCalls = (trouble: () => unknown) => async () => {
      await cluster.started();
      await parties.all("callOut");
      await trouble();
    };
    return {
      [nodeDies]: duringCalls(cluster.killNode),
      [nodeDies + 1]: cluster.replaceNode,
      [databaseStops]: duringCalls(cluster.database.down),
      [databaseStops + DATABASE_DOWN_STEPS]: cluster.database.starting,
      [databaseStops + DATABASE_DOWN_STEPS + DATABASE_STARTING_STEPS]: cluster.database.up,
    };
  }

  /** In camp there is a signal, and time for all that is waiting to arrive. */
  private async spendEvening(): Promise<void> {
    await this.parties.all("makeCamp");
    await this.rest(PARKED_S * 1000);
    await this.parties.all("standStill", PARKED_S);
    const giveUpAt = Date.now() + EVENING_PATIENCE_MS;
    for (let levelFor = 0; levelFor < LEVEL_STEPS && Date.now() < giveUpAt; await sleep(50))
      levelFor = (await this.rest(STEP_S * 1000)).every(Boolean) ? levelFor + 1 : 0;
  }

  private rest(ms: number): Promise<boolean[]> {
    this.moveClocks(ms);
    return this.parties.all("rest", ms, this.cluster.urls());
  }

  private moveClocks(ms: number): void {
    this.aheadMs += ms;
    this.cluster.setClock(this.aheadMs);
  }
}

/** Two days of recording, guidance, convoys and competing, through every kind of mishap, and what is left of them. */
export async function liveWeekend(maps: DevMaps, { phones, minutes, seed }: Size): Promise<Outcome> {
  const cluster = await startCluster(maps);
  const plan = { seed, dayS: minutes * 60, databaseUrl: cluster.databaseUrl };
  const numbers = [...Array(phones).keys()];
  const leaders = numbers.filter((number) => number % CONVOY_SIZE === 0);
  try {
    const parties = await Parties.start(
      leaders.map((leader) => ({ ...plan, numbers: numbers.slice(leader, leader + CONVOY_SIZE) })),
    );
    return await new Weekend(cluster, parties, plan.dayS).live(maps).finally(() => parties.stop());
  } finally {
    await cluster.stop();
  }
}

export function timesOf({ happened }: Outcome, what: Outcome["happened"][number]): number {
  return happened.filter((kind) => kind === what).length;
}

/** From the first evening to the second. */
export function growthPercent([first, second]: number[]): number {
  return (100 * (second - first)) / first;
}

/** Room for compiled code and for caches that are still filling. */
export const MOST_GROWTH_PERCENT = 10;
