import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { SpareChart } from "../routes/CourseFigures";
import { Button, disc, Label, layout, RoundButton } from "../ui";
import { FirstFew } from "../ui/FirstFew";
import { LegRow } from "./LegRow";
import { waypointColor } from "./planScene";

function WaypointRow({ index }: { index: number }): ReactNode {
  const { planner } = useServices();
  const { t } = useWords();
  const { waypoints } = useWatch(planner);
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
  const { waypoints, course } = useWatch(planner);
  return (
    <>
      <View style={layout.wrap}>
        <Button
          kind="quiet"
          icon="swap-vertical"
          label={t("planner.reverse")}
          disabled={waypoints.length < 2}
          style={layout.grow}
          onPress={() => planner.reverse()}
        />
        <Button
          kind="quiet"
          icon="sync"
          label={t("planner.closeLoop")}
          disabled={!planner.isOpenEnded}
          style={layout.grow}
          onPress={() => planner.closeLoop()}
        />
      </View>
      <Label kind="heading" role="heading">
        {t("planner.waypoints")}
      </Label>
      <FirstFew
        count={20}
        items={waypoints}
        show={(_, index) => (
          <Fragment key={index}>
            {index > 0 && <LegRow end={index} />}
            <WaypointRow index={index} />
          </Fragment>
        )}
      />
      {course && <SpareChart geometry={course.geometry} />}
      <Button kind="quiet" icon="close" label={t("planner.clear")} onPress={() => planner.clear()} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
});
