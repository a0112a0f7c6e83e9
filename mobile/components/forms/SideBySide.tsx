import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../ui";

/** Fields of equal width in a row, or one below the other unless `when` holds. */
export function SideBySide({ when = true, children }: { when?: boolean; children: ReactNode }): ReactNode {
  return (
    <View style={when ? [layout.row, styles.fields] : layout.stack}>
      {Children.map(children, (field) => (
        <View style={when && layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: "flex-start" } });
