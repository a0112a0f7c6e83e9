import { type ReactNode, useEffect, useMemo } from "react";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { markerMeaning, planScene } from "../../components/planner/planScene";
import { PlanSummary } from "../../components/planner/PlanSummary";
import { WaypointList } from "../../components/planner/WaypointList";
import { RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { usePlanViewpoint } from "../../hooks/usePlanViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function PlannerScreen(): ReactNode {
  const { planner } = useServices();
  const { t } = useWords();
  const viewpoint = usePlanViewpoint();
  const { waypoints, legs, history } = useWatch(planner);
  useEffect(() => void planner.route(), [planner]);

  return (
    <MapStage
      {...useMemo(() => planScene({ waypoints, legs }, t), [waypoints, legs, t])}
      viewpoint={viewpoint}
      onTap={(place) => planner.add(place)}
      onMarkerTap={(id) => markerMeaning(id).inserts && planner.insert(markerMeaning(id).index)}
      onMarkerDrop={(id, place) => {
        const { index, inserts } = markerMeaning(id);
        if (inserts) planner.insert(index, place);
        else planner.change(index, place);
      }}
      top={
        <MapTitle title={t("planner.title")}>
          <RoundButton
            icon="arrow-undo"
            label={t("common.undo")}
            repeats
            disabled={history.length === 0}
            onPress={() => planner.undo()}
          />
        </MapTitle>
      }
      sheet={{ summary: <PlanSummary />, details: waypoints.length > 0 && <WaypointList /> }}
    />
  );
}
