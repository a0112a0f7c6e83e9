import { MotiView } from "moti";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SOLID, WHITE } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { disc } from "./layout";
import { Row, type RowProps } from "./Row";
import { Touchable } from "./Touchable";

interface ToggleRowProps extends Omit<RowProps, "onPress" | "children"> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch: the system's own is too small for a glove. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const { muted } = useColors();
  return (
    <Touchable role="switch" aria-label={row.title} aria-checked={value} onPress={() => onChange(!value)}>
      <Row {...row}>
        <View style={[styles.track, { backgroundColor: value ? SOLID.blue : `${muted}99` }]}>
          <MotiView
            animate={{ translateX: value ? 20 : 0 }}
            transition={{ type: "timing", duration: 140 }}
            style={disc(26, WHITE)}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ track: { width: 52, padding: 3, borderRadius: 16 } });
