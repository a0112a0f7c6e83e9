import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { OutboxCard } from "../../components/settings/OutboxCard";
import { Button, Card, Failure, Label, Page, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";
import { bytesOf } from "../../services/storage/usage";

const PARTS = [
  { part: "maps", icon: "map", tone: "primary" },
  { part: "routes", icon: "trail-sign", tone: "secondary" },
  { part: "tracks", icon: "footsteps", tone: "danger" },
  { part: "cache", icon: "layers", tone: "warning" },
  { part: "free", icon: "phone-portrait", tone: "success" },
] as const;

/** Each is measured by itself, so a thousand routes hold up no other figure. */
function PartRow({ part, ...look }: (typeof PARTS)[number]): ReactNode {
  const services = useServices();
  const { t, format } = useWords();
  const measure = useCallback((signal: AbortSignal) => bytesOf(part, services, signal), [part, services]);
  const { value: bytes, problem, retry } = useLoaded(measure, useIsFocused());
  return (
    <>
      <Row {...look} title={t(`settings.storage.${part}`)}>
        <Label tone="muted">{bytes === undefined ? "—" : format.bytes(bytes)}</Label>
      </Row>
      {problem && <Failure problem={problem} retry={retry} />}
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Page title={t("settings.storage.title")} subtitle={t("settings.storage.subtitle")}>
      <Card>
        {PARTS.map((row) => (
          <PartRow key={row.part} {...row} />
        ))}
        <Label kind="small" tone="muted">
          {t("settings.storage.cacheHint")}
        </Label>
        <Button kind="quiet" label={t("settings.storage.manage")} onPress={() => navigation.navigate("OfflineAreas")} />
      </Card>
      <OutboxCard />
    </Page>
  );
}
