import { useNavigation } from "@react-navigation/native";
import { COUNTRIES } from "@twotrack/core/cells/countries";
import type { OfflineArea, StoredArea } from "@twotrack/core/contract/offlineArea";
import { type ReactNode, useCallback } from "react";
import type { Tone } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Failure, type IconName, Label, ProgressBar, RoundButton, Row } from "../ui";

const BADGES: Record<OfflineArea["status"], { icon: IconName; tone: Tone }> = {
  queued: { icon: "time", tone: "muted" },
  downloading: { icon: "cloud-download", tone: "primary" },
  paused: { icon: "pause", tone: "warning" },
  ready: { icon: "checkmark", tone: "success" },
  failed: { icon: "alert", tone: "danger" },
};

/** Shows only when the server has newer files for the area. */
function UpdateButton({ area }: { area: StoredArea }): ReactNode {
  const { areas, mapServer } = useServices();
  const { t } = useWords();
  const { value: size } = useLoaded(
    useCallback(() => areas.updateBytes(area), [areas, area]),
    useWatch(mapServer).reachable,
  );
  return (
    size !== undefined && (
      <Button kind="quiet" icon="sync" label={t("areas.update", { size })} onPress={() => areas.update(area.id)} />
    )
  );
}

export function AreaCard({ area }: { area: StoredArea }): ReactNode {
  const { id, status, progress, sizeBytes, problem, photos, outdated } = area;
  const { areas, downloadLink } = useServices();
  const { t, format, language } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const name = COUNTRIES.find(({ code }) => code === area.country)?.name[language] ?? area.name;
  const { waitsFor } = useWatch(downloadLink);
  const state = t(status === "queued" && waitsFor ? `areas.waitingFor.${waitsFor}` : `areas.status.${status}`);
  const size =
    status === "ready" ? format.bytes(sizeBytes) : t("areas.progress", { done: progress * sizeBytes, size: sizeBytes });

  function askDelete(): void {
    ask.deletion({
      title: t("common.deleteQuestion", { name }),
      body: t("areas.deleteHint"),
      act: () => areas.remove(id),
    });
  }

  return (
    <Card>
      <Row
        {...BADGES[status]}
        title={name}
        description={[state, size, photos && t("map.layers.satellite")].filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("Area", { name, bbox: area.bbox })}
        button={
          <RoundButton
            kind="inset"
            icon="trash-outline"
            tone="danger"
            label={t("areas.deleteNamed", { name })}
            onPress={askDelete}
          />
        }
      />
      {status === "ready" ? <UpdateButton area={area} /> : <ProgressBar label={name} share={progress} />}
      {outdated ? (
        <Label kind="small" tone="muted">
          {t("areas.updating")}
        </Label>
      ) : null}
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
