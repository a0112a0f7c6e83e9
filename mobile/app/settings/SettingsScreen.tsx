import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ChoiceCard } from "../../components/settings/ChoiceCard";
import { Card, Page, Row, ToggleRow } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { CrashReportsCard } from "../../components/crashes/CrashReportsCard";

export function SettingsScreen(): ReactNode {
  const { settings, device } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const chosen = useWatch(settings);
  return (
    <Page title={t("settings.title")} subtitle={t("settings.subtitle")}>
      <ChoiceCard
        icon="language"
        label={t("settings.language")}
        options={{ system: t("settings.system"), en: "English", de: "Deutsch" }}
        value={chosen.language}
        onChange={(language) => settings.change({ language })}
      />
      <ChoiceCard
        icon="speedometer"
        tone="success"
        label={t("settings.units")}
        options={{ metric: t("settings.metric"), imperial: t("settings.imperial") }}
        value={chosen.units}
        onChange={(units) => settings.change({ units })}
      />
      <ChoiceCard
        icon="contrast"
        tone="secondary"
        label={t("settings.theme")}
        options={{ system: t("settings.system"), light: t("settings.light"), dark: t("settings.dark") }}
        value={chosen.theme}
        onChange={(theme) => settings.change({ theme })}
      />
      <Card>
        <ToggleRow
          icon="volume-high"
          tone="warning"
          title={t("settings.voice")}
          description={t("settings.voiceHint")}
          value={chosen.voice}
          onChange={(voice) => settings.change({ voice })}
        />
      </Card>
      <CrashReportsCard />
      <Card>
        <Row
          icon="shield-checkmark"
          tone="success"
          title={t("settings.permissions")}
          description={t("settings.permissionsHint")}
          onPress={() => device.system.openSettings()}
        />
        <Row
          icon="server"
          title={t("settings.storage.title")}
          description={t("settings.storage.subtitle")}
          onPress={() => navigation.navigate("Storage")}
        />
        <Row
          icon="information-circle"
          tone="muted"
          title={t("settings.about.title")}
          description={t("settings.about.subtitle")}
          onPress={() => navigation.navigate("About")}
        />
      </Card>
    </Page>
  );
}
