import type { ReactNode } from "react";
import { View } from "react-native";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useWords } from "../../hooks/useWords";
import { ImportGpxButton } from "../gpx/ImportGpx";
import { Button, layout } from "../ui";

export function NewRouteButtons(): ReactNode {
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  return (
    <View style={layout.wrap}>
      <Button icon="route" label={t("map.plan")} style={layout.grow} onPress={() => openPlanner([])} />
      <ImportGpxButton style={layout.grow} />
    </View>
  );
}
