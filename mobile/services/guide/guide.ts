import { AppError, hasCode } from "@twotrack/core/contract/error";
import type { Span } from "@twotrack/core/contract/route";
import type { Fix } from "@twotrack/core/fixes/fix";
import { bboxAround } from "@twotrack/core/geo/bbox";
import type { LinePoint } from "@twotrack/core/geo/point";
import { distinctTiles, tilesIn } from "@twotrack/core/geo/tiles";
import { reversedCourse } from "@twotrack/core/gpx/reshape";
import { planDetour, stretchAhead } from "@twotrack/core/guidance/detours";
import { type GuidedCourse, lengthened, startDrive, withOutlook } from "@twotrack/core/guidance/drive";
import {
  type DetourKind,
  type Guidance,
  journeyStep,
  onDetour,
  routeOf,
  withoutDetour,
} from "@twotrack/core/guidance/journey";
import { lookAt, spanToLookAt } from "@twotrack/core/guidance/outlook";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { countTrip, type TripCount } from "@twotrack/core/guidance/tripCount";
import { type RouteStop, stopsAlong } from "@twotrack/core/guidance/waypoints";
import type { Pace } from "@twotrack/core/work/pace";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { announce } from "../base/announce";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { MapServices } from "../maps";
import type { VehicleServices } from "../vehicles";
import { type Announcement, announcementsOf } from "./announcements";
import { Logbook, type LogbookEntry } from "./logbook";

export type { Guidance, GuidedCourse };

export const GUIDE_ZOOM = 16;
const NOTE_PLACE_EVERY_M = 100;
const PAINT_AHEAD_M = [300, 600, 900, 1200];

interface GuideStatus extends Omit<LogbookEntry, "guidance"> {
  guidance: Guidance | null;
  /** The route's waypoints, in the order in which it passes them. */
  stops: RouteStop[];
  /** A detour is being worked out. */
  routing: boolean;
}

const IDLE: GuideStatus = { guidance: null, stops: [], blocked: [], tripM: 0, muted: false, routing: false };

/** Guides along one course, with or without a screen, and takes it up again after a kill. */
export class Guide extends Observable<GuideStatus> {
  private readonly logbook: Logbook;
  private readonly work = new Map<"stops" | "outlook" | "detour", AbortController>();
  private lookedAt: Span | null = null;
  private tripCount: TripCount = null;
  private noted = { alongM: 0, tripM: 0 };
  private release?: Stop;

  private constructor(private readonly given: BaseServices & MapServices & VehicleServices) {
    super(IDLE);
    this.logbook = new Logbook(given);
    given.locator.onFix((fix) => this.step(fix));
    given.locator.store.subscribe(({ gpsLost }, before) => {
      if (gpsLost && !before.gpsLost && this.release)
        this.announce({ text: given.words.state.t("map.gpsLost"), sound: "warning" });
    });
    given.areas.store.subscribe(({ sheets }, before) => sheets !== before.sheets && (this.lookedAt = null));
    given.mapServer.store.subscribe(
      ({ reachable }, before) => reachable && !before.reachable && (this.lookedAt = null),
    );
    given.vehicles.store.subscribe(() => (this.lookedAt = null));
  }

  static async open(given: Guide["given"]): Promise<Guide> {
    const guide = new Guide(given);
    const entry = await guide.logbook.read().catch(given.faults.report);
    if (entry) guide.takeUp(entry);
    return guide;
  }

  /** Guidance starts even when it can't be stored: it then only would not survive a kill. */
  async start(course: GuidedCourse, kept?: Omit<LogbookEntry, "guidance">): Promise<void> {
    const { clock, speaker } = this.given.device;
    const guidance = startDrive(course, await RouteLine.paced(course.geometry, paceOn(clock)));
    speaker.hush();
    this.logbook.erase().catch(this.given.faults.report);
    this.takeUp({ ...kept, guidance });
    await this.notePlace();
  }

  async stop(): Promise<void> {
    this.given.device.speaker.hush();
    this.set(IDLE);
    await this.finish();
  }

  /** Goes on towards the route's start. */
  async reverse(): Promise<void> {
    const { guidance, blocked, tripM, muted } = this.state;
    const course = guidance && routeOf(guidance).course;
    if (!course) return;
    const reversed = await reversedCourse(course, paceOn(this.given.device.clock));
    await this.start({ name: course.name, ...reversed }, { blocked, tripM, muted });
  }

  /** For a course started as `growing`. `geometry` is the whole line: what it was, and more at its end. */
  lengthen(geometry: LinePoint[]): void {
    const { guidance } = this.state;
    if (!guidance || !routeOf(guidance).course.growing) return;
    const route = lengthened(routeOf(guidance), geometry);
    this.set({ guidance: guidance.detour ? { ...guidance, detour: { ...guidance.detour, route } } : route });
  }

