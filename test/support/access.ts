import type { Caller } from "./accounts";

export interface Call {
  /** For the `:names` in the route's path. */
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: object;
}

/** The status that a route gives with no token, to a guest, and to a signed-in free user who owns nothing. */
export interface AccessRow {
  /** As it is mounted: `GET /api/routes/:id`. */
  route: string;
  nobody: number;
  guest: number;
  stranger: number;
  /** Runs before each of the three calls. `owner` is a new Premium user, to make whatever the route is about. */
  arrange?(given: { owner: Caller; url: string }): Call | Promise<Call>;
}
