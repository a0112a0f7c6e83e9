import { type SosAlert, sosAlertSchema } from "@twotrack/core/contract/convoy";
import { aboutAlertSchema, sosCallSchema } from "@twotrack/core/contract/convoySocket";
import { hasCode, problemOf, problemSchema } from "@twotrack/core/contract/error";
import { placeOf } from "@twotrack/core/convoy/presence";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import { PRIORITY } from "../account/outbox";
import { isPassing } from "../base/api";
import { Observable } from "../base/observable";
import { type Given, secondsSince, tellDriver } from "./given";
import type { Ride } from "./ride";

const ALARM_EVERY_MS = 5000;
/** Resolved alerts are remembered, so that news of one that was still under way does not raise it again. */
const RESOLVED_KEPT = 100;

const alertSchema = sosAlertSchema.extend({
  /** Of the seat through which it is known. */
  key: z.uuid(),
  mine: z.boolean(),
  /** Whether the server has it. */
  delivered: z.boolean(),
  refusal: problemSchema.nullable(),
  /** `new` until it has been on the screen. It sounds until `answered`. */
  attention: z.enum(["new", "shown", "answered"]),
  emergencyNumber: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

const ALERTS = { name: "sos", schema: z.array(alertSchema) };
const queuedSchema = sosCallSchema.omit({ waitedS: true }).extend({ raisedAt: z.number() });

export function isActive({ status }: SosAlert): boolean {
  return status === "active";
}

/** Every call for help, this phone's own and the others'. `inFront` is whether they cover the screen. */
export class Sos extends Observable<{ alerts: Alert[]; inFront: boolean }> {
  private stopAlarm?: Stop;

  private constructor(
    private readonly given: Given,
    alerts: Alert[],
  ) {
    super({ alerts, inFront: alerts.some(isActive) });
    const { outbox } = given;
    outbox.register("sos", {
      priority: PRIORITY.sos,
      needsNoAccount: true,
      schema: queuedSchema,
      send: (queued) => this.deliver(queued),
    });
    for (const [event, priority] of [
      ["sos_resolved", PRIORITY.sos],
      ["sos_seen", PRIORITY.scores],
    ] as const)
      outbox.register(event, {
        priority,
        needsNoAccount: true,
        schema: aboutAlertSchema,
        send: (about) => this.report(event, about),
      });
    this.soundAlarm();
  }

  static async open(given: Given): Promise<Sos> {
    return new Sos(given, (await given.records.get(ALERTS)) ?? []);
  }

  async raise({ seat: { key, memberId }, roster, beacon }: Ride): Promise<string> {
    const { device, outbox } = this.given;
    const { convoy, members } = roster.state;
    const last = beacon.lastKnown;
    const call = {
      key,
      id: device.crypto.uuid(),
      lat: last?.lat ?? null,
      lon: last?.lon ?? null,
      positionAgeS: last ? secondsSince(device.clock, last.at) : 0,
    };
    // Queued first: after a kill between the two, the call still goes out and the server's echo shows it.
    const queued = outbox.add("sos", { ...call, raisedAt: device.clock.now() }, call.id);
    const alert: Alert = {
      ...call,
      convoyId: convoy.id,
      senderId: memberId,
      senderName: members.find((member) => member.memberId === memberId)?.nickname ?? "",
      sentAt: roster.serverClock.now(),
      status: "active",
      seenBy: 0,
      revision: 0,
      mine: true,
      delivered: false,
      refusal: null,
      attention: "answered",
      emergencyNumber: convoy.emergencyNumber,
    };
    this.set({ alerts: [...this.state.alerts, alert], inFront: true });
    await queued;
    await this.keep(this.state.alerts);
    return call.id;
  }

  /** The same alert may come any number of times, in any order. */
  async take({ seat, roster }: Ride, alert: SosAlert): Promise<void> {
    const known = this.state.alerts.find(({ id }) => id === alert.id);
    if (known && known.revision >= alert.revision) return;
    if (known)
      return this.change([known], { ...alert, delivered: true, status: isActive(known) ? alert.status : "resolved" });
    const mine = alert.senderId === seat.memberId;
    const { emergencyNumber } = roster.state.convoy;
    const kept = this.keep([
      ...this.state.alerts,
      {
        ...alert,
        key: seat.key,
        mine,
        delivered: true,
        refusal: null,
        attention: mine ? "answered" : "new",
        emergencyNumber,
      },
    ]);
    if (isActive(alert) && !mine) this.announce(alert);
    await kept;
  }

  /** Those that the server holds as active, for all that this phone knows. */
  deliveredIn(convoyId: string): Alert[] {
    return this.state.alerts.filter((alert) => alert.convoyId === convoyId && alert.delivered && isActive(alert));
  }

  forget(alerts: Alert[]): Promise<void> {
    return this.change(alerts, { status: "resolved" });
  }

  /** On leaving a convoy. Nothing is remembered as resolved, so that coming back shows what is still active. */
  async drop(convoyId: string): Promise<void> {
    await this.forget(this.deliveredIn(convoyId));
    await this.keep(this.state.alerts.filter(isActive));
  }

  async resolve(alert: Alert): Promise<void> {
    const { outbox } = this.given;
    const { id, key } = alert;
    // One that is not known to have arrived may have all the same, so it is called off too.
    if (!alert.refusal) await outbox.add("sos_resolved", { key, id });
    await this.forget([alert]);
    await outbox.remove(id);
  }

  /** The alerts are on the screen, which their senders get to know. */
  async noteShown(): Promise<void> {
    const news = this.state.alerts.filter((alert) => isActive(alert) && alert.attention === "new");
    await this.change(news, { attention: "shown" });
    for (const { id, key } of news) await this.given.outbox.add("sos_seen", { key, id });
  }

  bringToFront(): void {
    this.set({ inFront: true });
  }

  /** Ends the alarm. The alerts stay. */
  async putAside(): Promise<void> {
    const { alerts } = this.state;
    this.set({ inFront: false });
    await Promise.all([this.noteShown(), this.change(alerts, { attention: "answered" })]);
  }

  private async deliver({ raisedAt, ...call }: z.infer<typeof queuedSchema>): Promise<void> {
    const { realtime, device, words } = this.given;
    try {
      await realtime.request("sos", { ...call, waitedS: secondsSince(device.clock, raisedAt) }, z.unknown());
      await this.change([call], { delivered: true });
    } catch (error) {
      if (isPassing(error)) throw error;
      this.bringToFront();
      tellDriver(this.given, call.id, words.state.t("convoy.sos.refused"));
      await this.change([call], { refusal: problemOf(error) });
    }
  }

  private async report(event: string, about: { id: string }): Promise<void> {
    await this.given.realtime.request(event, about, z.unknown()).catch(async (error: unknown) => {
      if (isPassing(error)) throw error;
      if (!hasCode(error, "convoy.notYourSos")) return;
      this.given.faults.report(error);
      await this.change([about], { status: "active" });
    });
  }

  private announce({ id, senderName, lat, lon }: SosAlert): void {
    const { device, words, faults } = this.given;
    const { t, format } = words.state;
    const place = placeOf(lat, lon);
    const body = place ? format.coordinates(place) : t("convoy.sos.noPosition");
    device.notifications
      .show({ id, channel: "alarm", title: t("convoy.sos.from", { name: senderName }), body })
      .catch(faults.report);
    this.bringToFront();
    this.soundAlarm();
  }

  private soundAlarm(): void {
    const { device, schedule, faults } = this.given;
    this.stopAlarm?.();
    if (!this.state.alerts.some((alert) => isActive(alert) && alert.attention !== "answered")) return;
    device.speaker.play("alarm").catch(faults.report);
    device.system.haptic("alarm");
    this.stopAlarm = schedule.after(ALARM_EVERY_MS, () => this.soundAlarm());
  }

  private async change(which: { id: string }[], change: Partial<Alert>): Promise<void> {
    const { device, faults } = this.given;
    const ids = new Set(which.map(({ id }) => id));
    if (ids.size === 0) return;
    if (change.status === "resolved") for (const id of ids) device.notifications.cancel(id).catch(faults.report);
    await this.keep(this.state.alerts.map((alert) => (ids.has(alert.id) ? { ...alert, ...change } : alert)));
  }

  private keep(all: Alert[]): Promise<void> {
    const { arrears, records, faults } = this.given;
    const active = all.filter(isActive);
    const alerts = [...all.filter((alert) => !isActive(alert)).slice(-RESOLVED_KEPT), ...active];
    this.set({ alerts, inFront: this.state.inFront && active.length > 0 });
    return arrears.insist(ALERTS.name, () => records.put(ALERTS, this.state.alerts)).catch(faults.report);
  }
}
