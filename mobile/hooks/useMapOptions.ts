import type { MapOptions } from "@twotrack/core/cartography/style";
import { useMemo } from "react";
import { useIsDark } from "../contexts/ThemeContext";
import { useWords } from "./useWords";

export function useMapOptions(): MapOptions {
  const night = useIsDark();
  const { language, units } = useWords().format;
  return useMemo(() => ({ night, language, units }), [night, language, units]);
}
