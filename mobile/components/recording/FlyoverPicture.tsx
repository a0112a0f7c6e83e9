import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { SOLID, WHITE } from "../../constants/theme";
import { Gradient } from "../ui";

const TRAIL = "M70 142C120 126 84 112 132 104S150 86 186 82S196 62 226 52";

/** Mountains with a track up them, to show what is on offer. */
export function FlyoverPicture(): ReactNode {
  return (
    <Gradient aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 140" preserveAspectRatio="xMidYMax slice" fill="none">
        <Circle cx={56} cy={34} r={14} fill={WHITE} opacity={0.85} />
        <Path d="M0 84L38 58L66 74L118 30L160 64L184 50L250 72L292 36L320 56V140H0Z" fill={WHITE} opacity={0.22} />
        <Path d="M0 112L58 82L104 96L170 62L194 66L228 40L276 86L320 74V140H0Z" fill={SOLID.slate} opacity={0.55} />
        <Path d="M0 124L44 108L120 128L214 104L268 118L320 102V140H0Z" fill={SOLID.slate} opacity={0.7} />
        <Path d={TRAIL} stroke={WHITE} strokeWidth={7} strokeLinecap="round" />
        <Path d={TRAIL} stroke={SOLID.red} strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={226} cy={52} r={6} fill={SOLID.red} stroke={WHITE} strokeWidth={2.5} />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 320 / 140, borderRadius: 16, overflow: "hidden" } });
