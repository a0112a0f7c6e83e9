import { useNavigation } from "@react-navigation/native";
import type { MapAction } from "../components/map/MapStage";
import { SEVERITY_TONES } from "../components/weather/AlertCard";
import { useServices } from "../contexts/ServicesContext";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

/** What a driver may want at hand while being guided, the most pressing first. */
export function useGuideActions(): MapAction[] {
  const { guide, weatherAlerts } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const muted = useWatch(guide, (state) => state.muted);
  const count = useWatch(weatherAlerts, ({ outlook }) => outlook?.alerts.length ?? 0);
  const worst = useWatch(weatherAlerts, ({ outlook }) => outlook?.alerts.at(0)?.severity);
  return [
    ...(worst ? [worst] : []).map((severity): MapAction => ({
      icon: "thunderstorm",
      tone: SEVERITY_TONES[severity],
      label: t("weather.alerts", { count }),
      onPress: () => navigation.navigate("WeatherAlerts"),
    })),
    {
      icon: muted ? "volume-mute" : "volume-high",
      active: muted,
      label: t(muted ? "guide.unmute" : "guide.mute"),
      onPress: () => guide.mute(!muted),
    },
    {
      icon: "map-outline",
      label: t("map.title"),
      onPress: () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true }),
    },
  ];
}
