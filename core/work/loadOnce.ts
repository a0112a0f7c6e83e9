import QuickLRU from "quick-lru";

export interface LoadOnce<Value> {
  (key: string, load: () => Promise<Value>): Promise<Value>;
  clear(): void;
}

/** A bounded cache in which callers share a load that is under way, and a failed load is forgotten. */
export function loadOnce<Value>(maxSize: number): LoadOnce<Value> {
  const loads = new QuickLRU<string, Promise<Value>>({ maxSize });
  function get(key: string, load: () => Promise<Value>): Promise<Value> {
    const known = loads.get(key);
    if (known) return known;
    const started = load();
    loads.set(key, started);
    started.catch(() => loads.delete(key));
    return started;
  }
  return Object.assign(get, { clear: (): void => loads.clear() });
}
