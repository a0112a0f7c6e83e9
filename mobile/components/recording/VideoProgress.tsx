import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Video } from "../../services/recording/videos";
import { Button, Card, Label, Notice, ProgressBar, Row } from "../ui";

/** The rest of the bar is the download. */
const RENDERING_SHARE = 0.9;

function shareDone({ job, fetchedBytes }: Video): number {
  if (job?.status === "done") return RENDERING_SHARE + ((1 - RENDERING_SHARE) * fetchedBytes) / job.bytes;
  return job?.status === "rendering" ? RENDERING_SHARE * job.progress : 0;
}

export function VideoProgress({ video }: { video: Video }): ReactNode {
  const { videos, connection } = useServices();
  const { t, format } = useWords();
  const { online } = useWatch(connection);
  const stalled = useWatch(videos, (state) => state.stalled);
  const status = video.job?.status ?? "unsent";
  const title = t(`video.${status === "done" || status === "failed" ? "downloading" : status}`);
  const share = shareDone(video);
  return (
    <>
      <Card>
        <Row icon="film" tone="secondary" title={title}>
          <Label kind="heading">{format.withUnit(100 * share, 0, "%")}</Label>
        </Row>
        <ProgressBar label={title} share={share} />
        <Label kind="small" tone="muted">
          {t("video.leaveHint")}
        </Label>
        {(stalled || !online) && <Notice icon="cloud-offline" tone="warning" text={t("video.waitingForSignal")} />}
      </Card>
      <Button kind="quiet" label={t("common.cancel")} onPress={() => videos.remove(video.trackId)} />
    </>
  );
}
