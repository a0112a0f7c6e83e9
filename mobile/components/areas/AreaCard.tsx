import type { OfflineArea } from "@twotrack/core/contract/offlineArea";
import type { ReactNode } from "react";
import type { Tone } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Failure, type IconName, ProgressBar, RoundButton, Row } from "../ui";

const BADGES: Record<OfflineArea["status"], { icon: IconName; tone: Tone }> = {
  queued: { icon: "time", tone: "muted" },
  downloading: { icon: "cloud-download", tone: "primary" },
  paused: { icon: "pause", tone: "warning" },
  ready: { icon: "checkmark", tone: "success" },
  failed: { icon: "alert", tone: "danger" },
};

export function AreaCard({
  area: { id, name, status, progress, sizeBytes, problem },
}: {
  area: OfflineArea;
}): ReactNode {
  const { areas, mapServer } = useServices();
  const { t, format } = useWords();
  const ask = useAsk();
  const { reachable } = useWatch(mapServer);
  const state = t(status === "queued" && !reachable ? "areas.waitingForSignal" : `areas.status.${status}`);
  const size =
    status === "ready" ? format.bytes(sizeBytes) : t("areas.progress", { done: progress * sizeBytes, size: sizeBytes });

  function askDelete(): void {
    const choices = [{ label: t("common.delete"), danger: true, act: () => areas.remove(id) }];
    ask.choice({ title: t("areas.deleteQuestion", { name }), body: t("areas.deleteHint"), choices });
  }

  return (
    <Card>
      <Row {...BADGES[status]} title={name} description={`${state} · ${size}`}>
        <RoundButton
          kind="inset"
          icon="trash-outline"
          tone="danger"
          label={t("areas.deleteNamed", { name })}
          onPress={askDelete}
        />
      </Row>
      {status !== "ready" && <ProgressBar label={name} share={progress} />}
      {problem && <Failure problem={problem} retry={() => areas.resume(id)} />}
      {status === "paused" && (
        <Button kind="quiet" icon="play" label={t("areas.resume")} onPress={() => areas.resume(id)} />
      )}
      {(status === "queued" || status === "downloading") && (
        <Button kind="quiet" icon="pause" label={t("areas.pause")} onPress={() => areas.pause(id)} />
      )}
    </Card>
  );
}
