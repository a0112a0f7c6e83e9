import { useWindowDimensions } from "react-native";

const LOW_WINDOW = 600;

/** Whether height is scarce, as on a phone on its side. */
export function useLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW;
}
