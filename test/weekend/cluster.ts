import { type ChildProcess, fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { createInterface } from "node:readline";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import type { DevMaps } from "../../dev/server/devMaps";
import { databaseProxy } from "../support/databaseProxy";
import { sqlOn } from "../support/sql";

const LOG_KEPT = 4000;

class ServerNode {
  url?: string;
  readonly started: Promise<void>;
  private readonly child: ChildProcess;
  private log = "";

  constructor(databaseUrl: string, maps: DevMaps, onError: (line: string) => void) {
    this.child = fork(new URL("node.ts", import.meta.url), [JSON.stringify({ databaseUrl, maps, port: 0 })], {
      execArgv: ["--import", "tsx"],
      stdio: ["ignore", "pipe", "pipe", "ipc"],
    });
    createInterface(this.child.stdout!).on("line", (line) => line.includes('"level":"error"') && onError(line));
    this.child.stderr?.on("data", (text) => (this.log = `${this.log}${text}`.slice(-LOG_KEPT)));
    this.started = this.reply<string>().then((url) => void (this.url = url));
  }

  setClock(aheadMs: number): void {
    if (this.child.exitCode !== null) throw this.crash();
    if (this.url) this.child.send({ aheadMs });
  }

  heapBytes(): Promise<number> {
    this.child.send("heap");
    return this.reply();
  }

  kill(): void {
    this.url = undefined;
    this.child.kill("SIGKILL");
  }

  private reply<Reply>(): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.child.once("message", (reply) => resolve(reply as Reply));
      this.child.once("close", () => this.child.killed || reject(this.crash()));
    });
  }

  private crash(): Error {
    return new Error(`A node ended by itself:\n${this.log}`);
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two nodes, each a process, on one throw-away database that they reach through a proxy. */
export async function startCluster(maps: DevMaps) {
  const name = `twotrack_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(name);
  // PostgreSQL itself never stops here, so waiting for its disk would test nothing.
  await sqlOn(databaseUrl)(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  const database = await databaseProxy(databaseUrl);
  const errors: string[] = [];
  const startNode = (): ServerNode => new ServerNode(database.url, maps, (line) => errors.push(line));
  const steady = startNode();
  let doomed = startNode();
  return {
    database,
    databaseUrl,
    /** What the nodes have logged as errors. An outage is none. */
    errors,
    started: () => Promise.all([steady.started, doomed.started]),
    /** Of the nodes that are up. */
    urls: (): string[] => [steady, doomed].flatMap(({ url }) => url ?? []),
    setClock: (aheadMs: number) => [steady, doomed].forEach((node) => node.setClock(aheadMs)),
    killNode: () => doomed.kill(),
    replaceNode: () => void (doomed = startNode()),
    /** Of the node that lives through it all. */
    heapBytes: () => steady.heapBytes(),
    async stop() {
      for (const node of [steady, doomed]) node.kill();
      await database.down();
      await dropDatabase(name);
    },
  };
}
