import { StackActions, useNavigation } from "@react-navigation/native";
import type { PlannedCourse } from "@twotrack/core/routing/course";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { PanelButton } from "../map/Panel";
import { CourseFigures } from "../routes/CourseFigures";
import { Button, Label, layout, Loading, Notice, Row } from "../ui";
import { TripButton } from "../vehicles/TripButton";

/** A signal or a download may put these right. */
const MAY_PASS = ["route.noMap", "route.beyondMap"];

function RoutedPlan({ course }: { course: PlannedCourse }): ReactNode {
  const { planner, routes, device } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();

  async function save(name: string): Promise<void> {
    const { id } = await routes.save({ ...course, name, source: "planned", id: planner.state.editing?.id });
    navigation.dispatch(StackActions.popTo("Route", { id }));
    planner.begin([]);
  }
  function askName(): void {
    const initial = planner.state.editing?.name ?? t("planner.defaultName", { date: format.date(device.clock.now()) });
    ask.name({ title: t("planner.nameIt"), initial, act: save });
  }

  return (
    <>
      <CourseFigures {...course} />
      <Label kind="small" tone="muted">
        {course.unknownAccessM > 0
          ? t("planner.unknownAccess", { metres: course.unknownAccessM })
          : t("planner.lawDecides")}
      </Label>
      <View style={layout.row}>
        <PanelButton icon="list" label={t("planner.waypoints")} />
        <Button large icon="bookmark" label={t("planner.save")} style={layout.fill} onPress={askName} />
      </View>
    </>
  );
}

function PlanState(): ReactNode {
  const { planner } = useServices();
  const { t, explain } = useWords();
  const { waypoints, legs, course, routing } = useWatch(planner);
  if (waypoints.length < 2)
    return (
      <Row
        icon="hand-left"
        title={t(waypoints.length ? "planner.tapNext" : "planner.tapStart")}
        description={t("planner.dragHint")}
      />
    );
  if (course) return <RoutedPlan course={course} />;
  const failed = legs.findIndex(({ problem }) => problem);
  const problem = legs[failed]?.problem;
  if (routing)
    return (
      <>
        <Loading label={t("planner.routing")} />
        <Button kind="quiet" icon="stop" label={t("planner.stop")} onPress={() => planner.cancel()} />
      </>
    );
  const retry = <Button kind="quiet" icon="refresh" label={t("common.retry")} onPress={() => void planner.route()} />;
  if (!problem)
    return (
      <Notice icon="pause-circle" text={t("planner.stopped")}>
        {retry}
      </Notice>
    );
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title={t("planner.legFailed", { from: failed + 1, to: failed + 2 })}
      text={explain(problem)}
    >
      <Button label={t("planner.useStraight")} onPress={() => planner.change(failed + 1, { straight: true })} />
      {MAY_PASS.includes(problem.code) && retry}
    </Notice>
  );
}

export function PlanSummary(): ReactNode {
  return (
    <>
      <TripButton planning />
      <PlanState />
    </>
  );
}
