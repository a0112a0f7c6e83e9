import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Route } from "@twotrack/core/contract/route";
import { bboxOf } from "@twotrack/core/geo/bbox";
import type { TFunction } from "i18next";
import { type ReactNode, useCallback, useEffect, useMemo } from "react";
import { View } from "react-native";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import type { Scene } from "../../components/map/scene";
import { CourseFigures } from "../../components/routes/CourseFigures";
import { courseLines } from "../../components/routes/courseLines";
import { Button, Failure, layout, Loading, RoundButton } from "../../components/ui";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useStartGuidance } from "../../hooks/useStartGuidance";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

function routeScene(route: Route, t: TFunction): Scene {
  const { geometry } = route;
  return {
    lines: courseLines(route),
    markers: [
      {
        id: "finish",
        position: geometry[geometry.length - 1],
        label: t("route.finish"),
        look: { kind: "badge", color: SOLID.red, text: "B" },
      },
      {
        id: "start",
        position: geometry[0],
        label: t("route.start"),
        look: { kind: "badge", color: SOLID.green, text: "A" },
      },
    ],
  };
}

function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  const startGuidance = useStartGuidance();
  return (
    <>
      <CourseFigures {...route} />
      <View style={layout.row}>
        <RoundButton
          kind="inset"
          large
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openPlanner(route.waypoints, route)}
        />
        <Button
          large
          icon="navigate"
          label={t("route.navigate")}
          style={layout.fill}
          onPress={() => startGuidance(route)}
        />
      </View>
    </>
  );
}

export function RouteScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string }>): ReactNode {
  const { routes } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const viewpoint = useViewpoint();
  const listed = useWatch(routes, (state) => state.routes?.find((route) => route.id === id));
  const {
    value: route,
    problem,
    retry,
  } = useLoaded(
    useCallback(() => routes.get(id), [routes, id]),
    listed,
  );
  useEffect(() => route && viewpoint.fit(bboxOf(route.geometry)), [route, viewpoint]);

  const name = listed?.name ?? t("route.title");
  function askDelete(): void {
    const choices = [{ label: t("common.delete"), danger: true, act: () => routes.remove(id).then(navigation.goBack) }];
    ask.choice({ title: t("route.deleteQuestion", { name }), body: t("route.deleteHint"), choices });
  }

  return (
    <MapStage
      {...useMemo(() => route && routeScene(route, t), [route, t])}
      viewpoint={viewpoint}
      top={
        <MapTitle title={name}>
          <RoundButton icon="trash-outline" tone="danger" label={t("common.delete")} onPress={askDelete} />
        </MapTitle>
      }
      sheet={{
        summary: route ? (
          <RouteSummary route={route} />
        ) : problem ? (
          <Failure problem={problem} retry={retry} />
        ) : (
          <Loading />
        ),
      }}
    />
  );
}
