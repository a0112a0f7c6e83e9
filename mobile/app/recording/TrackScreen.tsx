import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { TrackActions } from "../../components/recording/TrackActions";
import { MovingFigures, TrackFigures } from "../../components/recording/TrackFigures";
import { TrackGraph } from "../../components/recording/TrackGraph";
import { Failure, Loading, ProgressBar, RoundButton } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTrackDetail } from "../../hooks/useTrackDetail";
import { useWords } from "../../hooks/useWords";

export function TrackScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { tracks, videos } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const { summary, share, track, scene, viewpoint, graph, problem, retry } = useTrackDetail(id);

  const name = summary?.name ?? t("tracks.title");
  const askName = (): void =>
    ask.name({ title: t("tracks.renameQuestion"), initial: name, act: (to) => tracks.rename(id, to) });
  function askDelete(): void {
    const act = (): Promise<void> =>
      tracks
        .remove(id)
        .then(() => videos.remove(id))
        .then(navigation.goBack);
    ask.deletion({ title: t("common.deleteQuestion", { name }), body: t("tracks.deleteHint"), act });
  }

  const known = summary && (
    <>
      <TrackFigures totals={summary} />
      {graph && <TrackGraph {...graph} />}
      {!track && share > 0 && <ProgressBar label={t("common.loading")} share={share} />}
      <TrackActions id={id} track={track} onDelete={askDelete} />
    </>
  );
  return (
    <MapStage
      {...scene}
      viewpoint={viewpoint}
      top={
        <MapTitle title={name}>
          {summary && <RoundButton icon="create-outline" label={t("common.rename")} onPress={askName} />}
          {problem && <RoundButton icon="trash-outline" tone="danger" label={t("common.delete")} onPress={askDelete} />}
        </MapTitle>
      }
      sheet={{
        summary: problem ? <Failure problem={problem} retry={retry} /> : (known ?? <Loading />),
        details: summary && <MovingFigures totals={summary} />,
      }}
    />
  );
}
