import { sosAlertSchema, voiceNoteSchema } from "@twotrack/core/contract/convoy";
import {
  type Entry,
  type RosterChange,
  rosterChangeSchema,
  trailPieceSchema,
  type Welcome,
  welcomeSchema,
} from "@twotrack/core/contract/convoySocket";
import { hasCode, type Problem, problemOf, problemSchema } from "@twotrack/core/contract/error";
import { headAfter } from "@twotrack/core/convoy/trail";
import type { Fix } from "@twotrack/core/fixes/fix";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import { isPassing } from "../base/api";
import { type Given, tellDriver } from "./given";
import { isFollowing, type Ride } from "./ride";
import type { Sos } from "./sos";

const TICK_MS = 5000;
const KEEP_OWN_PLACE_EVERY_TICKS = 6;
/** The roster is large, and is also kept whenever the signal goes. */
const KEEP_ROSTER_EVERY_TICKS = 24;
const LOST_AFTER_TICKS = 4;
const UNSEATED = ["convoy.ended", "convoy.notMember"];

/** Keeps a ride in step with the server and with the vehicle, until it is cut. */
export class Link {
  /** News waits here behind the welcome, which may be older than it and yet arrive later. An SOS never does. */
  private readonly inOrder = pLimit(1);
  private readonly stops: Stop[];
  private releaseLocator?: Stop;
  private stopTicking?: Stop;
  private welcomed = false;
  private isCut = false;
  private ticks = 0;
  private ticksAlone = 0;

  constructor(
    private readonly given: Given,
    private readonly ride: Ride,
    private readonly sos: Sos,
    private readonly onUnseated: (why: Problem) => unknown,
  ) {
    const { realtime, locator, device, guide } = given;
    const { trail, beacon, lookout } = ride;
    const lengthenCourse = (): void => void (trail.state.points.length > 1 && guide.lengthen(trail.state.points));
    this.stops = [
      ...this.listen(),
      locator.onFix((fix) => this.takeFix(fix)),
      trail.store.subscribe(({ trailId }, before) =>
        trailId === before.trailId ? lengthenCourse() : this.stopFollowing(),
      ),
      device.onScreen.watch(() => {
        beacon.noteOpened();
        this.inBackground(lookout.place());
        this.holdLocator();
        this.keep();
      }),
      realtime.store.subscribe(({ connected }) => {
        if (connected) return;
        this.welcomed = false;
        this.keep();
      }),
      realtime.hold(() => this.inOrder(() => this.enter())),
    ];
    lengthenCourse();
    this.tick();
  }

  cut(): void {
    this.isCut = true;
    this.welcomed = false;
    for (const stop of [...this.stops, this.stopTicking, this.releaseLocator]) stop?.();
    this.ride.radio.hush(true);
    this.stopFollowing();
  }

  private listen(): Stop[] {
    const { realtime } = this.given;
    const { seat, radio, trail } = this.ride;
    const news = <Payload>(event: string, schema: z.ZodType<Payload>, take: (payload: Payload) => unknown): Stop =>
      realtime.on(event, schema, (payload) => this.inOrder(() => this.welcomed && take(payload)));
    const ours = (convoyId: unknown): boolean => convoyId === seat.convoy.id;
    return [
      ...["sos", "sos_resolved"].map((event) =>
        realtime.on(event, sosAlertSchema, (alert) => ours(alert.convoyId) && this.sos.take(this.ride, alert)),
      ),
      realtime.on("convoy_closed", problemSchema, (why) => ours(why.params.convoyId) && this.onUnseated(why)),
      news("position", z.base64(), (frame) => this.takeFrame(frame)),
      news("roster", rosterChangeSchema, (change) => this.takeRoster(change)),
      news("voice", voiceNoteSchema, (note) => radio.take([note])),
      news("trail", trailPieceSchema, (piece) => this.inBackground(trail.catchUp(headAfter(piece), piece))),
    ];
  }

