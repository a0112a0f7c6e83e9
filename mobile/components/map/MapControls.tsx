import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { MAP_GAP, RADIUS, SHADOW, SOLID, TOUCH } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Icon, Label, RoundButton, toast, Touchable } from "../ui";

const CompassButton = memo(function CompassButton({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t } = useWords();
  const { muted } = useColors();
  const heading = useWatch(viewpoint, ({ view }) => Math.round(view.heading) % 360);
  const northUp = !useWatch(viewpoint, (state) => state.headingUp) && heading === 0;
  return (
    <RoundButton
      label={t(northUp ? "map.toHeadingUp" : "map.toNorthUp")}
      onPress={() => viewpoint.setHeadingUp(northUp)}
    >
      <View aria-hidden style={{ alignItems: "center", transform: [{ rotate: `${-heading}deg` }] }}>
        <Svg width={16} height={northUp ? 18 : 36}>
          <Path d="M8 0L15 18H1Z" fill={SOLID.red} />
          {northUp ? null : <Path d="M8 36L15 18H1Z" fill={muted} />}
        </Svg>
        {northUp && (
          <Label kind="strong" allowFontScaling={false}>
            N
          </Label>
        )}
      </View>
    </RoundButton>
  );
});

const LocateButton = memo(function LocateButton({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { locator } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const following = useWatch(viewpoint, (state) => state.following);
  async function locate(): Promise<void> {
    if ((await locator.ask("foreground")) !== "granted") {
      return ask.forSettings({ title: t("map.locationRefused"), body: t("map.locationRefusedHint") });
    }
    if (!locator.state.fix) toast(t("map.waitingForGps"), "info");
    viewpoint.follow();
  }
  return <RoundButton icon="locate" label={t("map.locate")} active={following} onPress={locate} />;
});

const ZoomButtons = memo(function ZoomButtons({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t } = useWords();
  const { card, border } = useColors();
  return (
    <View style={[styles.rocker, { backgroundColor: card }]}>
      <Touchable repeats aria-label={t("map.zoomIn")} style={styles.half} onPress={() => viewpoint.zoomBy(1)}>
        <Icon name="add" size={30} />
      </Touchable>
      <Touchable repeats aria-label={t("map.zoomOut")} style={styles.half} onPress={() => viewpoint.zoomBy(-1)}>
        <Icon name="remove" size={30} />
      </Touchable>
      <View style={[styles.divider, { backgroundColor: border }]} />
    </View>
  );
});

/** From the bottom up. Short of `room`, the compass and the locate button take turns, and then zooming is by pinch. */
export const MapControls = memo(function MapControls({
  viewpoint,
  room,
}: {
  viewpoint: Viewpoint;
  room: number;
}): ReactNode {
  const following = useWatch(viewpoint, (state) => state.following);
  const fits = (buttons: number): boolean => room >= buttons * TOUCH.glove + (buttons - 2) * MAP_GAP.between;
  return (
    <>
      {fits(4) || !following ? <LocateButton viewpoint={viewpoint} /> : <CompassButton viewpoint={viewpoint} />}
      {fits(3) && <ZoomButtons viewpoint={viewpoint} />}
      {fits(4) && <CompassButton viewpoint={viewpoint} />}
    </>
  );
});

const styles = StyleSheet.create({
  rocker: { borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
  half: { width: TOUCH.glove, height: TOUCH.glove, alignItems: "center", justifyContent: "center" },
  divider: { position: "absolute", top: TOUCH.glove, left: 14, right: 14, height: 1, pointerEvents: "none" },
});
