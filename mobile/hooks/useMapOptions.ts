import type { MapOptions } from "@twotrack/core/cartography/style";
import { mapLayersSchema } from "@twotrack/core/contract/mapLayers";
import { useMemo } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useIsDark } from "../contexts/ThemeContext";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

export function useMapOptions(): Required<MapOptions> {
  const { mapChoices, satellite, vehicles } = useServices();
  const night = useIsDark();
  const { language, units } = useWords().format;
  const choices = useWatch(mapChoices);
  const vehicle = useWatch(vehicles, () => vehicles.active.kind);
  const withdrawn = useWatch(satellite, ({ source }) => source === null) && choices.base === "satellite";
  return useMemo(
    () => ({
      night,
      language,
      units,
      vehicle,
      layers: mapLayersSchema.parse(withdrawn ? { ...choices, base: "topo" } : choices),
    }),
    [night, language, units, vehicle, choices, withdrawn],
  );
}
