import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { draftScene } from "../../components/areas/draftScene";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { Button, Failure, Loading, RoundButton, Row } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAreaDraft } from "../../hooks/useAreaDraft";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";
import { sizeOf } from "../../services/maps/shelf";

export function DrawAreaScreen(): ReactNode {
  const { areas } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const viewpoint = useViewpoint();
  const {
    bbox,
    sheets: { value: sheets, problem, retry },
    moveCorner,
    fitToView,
    suggestName,
  } = useAreaDraft(viewpoint);

  async function download(name: string): Promise<void> {
    if (bbox && sheets) await areas.add({ name, bbox, kind: "custom" }, sheets);
    navigation.goBack();
  }
  const askName = async (): Promise<void> =>
    ask.name({ title: t("areas.nameIt"), initial: await suggestName(), action: t("areas.download"), act: download });

  const summary = (
    <>
      {sheets && (
        <Row
          icon="cloud-download"
          title={`${t("areas.size")}: ${format.bytes(sizeOf(sheets))}`}
          description={t("areas.covers")}
        />
      )}
      {problem ? <Failure problem={problem} retry={retry} /> : !sheets && <Loading />}
      <Button large icon="download" label={t("areas.download")} disabled={!sheets} onPress={askName} />
    </>
  );
  return (
    <MapStage
      {...(bbox && draftScene(bbox, sheets ?? {}, t))}
      viewpoint={viewpoint}
      onMarkerDrop={(id, place) => moveCorner(Number(id), place)}
      top={<MapTitle title={t("areas.draw")} subtitle={t("areas.drawHint")} />}
      leftButtons={<RoundButton icon="scan" label={t("areas.fitToView")} onPress={fitToView} />}
      sheet={{ summary }}
    />
  );
}
