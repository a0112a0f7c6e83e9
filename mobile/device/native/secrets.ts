import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { Secrets } from "../types/secrets";

/** By default a locked iPhone can't read its keychain, and the app works on with the screen off. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
