import type { AccessRow } from "../../support/access";
import { islandTrip, orderVideo } from "../../support/videos";

const ownersVideo: AccessRow["arrange"] = async ({ owner }) => ({ params: { id: (await orderVideo(owner)).id } });

export const rows: AccessRow[] = [
  {
    route: "PUT /api/videos/:id",
    nobody: 401,
    guest: 404,
    stranger: 404,
    arrange: async (given) => ({ ...(await ownersVideo(given)), body: islandTrip() }),
  },
  { route: "GET /api/videos/:id", nobody: 401, guest: 404, stranger: 404, arrange: ownersVideo },
  { route: "DELETE /api/videos/:id", nobody: 401, guest: 204, stranger: 204, arrange: ownersVideo },
];
