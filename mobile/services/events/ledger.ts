import {
  type Ledger,
  type LedgerIndex,
  ledgerIndexSchema,
  ledgerPageSchema,
  SCORE_LIMITS,
} from "@twotrack/core/contract/score";
import { type Api, TRANSFER_TIMEOUT_MS } from "../base/api";
import { eventPath, type EventState } from "./shelf";

/** A reply is taken in as one task, which at this size is a few milliseconds. */
const PAGE_BYTES = 200_000;

/** The entries' numbers, a request's worth at a time. */
function* pagesOf(cards: LedgerIndex["cards"]): Generator<number[]> {
  let page = { numbers: [] as number[], bytes: 0 };
  for (const { entry, bytes } of cards) {
    page.numbers.push(entry.number);
    page.bytes += bytes;
    if (page.bytes < PAGE_BYTES && page.numbers.length < SCORE_LIMITS.pageCards) continue;
    yield page.numbers;
    page = { numbers: [], bytes: 0 };
  }
  if (page.numbers.length > 0) yield page.numbers;
}

/** The server's ledger. A large field's is megabytes, so only the cards that differ from those held are fetched. */
export async function fetchLedger(api: Api, eventId: string, held: Ledger["cards"]): Promise<Ledger & EventState> {
  const path = `${eventPath(eventId)}/ledger`;
  const timeout = TRANSFER_TIMEOUT_MS;
  const index = await api.call(ledgerIndexSchema, { url: `${path}/index`, timeout });
  const byMark = new Map(held.map((card) => [card.mark, card]));
  const fetched = new Map<string, Ledger["cards"][number]>();
  for (const numbers of pagesOf(index.cards.filter(({ mark }) => !byMark.has(mark)))) {
    const { cards } = await api.call(ledgerPageSchema, { url: `${path}/cards?numbers=${numbers.join()}`, timeout });
    for (const card of cards) fetched.set(card.entry.id, card);
  }
  const cards = index.cards.flatMap(({ entry, mark }) => {
    const same = byMark.get(mark);
    // An entry may have been removed since the index was made.
    return same ? { ...same, entry } : (fetched.get(entry.id) ?? []);
  });
  return { ...index, cards };
}
