import { expoModule, ON_IOS, turboModule } from "./registry";

/** Android reads a row through a cursor window of this size. */
const ROW_LIMIT = ON_IOS ? Infinity : 2 * 1024 * 1024;

export const rows = new Map<string, string>();
turboModule("RNCAsyncStorage", {
  getAllKeys: (answer) => answer(null, [...rows.keys()]),
  multiGet(keys: string[], answer) {
    if (keys.some((key) => rows.get(key)?.length > ROW_LIMIT))
      return answer({ message: "Row too big to fit into CursorWindow" });
    // SQLite answers in the order of its index.
    answer(
      null,
      (ON_IOS ? keys : keys.toSorted()).map((key) => [key, rows.get(key) ?? null]),
    );
  },
  multiSet: (pairs, answer) => answer(pairs.forEach(([key, value]) => rows.set(key, value))),
  multiRemove: (keys, answer) => answer(keys.forEach((key) => rows.delete(key))),
});

const AFTER_FIRST_UNLOCK = 0;
const WHEN_UNLOCKED = 5;

export const keychain = { locked: false, items: new Map<string, { value: string; keychainAccessible: number }>() };
expoModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK,
  WHEN_UNLOCKED,
  async getValueWithKeyAsync(key) {
    const item = keychain.items.get(key);
    if (ON_IOS && keychain.locked && item?.keychainAccessible === WHEN_UNLOCKED)
      throw new Error("User interaction is not allowed.");
    return item?.value ?? null;
  },
  setValueWithKeyAsync: async (value, key, { keychainAccessible = WHEN_UNLOCKED }) =>
    keychain.items.set(key, { value, keychainAccessible }),
  deleteValueWithKeyAsync: async (key) => keychain.items.delete(key),
});
