import { clamp, RADIANS } from "@twotrack/core/geo/point";
import type { Measure } from "@twotrack/core/obd/replies";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import type { Tone } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { ObdState } from "../../services/obd/obd";
import { displayed, readingText } from "../../services/obd/units";
import { Label } from "../ui";

const SIZE = 140;
const SWEEP = 260;
const RING = 62;
const RANGES = { speed: [0, 160], rpm: [0, 6000], coolant: [20, 130], battery: [10, 16] };
/** Above this it is a truck's 24 V system. */
const HIGHEST_12V = 18;

function dialPoint(share: number, radius: number): string {
  const angle = (share - 0.5) * SWEEP * RADIANS;
  return `${SIZE / 2 + radius * Math.sin(angle)} ${SIZE / 2 - radius * Math.cos(angle)}`;
}

function arcTo(share: number): string {
  return `M${dialPoint(0, RING)}A${RING} ${RING} 0 ${share * SWEEP > 180 ? 1 : 0} 1 ${dialPoint(share, RING)}`;
}

const TICKS = Array.from({ length: 11 }, (_, tick) => `M${dialPoint(tick / 10, 48)}L${dialPoint(tick / 10, 52)}`).join(
  "",
);

function asTwelveVolts(volts: number): number {
  return volts > HIGHEST_12V ? volts / 2 : volts;
}

export function toneOf(measure: Measure, { overheating, battery }: ObdState): Tone {
  if (measure === "coolant") return overheating ? "danger" : "success";
  if (measure !== "battery") return measure === "speed" ? "primary" : "secondary";
  return battery !== null && (asTwelveVolts(battery) < 12 || asTwelveVolts(battery) > 15) ? "warning" : "success";
}

export function Gauge({ measure }: { measure: Measure }): ReactNode {
  const { obd } = useServices();
  const wording = useWords();
  const colors = useColors();
  const value = useWatch(obd, (state) => state[measure]);
  const tone = useWatch(obd, (state) => toneOf(measure, state));
  const { figure, unit } = displayed(wording, measure, value);
  const name = wording.t(`obd.measures.${measure}`);
  const [least, most] = RANGES[measure];
  const onDial = value !== null && measure === "battery" ? asTwelveVolts(value) : value;
  return (
    <View accessible role="group" aria-label={`${name}: ${readingText(wording, measure, value)}`} style={styles.gauge}>
      <View style={styles.dial}>
        <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" style={StyleSheet.absoluteFill}>
          <Path d={arcTo(1)} stroke={colors.border} strokeWidth={11} />
          {onDial !== null && (
            <Path
              d={arcTo(clamp((onDial - least) / (most - least), 0.001, 1))}
              stroke={colors[tone]}
              strokeWidth={11}
            />
          )}
          <Path d={TICKS} stroke={colors.muted} strokeWidth={1.5} />
        </Svg>
        <Label kind="figure" tone={tone === "danger" ? tone : "text"} style={styles.figure}>
          {figure}
        </Label>
        <Label kind="small" tone="muted">
          {unit}
        </Label>
      </View>
      <Label kind="strong" centred>
        {name}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE },
  dial: { height: SIZE, marginBottom: -18, paddingTop: 8, alignItems: "center", justifyContent: "center" },
  figure: { fontSize: 28, lineHeight: 34 },
});
