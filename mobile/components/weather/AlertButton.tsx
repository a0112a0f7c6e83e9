import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { RoundButton } from "../ui";
import { SEVERITY_TONES } from "./AlertCard";

/** For Navigation. Shows nothing unless there is an alert. */
export function AlertButton(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const alerts = useWatch(useServices().weatherAlerts, ({ outlook }) => outlook?.alerts);
  if (!alerts?.length) return null;
  return (
    <RoundButton
      icon="thunderstorm"
      tone={SEVERITY_TONES[alerts[0].severity]}
      label={t("weather.alerts", { count: alerts.length })}
      onPress={() => navigation.navigate("WeatherAlerts")}
    />
  );
}
