import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";
import type { Clock, Crypto, Permission, System, Watched } from "../types/system";
import { watched } from "./watched";

export function permissionOf({ status }: { status: string }): Permission {
  return status === "granted" ? "granted" : status === "denied" ? "refused" : "unasked";
}

export const onScreen: Watched<boolean> = watched(AppState.currentState !== "background", (set) =>
  AppState.addEventListener("change", (state) => set(state !== "background")),
);

export function createClock(timersRun: Watched<boolean>): Clock {
  return {
    now: () => Date.now(),
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    breathe: () =>
      new Promise((resolve) => {
        if (!timersRun.current()) return resolve();
        const goOn = (): void => resolve(stopWatching());
        // The screen may go off before the timer fires, and then it never would.
        const stopWatching = timersRun.watch(goOn);
        setTimeout(goOn, 0);
      }),
  };
}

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
    // Android refuses once the activity is gone, and with it the window that was kept awake.
    return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
  haptic: (kind) =>
    void (kind === "tap" ? impactAsync(ImpactFeedbackStyle.Light) : notificationAsync(NotificationFeedbackType.Error)),
};
