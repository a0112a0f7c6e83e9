import Ionicons from "@expo/vector-icons/Ionicons";
import { POI_BADGES } from "@twotrack/core/cartography/icons";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { tinted, type Tone, WHITE } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { disc } from "./layout";

/** What Ionicons lacks. Points of interest look as they do on the map. */
const GLYPHS = {
  "poi-camping": POI_BADGES.camping.glyph,
  "poi-water": POI_BADGES.water.glyph,
  "poi-fuel": POI_BADGES.fuel.glyph,
  "poi-viewpoint": POI_BADGES.viewpoint.glyph,
  route:
    "M-1.4 4.6H2.8a2.6 2.6 0 0 0 0-5.2H-2.8a1.4 1.4 0 0 1 0-2.8H1.4V-4.6H-2.8a2.6 2.6 0 0 0 0 5.2H2.8a1.4 1.4 0 0 1 0 2.8H-1.4Z" +
    "M-6 4a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0-3.8 0ZM2.2-4a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0-3.8 0Z",
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof GLYPHS;

function isOwn(name: IconName): name is keyof typeof GLYPHS {
  return name in GLYPHS;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = "text",
}: {
  name: IconName;
  size?: number;
  tone?: Tone | "white";
}): ReactNode {
  const colors = useColors();
  const color = tone === "white" ? WHITE : colors[tone];
  if (!isOwn(name)) return <Ionicons name={name} size={size} color={color} aria-hidden />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-6.5 -6.5 13 13">
        <Path d={GLYPHS[name]} fill={color} />
      </Svg>
    </View>
  );
});

export const IconBadge = memo(function IconBadge({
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
});
