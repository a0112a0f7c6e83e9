import { useEffect, useMemo } from "react";
import type { MapMarker } from "../components/map/scene";
import { trackLines, waypointMarkers } from "../components/recording/trackScene";
import { useServices } from "../contexts/ServicesContext";
import type { MapLine } from "../device/types/flatMap";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

/** The line and waypoints of the recording under way. Both are empty when there is none. */
export function useRecordingScene(): { lines: MapLine[]; markers: MapMarker[] } {
  const { recorder, faults } = useServices();
  const { t } = useWords();
  const { settled, growing, waypoints } = useWatch(recorder.line);
  useEffect(() => void recorder.completeLine().catch(faults.report), [recorder, faults]);
  const markers = useMemo(() => waypointMarkers(waypoints, t), [waypoints, t]);
  return useMemo(
    () => ({ lines: trackLines(growing.length > 1 ? [...settled, growing] : settled), markers }),
    [settled, growing, markers],
  );
}
