import { setTimeout as delay } from "node:timers/promises";
import type { Freshness } from "@twotrack/core/contract/weather";
import axios from "axios";
import type { Context } from "../../context";
import { findSnapshot, keepSnapshot, type Snapshot } from "../../models/weatherSnapshots";

/** A driver waits this long for a source, and then gets what it said before. */
const PATIENCE_MS = 3000;
const TIMEOUT_MS = 12_000;
const MOST_BYTES = 10e6;

export async function download(url: string): Promise<Buffer> {
  const { data } = await axios.get<Buffer>(url, {
    responseType: "arraybuffer",
    maxContentLength: MOST_BYTES,
    maxRedirects: 3,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    beforeRedirect({ href }) {
      if (new URL(String(href)).host !== new URL(url).host) throw new Error("It redirects to another host");
    },
  });
  return data;
}

/** Something outside that is read when wanted, and whose last good answer outlives its failures. */
export class Source<Content> {
  private snapshot?: Snapshot<Content>;
  private askedAt = 0;
  private asking?: Promise<void>;
  private failing = false;

  constructor(
    private readonly context: Pick<Context, "pool" | "logger" | "weather">,
    private readonly url: string,
    private readonly read: (before?: Content) => Promise<Content>,
  ) {}

  async latest(): Promise<Freshness & { content?: Content }> {
    if (!this.asking && Date.now() - this.askedAt >= (this.context.weather?.refreshS ?? 0) * 1000) {
      this.askedAt = Date.now();
      this.asking = this.ask().finally(() => (this.asking = undefined));
    }
    const patienceMs = Math.max(this.askedAt + PATIENCE_MS - Date.now(), 0);
    if (this.asking) await Promise.race([this.asking, delay(patienceMs, undefined, { ref: false })]);
    return { checkedAt: null, ...this.snapshot, failing: this.failing || this.asking !== undefined };
  }

  private async ask(): Promise<void> {
    const { pool, logger } = this.context;
    try {
      this.snapshot ??= await findSnapshot<Content>(pool, this.url);
      this.snapshot = { content: await this.read(this.snapshot?.content), checkedAt: Date.now() };
      await keepSnapshot(pool, this.url, this.snapshot);
      this.failing = false;
    } catch (error) {
      this.failing = true;
      logger.warn(`The weather source at ${new URL(this.url).host} failed: ${String(error)}`);
    }
  }
}
