import { useEffect, useMemo } from "react";
import type { LiveScene } from "../components/map/scene";
import { trackLines, waypointMarkers } from "../components/recording/trackScene";
import { useServices } from "../contexts/ServicesContext";
import { useWatchIfAny } from "./useWatch";
import { useWords } from "./useWords";

/** The line and waypoints of the recording under way. Both are empty when there is none. */
export function useRecordingScene(wanted: boolean): LiveScene {
  const { recorder, faults } = useServices();
  const { t } = useWords();
  const { settled, growing, waypoints } = useWatchIfAny(wanted ? recorder.line : undefined) ?? {};
  useEffect(() => void (wanted && recorder.completeLine().catch(faults.report)), [wanted, recorder, faults]);
  return {
    lines: useMemo(
      () => trackLines([...(settled ?? []), growing ?? []].filter(({ length }) => length > 1)),
      [settled, growing],
    ),
    markers: useMemo(() => waypointMarkers(waypoints ?? [], t), [waypoints, t]),
  };
}
