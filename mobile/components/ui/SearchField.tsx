import { MAX_NAME_LENGTH } from "@twotrack/core/contract/basics";
import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { TYPING } from "./Field";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const { t } = useWords();
  const { text, muted, card, border } = useColors();
  return (
    <View>
      <TextInput
        {...TYPING}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        {...input}
        style={[styles.input, { color: text, backgroundColor: card, borderColor: border }]}
      />
      <View style={[styles.end, styles.glass]}>
        <Icon name="search" tone="muted" />
      </View>
      {input.value ? (
        <Touchable
          aria-label={t("common.clearSearch")}
          style={[styles.end, styles.clear]}
          onPress={() => input.onChangeText("")}
        >
          <Icon name="close-circle" tone="muted" />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: TOUCH.thumb, borderWidth: 1, borderRadius: RADIUS.pill, fontSize: 17 },
  end: { position: "absolute", top: 0, bottom: 0, width: TOUCH.thumb, alignItems: "center", justifyContent: "center" },
  glass: { left: 4, pointerEvents: "none" },
  clear: { right: 4 },
});
