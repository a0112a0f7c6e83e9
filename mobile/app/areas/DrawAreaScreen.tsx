import { useNavigation } from "@react-navigation/native";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { PhotoCover } from "@twotrack/core/contract/offlineArea";
import type { ReactNode } from "react";
import { AreaOffer } from "../../components/areas/AreaOffer";
import { draftScene } from "../../components/areas/draftScene";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { RoundButton } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAreaDraft } from "../../hooks/useAreaDraft";
import { useAreaLimit } from "../../hooks/useAreaLimit";
import { useOfferedSheets } from "../../hooks/useOfferedSheets";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";

export function DrawAreaScreen(): ReactNode {
  const { areas } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const withinLimit = useAreaLimit();
  const viewpoint = useViewpoint();
  const { bbox, outline, moveCorner, fitToView, suggestName } = useAreaDraft(viewpoint);
  const offered = useOfferedSheets(outline);

  const download = (sheets: Sheets, photos?: PhotoCover): Promise<void> =>
    withinLimit(async (replaces) => {
      const act = (name: string): unknown =>
        bbox && areas.add({ name, bbox, kind: "custom", photos, replaces }, sheets).then(navigation.goBack);
      ask.name({ title: t("areas.nameIt"), initial: await suggestName(), action: t("areas.download"), act });
    });

  return (
    <MapStage
      {...(bbox && draftScene(bbox, offered.value ?? {}, t))}
      flat
      viewpoint={viewpoint}
      onMarkerDrop={(id, place) => moveCorner(Number(id), place)}
      top={
        <MapTitle title={t("areas.draw")} subtitle={t("areas.drawHint")}>
          <RoundButton icon="scan" label={t("areas.fitToView")} onPress={fitToView} />
        </MapTitle>
      }
      sheet={{ summary: <AreaOffer outline={outline} sheets={offered} onDownload={download} /> }}
    />
  );
}
