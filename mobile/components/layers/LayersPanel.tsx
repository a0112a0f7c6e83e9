import { POI_BADGES } from "@twotrack/core/cartography/icons";
import { POI_KINDS } from "@twotrack/core/contract/mapLayers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { SOLID, TOUCH, WHITE } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { PanelHeader } from "../map/PanelHeader";
import { Icon, type IconName, Label, Touchable } from "../ui";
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
  /** One of the app's icons, or a glyph as the map draws it. */
  icon: IconName | { glyph: string };
  label: string;
  on: boolean;
  onPress: () => unknown;
}): ReactNode {
  const { inset, muted } = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={[styles.toggle, { backgroundColor: on ? SOLID.blue : inset }]}
    >
      {typeof icon === "string" ? (
        <Icon name={icon} tone={on ? "white" : "muted"} />
      ) : (
        <Svg width={24} height={24} viewBox="-7 -7 14 14">
          <Path d={icon.glyph} fill={on ? WHITE : muted} />
        </Svg>
      )}
      <Label kind="small" tone={on ? "white" : "muted"} centred style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

export function LayersPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { mapChoices } = useServices();
  const { t } = useWords();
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
            icon={POI_BADGES[kind]}
            label={t(`map.kinds.${kind}`)}
            on={pois.includes(kind)}
            onPress={() =>
              mapChoices.change({ pois: POI_KINDS.filter((other) => pois.includes(other) !== (other === kind)) })
            }
          />
        ))}
      </View>
      {choices.difficulty && <TrailLegend />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  toggle: {
    flexGrow: 1,
    minWidth: "22%",
    minHeight: TOUCH.glove,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: 16,
  },
  label: { fontSize: 12, fontWeight: "600" },
});
