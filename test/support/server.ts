import { randomUUID } from "node:crypto";
import { afterAll, inject } from "vitest";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import { startDevServer } from "../../dev/server/devServer";

/** The real server on a throw-away database, until the file's tests end. Await it at the top of a file. */
export async function testServer(options = {}) {
  const database = `twotrack_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(database);
  const running = new Set<() => Promise<void>>();
  async function addNode(more = {}) {
    const node = await startDevServer({ databaseUrl, maps: inject("island"), port: 0, ...options, ...more });
    const stop = async () => void (running.delete(stop) && (await node.stop()));
    running.add(stop);
    return { ...node, url: `http://127.0.0.1:${node.port}`, stop };
  }
  afterAll(async () => {
    await Promise.all([...running].map((stop) => stop()));
    await dropDatabase(database);
  });
  return { ...(await addNode()), databaseUrl, addNode };
}
