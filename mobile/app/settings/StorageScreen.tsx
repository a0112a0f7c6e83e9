import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { OutboxCard } from "../../components/settings/OutboxCard";
import { Button, Card, Failure, Label, Loading, Page, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";
import { paceOn } from "../../services/base/pacing";
import { measureUsage } from "../../services/storage/usage";

const PARTS = [
  { part: "maps", icon: "map", tone: "primary" },
  { part: "routes", icon: "trail-sign", tone: "secondary" },
  { part: "tracks", icon: "footsteps", tone: "danger" },
  { part: "cache", icon: "layers", tone: "warning" },
  { part: "free", icon: "phone-portrait", tone: "success" },
] as const;

export function StorageScreen(): ReactNode {
  const { files, clock } = useServices().device;
  const { t, format } = useWords();
  const navigation = useNavigation();
  const measure = useCallback((signal: AbortSignal) => measureUsage(files, paceOn(clock, signal)), [files, clock]);
  const { value: usage, problem, retry } = useLoaded(measure, useIsFocused());
  const unmeasured = problem ? <Failure problem={problem} retry={retry} /> : <Loading />;
  return (
    <Page title={t("settings.storage.title")} subtitle={t("settings.storage.subtitle")}>
      <Card>
        {usage
          ? PARTS.map(({ part, ...look }) => (
              <Row key={part} {...look} title={t(`settings.storage.${part}`)}>
                <Label tone="muted">{format.bytes(usage[part])}</Label>
              </Row>
            ))
          : unmeasured}
        <Label kind="small" tone="muted">
          {t("settings.storage.cacheHint")}
        </Label>
        <Button kind="quiet" label={t("settings.storage.manage")} onPress={() => navigation.navigate("OfflineAreas")} />
      </Card>
      <OutboxCard />
    </Page>
  );
}
