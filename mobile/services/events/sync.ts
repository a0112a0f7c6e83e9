import { AppError, hasCode } from "@twotrack/core/contract/error";
import {
  entrySchema,
  eventCodeSchema,
  type EventInvitation,
  eventInvitationSchema,
  type OwnEvent,
  ownEventsSchema,
  type Registration,
} from "@twotrack/core/contract/event";
import { DAY_MS } from "@twotrack/core/geo/units";
import { closingTime } from "@twotrack/core/scoring/timetable";
import pLimit from "p-limit";
import type { EventBase } from ".";
import type { Stop } from "../../device/types/system";
import { Errand } from "../account/errand";
import type { EventDesk } from "./desk";
import type { OwnEntries } from "./entries";
import { eventPath, isSameState, type ListedEvent } from "./shelf";

const SYNC_EVERY_MS = 60_000;
/** With the screen off, the ledger is only kept for when the signal goes. */
const UNSEEN_LEDGER_EVERY_MS = 10 * 60_000;

function isPast(event: ListedEvent | undefined, now: number): boolean {
  return event !== undefined && !event.gone && closingTime(event) < now - DAY_MS;
}

/** Keeps the events on this phone in step with the server: when the signal or the app comes back, and each minute round an event. */
export class EventSync {
  private readonly inTurn = pLimit(1);
  private readonly errand: Errand;
  private stopWaiting?: Stop;

  constructor(
    private readonly given: EventBase,
    private readonly entries: OwnEntries,
    private readonly desk: EventDesk,
  ) {
    const { run } = (this.errand = new Errand(given, () => this.refresh()));
    given.account.store.subscribe(({ token }, before) => token !== before.token && run());
    void given.areas.opened.then(() =>
      given.areas.store.subscribe(
        ({ sheets }, before) => Object.keys(sheets).length !== Object.keys(before.sheets).length && run(),
      ),
    );
    given.schedule.afterLaunch(run);
  }

  /** Events that are long over are left alone, but for the one named. */
  refresh(eventId?: string): Promise<void> {
    return this.inTurn(async () => {
      const { account, shelf, api, device } = this.given;
      if (!account.state.token) return;
      const listed = await shelf.list();
      if (!account.isSignedIn && listed.length === 0) return;
      const own = await api.call(ownEventsSchema, { url: "/api/events" });
      const now = device.clock.now();
      for (const { id, published } of listed)
        if (published && !own.some((event) => event.id === id)) await shelf.note(id, { gone: true });
      for (const event of own) {
        const wanted = eventId
          ? event.id === eventId
          : !isPast(
              listed.find(({ id }) => id === event.id),
              now,
            );
        if (wanted) await this.update(event);
      }
      await this.comeBackLater();
    });
  }

  async invitation(code: string): Promise<EventInvitation> {
    return this.given.api.call(eventInvitationSchema, { url: await this.codePath(code) });
  }

  /** Stores the whole event on this phone, and resolves to its id. */
  register(code: string, data: Registration): Promise<string> {
    return this.inTurn(async () => {
      const { id, eventId } = await this.given.api.call(entrySchema, {
        method: "put",
        url: `${await this.codePath(code)}/entry`,
        data,
      });
      await this.entries.checkIn(await this.entries.fetch(eventId), id);
      await this.given.shelf.note(eventId, { entryId: id });
      return eventId;
    });
  }

  /** Takes back an entry that has not scored. */
  withdraw({ id, entryId, organises }: ListedEvent): Promise<void> {
    return this.inTurn(async () => {
      const { api, shelf } = this.given;
      this.entries.requireAllSent(id);
      if (entryId) await api.send({ method: "delete", url: eventPath(id, entryId) });
      await (organises ? this.update({ id, organises, entryIds: [] }) : shelf.forget(id));
    });
  }

  private async nearEvents(): Promise<ListedEvent[]> {
    const now = this.given.device.clock.now();
    return (await this.given.shelf.list()).filter(
      (event) => event.published && !event.gone && !isPast(event, now) && event.startsAt < now + DAY_MS,
    );
  }

  /** Trouble of any kind is left to a whole refresh, which also finds the events and entries that have gone. */
  private async comeBackLater(): Promise<void> {
    const { schedule, connection, account } = this.given;
    const { run } = this.errand;
    this.stopWaiting?.();
    if ((await this.nearEvents()).length === 0) return;
    this.stopWaiting = schedule.after(SYNC_EVERY_MS, () =>
      connection.state.online && account.state.token ? this.inTurn(() => this.keepUp()).catch(run) : run(),
    );
  }

  /** For a competitor that is one request. */
  private async keepUp(): Promise<void> {
    const { shelf, device } = this.given;
    for (const { id, organises, entryId } of await this.nearEvents()) {
      const ledgerAgeMs = Math.abs(device.clock.now() - (shelf.ledgers.state.open[id]?.receivedAt ?? 0));
      if (organises && (device.onScreen.current() || ledgerAgeMs > UNSEEN_LEDGER_EVERY_MS)) {
        const state = await this.desk.refresh(id, device.onScreen.current() ? "hold" : "put");
        if (!isSameState(state, await shelf.published.find(id))) await this.entries.fetch(id);
      }
      if (entryId) await this.entries.checkIn(await shelf.published.get(id), entryId);
    }
    await this.comeBackLater();
  }

  private async codePath(typed: string): Promise<string> {
    const code = eventCodeSchema.safeParse(typed).data;
    if (!code) throw new AppError("events.unknownCode");
    await this.given.account.identity();
    return `/api/event-codes/${code}`;
  }

  private async update({ id, organises, entryIds }: OwnEvent): Promise<void> {
    const { shelf } = this.given;
    try {
      const held = organises ? null : await shelf.published.find(id).catch(() => null);
      const event = held ?? (await this.entries.fetch(id));
      if (organises) await this.desk.refresh(id);
      const own = await shelf.entries.find(id);
      // Who registered as a guest and as the account that they then signed in to goes on with this phone's entry.
      const entryId = entryIds.find((other) => other === own?.card.entry.id) ?? entryIds.at(0) ?? null;
      await shelf.keep(event, { organises, entryId });
      if (!entryId) return await this.entries.replace(id, null);
      if (own?.card.entry.id === entryId && own.unsent.length > 0) await this.entries.queue(id);
      await this.entries.checkIn(event, entryId);
    } catch (error) {
      if (!hasCode(error, "events.gone")) throw error;
    }
  }
}
