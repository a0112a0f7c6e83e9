import { metresPerPoint } from "@twotrack/core/geo/camera";
import { METRES_PER_FOOT, METRES_PER_MILE } from "@twotrack/core/geo/units";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Icon, Label } from "../ui";

const LONGEST_BAR = 64;
const UNITS = {
  metric: [
    { name: "km", metres: 1000 },
    { name: "m", metres: 1 },
  ],
  imperial: [
    { name: "mi", metres: METRES_PER_MILE },
    { name: "ft", metres: METRES_PER_FOOT },
  ],
};

/** The scale bar, the credits that the map's licences ask for, and a mark while there is no signal. */
export const MapFooter = memo(function MapFooter({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t, format } = useWords();
  const { text, card } = useColors();
  const { satellite, connection } = useServices();
  const { source } = useWatch(satellite);
  const { online } = useWatch(connection);
  const photographic = useMapOptions().layers.base === "satellite";
  const mostM = LONGEST_BAR * useWatch(viewpoint, ({ view }) => Number(metresPerPoint(view).toPrecision(3)));
  const [long, short] = UNITS[format.units];
  const unit = mostM >= long.metres ? long : short;
  const most = mostM / unit.metres;
  const power = 10 ** Math.floor(Math.log10(most));
  const amount = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const length = format.withUnit(amount, 0, unit.name);
  return (
    <View style={[styles.plate, { backgroundColor: `${card}D9` }]}>
      <View accessible role="img" aria-label={t("map.scale", { length })} style={styles.scale}>
        <View style={[styles.bar, { width: (LONGEST_BAR * amount) / most, borderColor: text }]} />
        <Label kind="tiny">{length}</Label>
      </View>
      <Label kind="tiny">{t("map.attribution")}</Label>
      {photographic && source ? <Label kind="tiny">{source.attribution}</Label> : null}
      {!online && (
        <View accessible role="img" aria-label={t("common.noSignal")}>
          <Icon name="cloud-offline" size={13} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plate: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    minHeight: 18,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 9,
  },
  scale: { flexDirection: "row", alignItems: "center", gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
