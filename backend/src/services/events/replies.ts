import type { Event } from "@twotrack/core/contract/event";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { packJson, withList } from "../../middlewares/packedJson";
import { slipSecretOf, wholeEventJson } from "../../models/events";
import { cardJsonsOf, cardMarkJsonsOf, markedCardJsonsOf } from "../../models/eventScores";

/** The long replies. PostgreSQL writes their JSON, and the server only compresses it. */

const REMEMBERED_COURSES = 20;
const packedEvents = loadOnce<Buffer>(REMEMBERED_COURSES);

/** The whole field asks for each new version, so it is made once. */
export function packedEvent(pool: Pool, event: Event): Promise<Buffer> {
  const { id, organiserId, code, free, version, finishedAt, spectators, status } = event;
  const facts = { id, organiserId, code, free, version, finishedAt, spectators, status };
  return packedEvents(JSON.stringify(facts), async () => {
    const json = await wholeEventJson(pool, facts);
    if (!json) throw new Refusal(404, "events.gone");
    return packJson(json);
  });
}

function packedCards(head: object, cards: string[]): Promise<Buffer> {
  // `json_agg` breaks the line after each row.
  return packJson(withList(head, "cards", cards, (json) => [json.replaceAll("\n", "")]));
}

export async function packedLedger(pool: Pool, { id }: Event): Promise<Buffer> {
  return packedCards({ slipSecret: await slipSecretOf(pool, id) }, await cardJsonsOf(pool, id));
}

export async function packedLedgerIndex(pool: Pool, { id, version, finishedAt, spectators }: Event): Promise<Buffer> {
  const head = { version, finishedAt, spectators, slipSecret: await slipSecretOf(pool, id) };
  return packedCards(head, await cardMarkJsonsOf(pool, id));
}

export async function packedLedgerPage(pool: Pool, { id }: Event, numbers: number[]): Promise<Buffer> {
  return packedCards({}, await markedCardJsonsOf(pool, id, numbers));
}
