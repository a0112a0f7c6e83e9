import { StyleSheet, type ViewStyle } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  stack: { gap: 12 },
  /** Lets touches through to the map wherever no child is. */
  seeThrough: { pointerEvents: "box-none" },
});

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
