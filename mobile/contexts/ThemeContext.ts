import { createContext, useContext } from "react";
import { COLORS, type Colors } from "../constants/theme";

export const ThemeContext = createContext<keyof typeof COLORS>("light");

export function useColors(): Colors {
  return COLORS[useContext(ThemeContext)];
}

export function useIsDark(): boolean {
  return useContext(ThemeContext) === "dark";
}
