import { createStore, del, entries, set } from "idb-keyval";
import { Disk, type Entry } from "../../standins/disk";

/** Kept in IndexedDB, all but the cache. */
export async function openDisk(name: string): Promise<Disk> {
  const store = createStore(name, "disk");
  return new Disk(new Map(await entries<string, Entry>(store)), async (key, entry) => {
    if (!key.startsWith("cache/")) await (entry === undefined ? del(key, store) : set(key, entry, store));
  });
}
