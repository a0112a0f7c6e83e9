import { createContext, type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";

const MODEST_GROWTH = 1.3;
const MostGrowth = createContext(Infinity);

/** For what can't scroll out of the way, as on a map or in a header: its text grows by a third at most. */
export function ModestText({ children }: { children: ReactNode }): ReactNode {
  return <MostGrowth value={MODEST_GROWTH}>{children}</MostGrowth>;
}

export function useMostGrowth(): number {
  return use(MostGrowth);
}

/** Whether text is so large here that it needs the whole width. */
export function useLargeText(): boolean {
  return Math.min(useWindowDimensions().fontScale, useMostGrowth()) > MODEST_GROWTH;
}
