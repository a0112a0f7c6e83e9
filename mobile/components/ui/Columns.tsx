import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSideways } from "../../hooks/useSideways";
import { layout } from "./layout";

/** `first` above the rest, or at their left on a phone on its side, so that neither needs scrolling to. */
export function Columns({ first, children }: { first: ReactNode; children: ReactNode }): ReactNode {
  const sideways = useSideways();
  const column = [layout.stack, sideways && layout.fill];
  return (
    <View style={sideways ? [layout.row, styles.apart] : layout.stack}>
      <View style={[column, sideways && styles.first]}>{first}</View>
      <View style={column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ apart: { gap: 20 }, first: { alignSelf: "flex-start" } });
