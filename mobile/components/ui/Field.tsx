import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Label } from "./Label";

export function Field({
  label,
  error,
  style,
  ...input
}: TextInputProps & { label: string; error?: string }): ReactNode {
  const { text, muted, inset, border, danger } = useColors();
  return (
    <View style={styles.field}>
      <Label kind="small" tone="muted" aria-hidden>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        {...input}
        style={[styles.input, { color: text, backgroundColor: inset, borderColor: error ? danger : border }, style]}
      />
      {error ? (
        <Label kind="small" tone="danger" role="alert">
          {error}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { minHeight: 52, paddingHorizontal: 14, borderWidth: 1, borderRadius: RADIUS.field, fontSize: 17 },
});
