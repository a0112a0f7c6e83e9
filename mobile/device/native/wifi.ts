import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { Watched } from "../types/system";

/** Another phone's hotspot is Wi-Fi only in name, and the system marks it as expensive. */
function isWifi({ type, details }: NetInfoState): boolean {
  return (type === "wifi" || type === "ethernet") && !details.isConnectionExpensive;
}

export function watchWifi(): Watched<boolean> {
  let onWifi = false;
  NetInfo.addEventListener((state) => (onWifi = isWifi(state)));
  return { current: () => onWifi, watch: (listener) => NetInfo.addEventListener((state) => listener(isWifi(state))) };
}
