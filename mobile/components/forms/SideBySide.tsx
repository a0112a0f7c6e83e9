import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "../../contexts/TextGrowthContext";
import { layout } from "../ui";

/** Fields of equal width in a row, `when` that suits and the text is not large, or else one below the other. */
export function SideBySide({ when = true, children }: { when?: boolean; children: ReactNode }): ReactNode {
  const abreast = !useLargeText() && when;
  return (
    <View style={abreast ? [layout.row, styles.fields] : layout.stack}>
      {Children.map(children, (field) => (
        <View style={abreast && layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: "flex-start" } });
