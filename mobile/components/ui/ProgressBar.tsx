import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import { Gradient } from "./Gradient";

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: useColors().inset }]}
    >
      <Gradient style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5 } });
