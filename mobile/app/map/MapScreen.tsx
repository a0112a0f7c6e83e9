import type { ReactNode } from "react";
import { ResumeGuidance } from "../../components/guide/ResumeGuidance";
import { MapStage } from "../../components/map/MapStage";
import { TouchLock } from "../../components/map/TouchLock";
import { RoundButton } from "../../components/ui";
import { useHomeViewpoint } from "../../hooks/useHomeViewpoint";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useWords } from "../../hooks/useWords";

export function MapScreen(): ReactNode {
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  return (
    <MapStage
      aboveTabs
      viewpoint={useHomeViewpoint()}
      onLongPress={(place) => openPlanner([place])}
      top={<ResumeGuidance />}
      leftButtons={
        <>
          <RoundButton icon="git-branch" tone="secondary" label={t("map.plan")} onPress={() => openPlanner([])} />
          <TouchLock />
        </>
      }
    />
  );
}
