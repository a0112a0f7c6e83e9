import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AreaCard } from "../../components/areas/AreaCard";
import { StorageCard } from "../../components/areas/StorageCard";
import { Button, EmptyState, List, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function OfflineAreasScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { areas } = useWatch(useServices().areas);
  return (
    <Page list title={t("areas.title")} subtitle={t("areas.subtitle")}>
      <List
        items={areas}
        keyOf={({ id }) => id}
        show={(area) => <AreaCard area={area} />}
        above={
          <>
            <StorageCard />
            <Button icon="crop" label={t("areas.draw")} onPress={() => navigation.navigate("DrawArea")} />
            <Button
              kind="quiet"
              icon="flag"
              label={t("areas.chooseCountry")}
              onPress={() => navigation.navigate("Countries")}
            />
          </>
        }
        empty={<EmptyState icon="cloud-download" title={t("areas.empty")} hint={t("areas.emptyHint")} />}
      />
    </Page>
  );
}
