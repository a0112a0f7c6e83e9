import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { PhotoCover } from "@twotrack/core/contract/offlineArea";
import type { ReactNode } from "react";
import { AreaOffer } from "../../components/areas/AreaOffer";
import { draftScene } from "../../components/areas/draftScene";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { Banner } from "../../components/ui";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAreaDraft } from "../../hooks/useAreaDraft";
import { useAreaLimit } from "../../hooks/useAreaLimit";
import { useOfferedSheets } from "../../hooks/useOfferedSheets";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";

/** `roundDriver` is for a map that follows the driver, and that a panel has pushed aside. */
export function DrawAreaScreen({ route }: StaticScreenProps<{ roundDriver: boolean } | undefined>): ReactNode {
  const { areas } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const withinLimit = useAreaLimit();
  const viewpoint = useViewpoint();
  const { bbox, illFitting, outline, moveCorner, fitToView, suggestName } = useAreaDraft(viewpoint, route.params);
  const offered = useOfferedSheets(outline);

  const download = (sheets: Sheets, photos?: PhotoCover): Promise<void> =>
    withinLimit(async (replaces) => {
      async function act(name: string): Promise<void> {
        await areas.add({ name, bbox, kind: "custom", photos, replaces }, sheets);
        navigation.dispatch(StackActions.popTo("OfflineAreas"));
      }
      ask.name({ title: t("areas.nameIt"), initial: await suggestName(), action: t("areas.download"), act });
    });

  return (
    <MapStage
      {...draftScene(bbox, offered.value ?? {}, t)}
      flat
      viewpoint={viewpoint}
      onMarkerDrop={(id, place) => moveCorner(Number(id), place)}
      top={<MapTitle title={t("areas.draw")} subtitle={t("areas.drawHint")} />}
      notices={illFitting && <Banner icon="scan" color={SOLID.blue} text={t("areas.fitToView")} onPress={fitToView} />}
      sheet={{ summary: <AreaOffer outline={outline} sheets={offered} onDownload={download} /> }}
    />
  );
}
