import { sumOf } from "@twotrack/core/work/collections";
import type { Secrets } from "@twotrack/mobile/device/types/secrets";
import type { Files, KeyValueStore } from "@twotrack/mobile/device/types/storage";

/** A record's text, or a file as the pieces that were appended. */
export type Entry = string | Uint8Array[];

const RECORDS = "records:";
const SECRETS = "secrets:";

function lengthOf(entry: Entry = ""): number {
  return typeof entry === "string" ? entry.length : sumOf(entry, ({ length }) => length);
}

/** A phone's storage, in memory. It outlives the app, so that a test can kill that and start it again. */
export class Disk {
  freeBytes = 32e9;

  constructor(
    readonly entries: Map<string, Entry> = new Map(),
    private readonly persist?: (key: string, entry: Entry | undefined) => Promise<void>,
  ) {}

  bytesOf(path: string): Uint8Array | undefined {
    const pieces = this.entries.get(path) as Uint8Array[] | undefined;
    if (!pieces || pieces.length === 1) return pieces?.[0];
    const whole = new Uint8Array(lengthOf(pieces));
    pieces.reduce((offset, piece) => (whole.set(piece, offset), offset + piece.length), 0);
    this.entries.set(path, [whole]);
    return whole;
  }

  readonly keyValues: KeyValueStore = {
    keys: async () => this.keysUnder(RECORDS).map((key) => key.slice(RECORDS.length)),
    getMany: async (keys) => keys.map((key) => (this.entries.get(RECORDS + key) as string | undefined) ?? null),
    set: (key, value) => this.put(RECORDS + key, value),
    remove: (key) => this.put(RECORDS + key, undefined),
  };

  readonly secrets: Secrets = {
    get: async (key) => (this.entries.get(SECRETS + key) as string | undefined) ?? null,
    set: (key, value) => this.put(SECRETS + key, value),
    remove: (key) => this.put(SECRETS + key, undefined),
  };

  readonly files: Files = {
    size: async (path) => (this.entries.has(path) ? lengthOf(this.entries.get(path)) : null),
    read: async (path, range) => this.existing(path).slice(range?.offset, range && range.offset + range.length),
    write: (path, bytes) => this.put(path, [new Uint8Array(bytes)]),
    append: async (path, bytes) => {
      const pieces = (this.entries.get(path) ?? []) as Uint8Array[];
      this.take(bytes.length);
      pieces.push(new Uint8Array(bytes));
      this.entries.set(path, pieces);
      await this.persist?.(path, pieces);
    },
    move: async (from, to) => {
      const bytes = this.existing(from);
      await Promise.all([this.put(from, undefined), this.put(to, [bytes])]);
    },
    remove: async (path) => {
      await Promise.all(
        (this.entries.has(path) ? [path] : this.keysUnder(`${path}/`)).map((key) => this.put(key, undefined)),
      );
    },
    list: async (folder) => [
      ...new Set(this.keysUnder(`${folder}/`).map((key) => key.slice(folder.length + 1).split("/")[0])),
    ],
    freeBytes: async () => this.freeBytes,
    uri: (path) => path,
  };

  private existing(path: string): Uint8Array {
    const bytes = this.bytesOf(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  private keysUnder(prefix: string): string[] {
    return [...this.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  private take(bytes: number): void {
    if (bytes > this.freeBytes) throw new Error("No space left on device");
    this.freeBytes -= bytes;
  }

  private async put(key: string, entry: Entry | undefined): Promise<void> {
    this.take(lengthOf(entry) - lengthOf(this.entries.get(key)));
    if (entry === undefined) this.entries.delete(key);
    else this.entries.set(key, entry);
    await this.persist?.(key, entry);
  }
}
