import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SOLID, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Label, layout, Touchable } from "../ui";

interface CategoryChipsProps {
  categories: { id: string; name: string }[];
  value: string;
  onChange: (id: string) => void;
  /** They scroll sideways, to leave the height to a list. */
  oneRow?: boolean;
}

/** An organiser names up to twenty, which is too many for a segmented control. */
export function CategoryChips({ categories, value, onChange, oneRow }: CategoryChipsProps): ReactNode {
  const { t } = useWords();
  const { inset } = useColors();
  const chips = (
    <View role="radiogroup" aria-label={t("events.columns.category")} style={layout.wrap}>
      {categories.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.chip, { backgroundColor: id === value ? SOLID.blue : inset }]}
        >
          <Label kind="strong" tone={id === value ? "white" : "muted"} numberOfLines={2}>
            {name}
          </Label>
        </Touchable>
      ))}
    </View>
  );
  if (!oneRow) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH.thumb,
    maxWidth: 280,
    justifyContent: "center",
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: TOUCH.thumb / 2,
  },
  bleed: { marginHorizontal: -16 },
  row: { paddingHorizontal: 16 },
});
