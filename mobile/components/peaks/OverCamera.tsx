import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "../../hooks/useWords";
import { MapTitle } from "../map/MapTitle";
import { Card, layout } from "../ui";

/** The title above the camera's picture, and a card below it. */
export function OverCamera({ subtitle, children }: { subtitle?: string; children: ReactNode }): ReactNode {
  const { t } = useWords();
  return (
    <View style={[styles.frame, layout.seeThrough, useSafeAreaInsets()]}>
      <MapTitle title={t("peaks.title")} subtitle={subtitle} />
      <Card floating style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", maxWidth: 440, padding: 12, justifyContent: "space-between" },
  card: { paddingVertical: 10 },
});
