import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AreaCard } from "../../components/areas/AreaCard";
import { StorageCard } from "../../components/areas/StorageCard";
import { Button, EmptyState, layout, List, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

/** A download's progress renders only its own card. */
function ListedArea({ id }: { id: string }): ReactNode {
  const area = useWatch(useServices().areas, ({ areas }) => areas.find((listed) => listed.id === id));
  return area && <AreaCard area={area} />;
}

export function OfflineAreasScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const ids = useWatch(useServices().areas, ({ areas }) => areas.map(({ id }) => id).join());
  return (
    <Page list title={t("areas.title")} subtitle={t("areas.subtitle")}>
      <List
        items={ids ? ids.split(",") : []}
        keyOf={(id) => id}
        show={(id) => <ListedArea id={id} />}
        above={
          <>
            <View style={layout.wrap}>
              <Button
                icon="crop"
                label={t("areas.draw")}
                style={layout.grow}
                onPress={() => navigation.navigate("DrawArea")}
              />
              <Button
                kind="quiet"
                icon="flag"
                label={t("areas.chooseCountry")}
                style={layout.grow}
                onPress={() => navigation.navigate("Countries")}
              />
            </View>
            <StorageCard />
          </>
        }
        empty={<EmptyState icon="cloud-download" title={t("areas.empty")} hint={t("areas.emptyHint")} />}
      />
    </Page>
  );
}
