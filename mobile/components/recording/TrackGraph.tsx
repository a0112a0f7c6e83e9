import type { RecordedPoint } from "@twotrack/core/contract/track";
import type { Size } from "@twotrack/core/geo/camera";
import { clamp } from "@twotrack/core/geo/point";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { LineChart } from "react-native-gifted-charts";
import type { Tone } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { Icon, type IconName, Label, onMeasured } from "../ui";

/** So that a flat trip does not look like mountains. */
const LEAST_RANGE_M = 60;
const STEPS_BY_READER = 5;

interface TrackGraphProps {
  samples: RecordedPoint[];
  /** An index of `samples`. */
  cursor: number;
  onCursor: (cursor: number) => void;
}

const Curves = memo(function Curves({ samples, width, height }: Size & { samples: RecordedPoint[] }): ReactNode {
  const { secondary, warning } = useColors();
  const heights = samples.flatMap(({ ele }) => ele ?? []);
  const lowest = Math.min(...heights);
  const range = Math.max(Math.max(...heights) - lowest, LEAST_RANGE_M);
  const fastest = Math.max(...samples.map(({ speed }) => speed ?? 0), 1);
  return (
    <LineChart
      data={samples.map(({ ele }) => ({ value: ele === null ? 0 : 4 + (96 * (ele - lowest)) / range }))}
      data2={samples.map(({ speed }) => ({ value: (80 * (speed ?? 0)) / fastest }))}
      color1={secondary}
      color2={warning}
      thickness2={1.5}
      startFillColor1={secondary}
      endFillColor1={secondary}
      startOpacity1={0.4}
      endOpacity1={0.05}
      areaChart1
      maxValue={100}
      width={width}
      height={height - 10}
      spacing={width / (samples.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      yAxisLabelWidth={0}
      hideDataPoints
      hideAxesAndRules
      disableScroll
    />
  );
});

/** Height and speed over distance. The figures above it are those at the cursor, in the colours of their curves. */
export function TrackGraph({ samples, cursor, onCursor }: TrackGraphProps): ReactNode {
  const { t, format } = useWords();
  const { text } = useColors();
  const [width, setWidth] = useState(0);
  const height = useLowWindow() ? 44 : 68;
  const last = samples.length - 1;
  const moveTo = (index: number): void => onCursor(clamp(Math.round(index), 0, last));
  const follow = ({ x }: { x: number }): void => moveTo((x / width) * last);
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onBegin(follow).onUpdate(follow);

  const { distanceM, ele, speed } = samples[cursor];
  const readings: [IconName, Tone, string][] = [
    ["locate", "text", format.distance(distanceM)],
    ["triangle", "secondary", ele === null ? "—" : format.height(ele)],
    ["speedometer", "warning", format.speed(speed ?? 0)],
  ];
  return (
    <View
      accessible
      role="slider"
      aria-label={t("tracks.graph")}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={cursor}
      aria-valuetext={readings.map(([, , value]) => value).join(", ")}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        moveTo(cursor + (actionName === "increment" ? STEPS_BY_READER : -STEPS_BY_READER))
      }
    >
      <View style={styles.readings}>
        {readings.map(([icon, tone, value]) => (
          <View key={icon} style={styles.reading}>
            <Icon name={icon} size={14} tone={tone} />
            <Label kind="small" tone={tone}>
              {value}
            </Label>
          </View>
        ))}
      </View>
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          style={[styles.graph, { height }]}
          onLayout={onMeasured((size) => setWidth(size.width))}
        >
          {width > 0 && <Curves samples={samples} width={width} height={height} />}
          <View style={[styles.cursor, { left: ((width - 2) * cursor) / last, backgroundColor: text }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", justifyContent: "space-between" },
  reading: { flexDirection: "row", alignItems: "center", gap: 4 },
  graph: { overflow: "hidden", pointerEvents: "box-only" },
  cursor: { position: "absolute", top: 4, bottom: 0, width: 2, borderRadius: 1 },
});
