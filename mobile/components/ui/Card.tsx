import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SHADOW } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";

export function Card({ floating, style, ...view }: ViewProps & { floating?: boolean }): ReactNode {
  return (
    <View
      {...view}
      style={[
        styles.card,
        { backgroundColor: useColors().card, boxShadow: floating ? SHADOW.floating : SHADOW.card },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, padding: 16, gap: 12 } });
