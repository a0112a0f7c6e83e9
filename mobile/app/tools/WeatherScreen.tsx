import { useNavigation } from "@react-navigation/native";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { type ReactNode, useEffect, useMemo } from "react";
import { ScrollView } from "react-native";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { courseLines } from "../../components/routes/courseLines";
import { Card, layout } from "../../components/ui";
import { OutlookRow } from "../../components/weather/OutlookRow";
import { RadarControls } from "../../components/weather/RadarControls";
import { useServices } from "../../contexts/ServicesContext";
import { useRadar } from "../../hooks/useRadar";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

/** About what a shower travels in the next half hour. */
const IN_VIEW_M = 20_000;

export function WeatherScreen(): ReactNode {
  const { radar, guide, locator } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const viewpoint = useViewpoint();
  const player = useRadar(viewpoint);
  const credit = useWatch(radar, ({ film }) => film?.credit);
  const course = useWatch(guide, ({ guidance }) => guidance?.course);
  useEffect(
    () => viewpoint.fit(bboxAround(locator.state.fix ?? viewpoint.state.view.center, IN_VIEW_M)),
    [locator, viewpoint],
  );

  return (
    <MapStage
      viewpoint={viewpoint}
      images={player.images}
      lines={useMemo(() => course && courseLines(course), [course])}
      top={
        <MapTitle
          title={t("weather.title")}
          subtitle={credit ? t("weather.credit", { credit }) : t("weather.subtitle")}
        />
      }
      bottom={
        <Card floating style={layout.shrink}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={layout.stack}>
            <RadarControls {...player} />
            <OutlookRow onPress={() => navigation.navigate("WeatherAlerts")} />
          </ScrollView>
        </Card>
      }
    />
  );
}
