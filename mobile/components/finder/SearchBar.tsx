import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SHADOW, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Icon, Label, layout, Touchable } from "../ui";

export function SearchBar(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t("map.search.open")}
      onPress={() => navigation.navigate("Search")}
      style={[layout.fill, layout.row, styles.bar, { backgroundColor: useColors().card }]}
    >
      <Icon name="search" size={24} />
      <Label kind="strong" tone="muted" numberOfLines={1} style={layout.fill}>
        {t("map.search.open")}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH.glove, paddingHorizontal: 20, borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
});
