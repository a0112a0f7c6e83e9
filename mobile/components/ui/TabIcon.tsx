import { MotiView } from "moti";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { disc } from "./layout";

const SPRING = { type: "spring", damping: 14, stiffness: 220, mass: 0.7 } as const;

export const TabIcon = memo(function TabIcon({
  name,
  title,
  focused,
}: {
  name: IconName;
  title: string;
  focused: boolean;
}): ReactNode {
  const { primary } = useColors();
  const tone = focused ? "primary" : "muted";
  return (
    <View aria-hidden style={styles.tab}>
      <MotiView animate={{ scale: focused ? 1.15 : 1 }} transition={SPRING}>
        <Icon name={focused ? name : (`${name}-outline` as IconName)} size={24} tone={tone} />
      </MotiView>
      <Label kind="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Label>
      <MotiView animate={{ scale: focused ? 1 : 0 }} transition={SPRING} style={disc(5, primary)} />
    </View>
  );
});

const styles = StyleSheet.create({ tab: { alignItems: "center", gap: 1, paddingBottom: 4 } });
