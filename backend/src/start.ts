import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type Express } from "express";
import { createApp } from "./app";
import { migrate, openPool } from "./config/database";
import type { Context } from "./context";
import { authenticate } from "./services/sessions";
import { serveSockets } from "./socket";
import { Hub } from "./socket/hub";

/** A whole field reconnects at once. Those past Node's default of 511 would be dropped, and retry for seconds. */
const WAITING_CONNECTIONS = 4096;

export interface RunningServer {
  port: number;
  hub: Hub;
  /** Lets the requests under way finish. The pool stays open. */
  stop(): Promise<void>;
}

const GRACE_MS = 5000;
const SOCKET_CONNECTIONS = 8;

/** Whatever is mounted on `host` already comes before the app's own routes. */
export async function startServer(context: Context, port: number, host: Express = express()): Promise<RunningServer> {
  await migrate(context.pool);
  // No rush of requests can take the connection that an SOS needs.
  const live = { ...context, pool: openPool({ ...context.pool.options, max: SOCKET_CONNECTIONS }, context.logger) };
  const hub = new Hub(live, (token) => authenticate(live, token));
  const server = createServer(host.use(createApp({ ...context, hub })));
  serveSockets({ ...live, hub });
  hub.io.attach(server);
  await once(server.listen({ port, backlog: WAITING_CONNECTIONS }), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    hub,
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await hub.close();
      clearTimeout(cutOff);
      await live.pool.end();
    },
  };
}
