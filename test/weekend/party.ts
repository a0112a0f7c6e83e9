import { setImmediate as nextTurn } from "node:timers/promises";
import type { Event } from "@twotrack/core/contract/event";
import type { Route } from "@twotrack/core/contract/route";
import { LISTED_VOICE_MESSAGES } from "@twotrack/core/convoy/limits";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { isActive } from "@twotrack/mobile/services/convoy/sos";
import alea from "alea";
import type { Samples } from "../../dev/samples";
import { sqlOn } from "../support/sql";
import { auditCalls, auditEvents, auditTracks, auditTrail, Tally } from "./audit";
import { Driver, type World } from "./driver";
import { heapBytes } from "./heap";
import { formConvoy, planRoute, publishHunt } from "./preparations";
import { type Deed, drawSpell, drawValleys, type Mishap, SPEED, type Spell, SPELL_STEPS, STEP_S } from "./script";
import { Traffic } from "./traffic";

const DEEDS: Deed[] = ["talk", "callForHelp"];
const MISHAPS: Mishap[] = ["loseSignal", "findSignal", "fillDisk", "freeDisk", "misadjustClock", "kill"];

export interface PartyPlan {
  /** The drivers' numbers. The first leads. */
  numbers: number[];
  seed: string;
  dayS: number;
  databaseUrl: string;
}

export interface Findings {
  tallies: Record<
    "tracks" | "alerts" | "voice" | "trails" | "scores" | "traces",
    Pick<Tally, "expected" | "lost" | "doubled">
  >;
  /** Each thing that happened to a phone or to the convoy. */
  happened: (Deed | Mishap | "killWithFullDisk" | "valley")[];
  /** Errors other than a full disk that a driver was shown, and whatever never left an outbox. */
  faults: string[];
}

/** The drivers of one convoy. */
export class Party implements World {
  readonly traffic = new Traffic();
  nodeUrls: string[] = [];
  aheadMs = 0;
  private readonly drivers: Driver[];
  private readonly events: Event[] = [];
  private readonly happened: Findings["happened"] = [];
  private readonly trails = new Tally();
  private spells: Spell[] = [];
  private valleys = new Set<number>();
  private line!: MeasuredLine;

  constructor(private readonly plan: PartyPlan) {
    this.drivers = plan.numbers.map((number) => new Driver(this, number, alea(plan.seed, number)));
  }

  async gather(nodeUrls: string[]): Promise<void> {
    this.nodeUrls = nodeUrls;
    for (const driver of this.drivers) await driver.launch();
    await formConvoy(this.drivers);
  }

  planRoute(samples: Samples): Promise<Route> {
    return planRoute(this.drivers[0].app, samples);
  }

  publishHunt(name: string, { geometry }: Route): Promise<Event> {
    return publishHunt(this.drivers[0].app, name, new MeasuredLine(geometry), this.plan.dayS * SPEED);
  }

  async setOff(route: Route, event: Event): Promise<void> {
    this.line = new MeasuredLine(route.geometry);
    this.events.push(event);
    this.valleys = drawValleys(this.drivers[0].random, this.spellsADay);
    await Promise.all(this.drivers.map((driver) => driver.setOff(route, event)));
  }

  async drive(step: number, nodeUrls: string[]): Promise<void> {
    this.nodeUrls = nodeUrls;
    if (step % SPELL_STEPS === 0) this.beginSpell(step / SPELL_STEPS);
    await this.traffic.keepUp();
    this.aheadMs += STEP_S * 1000;
    for (const driver of this.drivers) {
      for (let second = step * STEP_S; second < (step + 1) * STEP_S; second++) await driver.drive(this.line, second);
      await nextTurn();
    }
    await this.callOffWhatWasHeard();
    await this.befall(DEEDS, step);
    // Whatever that has set going is still under way.
    await this.befall(MISHAPS, step);
  }

  /** So that something is on its way when a node or the database goes. */
  async callOut(): Promise<void> {
    for (const deed of DEEDS) await this.drivers[this.drivers.length - 1][deed]();
  }

  async makeCamp(): Promise<void> {
    for (const driver of this.drivers) await driver.makeCamp();
  }

  async standStill(seconds: number): Promise<void> {
    for (const driver of this.drivers) await driver.standStill(seconds);
  }

  /** Resolves to whether all that was waiting has reached everyone. */
  async rest(ms: number, nodeUrls: string[]): Promise<boolean> {
    const { drivers } = this;
    this.nodeUrls = nodeUrls;
    await this.traffic.quiet();
    this.aheadMs += ms;
    for (const { app } of drivers) app.phone.clock.move(ms);
    await this.callOffWhatWasHeard();
    await this.traffic.quiet();
    const { radio, trail } = drivers[0].ride;
    const listed = Math.min(drivers.flatMap(({ spoke }) => spoke).length, LISTED_VOICE_MESSAGES);
    return drivers.every(
      ({ app: { outbox, sos }, ride }) =>
        outbox.state.items.length === 0 &&
        !sos.state.alerts.some(isActive) &&
        ride.radio.state.notes.length >= listed &&
        ride.radio.revision === radio.revision &&
        ride.trail.state.points.length === trail.state.points.length,
    );
  }

  /** Resolves to the size of the heap. */
  turnIn(): Promise<number> {
    auditTrail(this.trails, this.drivers);
    return this.heapBytes();
  }

  heapBytes(): Promise<number> {
    return heapBytes(this.drivers.filter(({ app }) => app).map((driver) => () => driver.packDisk()));
  }

  async audit(): Promise<Findings> {
    const { drivers, events, line, happened, trails, plan } = this;
    const sql = sqlOn(plan.databaseUrl);
    const tallies = {
      tracks: await auditTracks(drivers, line, events.length, plan.dayS),
      ...(await auditCalls(sql, drivers)),
      trails,
      ...(await auditEvents(sql, drivers, events, plan.dayS)),
    };
    const unsent = drivers.flatMap(({ app }) => app.outbox.state.items.map((item) => JSON.stringify(item)));
    return { tallies, happened, faults: [...drivers.flatMap(({ faults }) => [...faults]), ...unsent] };
  }

  private get spellsADay(): number {
    return this.plan.dayS / STEP_S / SPELL_STEPS;
  }

  private beginSpell(spell: number): void {
    const { drivers, valleys, spellsADay } = this;
    this.spells = drivers.map(({ random }, seat) => drawSpell(random, seat, drivers.length, spellsADay));
    for (const driver of drivers) driver.beInValley(valleys.has(spell));
    if (valleys.has(spell) && !valleys.has(spell - 1)) this.happened.push("valley");
  }

  private async befall(kinds: (Deed | Mishap)[], step: number): Promise<void> {
    for (const [seat, driver] of this.drivers.entries())
      for (const kind of kinds.filter((due) => this.spells[seat][due] === step % SPELL_STEPS)) {
        await driver[kind]();
        this.happened.push(kind);
        if (kind === "kill" && driver.isDiskFull) this.happened.push("killWithFullDisk");
      }
  }

  private async callOffWhatWasHeard(): Promise<void> {
    for (const driver of this.drivers) await driver.callOffOnceHeard(this.drivers);
  }
}
