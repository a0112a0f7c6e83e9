import type { Size } from "@twotrack/core/geo/camera";
import { type LayoutChangeEvent, StyleSheet, type ViewStyle } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  stack: { gap: 12 },
  /** Buttons that `grow` lie side by side in it, or one below the other where they must. */
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  grow: { flexGrow: 1 },
  /** Lets touches through to the map wherever no child is. */
  seeThrough: { pointerEvents: "box-none" },
});

/** A screen that is hidden measures as nothing, which is no news. */
export function onMeasured(take: (size: Size) => void): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0) take({ width, height });
  };
}

export function disc(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
    alignItems: "center",
    justifyContent: "center",
  };
}
