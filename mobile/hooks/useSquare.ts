import { useWindowDimensions } from "react-native";

/** What a page's header, its margins and a card take of the window. */
const TAKEN = { across: 64, down: 140 };

/** The side of a square that is seen whole in a card, also on a phone on its side. */
export function useSquare(wanted: number): number {
  const { width, height } = useWindowDimensions();
  return Math.min(wanted, width - TAKEN.across, height - TAKEN.down);
}
