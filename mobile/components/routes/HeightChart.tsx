import { heightProfile } from "@twotrack/core/geo/climb";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Label, layout } from "../ui";

const SAMPLES = 90;
/** So that a flat route does not look like mountains. */
const LEAST_RANGE_M = 60;

export function HeightChart({ geometry, height = 64 }: { geometry: readonly LinePoint[]; height?: number }): ReactNode {
  const { t, format } = useWords();
  const { secondary } = useColors();
  const [width, setWidth] = useState(0);
  const heights = useMemo(() => heightProfile(new MeasuredLine(geometry), SAMPLES), [geometry]);
  if (heights.length === 0) return null;
  const lowest = Math.min(...heights);
  const highest = Math.max(...heights);
  const range = Math.max(highest - lowest, LEAST_RANGE_M);
  return (
    <View
      accessible
      role="img"
      aria-label={t("route.profile", { lowest: format.height(lowest), highest: format.height(highest) })}
      style={[styles.chart, { height }]}
    >
      <View style={styles.axis}>
        <Label kind="tiny" tone="muted">
          {format.height(lowest + range)}
        </Label>
        <Label kind="tiny" tone="muted">
          {format.height(lowest)}
        </Label>
      </View>
      <View style={layout.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            data={heights.map((metres) => ({ value: 4 + (96 * (metres - lowest)) / range }))}
            maxValue={100}
            width={width}
            height={height - 10}
            spacing={width / (SAMPLES - 1)}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            color={secondary}
            startFillColor={secondary}
            endFillColor={secondary}
            startOpacity={0.4}
            endOpacity={0.05}
            areaChart
            hideDataPoints
            hideAxesAndRules
            disableScroll
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 8, overflow: "hidden", pointerEvents: "none" },
  axis: { alignItems: "flex-end", justifyContent: "space-between", paddingTop: 4 },
});
