import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useWords } from "../../hooks/useWords";
import { ImportGpxButton } from "../gpx/ImportGpx";
import { Button } from "../ui";

export function NewRouteButtons(): ReactNode {
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  return (
    <View style={styles.buttons}>
      <Button icon="add" label={t("map.plan")} style={styles.button} onPress={() => openPlanner([])} />
      <ImportGpxButton style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
