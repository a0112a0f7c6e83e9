import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Context } from "../context";

export interface NodeLink {
  adapter: ReturnType<typeof createAdapter>;
  release(): void;
}

/**
 * Carries broadcasts between nodes. The library keeps its listening connection when PostgreSQL drops it, or when the
 * server stops while it is being opened, so it gets a view of the pool that takes those back.
 */
export function linkNodes({ pool, logger }: Pick<Context, "pool" | "logger">): NodeLink {
  const lent = new Set<PoolClient>();
  let open = true;
  const takeBack = (client: PoolClient): void => void (lent.has(client) && client.release(true));
  pool.on("release", (_error, client) => lent.delete(client));

  const connect = (): Promise<PoolClient> =>
    new Promise((resolve, reject) => {
      pool.connect().then(
        (client) => {
          if (!open) return client.release();
          lent.add(client.once("end", () => takeBack(client)));
          resolve(client);
        },
        (error) => open && reject(error),
      );
    });

  return {
    adapter: createAdapter({ connect, query: pool.query.bind(pool) } as Pool, {
      errorHandler: ({ message }) => logger.warn(`A broadcast did not reach the other nodes: ${message}`),
    }),
    release() {
      open = false;
      lent.forEach(takeBack);
    },
  };
}
