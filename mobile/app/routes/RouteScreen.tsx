import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Route } from "@twotrack/core/contract/route";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";
import { CheckStatus } from "../../components/check/CheckStatus";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { PanelButton } from "../../components/map/Panel";
import { CourseFigures, SpareChart } from "../../components/routes/CourseFigures";
import { RouteActions } from "../../components/routes/RouteActions";
import { routeScene } from "../../components/routes/routeScene";
import { Button, layout, Pending, RoundButton } from "../../components/ui";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useRouteCheck } from "../../hooks/useRouteCheck";
import { useSavedRoute } from "../../hooks/useSavedRoute";
import { useStartGuidance } from "../../hooks/useStartGuidance";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";

function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const startGuidance = useStartGuidance();
  return (
    <>
      <CourseFigures {...route} />
      <CheckStatus {...useRouteCheck(route)} onPress={() => navigation.navigate("RouteCheck", { id: route.id })} />
      <View style={layout.row}>
        <PanelButton icon="ellipsis-horizontal" label={t("route.actions", { name: route.name })} />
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

export function RouteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useWords();
  const { goBack } = useNavigation();
  const openPlanner = useOpenPlanner();
  const viewpoint = useViewpoint();
  const { value: route, problem, retry } = useSavedRoute(params.id);
  useEffect(() => route && viewpoint.fit(bboxOf(route.geometry)), [route, viewpoint]);

  return (
    <MapStage
      {...useMemo(() => route && routeScene(route, t), [route, t])}
      viewpoint={viewpoint}
      top={
        <MapTitle title={route?.name ?? t("route.title")}>
          {route?.source === "planned" && (
            <RoundButton
              icon="create-outline"
              label={t("common.edit")}
              onPress={() => openPlanner(route.waypoints, route)}
            />
          )}
        </MapTitle>
      }
      sheet={{
        summary: route ? <RouteSummary route={route} /> : <Pending problem={problem} retry={retry} />,
        details: route && (
          <>
            <SpareChart geometry={route.geometry} />
            <RouteActions route={route} onDeleted={goBack} />
          </>
        ),
      }}
    />
  );
}
