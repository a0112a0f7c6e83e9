import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import appIcon from "../../assets/icon.png";
import { Card, Label, Page, Row } from "../../components/ui";
import { APP_VERSION } from "../../config/version";
import { RADIUS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";

const CREDITS = [
  { credit: "maps", icon: "map", tone: "primary", url: "https://www.openstreetmap.org/copyright" },
  { credit: "heights", icon: "triangle", tone: "success", url: "https://www.earthdata.nasa.gov/data/instruments/srtm" },
  { credit: "geoid", icon: "earth", tone: "secondary", url: "https://earth-info.nga.mil" },
  { credit: "lettering", icon: "text", tone: "warning", url: "https://openfontlicense.org" },
] as const;

export function AboutScreen(): ReactNode {
  const { links } = useServices().device;
  const { t } = useWords();
  return (
    <Page title={t("settings.about.title")} subtitle={t("settings.about.subtitle")}>
      <Card style={styles.brand}>
        <Image source={appIcon} alt="" aria-hidden style={styles.icon} />
        <Label kind="title">Twotrack</Label>
        <Label centred>{t("settings.about.tagline")}</Label>
        {APP_VERSION ? (
          <Label kind="small" tone="muted">
            {t("settings.about.version", { version: APP_VERSION })}
          </Label>
        ) : null}
      </Card>
      <Card>
        <Label kind="heading" role="heading">
          {t("settings.about.credits")}
        </Label>
        {CREDITS.map(({ credit, url, ...look }) => (
          <Row
            key={credit}
            {...look}
            title={t(`settings.about.${credit}`)}
            description={t(`settings.about.${credit}Credit`)}
            onPress={() => links.open(url)}
          />
        ))}
        <Label kind="small" tone="muted">
          {t("settings.about.otherSources")}
        </Label>
      </Card>
      <Card>
        <Row
          icon="warning"
          tone="warning"
          title={t("settings.about.care")}
          description={t("settings.about.careHint")}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: 6, paddingVertical: 24 },
  icon: { width: 88, height: 88, borderRadius: RADIUS.card },
});
