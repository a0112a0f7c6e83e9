import { MotiView } from "moti";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOW, SOLID, TEXT_GROWTH, TOUCH } from "../../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

interface BannerProps {
  icon: IconName;
  text: string;
  color?: string;
  /** Makes it a button. Without this, touches go through to the map. */
  onPress?: () => unknown;
}

/** A state of the phone, on a pill that slides in. */
export function Banner({ icon, text, color = SOLID.slate, onPress }: BannerProps): ReactNode {
  const pill = [styles.pill, { backgroundColor: color }];
  const content = (
    <>
      <Icon name={icon} size={18} tone="white" />
      <Label kind="strong" tone="white" maxFontSizeMultiplier={TEXT_GROWTH.modest.strong} style={layout.shrink}>
        {text}
      </Label>
    </>
  );
  return (
    <MotiView
      role="status"
      from={{ opacity: 0, translateY: -16 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: "timing", duration: 220 }}
      style={[styles.place, !onPress && styles.untouchable]}
    >
      {onPress ? (
        <Touchable aria-label={text} onPress={onPress} style={[pill, styles.button]}>
          {content}
        </Touchable>
      ) : (
        <View style={pill}>{content}</View>
      )}
    </MotiView>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: "center", maxWidth: "100%" },
  untouchable: { pointerEvents: "none" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  button: { minHeight: TOUCH.thumb, boxShadow: SHADOW.floating },
});
