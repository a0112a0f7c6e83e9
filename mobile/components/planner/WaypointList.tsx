import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, disc, Label, layout, RoundButton } from "../ui";
import { waypointColor } from "./planScene";

function WaypointRow({ index }: { index: number }): ReactNode {
  const { planner } = useServices();
  const { t, format } = useWords();
  const { waypoints, legs } = useWatch(planner);
  const { leg, problem } = legs[index - 1] ?? {};
  const number = index + 1;
  const isLast = number === waypoints.length;
  return (
    <View style={[layout.row, styles.row]}>
      <View style={disc(30, waypointColor(index, waypoints.length))}>
        <Label kind="strong" tone="white" allowFontScaling={false}>
          {number}
        </Label>
      </View>
      <View style={layout.fill}>
        <Label kind="strong">
          {index === 0 ? t("route.start") : isLast ? t("route.finish") : t("planner.waypoint", { number })}
        </Label>
        {leg && (
          <Label kind="small" tone="muted">
            {[format.distance(leg.line.lengthM), leg.straight && t("planner.straight")].filter(Boolean).join(" · ")}
          </Label>
        )}
        {problem && (
          <Label kind="small" tone="danger">
            {t("planner.legFailed", { from: index, to: number })}
          </Label>
        )}
      </View>
      <RoundButton
        kind="inset"
        icon="arrow-up"
        label={t("planner.earlier", { number })}
        disabled={index === 0}
        onPress={() => planner.reorder(index, index - 1)}
      />
      <RoundButton
        kind="inset"
        icon="arrow-down"
        label={t("planner.later", { number })}
        disabled={isLast}
        onPress={() => planner.reorder(index, number)}
      />
      <RoundButton
        kind="inset"
        icon="trash-outline"
        tone="danger"
        label={t("planner.remove", { number })}
        onPress={() => planner.remove(index)}
      />
    </View>
  );
}

export function WaypointList(): ReactNode {
  const { planner } = useServices();
  const { t } = useWords();
  return (
    <>
      <Label kind="heading" role="heading">
        {t("planner.waypoints")}
      </Label>
      {useWatch(planner).waypoints.map((_, index) => (
        <WaypointRow key={index} index={index} />
      ))}
      <Button kind="quiet" icon="close" label={t("planner.clear")} onPress={() => planner.clear()} />
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 8 } });
