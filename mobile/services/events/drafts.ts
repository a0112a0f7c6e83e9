import { AppError } from "@twotrack/core/contract/error";
import {
  type Checkpoint,
  type Event,
  EVENT_LIMITS,
  type EventDetails,
  type EventParts,
  type EventPlan,
  eventSchema,
} from "@twotrack/core/contract/event";
import { fittedName } from "@twotrack/core/contract/basics";
import type { LatLon } from "@twotrack/core/geo/point";
import { flawsOf } from "@twotrack/core/scoring/checks";
import { byId } from "@twotrack/core/scoring/courseIndex";
import type { EventBase } from ".";
import { TRANSFER_TIMEOUT_MS } from "../base/api";
import { eventPath } from "./shelf";

export type PartKind = keyof EventParts;
export type Part<Kind extends PartKind> = EventParts[Kind][number];

/** The organiser's unpublished work: a new event, or changes to a published one. It needs no signal. */
export class EventDrafts {
  constructor(private readonly given: EventBase) {}

  async create(details: EventDetails): Promise<string> {
    const { shelf, device, words } = this.given;
    const id = device.crypto.uuid();
    const categories = [this.newPart(id, words.state.t("events.editor.firstCategory"))];
    await shelf.drafts.put(id, { ...details, checkpoints: [], stages: [], zones: [], categories, penalties: [] });
    await shelf.note(id, { ...details, organises: true });
    return id;
  }

  newPart(eventId: string, name: string): Part<"categories"> {
    return { id: this.given.device.crypto.uuid(), eventId, name: fittedName(name) };
  }

  /** Checkpoints that follow the plan's own in order, and are like its latest in radius and points. */
  newCheckpoints(id: string, { checkpoints, mode }: EventPlan, places: (LatLon & { name?: string })[]): Checkpoint[] {
    const { radiusM = 30, points = 10 } = checkpoints.at(-1) ?? {};
    const first = Math.max(checkpoints.length, ...checkpoints.map(({ order }) => order ?? 0)) + 1;
    return places.map(({ lat, lon, name }, index) => ({
      ...this.newPart(
        id,
        name?.trim() || this.given.words.state.t("events.editor.checkpoints.numbered", { number: first + index }),
      ),
      lat,
      lon,
      radiusM,
      points,
      order: mode === "hunt" ? null : Math.min(first + index, EVENT_LIMITS.order),
    }));
  }

  async describe(id: string, details: EventDetails): Promise<void> {
    await this.edit(id, () => details);
    if (!(await this.given.shelf.published.find(id))) await this.given.shelf.note(id, details);
  }

  /** Adds the parts, or replaces those with their ids. */
  put<Kind extends PartKind>(id: string, kind: Kind, parts: Part<Kind>[]): Promise<void> {
    return this.edit(id, (plan) => {
      const all = [...byId([...plan[kind], ...parts]).values()];
      if (all.length > EVENT_LIMITS[kind]) throw new AppError("events.tooMany", { limit: EVENT_LIMITS[kind] });
      return { [kind]: all };
    });
  }

  remove(id: string, kind: PartKind, partId: string): Promise<void> {
    return this.edit(id, (plan) => ({ [kind]: plan[kind].filter((part) => part.id !== partId) }));
  }

  async discard(id: string): Promise<void> {
    const { shelf } = this.given;
    await ((await shelf.published.find(id)) ? shelf.drafts.put(id, null) : shelf.forget(id));
  }

  async publish(id: string): Promise<Event> {
    const { shelf, api } = this.given;
    const plan = await shelf.drafts.get(id);
    const [flaw] = flawsOf(plan);
    if (flaw) throw new AppError(flaw.code, flaw.params);
    if (JSON.stringify(plan).length > EVENT_LIMITS.planBytes) throw new AppError("events.tooLarge");
    const request = { method: "put", url: eventPath(id), data: plan, timeout: TRANSFER_TIMEOUT_MS };
    const event = await shelf.keep(await api.call(eventSchema, request));
    if ((await shelf.drafts.find(id)) === plan) await shelf.drafts.put(id, null);
    return event;
  }

  private async edit(id: string, change: (plan: EventPlan) => Partial<EventPlan>): Promise<void> {
    const { drafts, published } = this.given.shelf;
    if (!(await drafts.find(id))) await drafts.put(id, await published.get(id));
    await drafts.change(id, (plan) => ({ ...plan, ...change(plan) }));
  }
}
