import { MotiView } from "moti";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SOLID } from "../../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

/** A state of the phone, on a pill that slides in. */
export function Banner({
  icon,
  text,
  color = SOLID.slate,
}: {
  icon: IconName;
  text: string;
  color?: string;
}): ReactNode {
  return (
    <MotiView
      role="status"
      from={{ opacity: 0, translateY: -16 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: "timing", duration: 220 }}
      style={[styles.pill, { backgroundColor: color }]}
    >
      <Icon name={icon} size={18} tone="white" />
      <Label kind="strong" tone="white" style={layout.shrink}>
        {text}
      </Label>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    pointerEvents: "none",
  },
});
