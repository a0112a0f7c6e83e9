import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Label, layout, RoundButton } from "../ui";

/** The leg that ends at a waypoint. */
export function LegRow({ end }: { end: number }): ReactNode {
  const { planner } = useServices();
  const { t, format } = useWords();
  const { waypoints, legs } = useWatch(planner);
  const { leg, problem } = legs[end - 1] ?? {};
  const straight = waypoints[end]?.straight;
  const ends = { from: end, to: end + 1 };
  return (
    <View style={[layout.row, styles.leg, { borderColor: useColors().secondary }]}>
      <Label kind="small" tone={problem ? "danger" : "muted"} style={layout.fill}>
        {problem ? t("planner.legFailed", ends) : leg && format.distance(leg.line.lengthM)}
      </Label>
      <Button
        kind={straight ? "brand" : "quiet"}
        label={t("planner.straight")}
        aria-label={t(straight ? "planner.followTrails" : "planner.makeStraight", ends)}
        onPress={() => planner.change(end, { straight: !straight })}
      />
      <RoundButton
        kind="inset"
        icon="add"
        tone="secondary"
        label={t("planner.insert", ends)}
        onPress={() => planner.insert(end)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ leg: { gap: 8, marginLeft: 14, paddingLeft: 22, borderLeftWidth: 2 } });
