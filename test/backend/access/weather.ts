import type { AccessRow } from "../../support/access";

const open = { nobody: 200, guest: 200, stranger: 200 };

export const rows: AccessRow[] = [
  { route: "GET /api/weather/alerts", ...open, arrange: () => ({ query: { bbox: "47,46,12,11", language: "en" } }) },
  { route: "GET /api/weather/radar", ...open },
  {
    route: "GET /api/weather/radar/:frame/:z/:x/:y",
    ...open,
    async arrange({ owner }) {
      const { frames } = (await owner.http.get("/api/weather/radar")).body;
      return { params: { frame: frames[4], z: "5", x: "16", y: "11" } };
    },
  },
];
