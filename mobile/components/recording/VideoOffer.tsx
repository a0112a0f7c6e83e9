import type { Problem } from "@twotrack/core/contract/error";
import { VIDEO_LIMITS } from "@twotrack/core/contract/video";
import { HIDDEN_ENDS_M } from "@twotrack/core/recording/filmed";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useShortWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Failure, Label, Row, ToggleRow } from "../ui";
import { FlyoverPicture } from "./FlyoverPicture";

/** `failure` is why the last video of this track came to nothing. */
export function VideoOffer({ trackId, failure }: { trackId: string; failure?: Problem }): ReactNode {
  const { tracks, videos } = useServices();
  const { t, format } = useWords();
  const [hideEnds, setHideEnds] = useState(true);
  const { run, busy, problem = failure } = useAttempt();
  const short = useShortWindow();
  return (
    <>
      <Card>
        {!short && <FlyoverPicture />}
        <Row icon="film" tone="secondary" title={t("video.pitch")} description={t("video.pitchHint")} />
        <ToggleRow
          icon="eye-off"
          title={t("video.hideEnds")}
          description={t("video.hideEndsHint", { distance: format.distance(HIDDEN_ENDS_M, 50) })}
          value={hideEnds}
          onChange={setHideEnds}
        />
      </Card>
      {problem && <Failure problem={problem} />}
      <Button
        large
        icon="videocam"
        label={t("video.make")}
        busy={busy}
        onPress={() => run(async () => videos.order(await tracks.get(trackId), { hideEnds }))}
      />
      <Label kind="small" tone="muted" centred>
        {t("video.privacy", { days: VIDEO_LIMITS.keptDays })}
      </Label>
    </>
  );
}
