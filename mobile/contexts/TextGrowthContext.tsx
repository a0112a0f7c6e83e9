import { createContext, type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";
import { TEXT_GROWTH } from "../constants/theme";

const Growth = createContext(TEXT_GROWTH.full);

/** For what can't scroll out of the way, as on a map or in a header. */
export function ModestText({ children }: { children: ReactNode }): ReactNode {
  return <Growth value={TEXT_GROWTH.modest}>{children}</Growth>;
}

export function useTextGrowth(): typeof TEXT_GROWTH.full {
  return use(Growth);
}

/** How many times its usual size text has here. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, useTextGrowth().body);
}

/** Whether text is so large here that it needs the whole width. */
export function useLargeText(): boolean {
  return useTextScale() > TEXT_GROWTH.modest.body;
}
