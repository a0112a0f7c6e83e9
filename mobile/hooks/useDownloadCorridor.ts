import { useNavigation } from "@react-navigation/native";
import type { LatLon } from "@twotrack/core/geo/point";

export type CorridorOptions = {
  /** Marks an event's map, which does not count against a free user's one area before this instant. */
  freeUntil?: number;
};

/** Opens the offer of the map along a line, which shows its size, applies the free limit and downloads it. */
export function useDownloadCorridor(): (name: string, points: readonly LatLon[], options?: CorridorOptions) => void {
  const navigation = useNavigation();
  return (name, points, options) => navigation.navigate("Corridor", { name, points, ...options });
}
