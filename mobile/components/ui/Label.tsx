import { memo, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { type Tone, TYPE, WHITE } from "../../constants/theme";
import { useTextGrowth } from "../../contexts/TextGrowthContext";
import { useColors } from "../../contexts/ThemeContext";

interface LabelProps extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone | "white";
  centred?: boolean;
}

const kinds = StyleSheet.create(TYPE);

export const Label = memo(function Label({
  kind = "body",
  tone = "text",
  centred,
  style,
  ...text
}: LabelProps): ReactNode {
  const colors = useColors();
  const color = tone === "white" ? WHITE : colors[tone];
  return (
    <Text
      maxFontSizeMultiplier={useTextGrowth()[kind]}
      {...text}
      style={[kinds[kind], { color }, centred && { textAlign: "center" }, style]}
    />
  );
});
