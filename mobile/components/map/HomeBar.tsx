import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_GAP, RADIUS, SHADOW, TOUCH } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Icon, Label, layout, RoundButton, Touchable } from "../ui";

function SearchBar({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.fill, layout.row, styles.bar, { backgroundColor: useColors().card }]}
    >
      <Icon name="search" size={24} />
      <Label kind="strong" tone="muted" numberOfLines={1} style={layout.fill}>
        {label}
      </Label>
    </Touchable>
  );
}

/** The head of the home map. During guidance, the search makes room for the way back to it. */
export function HomeBar({ onLayers }: { onLayers: () => void }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const guiding = useWatch(useServices().guide, ({ guidance }) => guidance !== null && !guidance.state.arrived);
  const search = { label: t("map.search.open"), onPress: () => navigation.navigate("Search") };
  return (
    <View style={[layout.row, layout.seeThrough, styles.row]}>
      {guiding && (
        <Button
          large
          icon="navigate"
          label={t("guide.title")}
          aria-label={t("guide.resume")}
          style={layout.fill}
          onPress={() => navigation.navigate("Navigation")}
        />
      )}
      {guiding ? <RoundButton icon="search" {...search} /> : <SearchBar {...search} />}
      <RoundButton icon="layers" label={t("map.layers.title")} onPress={onLayers} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: MAP_GAP.between },
  bar: { minHeight: TOUCH.glove, paddingHorizontal: 20, borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
});
