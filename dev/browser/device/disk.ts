import { sumOf } from "@twotrack/core/work/collections";
import { createStore, entries, promisifyRequest } from "idb-keyval";
import { Disk, type Entry } from "../../standins/disk";

/** What is appended to a file has a key of its own, or each point of a recording would store the whole file again. */
type Key = string | [path: string, offset: number];

/** Kept in IndexedDB, all but the cache. */
export async function openDisk(name: string): Promise<Disk> {
  const store = createStore(name, "disk");
  const stored = new Map<string, Entry>();
  for (const [key, entry] of await entries<Key, Entry>(store)) {
    if (typeof key === "string") stored.set(key, entry);
    else (stored.get(key[0]) as Uint8Array[]).push(...(entry as Uint8Array[]));
  }
  return new Disk(stored, async (key, entry) => {
    if (key.startsWith("cache/")) return;
    const offset = Array.isArray(entry) ? sumOf(entry.slice(0, -1), ({ length }) => length) : 0;
    await store("readwrite", (objects) => {
      objects.delete(IDBKeyRange.bound([key, offset], [key, Infinity]));
      if (entry === undefined) objects.delete(key);
      else if (offset === 0) objects.put(entry, key);
      else objects.put(entry.slice(-1), [key, offset]);
      return promisifyRequest(objects.transaction);
    });
  });
}
