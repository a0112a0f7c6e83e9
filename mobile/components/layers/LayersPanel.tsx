import { useNavigation } from "@react-navigation/native";
import { POI_KINDS } from "@twotrack/core/contract/mapLayers";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SOLID, TOUCH } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { PanelHeader } from "../map/Panel";
import { Button, Icon, type IconName, Label, Touchable } from "../ui";
import { BaseChoice } from "./BaseChoice";
import { TrailLegend } from "./TrailLegend";

const OVERLAYS = [
  { name: "hillshade", icon: "contrast" },
  { name: "terrain", icon: "cube" },
  { name: "difficulty", icon: "speedometer" },
  { name: "protectedAreas", icon: "leaf" },
] as const;

function Toggle({
  icon,
  label,
  on,
  onPress,
}: {
  icon: IconName;
  label: string;
  on: boolean;
  onPress: () => unknown;
}): ReactNode {
  const { inset } = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={[styles.toggle, { minWidth: fontScale > 1 ? "40%" : "20%", backgroundColor: on ? SOLID.blue : inset }]}
    >
      <Icon name={icon} tone={on ? "white" : "muted"} />
      <Label kind="small" tone={on ? "white" : "muted"} centred style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

export function LayersPanel({ viewpoint, onClose }: { viewpoint: Viewpoint; onClose: () => void }): ReactNode {
  const { mapChoices } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const choices = useWatch(mapChoices);
  const { pois } = choices;
  return (
    <>
      <PanelHeader icon="layers" title={t("map.layers.title")} onClose={onClose} />
      <BaseChoice />
      <View style={styles.row}>
        {OVERLAYS.map(({ name, icon }) => (
          <Toggle
            key={name}
            icon={icon}
            label={t(`map.layers.${name}`)}
            on={choices[name]}
            onPress={() => mapChoices.change({ [name]: !choices[name] })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {POI_KINDS.map((kind) => (
          <Toggle
            key={kind}
            icon={`poi-${kind}`}
            label={t(`map.kinds.${kind}`)}
            on={pois.includes(kind)}
            onPress={() =>
              mapChoices.change({ pois: POI_KINDS.filter((other) => pois.includes(other) !== (other === kind)) })
            }
          />
        ))}
      </View>
      {choices.difficulty && <TrailLegend />}
      <Button
        kind="quiet"
        icon="cloud-download"
        label={t("map.layers.download")}
        onPress={() => navigation.navigate("DrawArea", { roundDriver: viewpoint.state.following })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  toggle: {
    flexGrow: 1,
    minHeight: TOUCH.glove,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: 16,
  },
  label: { fontWeight: "600" },
});
