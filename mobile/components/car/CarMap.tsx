import { TILE_POINTS } from "@twotrack/core/geo/camera";
import type { ReactNode } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { SOLID, TYPE, WHITE } from "../../constants/theme";
import type { CarMapScene } from "../../device/types/car";

const NAME_WIDTH = 160;

/** The car screen is a React root of its own, with no context and no native map view. */
export function CarMap({ size, background, heading, vehicle, tiles, lines, dots, credit }: CarMapScene): ReactNode {
  const route = lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join("L")}`).join("");
  return (
    <View style={[size, styles.map, { backgroundColor: background }]}>
      <View style={[styles.pivot, { left: vehicle.x, top: vehicle.y, transform: [{ rotate: `${-heading}deg` }] }]}>
        {tiles.map(({ uri, x, y }) => (
          <Image
            key={uri}
            source={{ uri }}
            fadeDuration={0}
            style={[styles.tile, { left: x - vehicle.x, top: y - vehicle.y }]}
          />
        ))}
      </View>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <G
          transform={`rotate(${-heading} ${vehicle.x} ${vehicle.y})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={route} stroke={WHITE} strokeWidth={12} />
          <Path d={route} stroke={SOLID.violet} strokeWidth={8} />
        </G>
        {dots.map(({ x, y, color }, index) => (
          <Circle key={index} cx={x} cy={y} r={10} fill={color} stroke={WHITE} strokeWidth={3} />
        ))}
        <Circle cx={vehicle.x} cy={vehicle.y} r={21} fill={SOLID.blue} stroke={WHITE} strokeWidth={3} />
        <Path d={`M${vehicle.x} ${vehicle.y - 14}l10 25l-10 -5l-10 5Z`} fill={WHITE} />
      </Svg>
      {dots.map(({ x, y, name, color }, index) => (
        <View key={index} style={[styles.nameSlot, { left: x - NAME_WIDTH / 2, top: y + 14 }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[TYPE.strong, styles.plate, { backgroundColor: color }]}
          >
            {name}
          </Text>
        </View>
      ))}
      <Text allowFontScaling={false} style={[TYPE.tiny, styles.plate, styles.credit]}>
        {credit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  pivot: { position: "absolute", width: 0, height: 0 },
  // Turned tiles overlap a little, or their smoothed edges would show as seams.
  tile: { position: "absolute", width: TILE_POINTS + 1, height: TILE_POINTS + 1 },
  nameSlot: { position: "absolute", width: NAME_WIDTH, alignItems: "center" },
  plate: { color: WHITE, paddingHorizontal: 8, borderRadius: 10, overflow: "hidden" },
  credit: { position: "absolute", bottom: 4, alignSelf: "center", backgroundColor: SOLID.slate },
});
