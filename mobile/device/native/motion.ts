import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";
import type { Motion } from "../types/motion";

const INTERVAL_MS = 33;
/** At an alpha of 0, north lies off an iPhone's right edge, and off the top of an Android phone. */
const ALPHA_OFFSET = Platform.OS === "ios" ? Math.PI / 2 : 0;

export const motion: Motion = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watch(listener) {
    DeviceMotion.setUpdateInterval(INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android leaves it out until that sensor has spoken.
      if (rotation) listener({ ...rotation, alpha: rotation.alpha + ALPHA_OFFSET });
    });
    return () => subscription.remove();
  },
};
