import { clamp } from "@twotrack/core/geo/point";
import { useWindowDimensions } from "react-native";
import { TEXT_GROWTH } from "../constants/theme";

const LOW_WINDOW = 600;
const SHORT_WINDOW = 720;

/** Whether height is scarce, as on a phone on its side. */
export function useLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW;
}

/** Whether a tall panel would leave too little of the map, as it also would on a small phone or with large text. */
export function useShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < SHORT_WINDOW * clamp(fontScale, 1, TEXT_GROWTH.modest.body);
}
