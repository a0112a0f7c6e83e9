import type { Vehicle } from "@twotrack/core/contract/vehicle";
import { COMMANDS, type Measure } from "@twotrack/core/obd/replies";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { readingText } from "../../services/obd/units";
import { Button, Card, EmptyState, Loading, Notice, Row, Segmented, SettingsButton, ToggleRow } from "../ui";
import { FaultCodes } from "./FaultCodes";
import { Gauge } from "./Gauge";
import { Pairing } from "./Pairing";

const ALARM_CHOICES_C = [100, 105, 110, 115];

function LinkNotice(): ReactNode {
  const { obd } = useServices();
  const { t } = useWords();
  const link = useWatch(obd, (state) => state.link);
  if (useWatch(obd, (state) => state.overheating) && link === "connected")
    return <Notice icon="thermometer" tone="danger" title={t("obd.overheating")} text={t("obd.overheatingAdvice")} />;
  const tone = link === "connected" ? "success" : link === "connecting" ? "primary" : "warning";
  return <Notice icon="bluetooth" tone={tone} text={t(`obd.links.${link}`)} />;
}

function GaugeOptions(): ReactNode {
  const { options } = useServices().obd;
  const { onNavigation, alarmC } = useWatch(options);
  const wording = useWords();
  const { t } = wording;
  return (
    <Card>
      <ToggleRow
        icon="navigate"
        title={t("obd.onNavigation")}
        description={t("obd.onNavigationHint")}
        value={onNavigation}
        onChange={(value) => options.change({ onNavigation: value })}
      />
      <Row icon="thermometer" tone="danger" title={t("obd.alarm")} description={t("obd.alarmHint")} />
      <Segmented
        label={t("obd.alarm")}
        options={Object.fromEntries(
          ALARM_CHOICES_C.map((celsius) => [celsius, readingText(wording, "coolant", celsius)]),
        )}
        value={String(alarmC)}
        onChange={(celsius) => options.change({ alarmC: Number(celsius) })}
      />
    </Card>
  );
}

export function GaugesTab({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { obd, vehicles, device } = useServices();
  const { t } = useWords();
  const radio = useWatch(obd, (state) => state.radio);
  const allIsWell = useWatch(obd, ({ link, overheating }) => link === "connected" && !overheating);
  useWhileFocused(() => obd.hold(vehicle.id));
  useWhileFocused(() => device.system.keepAwake());

  if (radio === null) return <Loading />;
  if (radio !== "on") {
    return (
      <EmptyState icon="bluetooth" title={t(`obd.radios.${radio}`)} hint={t(`obd.radios.${radio}Hint`)}>
        {radio === "refused" && <SettingsButton />}
      </EmptyState>
    );
  }
  if (!vehicle.obdDeviceId) return <Pairing vehicle={vehicle} />;
  return (
    <>
      {!allIsWell && <LinkNotice />}
      <Card style={styles.gauges}>
        <ModestText>
          {(Object.keys(COMMANDS) as Measure[]).map((measure) => (
            <Gauge key={measure} measure={measure} />
          ))}
        </ModestText>
      </Card>
      {allIsWell && <LinkNotice />}
      <FaultCodes />
      <GaugeOptions />
      <Button kind="quiet" label={t("obd.unpair")} onPress={() => vehicles.change(vehicle.id, { obdDeviceId: null })} />
    </>
  );
}

const styles = StyleSheet.create({
  gauges: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