  private async enter(): Promise<void> {
    const { realtime, device } = this.given;
    const { seat, roster, radio } = this.ride;
    await radio.load();
    const entry: Entry = {
      key: seat.key,
      rosterRevision: roster.state.revision,
      voiceRevision: radio.revision,
      pushToken: device.pushToken?.(),
    };
    const believed = this.sos.deliveredIn(seat.convoy.id);
    try {
      const welcome = await realtime.request("convoy_enter", entry, welcomeSchema);
      if (this.isCut) return;
      const resolved = believed.filter(({ id }) => !welcome.alerts.some((alert) => alert.id === id));
      await Promise.all([this.takeWelcome(welcome), this.sos.forget(resolved)]);
    } catch (error) {
      if (!hasCode(error, ...UNSEATED)) throw error;
      if (!this.isCut) await this.onUnseated(problemOf(error));
    }
  }

  private async takeWelcome({ roster, frame, alerts, voice, trail }: Welcome): Promise<void> {
    this.welcomed = true;
    this.ticksAlone = 0;
    this.takeRoster(roster);
    this.takeFrame(frame);
    this.ride.beacon.resume();
    this.keep();
    this.inBackground(this.ride.trail.catchUp(trail));
    await Promise.all([...alerts.map((alert) => this.sos.take(this.ride, alert)), this.ride.radio.take(voice)]);
  }

  private takeRoster(change: RosterChange): void {
    const { roster, trail, route } = this.ride;
    roster.change(change);
    if (!roster.leads) this.inBackground(trail.stopLaying());
    this.inBackground(route.catchUp());
  }

  private takeFrame(frame: string): void {
    this.ride.roster.takeFrame(frame);
    this.inBackground(this.ride.lookout.look());
  }

  private async takeFix(fix: Fix): Promise<void> {
    const { beacon, trail } = this.ride;
    if (beacon.forgotten) return this.holdLocator();
    const sent = beacon.take(fix);
    await trail.lay(fix);
    if (sent && this.welcomed) this.inBackground(trail.upload());
  }

  private tick(): void {
    const { schedule, device, words } = this.given;
    const { roster, beacon, route, radio, trail, lookout } = this.ride;
    if (this.isCut) return;
    this.stopTicking = schedule.after(TICK_MS, () => this.tick());
    if (device.onScreen.current()) beacon.noteOpened();
    this.holdLocator();
    if (++this.ticks % KEEP_OWN_PLACE_EVERY_TICKS === 0) this.keep([beacon]);
    if (this.ticks % KEEP_ROSTER_EVERY_TICKS === 0) this.keep([roster]);
    if (this.welcomed)
      return [route.catchUp(), radio.playOn(), trail.upload()].forEach((work) => this.inBackground(work));
    roster.letTimePass();
    // Not on the first tick, which is part of the launch.
    if (this.ticks > 1 && lookout.state.alongM.size === 0) this.inBackground(lookout.place());
    if (this.ticksAlone++ === LOST_AFTER_TICKS)
      tellDriver(this.given, "convoy-lost", words.state.t("convoy.outOfTouch"));
  }

  private holdLocator(): void {
    if (!this.ride.beacon.forgotten) this.releaseLocator ??= this.given.locator.hold("background");
    else {
      this.releaseLocator?.();
      this.releaseLocator = undefined;
    }
  }

  private stopFollowing(): void {
    const { guide } = this.given;
    if (isFollowing(guide.state)) this.inBackground(guide.stop());
  }

  /** The server gives all this again, so a full disk is not worth an alarm every half minute. */
  private keep(parts: { keep(): Promise<void> }[] = [this.ride.roster, this.ride.beacon]): void {
    for (const part of parts) part.keep().catch(() => undefined);
  }

  /** What the signal cuts short is taken up again later. A seat or a lead that is lost is told by the server's news. */
  private inBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (!isPassing(error) && !hasCode(error, ...UNSEATED, "convoy.notLeader")) this.given.faults.report(error);
    });
  }
}
