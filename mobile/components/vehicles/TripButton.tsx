import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useProfile } from "../../hooks/useProfile";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { dayText } from "../../services/base/day";
import { Icon, Label, layout, Touchable } from "../ui";
import { VEHICLE_ICONS } from "./VehicleRow";

/** Says which vehicle and date a route is for, and opens those choices. `planning` adds the choice of ways. */
export function TripButton({ planning = false }: { planning?: boolean }): ReactNode {
  const { vehicles, trip } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { name, kind } = useWatch(vehicles, () => vehicles.active);
  const { date, prefer } = useProfile();
  const day = date === trip.today() ? t("planner.today") : dayText(date, format);
  const text = [name, day, ...(planning ? [t(`planner.preferences.${prefer}`)] : [])].join(" · ");
  return (
    <Touchable
      aria-label={`${t("planner.options")}: ${text}`}
      style={[layout.row, styles.pill, { backgroundColor: useColors().inset }]}
      onPress={() => navigation.navigate("RouteOptions", { planning })}
    >
      <Icon name={VEHICLE_ICONS[kind]} tone="primary" size={20} />
      <Label numberOfLines={1} style={layout.fill}>
        {text}
      </Label>
      <Icon name="options" tone="primary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ pill: { minHeight: 44, gap: 8, paddingHorizontal: 14, borderRadius: RADIUS.pill } });
