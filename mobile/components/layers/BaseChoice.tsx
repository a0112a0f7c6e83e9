import { paletteOf } from "@twotrack/core/cartography/style";
import { BASE_LAYERS, type MapLayers, USUAL_LAYERS } from "@twotrack/core/contract/mapLayers";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useServices } from "../../contexts/ServicesContext";
import { useColors, useIsDark } from "../../contexts/ThemeContext";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Label, layout, Notice, Touchable } from "../ui";

const FROM_ABOVE = { land: "#73774F", forest: "#2C4528", water: "#14314A" };
const ROAD = "M-2 52C24 50 34 34 58 38S84 52 102 44";

function Sample({ base }: Pick<MapLayers, "base">): ReactNode {
  const palette = paletteOf({ night: useIsDark(), layers: { ...USUAL_LAYERS, base } });
  const { land, forest, water } = base === "satellite" ? FROM_ABOVE : { ...palette, ...palette.cover };
  const road = 3 * palette.roadWeight;
  return (
    <Svg width="100%" height={60} viewBox="0 0 100 60" preserveAspectRatio="xMidYMid slice" fill="none">
      <Path d="M0 0H100V60H0Z" fill={land} />
      <Path d="M0 0H62C58 14 40 12 34 24S10 30 0 38ZM100 6C86 8 78 20 84 28S96 34 100 34Z" fill={forest} />
      <Path d="M36 60C42 48 62 48 74 60Z" fill={water} />
      {base === "topo" && (
        <Path
          d="M0 12C14 16 24 10 26 0M0 22C20 28 40 16 42 0M0 33C26 38 54 22 58 0M0 43C34 44 70 30 76 0"
          stroke={palette.majorContour}
        />
      )}
      <Path
        d="M52 37C46 26 68 24 64 16S76 6 74 0"
        stroke={palette.track}
        strokeWidth={2.6 * palette.trackWeight}
        strokeDasharray={[8, 2]}
      />
      <Path d={ROAD} stroke={palette.casing} strokeWidth={road + 1.4} />
      <Path d={ROAD} stroke={palette.road.primary} strokeWidth={road} />
    </Svg>
  );
}

export function BaseChoice(): ReactNode {
  const { mapChoices, satellite, connection } = useServices();
  const { t } = useWords();
  const { primary, border } = useColors();
  const chosen = useMapOptions().layers.base;
  const { source } = useWatch(satellite);
  const { online } = useWatch(connection);
  useEffect(() => void satellite.refresh(), [satellite, online]);
  return (
    <>
      <View role="radiogroup" aria-label={t("map.layers.base")} style={styles.row}>
        {BASE_LAYERS.map((base) => (
          <Touchable
            key={base}
            role="radio"
            aria-checked={base === chosen}
            disabled={base === "satellite" && !source}
            onPress={() => mapChoices.change({ base })}
            style={layout.fill}
          >
            <View aria-hidden style={[styles.frame, { borderColor: base === chosen ? primary : border }]}>
              <Sample base={base} />
            </View>
            <Label kind="strong" tone={base === chosen ? "primary" : "muted"} centred maxFontSizeMultiplier={1.1}>
              {t(`map.layers.${base}`)}
            </Label>
          </Touchable>
        ))}
      </View>
      {source === null && <Notice icon="information-circle" text={t("map.layers.noSatellite")} />}
      {source === undefined && !online && <Notice icon="cloud-offline" text={t("map.layers.satelliteNeedsSignal")} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  frame: { borderWidth: 3, borderRadius: 16, overflow: "hidden", marginBottom: 2 },
});
