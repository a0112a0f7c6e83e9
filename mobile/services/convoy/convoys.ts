import {
  type Driver,
  driverSchema,
  type Join,
  joinSchema,
  type Seat,
  seatSchema,
} from "@twotrack/core/contract/convoy";
import { seatedSchema } from "@twotrack/core/contract/convoySocket";
import { AppError, hasCode, type Problem, problemOf, problemSchema } from "@twotrack/core/contract/error";
import pLimit from "p-limit";
import { z } from "zod";
import { Errand } from "../account/errand";
import { PRIORITY } from "../account/outbox";
import { isPassing } from "../base/api";
import { Observable } from "../base/observable";
import { type Given, tellDriver } from "./given";
import { Link } from "./link";
import { eraseRide, openRide, type Ride } from "./ride";
import { isActive, type Sos } from "./sos";

const MEMBERSHIP = {
  name: "convoy",
  schema: z.object({
    seat: seatSchema.nullable().default(null),
    /** A join that waits for a signal. */
    queued: joinSchema.nullable().default(null),
    /** Why the phone is in no convoy, when that was not the driver's doing. */
    notice: problemSchema.nullable().default(null),
    /** As last typed. */
    driver: driverSchema.nullable().default(null),
  }),
};
const LEAVE = "convoy_leave";

type Membership = z.infer<typeof MEMBERSHIP.schema>;

/** Which convoy this phone is in. It rides with one at a time. */
export class Convoys extends Observable<Membership & { ride: Ride | null }> {
  private readonly inTurn = pLimit(1);
  private readonly joining: Errand;
  private link?: Link;
  /** Stays the same until a convoy is made, so that a second try after a lost reply does not make two. */
  private draftId?: string;

  private constructor(
    private readonly given: Given,
    private readonly sos: Sos,
    stored: Membership,
  ) {
    super({ ...stored, ride: null });
    this.joining = new Errand(given, () => this.joinQueued());
    // Behind any voice message that was spoken before leaving.
    given.outbox.register(LEAVE, {
      priority: PRIORITY.voice,
      schema: seatedSchema,
      needsNoAccount: true,
      send: (seated) =>
        given.realtime
          .request(LEAVE, seated, z.unknown())
          .catch((error: unknown) => (isPassing(error) ? Promise.reject(error) : this.explain(problemOf(error)))),
    });
  }

  static async open(given: Given, sos: Sos): Promise<Convoys> {
    const convoys = new Convoys(given, sos, (await given.records.get(MEMBERSHIP)) ?? MEMBERSHIP.schema.parse({}));
    if (convoys.state.seat) await convoys.ride(convoys.state.seat);
    convoys.joining.run();
    return convoys;
  }

  /** The convoys in which the server has a seat for this driver. */
  async seats(): Promise<Seat[]> {
    const { account, api, outbox } = this.given;
    const seats = account.state.token ? await api.call(z.array(seatSchema), { url: "/api/convoys" }) : [];
    return seats.filter(({ key }) => !outbox.state.items.some(({ id }) => id === key));
  }

  /** Asks for all that a convoy needs at once, so that no question comes up in the middle of a drive. */
  async askPermissions(): Promise<void> {
    const { locator, device } = this.given;
    await locator.ask("background");
    await device.notifications.ask();
    await device.microphone.ask();
  }

  async create(name: string, driver: Driver): Promise<void> {
    const { api, device } = this.given;
    const id = (this.draftId ??= device.crypto.uuid());
    const seat = await api.call(seatSchema, { method: "post", url: "/api/convoys", data: { ...driver, id, name } });
    this.draftId = undefined;
    this.set({ driver });
    await this.take(seat);
  }

  /** With no signal it is queued. */
  async join(join: Join): Promise<void> {
    this.refuseDuringOwnSos();
    this.set({ driver: driverSchema.parse(join) });
    try {
      await this.take(await this.askToJoin(join));
    } catch (error) {
      if (!hasCode(error, "common.unreachable", "common.serverTrouble")) throw error;
      await this.keep({ queued: join, notice: null });
      this.joining.run();
    }
  }

  /** Rides with that convoy from now on. A member leaves the one before, and a leader keeps their seat in it. */
  take(seat: Seat): Promise<void> {
    return this.inTurn(async () => {
      const stays = this.state.seat?.key === seat.key;
      if (!stays) await this.getOff(true);
      await this.given.outbox.remove(seat.key);
      if (!stays) await this.ride(seat);
      await this.keep({ seat, queued: null, notice: null }).catch(this.given.faults.report);
    });
  }

  /** Needs no signal. A leader keeps their seat, and the convoy goes on. */
  async leave(): Promise<void> {
    this.refuseDuringOwnSos();
    await this.inTurn(() => this.getOff(true));
  }

  async end({ seat }: Ride): Promise<void> {
    this.refuseDuringOwnSos();
    await this.given.api.send({ method: "delete", url: `/api/convoys/${seat.convoy.id}` }).catch((error: unknown) => {
      if (!hasCode(error, "convoy.ended")) throw error;
    });
    await this.inTurn(() => this.getOff(false));
  }

  dismiss(what: "queued" | "notice"): Promise<void> {
    return this.keep({ [what]: null });
  }

  private refuseDuringOwnSos(): void {
    if (this.state.ride && this.sos.state.alerts.some((alert) => alert.mine && isActive(alert) && !alert.refusal))
      throw new AppError("convoy.sosActive");
  }

  private async askToJoin(join: Join): Promise<Seat> {
    const { outbox, account, api } = this.given;
    await outbox.loaded;
    // A leave that is still on its way would undo a join of the same convoy.
    if (outbox.state.items.some(({ kind, refused }) => kind === LEAVE && !refused))
      throw new AppError("common.unreachable");
    await account.identity();
    return api.call(seatSchema, { method: "post", url: "/api/convoys/join", data: join });
  }

  private async joinQueued(): Promise<void> {
    const { queued } = this.state;
    if (!queued) return;
    try {
      this.refuseDuringOwnSos();
      await this.take(await this.askToJoin(queued));
    } catch (error) {
      if (isPassing(error)) throw error;
      this.set({ queued: null });
      await this.explain(problemOf(error));
    }
  }

  private async ride(seat: Seat): Promise<void> {
    const ride = await openRide(this.given, seat);
    // A socket that another feature kept open is still in the last convoy's room.
    if (this.link) this.given.realtime.restart();
    this.link = new Link(this.given, ride, this.sos, (why) =>
      this.inTurn(async () => {
        if (this.state.ride !== ride) return;
        await this.getOff(false);
        if (!ride.roster.leads) await this.explain(why);
      }),
    );
    this.set({ ride });
  }

  private async getOff(byChoice: boolean): Promise<void> {
    const { ride } = this.state;
    if (!ride) return;
    const { key, convoy } = ride.seat;
    if (byChoice && !ride.roster.leads)
      await this.given.outbox.add(LEAVE, { key }, key).catch(this.given.faults.report);
    this.link?.cut();
    this.set({ ride: null });
    await eraseRide(this.given, ride, byChoice);
    await this.sos.drop(convoy.id);
    await this.keep({ seat: null });
  }

  private explain(notice: Problem): Promise<void> {
    tellDriver(this.given, "convoy-notice", this.given.words.state.explain(notice));
    return this.keep({ notice });
  }

  private keep(change: Partial<Membership>): Promise<void> {
    const { arrears, records } = this.given;
    this.set(change);
    return arrears.insist(MEMBERSHIP.name, () => records.put(MEMBERSHIP, this.state));
  }
}
