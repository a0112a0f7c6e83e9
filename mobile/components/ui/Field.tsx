import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, TEXT_GROWTH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Label } from "./Label";

/** What every text input has. On its side, Android would otherwise hide the form behind an editor of its own. */
export const TYPING = {
  disableFullscreenUI: true,
  maxFontSizeMultiplier: TEXT_GROWTH.full.heading,
} satisfies TextInputProps;

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, style, ...input }: FieldProps): ReactNode {
  const { text, muted, inset, border, danger } = useColors();
  return (
    <View style={styles.field}>
      <Label kind="small" tone="muted" aria-hidden>
        {label}
      </Label>
      <TextInput
        {...TYPING}
        aria-label={label}
        // An iPhone's number pad has no key that closes it unless one is named.
        returnKeyType="done"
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
