import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SOLID, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Label } from "./Label";
import { Touchable } from "./Touchable";

export interface SegmentedProps<Value extends string> {
  label: string;
  /** The words for each value, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: useColors().inset }]}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Label kind="strong" tone={option === value ? "white" : "muted"} centred style={styles.text}>
            {options[option]}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", borderRadius: 28, padding: 4 },
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: TOUCH.thumb,
    justifyContent: "center",
    paddingHorizontal: 7,
    borderRadius: 24,
  },
  chosen: { backgroundColor: SOLID.blue },
  text: { fontSize: 15 },
});
