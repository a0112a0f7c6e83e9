import { randomUUID } from "node:crypto";
import { packTrace } from "@twotrack/core/scoring/trace";
import type { AccessRow } from "../../support/access";
import { entered, planWith, published, registrationFor } from "../../support/events";

const EVENT = "/api/events/:eventId";
const ENTRY = `${EVENT}/entries/:entryId`;
const points = Buffer.from(packTrace([{ t: 1, lat: 1, lon: 1, afterBreak: true }])).toString("base64");

/** About an event that the owner organises and has entered. */
function row(route: string, guest: number, stranger: number, body?: (event) => object): AccessRow {
  return {
    route,
    nobody: 401,
    guest,
    stranger,
    async arrange({ owner }) {
      const event = await published(owner);
      const entry = await entered(owner, event);
      return { params: { eventId: event.id, entryId: entry.id, code: event.code }, body: body?.(event) };
    },
  };
}

export const rows: AccessRow[] = [
  { route: "GET /api/events", nobody: 401, guest: 200, stranger: 200 },
  row("GET /api/event-codes/:code", 200, 200),
  row("PUT /api/event-codes/:code/entry", 200, 200, registrationFor),
  row(`GET ${EVENT}`, 404, 404),
  row(`PUT ${EVENT}`, 403, 403, () => planWith()),
  row(`DELETE ${EVENT}`, 403, 404),
  row(`GET ${EVENT}/leaderboard`, 404, 404),
  row(`GET ${EVENT}/ledger`, 403, 404),
  row(`GET ${EVENT}/ledger/index`, 403, 404),
  row(`GET ${EVENT}/ledger/cards`, 403, 404),
  row(`PUT ${EVENT}/finish`, 403, 404, () => ({ at: 1 })),
  row(`PUT ${EVENT}/spectators`, 403, 404, () => ({ spectators: true })),
  row(`POST ${EVENT}/rescore`, 403, 404),
  row(`DELETE ${ENTRY}`, 403, 403),
  row(`PUT ${ENTRY}/readiness`, 403, 403, () => ({ courseVersion: 1, hasMap: true })),
  row(`POST ${ENTRY}/scores`, 403, 403, () => ({ scores: [], finishedAt: null })),
  row(`POST ${ENTRY}/rulings`, 403, 403, () => ({
    id: randomUUID(),
    kind: "manual",
    points: 5,
    reason: "Towed",
    at: 1,
  })),
  row(`POST ${ENTRY}/trace`, 403, 403, () => ({ points })),
  row(`GET ${ENTRY}/trace`, 403, 403),
];
