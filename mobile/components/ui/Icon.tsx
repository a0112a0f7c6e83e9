import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { tinted, type Tone, WHITE } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { disc } from "./layout";

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 22,
  tone = "text",
}: {
  name: IconName;
  size?: number;
  tone?: Tone | "white";
}): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={tone === "white" ? WHITE : colors[tone]} aria-hidden />;
}

export function IconBadge({
  name,
  tone = "primary",
  size = 48,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View style={disc(size, tinted(useColors()[tone]))}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
