import { sumOf } from "@twotrack/core/work/collections";
import { joined } from "@twotrack/core/work/pieces";
import type { Secrets } from "@twotrack/mobile/device/types/secrets";
import type { Files, KeyValueStore } from "@twotrack/mobile/device/types/storage";
import { strToU8 } from "fflate";
import { Folders } from "./folders";

/** A record's text, or a file as the pieces that were appended. */
export type Entry = string | Uint8Array[];

const RECORDS = "records:";
const SECRETS = "secrets:";
/** The limits of AsyncStorage on Android. */
const ALL_RECORDS_BYTES = 6 * 1024 * 1024;
const READABLE_RECORD_BYTES = 2 * 1024 * 1024;
/** A day's points are many thousand appends, which are joined this many at a time. */
const JOINED_PIECES = 100;
const SMALL_PIECE_BYTES = 1000;

export function isFilePath(key: string): boolean {
  return !key.startsWith(RECORDS) && !key.startsWith(SECRETS);
}

function lengthOf(entry: Entry = ""): number {
  return typeof entry === "string" ? entry.length : sumOf(entry, ({ length }) => length);
}

/** Zeros that are never touched take no memory, so each phone's reserve costs nothing. */
function copyOf(bytes: Uint8Array): Uint8Array {
  return bytes.some(Boolean) ? new Uint8Array(bytes) : new Uint8Array(bytes.length);
}

function rowBytes(key: string, entry: Entry | undefined): number {
  return typeof entry === "string" && key.startsWith(RECORDS) ? strToU8(key + entry).length - RECORDS.length : 0;
}

/** A phone's storage, in memory. It outlives the app, so that a test can kill that and start it again. */
export class Disk {
  freeBytes = 32e9;
  private recordBytes: number;
  private readonly recordKeys = new Set<string>();
  private readonly folders = new Folders();

  constructor(
    readonly entries: Map<string, Entry> = new Map(),
    private readonly persist?: (key: string, entry: Entry | undefined) => Promise<void>,
  ) {
    this.recordBytes = sumOf(entries, (row) => rowBytes(...row));
    for (const row of entries) this.enter(...row);
  }

  bytesOf(path: string): Uint8Array | undefined {
    const pieces = this.entries.get(path) as Uint8Array[] | undefined;
    if (!pieces || pieces.length === 1) return pieces?.[0];
    const whole = joined(pieces);
    this.entries.set(path, [whole]);
    return whole;
  }

  readonly keyValues: KeyValueStore = {
    keys: async () => [...this.recordKeys],
    getMany: async (keys) => keys.map((key) => this.record(RECORDS + key)),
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
    write: (path, bytes) => this.put(path, [copyOf(bytes)]),
    append: async (path, bytes) => {
      const pieces = (this.entries.get(path) ?? []) as Uint8Array[];
      this.take(bytes.length);
      // Before the push, since `persist` takes the last piece for what is new.
      if ((pieces.at(-JOINED_PIECES)?.length ?? Infinity) < SMALL_PIECE_BYTES)
        pieces.push(joined(pieces.splice(-JOINED_PIECES)));
      pieces.push(new Uint8Array(bytes));
      this.enter(path, pieces);
      await this.persist?.(path, pieces);
    },
    move: async (from, to) => {
      const bytes = this.existing(from);
      await Promise.all([this.put(from, undefined), this.put(to, [bytes])]);
    },
    remove: async (path) => {
      await Promise.all(
        (this.entries.has(path) ? [path] : this.folders.filesIn(path)).map((key) => this.put(key, undefined)),
      );
    },
    list: async (folder) => this.folders.list(folder),
    freeBytes: async () => this.freeBytes,
    uri: (path) => path,
  };

  private existing(path: string): Uint8Array {
    const bytes = this.bytesOf(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  private record(key: string): string | null {
    const text = this.entries.get(key) as string | undefined;
    if (rowBytes(key, text) > READABLE_RECORD_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return text ?? null;
  }

  private enter(key: string, entry: Entry): void {
    this.entries.set(key, entry);
    if (isFilePath(key)) this.folders.add(key);
    else if (key.startsWith(RECORDS)) this.recordKeys.add(key.slice(RECORDS.length));
  }

  private erase(key: string): void {
    if (!this.entries.delete(key)) return;
    if (isFilePath(key)) this.folders.remove(key);
    else if (key.startsWith(RECORDS)) this.recordKeys.delete(key.slice(RECORDS.length));
  }

  private take(bytes: number): void {
    if (bytes > this.freeBytes) throw new Error("No space left on device");
    this.freeBytes -= bytes;
  }

  private async put(key: string, entry: Entry | undefined): Promise<void> {
    const replaced = this.entries.get(key);
    const growth = rowBytes(key, entry) - rowBytes(key, replaced);
    if (growth > 0 && this.recordBytes + growth > ALL_RECORDS_BYTES) throw new Error("database or disk is full");
    this.take(lengthOf(entry) - lengthOf(replaced));
    this.recordBytes += growth;
    if (entry === undefined) this.erase(key);
    else this.enter(key, entry);
    await this.persist?.(key, entry);
  }
}
