import NetInfo from "@react-native-community/netinfo";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";
import type { Clock, Crypto, Permission, System, Watched } from "../types/system";

export function permissionOf({ status }: { status: string }): Permission {
  return status === "granted" ? "granted" : status === "denied" ? "refused" : "unasked";
}

export const onScreen: Watched<boolean> = {
  current: () => AppState.currentState !== "background",
  watch(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state !== "background"));
    return () => subscription.remove();
  },
};

export function watchConnection(): Watched<boolean> {
  let connected = true;
  NetInfo.addEventListener(({ isConnected }) => (connected = isConnected !== false));
  return {
    current: () => connected,
    watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  breathe: () =>
    new Promise((resolve) => {
      if (!onScreen.current()) return resolve();
      // The screen may go off before the timer fires, and then it never would.
      const stopWatching = onScreen.watch(() => resolve());
      setTimeout(() => resolve(stopWatching()), 0);
    }),
};

export const crypto: Crypto = {
  uuid: randomUUID,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
};

export const system: System = {
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openSettings: () => Linking.openSettings(),
  keepAwake() {
    const tag = randomUUID();
    const active = activateKeepAwakeAsync(tag);
    return () => void active.then(() => deactivateKeepAwake(tag));
  },
  haptic: (kind) =>
    void (kind === "tap" ? impactAsync(ImpactFeedbackStyle.Light) : notificationAsync(NotificationFeedbackType.Error)),
};
