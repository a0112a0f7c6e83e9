import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";
import { RADIUS, WHITE } from "../../constants/theme";
import { useSquare } from "../../hooks/useSquare";

const QUIET_ZONE = 4;

/** Black on white in both themes, which is what scanners expect. `label` is for screen readers. */
export function QrCode({ text, label, size = 220 }: { text: string; label: string; size?: number }): ReactNode {
  const side = useSquare(size);
  const { modules, path } = useMemo(() => {
    const { data, size: modules } = encode(text, { ecc: "M", border: QUIET_ZONE });
    return {
      modules,
      path: data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ""))).join(""),
    };
  }, [text]);
  return (
    <View role="img" accessible aria-label={label} style={styles.paper}>
      <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: "center", backgroundColor: WHITE, borderRadius: RADIUS.field },
});
