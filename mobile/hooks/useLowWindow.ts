import { useWindowDimensions } from "react-native";

const LOW_WINDOW = 600;
const SHORT_WINDOW = 720;

/** Whether height is scarce, as on a phone on its side. */
export function useLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW;
}

/** Whether a tall panel would leave too little of the map, as it also would on a small phone held upright. */
export function useShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW;
}