  /** Leads to the route by another way. The route itself stays as it is. */
  async detour(kind: DetourKind): Promise<void> {
    const { locator, reader, trip } = this.given;
    const { guidance } = this.state;
    const { fix } = locator.state;
    if (!guidance || !fix) throw new AppError("guide.noPosition");
    const blocked = kind === "blocked" ? [...this.state.blocked, stretchAhead(guidance)] : this.state.blocked;
    const { pace, signal } = this.begin("detour");
    this.set({ routing: true });
    try {
      const plan = await planDetour(reader, { kind, guidance, from: fix, profile: trip.profileNow(), blocked }, pace);
      if (signal.aborted || !this.state.guidance) return;
      this.set({ blocked });
      await this.follow(onDetour(this.state.guidance, kind, plan));
    } finally {
      if (!signal.aborted) this.set({ routing: false });
    }
  }

  /** Gives up the search for a detour, or else the detour itself and with it the block that it went round. */
  async dropDetour(): Promise<void> {
    const { guidance, routing, blocked } = this.state;
    this.work.get("detour")?.abort();
    this.set({ routing: false });
    if (routing || !guidance?.detour) return;
    if (guidance.detour.kind === "blocked") this.set({ blocked: blocked.slice(0, -1) });
    await this.follow(withoutDetour(guidance));
  }

  mute(muted: boolean): Promise<void> {
    if (muted) this.given.device.speaker.hush();
    this.set({ muted });
    return this.notePlace();
  }

  resetTrip(): Promise<void> {
    this.set({ tripM: 0 });
    return this.notePlace();
  }

  /** Ends earlier work of the same kind. */
  private begin(kind: "stops" | "outlook" | "detour"): { pace: Pace; signal: AbortSignal } {
    this.work.get(kind)?.abort();
    const abort = new AbortController();
    this.work.set(kind, abort);
    return { pace: paceOn(this.given.device.clock, abort.signal), signal: abort.signal };
  }

  private takeUp(entry: Partial<LogbookEntry> & { guidance: Guidance }): void {
    const { line, course } = routeOf(entry.guidance);
    this.work.forEach((abort) => abort.abort());
    this.tripCount = this.lookedAt = null;
    this.release ??= this.given.locator.hold("background");
    this.set({ ...IDLE, ...entry });
    const { pace, signal } = this.begin("stops");
    stopsAlong(line, course, pace).then((stops) => signal.aborted || this.set({ stops }), this.given.faults.report);
    void this.lookAhead(entry.guidance);
  }

  /** Changes between the route and a detour. */
  private follow(guidance: Guidance): Promise<void> {
    this.lookedAt = null;
    this.set({ guidance });
    void this.lookAhead(guidance);
    return this.notePlace();
  }

  private finish(): Promise<void> {
    this.work.forEach((abort) => abort.abort());
    this.release?.();
    this.release = undefined;
    void this.given.tiles.want("guide", []);
    return this.logbook.erase();
  }

  private async step(fix: Fix): Promise<void> {
    const before = this.state.guidance;
    if (!before || before.state.arrived) return;
    const step = journeyStep(before, fix);
    const { drive: guidance } = step;
    const { count, drivenM } = countTrip(this.tripCount, fix);
    const tripM = this.state.tripM + drivenM;
    this.tripCount = count;
    this.set({ guidance, tripM });
    for (const announcement of announcementsOf(this.given.words.state, step, fix)) this.announce(announcement);
    if (guidance.state.arrived) return this.finish();
    if (before.detour && !guidance.detour) return this.follow(guidance);
    void this.lookAhead(guidance);
    const movedM = Math.max(Math.abs(guidance.state.progress.alongM - this.noted.alongM), tripM - this.noted.tripM);
    if (movedM >= NOTE_PLACE_EVERY_M) await this.notePlace();
    // No later fix could make up for metres lost in a kill. A failure is told by `notePlace`, and so not every second.
    else if (drivenM > 0) await this.logbook.write({ ...this.state, guidance }).catch(() => undefined);
  }

  private async lookAhead({ line, state }: Guidance): Promise<void> {
    const { reader, trip, faults } = this.given;
    const span = spanToLookAt(this.lookedAt, line.lengthM, state.progress.alongM);
    if (!span) return;
    this.lookedAt = span;
    const { pace, signal } = this.begin("outlook");
    try {
      const outlook = await lookAt(reader, line, span, trip.profileNow(), pace);
      if (!signal.aborted && this.state.guidance) this.set({ guidance: withOutlook(this.state.guidance, outlook) });
    } catch (error) {
      // The signal went while a map was being fetched. The next fix tries again with what is on the phone.
      if (hasCode(error, "common.unreachable")) this.lookedAt = null;
      else faults.report(error);
    }
  }

  private async notePlace(): Promise<void> {
    const { tiles, device, faults } = this.given;
    const { guidance, tripM } = this.state;
    if (!guidance || guidance.state.arrived) return;
    const { alongM } = guidance.state.progress;
    this.noted = { alongM, tripM };
    const ahead = PAINT_AHEAD_M.flatMap((metres) => [
      ...tilesIn(bboxAround(guidance.line.pointAt(alongM + metres), 400), GUIDE_ZOOM),
    ]);
    void tiles.want("guide", device.onScreen.current() ? distinctTiles(ahead) : [], false);
    await this.logbook.write({ ...this.state, guidance }).catch(faults.report);
  }

  private announce({ text, sound }: Announcement): void {
    if (!this.state.muted) announce(this.given, text, sound);
  }
}
