import { heightProfile } from "@twotrack/core/geo/climb";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type ReactNode, useId, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { LinearGradient, Stop } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Label, layout, onMeasured } from "../ui";

const SAMPLES = 90;
/** So that a flat route does not look like mountains. */
const LEAST_RANGE_M = 60;

/** A colour, from one share of the chart's width to another. */
export interface Band {
  from: number;
  to: number;
  color: string;
}

interface HeightChartProps {
  geometry: readonly LinePoint[];
  height?: number;
  bands?: Band[];
}

function Stripes({ id, bands }: { id: string; bands: Band[] }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
      {bands.flatMap(({ from, to, color }, band) =>
        [from, to].map((offset, end) => <Stop key={2 * band + end} offset={offset} stopColor={color} />),
      )}
    </LinearGradient>
  );
}

export function HeightChart({ geometry, height = 64, bands }: HeightChartProps): ReactNode {
  const id = useId();
  const { t, format } = useWords();
  const { secondary, muted } = useColors();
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
      <View style={layout.fill} onLayout={onMeasured((size) => setWidth(size.width))}>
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
            {...(bands && {
              color: muted,
              thickness: 1,
              areaGradientId: id,
              areaGradientComponent: () => <Stripes id={id} bands={bands} />,
            })}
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
