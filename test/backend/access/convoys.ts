import type { AccessRow } from "../../support/access";
import { newGuest } from "../../support/accounts";
import { A_ROUTE, found, joinAs, newConvoyBody } from "../../support/convoys";

/** The body has what any of the routes asks for. */
const arrange: AccessRow["arrange"] = async ({ owner, url }) => {
  const { id, inviteCode: code } = (await found(owner)).convoy;
  const { memberId } = await joinAs(await newGuest(url), code);
  return { params: { id, memberId }, body: { ...newConvoyBody(), ...A_ROUTE, code, memberId, emergencyNumber: "112" } };
};

const leaderOnly = { nobody: 401, guest: 403, stranger: 403, arrange };

export const rows: AccessRow[] = [
  { route: "GET /api/convoys", nobody: 401, guest: 200, stranger: 200 },
  { route: "POST /api/convoys", nobody: 401, guest: 403, stranger: 200, arrange },
  { route: "POST /api/convoys/join", nobody: 401, guest: 200, stranger: 200, arrange },
  {
    route: "GET /api/convoys/:id/route",
    nobody: 401,
    guest: 404,
    stranger: 404,
    async arrange({ owner }) {
      const { id } = (await found(owner)).convoy;
      await owner.http.put(`/api/convoys/${id}/route`).send(A_ROUTE).expect(204);
      return { params: { id } };
    },
  },
  { route: "DELETE /api/convoys/:id", ...leaderOnly },
  { route: "PUT /api/convoys/:id/route", ...leaderOnly },
  { route: "PUT /api/convoys/:id/emergency-number", ...leaderOnly },
  { route: "POST /api/convoys/:id/invite", ...leaderOnly },
  { route: "POST /api/convoys/:id/leader", ...leaderOnly },
  { route: "DELETE /api/convoys/:id/members/:memberId", ...leaderOnly },
];
