import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Card, FadeIn, Page, Row } from "../../components/ui";
import { useWords } from "../../hooks/useWords";

const ENTRIES = [
  { screen: "Tracks", words: "tracks", icon: "analytics", tone: "danger" },
  { screen: "OfflineAreas", words: "areas", icon: "cloud-download", tone: "primary" },
  { screen: "Vehicles", words: "vehicles", icon: "car", tone: "secondary" },
  { screen: "Weather", words: "weather", icon: "rainy", tone: "primary" },
  { screen: "PeakFinder", words: "peaks", icon: "telescope", tone: "warning" },
  { screen: "Surveys", words: "survey", icon: "shapes", tone: "success" },
  { screen: "Account", words: "account", icon: "person", tone: "secondary" },
  { screen: "Settings", words: "settings", icon: "settings", tone: "muted" },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Page title={t("more.title")} subtitle={t("more.subtitle")}>
      {ENTRIES.map(({ screen, words, icon, tone }, order) => (
        <FadeIn key={screen} order={order}>
          <Card>
            <Row
              icon={icon}
              tone={tone}
              title={t(`${words}.title`)}
              description={t(`${words}.subtitle`)}
              onPress={() => navigation.navigate(screen)}
            />
          </Card>
        </FadeIn>
      ))}
    </Page>
  );
}
