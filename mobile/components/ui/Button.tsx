import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, tinted, TOUCH, WHITE } from "../../constants/theme";
import { useLargeText } from "../../contexts/TextGrowthContext";
import { useColors } from "../../contexts/ThemeContext";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: "brand" | "danger" | "quiet";
  /** Large enough for gloves. */
  large?: boolean;
  busy?: boolean;
}

export function Button({ label, icon, kind = "brand", large, busy, style, ...touchable }: ButtonProps): ReactNode {
  const { primary, card } = useColors();
  const tone = kind === "quiet" ? "primary" : "white";
  const pill = [styles.pill, { minHeight: large ? TOUCH.glove : TOUCH.thumb }];
  const withIcon = !useLargeText();
  const content = (
    <>
      {busy ? (
        <ActivityIndicator color={tone === "white" ? WHITE : primary} aria-hidden />
      ) : (
        icon && withIcon && <Icon name={icon} tone={tone} size={large ? 24 : 20} />
      )}
      <Label kind={large ? "heading" : "strong"} tone={tone} centred style={layout.shrink}>
        {label}
      </Label>
    </>
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      style={[styles.round, kind === "quiet" && { backgroundColor: card }, style]}
    >
      {kind === "quiet" ? (
        <View style={[pill, { backgroundColor: tinted(primary) }]}>{content}</View>
      ) : (
        <Gradient kind={kind} style={pill}>
          {content}
        </Gradient>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { maxWidth: "100%", borderRadius: RADIUS.pill },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
