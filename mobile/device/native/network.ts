import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { Device } from "../device";
import { watched } from "./watched";

/** Another phone's hotspot is Wi-Fi only in name, and the system marks it as expensive. */
function isWifi({ type, details }: NetInfoState): boolean {
  return (type === "wifi" || type === "ethernet") && !details.isConnectionExpensive;
}

export function watchNetwork(): Pick<Device, "connected" | "onWifi"> {
  // Or else an iPhone asks a server of Google's every minute whether it is online.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    connected: watched(true, (set) => NetInfo.addEventListener(({ isConnected }) => set(isConnected !== false))),
    onWifi: watched(false, (set) => NetInfo.addEventListener((state) => set(isWifi(state)))),
  };
}
