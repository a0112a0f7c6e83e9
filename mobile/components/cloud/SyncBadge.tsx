import type { RouteSummary } from "@twotrack/core/contract/route";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSyncState } from "../../hooks/useSyncState";
import { Icon, Label, layout } from "../ui";
import { useStackedRows } from "../ui/Row";

/** Stands under a route's row, in line with its text. */
export function SyncBadge({ route }: { route: RouteSummary }): ReactNode {
  const { text, icon, tone } = useSyncState(route);
  return (
    <View style={[styles.badge, !useStackedRows() && styles.indented]}>
      <Icon name={icon} tone={tone} size={15} />
      <Label kind="small" tone={tone} style={layout.fill}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: -12 },
  indented: { marginLeft: 60 },
});
