import type { AccessRow } from "../../support/access";
import { someRoute, upload } from "../../support/cloudRoutes";

const ownersRoute: AccessRow["arrange"] = async ({ owner }) => {
  const route = someRoute();
  await upload(owner, route).expect(200);
  return { params: { id: route.id }, body: { route, replaces: [route.updatedAt] } };
};
const accountsOnly = { nobody: 401, guest: 403, arrange: ownersRoute };

// Each account has ids of its own, so what a stranger deletes is a route that they never had.
export const rows: AccessRow[] = [
  { route: "GET /api/routes", ...accountsOnly, stranger: 200 },
  { route: "GET /api/routes/:id", ...accountsOnly, stranger: 404 },
  { route: "PUT /api/routes/:id", ...accountsOnly, stranger: 402 },
  { route: "DELETE /api/routes/:id", ...accountsOnly, stranger: 204 },
];
