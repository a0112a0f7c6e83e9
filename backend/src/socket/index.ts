import { serveConvoys } from "./convoy";
import type { LiveContext } from "./hub";

export function serveSockets(context: LiveContext): void {
  serveConvoys(context);
}
