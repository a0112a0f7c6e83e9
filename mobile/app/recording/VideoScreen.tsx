import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { VideoOffer } from "../../components/recording/VideoOffer";
import { VideoPreview } from "../../components/recording/VideoPreview";
import { VideoProgress } from "../../components/recording/VideoProgress";
import { Loading, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { isFetched } from "../../services/recording/videos";

function VideoOfTrack({ trackId }: { trackId: string }): ReactNode {
  const { videos } = useServices();
  const video = useWatch(videos, (state) => state.videos && videos.of(trackId));
  if (video === null) return <Loading />;
  const failure = video?.job?.status === "failed" ? video.job.problem : undefined;
  if (!video || failure) return <VideoOffer trackId={trackId} failure={failure} />;
  return isFetched(video) ? <VideoPreview video={video} /> : <VideoProgress video={video} />;
}

export function VideoScreen({ route }: StaticScreenProps<{ trackId: string }>): ReactNode {
  const { trackId } = route.params;
  const { t } = useWords();
  const name = useWatch(useServices().tracks, ({ tracks }) => tracks?.find(({ id }) => id === trackId)?.name);
  return (
    <Page title={t("video.title")} subtitle={name}>
      <VideoOfTrack trackId={trackId} />
    </Page>
  );
}
