import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useSideways } from "../../hooks/useSideways";
import { useWords } from "../../hooks/useWords";
import { MapTitle } from "../map/MapTitle";
import { Card, layout } from "../ui";

/** The title above the camera's picture, and a card below it. In landscape both lie below, to leave the sky free. */
export function OverCamera({ subtitle, children }: { subtitle?: string; children: ReactNode }): ReactNode {
  const { t } = useWords();
  const sideways = useSideways();
  return (
    <View style={[styles.frame, sideways && styles.sideways, layout.seeThrough, useSafeAreaInsets()]}>
      <ModestText>
        <View style={[layout.seeThrough, sideways && styles.title]}>
          <MapTitle title={t("peaks.title")} subtitle={subtitle} />
        </View>
        <Card floating style={[styles.card, sideways && layout.fill]}>
          {children}
        </Card>
      </ModestText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", padding: 12, justifyContent: "space-between" },
  sideways: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  title: { width: 270 },
  card: { paddingVertical: 10 },
});
