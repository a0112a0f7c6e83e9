import { heightProfile } from "@twotrack/core/geo/heightProfile";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type ReactNode, useId, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LinearGradient, Polygon, Polyline, Stop, Svg } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Label, layout, onMeasured } from "../ui";

const SAMPLES = 90;
/** So that a flat route does not look like mountains. */
const LEAST_RANGE_M = 60;
/** So that the curve's ends lie level with their labels. */
const ROOM_ABOVE = 10;
const ROOM_BELOW = 4;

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

function Fade({ id, color }: { id: string; color: string }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset={0} stopColor={color} stopOpacity={0.4} />
      <Stop offset={1} stopColor={color} stopOpacity={0.05} />
    </LinearGradient>
  );
}

/** It is redrawn while driving, so it does without the chart library, which mounts three views for each sample. */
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
  const downTo = (metres: number): number =>
    ROOM_ABOVE + (height - ROOM_ABOVE - ROOM_BELOW) * (1 - (metres - lowest) / range);
  const curve = heights.map((metres, index) => `${(width * index) / (SAMPLES - 1)},${downTo(metres)}`).join(" ");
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
          <Svg width={width} height={height}>
            {bands ? <Stripes id={id} bands={bands} /> : <Fade id={id} color={secondary} />}
            <Polygon points={`0,${height} ${curve} ${width},${height}`} fill={`url(#${id})`} />
            <Polyline
              points={curve}
              fill="none"
              stroke={bands ? muted : secondary}
              strokeWidth={bands ? 1 : 2}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 8, overflow: "hidden", pointerEvents: "none" },
  axis: { alignItems: "flex-end", justifyContent: "space-between", paddingTop: 4 },
});
