import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { readingText } from "../../services/obd/units";
import { Banner, Card, Icon, type IconName, Label, layout } from "../ui";
import { toneOf } from "./Gauge";

function Reading({ measure, icon }: { measure: "coolant" | "battery"; icon: IconName }): ReactNode {
  const { obd } = useServices();
  const wording = useWords();
  const text = useWatch(obd, (state) => readingText(wording, measure, state[measure]));
  const tone = useWatch(obd, (state) => toneOf(measure, state));
  return (
    <View
      accessible
      role="group"
      aria-label={`${wording.t(`obd.measures.${measure}`)}: ${text}`}
      style={[layout.row, styles.reading]}
    >
      <Icon name={icon} tone={tone} />
      <Label kind="heading" tone={tone === "success" ? "text" : tone}>
        {text}
      </Label>
    </View>
  );
}

/** Coolant and battery for Navigation. Shows nothing unless the active vehicle has an adapter. */
export function EngineStrip(): ReactNode {
  const { obd, vehicles } = useServices();
  const { t } = useWords();
  const paired = useWatch(vehicles, () => vehicles.active.obdDeviceId !== null);
  const { onNavigation } = useWatch(obd.options);
  const overheating = useWatch(obd, (state) => state.overheating);
  if (!paired || !onNavigation) return null;
  return (
    <>
      <Card floating style={styles.strip}>
        <Reading measure="coolant" icon="thermometer" />
        <Reading measure="battery" icon="battery-half" />
      </Card>
      {overheating && <Banner icon="warning" color={SOLID.red} text={t("obd.overheating")} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    maxWidth: "100%",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  reading: { gap: 4 },
});
