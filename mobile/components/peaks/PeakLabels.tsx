import type { Size } from "@twotrack/core/geo/camera";
import { LABEL, type Overlay } from "@twotrack/core/peaks/overlay";
import type { SightedPeak } from "@twotrack/core/peaks/eye";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Svg } from "react-native-svg";
import { SCRIM, WHITE } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Label } from "../ui";

const PeakName = memo(function PeakName({ peak }: { peak: SightedPeak }): ReactNode {
  const { format } = useWords();
  const figures = `${format.height(peak.ele)} · ${format.distance(peak.distanceM, 10)}`;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${peak.name}, ${figures}`}
      style={[styles.name, { backgroundColor: useColors().card }]}
    >
      <Label kind="small" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false} style={styles.bold}>
        {peak.name}
      </Label>
      <Label kind="small" tone="muted" numberOfLines={1} allowFontScaling={false} style={styles.figures}>
        {figures}
      </Label>
    </View>
  );
});

/** The skyline and the labels, turned so that they stay level with the world. */
export function PeakLabels({ skyline, labels, size, roll }: Overlay & { size: Size; roll: number }): ReactNode {
  const lines = [
    ...skyline.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`),
    ...labels.map(({ summit, middle }) => `M${middle.x} ${middle.y}L${summit.x} ${summit.y}`),
  ].join("");
  const dots = labels.map(({ summit }) => `M${summit.x} ${summit.y}h0.01`).join("");
  return (
    <View style={styles.layer}>
      <Svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform={`translate(${size.width / 2} ${size.height / 2}) rotate(${-roll})`}>
          <Path d={lines} stroke={SCRIM} strokeWidth={4} />
          <Path d={dots} stroke={SCRIM} strokeWidth={11} />
          <Path d={lines} stroke={WHITE} strokeWidth={2} />
          <Path d={dots} stroke={WHITE} strokeWidth={8} />
        </G>
      </Svg>
      <View role="list" style={[styles.layer, { transform: [{ rotate: `${-roll}deg` }] }]}>
        {labels.map(({ peak, middle }) => (
          <View
            key={peak.osmId}
            style={[styles.centred, { transform: [{ translateX: middle.x }, { translateY: middle.y }] }]}
          >
            <PeakName peak={peak} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  centred: {
    position: "absolute",
    left: "50%",
    top: "50%",
    marginLeft: -LABEL.width / 2,
    marginTop: -LABEL.height / 2,
  },
  name: { ...LABEL, alignItems: "center", justifyContent: "center", paddingHorizontal: 6, borderRadius: 12 },
  bold: { fontWeight: "700" },
  figures: { fontSize: 12, lineHeight: 16 },
});
