import { sumOf } from "@twotrack/core/work/collections";
import { createStore, entries, promisifyRequest, type UseStore } from "idb-keyval";
import pLimit from "p-limit";
import { Disk, type Entry, isFilePath } from "../../standins/disk";

/** What is appended to a file has a key of its own, or each point of a recording would store the whole file again. */
type Key = string | [path: string, offset: number];
type Change = (objects: IDBObjectStore) => void;

/** A transaction costs far more than a change, so the changes that come in during one share the next. */
function batching(store: UseStore): (change: Change) => Promise<void> {
  const inOrder = pLimit(1);
  const waiting: Change[] = [];
  let next = Promise.resolve();
  function commit(objects: IDBObjectStore): Promise<void> {
    for (const change of waiting.splice(0)) change(objects);
    return promisifyRequest(objects.transaction);
  }
  return (change) => {
    if (waiting.push(change) === 1) next = inOrder(() => store("readwrite", commit));
    return next;
  };
}

/** Kept in IndexedDB, all but the cache. */
export async function openDisk(name: string): Promise<Disk> {
  const store = createStore(name, "disk");
  const stored = new Map<string, Entry>();
  const appendedTo = new Set<string>();
  for (const [key, entry] of await entries<Key, Entry>(store)) {
    if (typeof key === "string") stored.set(key, entry);
    else {
      (stored.get(key[0]) as Uint8Array[]).push(...(entry as Uint8Array[]));
      appendedTo.add(key[0]);
    }
  }
  const apply = batching(store);
  return new Disk(stored, async (key, entry) => {
    if (key.startsWith("cache/")) return;
    const offset = Array.isArray(entry) ? sumOf(entry.slice(0, -1), ({ length }) => length) : 0;
    const latest = Array.isArray(entry) ? entry.slice(-1) : entry;
    const applied = apply((objects) => {
      if (offset > 0) appendedTo.add(key);
      else if (appendedTo.delete(key)) objects.delete(IDBKeyRange.bound([key, 0], [key, Infinity]));
      if (latest === undefined) objects.delete(key);
      else objects.put(latest, offset > 0 ? [key, offset] : key);
    });
    // A phone removes a file at once, and a country is thousands of them.
    if (entry !== undefined || !isFilePath(key)) await applied;
  });
}
