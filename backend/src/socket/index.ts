import { serveConvoys } from "./convoy";
import { serveEvents } from "./events";
import type { LiveContext } from "./hub";

export function serveSockets(context: LiveContext): void {
  serveConvoys(context);
  serveEvents(context);
}
