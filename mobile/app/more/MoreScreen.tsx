import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Card, FadeIn, Page, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

const GROUPS = [
  [
    { screen: "OfflineAreas", words: "areas", icon: "cloud-download", tone: "primary" },
    { screen: "Tracks", words: "tracks", icon: "analytics", tone: "danger" },
    { screen: "Vehicles", words: "vehicles", icon: "car", tone: "secondary" },
  ],
  [
    { screen: "Weather", words: "weather", icon: "rainy", tone: "primary" },
    { screen: "PeakFinder", words: "peaks", icon: "telescope", tone: "warning" },
    { screen: "Surveys", words: "survey", icon: "shapes", tone: "success" },
  ],
  [
    { screen: "Account", words: "account", icon: "person", tone: "secondary" },
    { screen: "Settings", words: "settings", icon: "settings", tone: "muted" },
  ],
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const email = useWatch(useServices().account, (state) => state.email);
  return (
    <Page title={t("more.title")} subtitle={t("more.subtitle")}>
      {GROUPS.map((entries, order) => (
        <FadeIn key={order} order={order}>
          <Card>
            {entries.map(({ screen, words, ...look }) => (
              <Row
                key={screen}
                {...look}
                title={t(`${words}.title`)}
                description={(screen === "Account" && email) || t(`${words}.subtitle`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Card>
        </FadeIn>
      ))}
    </Page>
  );
}
