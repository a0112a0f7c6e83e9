import { type Event, EVENT_CODE_LENGTH, EVENT_CODE_LETTERS, EVENT_LIMITS } from "@twotrack/core/contract/event";
import type { User } from "@twotrack/core/contract/user";
import { allowsAnother } from "@twotrack/core/premium/limits";
import type { Pool } from "pg";
import { type Database, transaction } from "../../config/database";
import { Refusal } from "../../middlewares/errors";
import { enteredCategoryIds } from "../../models/eventEntries";
import { findEvent, insertEvent, replacePlan } from "../../models/events";
import { countPublishedEvent, lockUser } from "../../models/users";
import { enforceLimit } from "../premium";
import { randomCode } from "../randomCode";
import { type EventRequest, requireOrganiser } from "./access";
import type { SoundPlan } from "./plans";
import { retally } from "./scoring";

const CODE_TRIES = 5;

function targetsWith(earlier: string[], { targetIds }: SoundPlan): string[] {
  const targets = [...new Set([...earlier, ...targetIds])];
  if (targets.length > EVENT_LIMITS.targets) throw new Refusal(413, "events.tooLarge");
  return targets;
}

async function create(db: Database, organiser: User, id: string, plan: SoundPlan): Promise<Event> {
  enforceLimit(organiser, "publishedEvents", organiser.eventsCreated);
  await countPublishedEvent(db, organiser.id);
  const free = allowsAnother("publishedEvents", organiser.eventsCreated, false);
  const facts = { id, organiserId: organiser.id, free, targets: targetsWith([], plan) };
  for (let tries = 0; tries < CODE_TRIES; tries++) {
    const event = await insertEvent(
      db,
      { ...facts, code: randomCode(EVENT_CODE_LETTERS, EVENT_CODE_LENGTH) },
      plan.json,
    );
    if (event) return event;
  }
  throw new Refusal(503, "common.serverTrouble");
}

async function revise(db: Database, event: Event, plan: SoundPlan): Promise<Event> {
  const taken = await enteredCategoryIds(db, event.id);
  const lost = event.categories.find(({ id }) => taken.includes(id) && !plan.categoryIds.includes(id));
  if (lost) throw new Refusal(409, "events.categoryInUse", { category: lost.name });
  const revised = await replacePlan(db, event.id, plan.json, targetsWith(event.targets, plan));
  if (revised) await retally(db, revised);
  return revised ?? event;
}

/** Publishes a plan for the first time, or as the next version of its event. */
export function publish(pool: Pool, { userId, eventId }: EventRequest, plan: SoundPlan): Promise<Event> {
  return transaction(pool, async (db) => {
    const organiser = await lockUser(db, userId);
    const event = await findEvent(db, eventId, "change");
    if (!event) return create(db, organiser, eventId, plan);
    requireOrganiser(event, userId);
    return revise(db, event, plan);
  });
}
