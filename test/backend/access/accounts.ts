import { randomUUID } from "node:crypto";
import { receiptFor } from "../../../dev/standins/billing";
import type { AccessRow } from "../../support/access";
import { newEmail, newGuestKey, signInBody } from "../../support/accounts";

const open = { nobody: 200, guest: 200, stranger: 200 };

export const rows: AccessRow[] = [
  { route: "POST /api/guests", ...open, arrange: () => ({ body: newGuestKey() }) },
  {
    route: "POST /api/codes",
    nobody: 204,
    guest: 204,
    stranger: 204,
    arrange: () => ({ body: { email: newEmail(), language: "en" } }),
  },
  { route: "POST /api/session", ...open, arrange: async ({ url }) => ({ body: await signInBody(url) }) },
  { route: "DELETE /api/session", nobody: 401, guest: 204, stranger: 204 },
  { route: "GET /api/me", ...open, nobody: 401 },
  { route: "PUT /api/me", ...open, nobody: 401, arrange: () => ({ body: { displayName: "Sweep" } }) },
  { route: "DELETE /api/me", nobody: 401, guest: 403, stranger: 204 },
  {
    route: "PUT /api/me/receipt",
    nobody: 401,
    guest: 403,
    stranger: 409,
    async arrange({ owner }) {
      const body = { receipt: receiptFor("premium", randomUUID()) };
      await owner.http.put("/api/me/receipt").send(body).expect(200);
      return { body };
    },
  },
];
