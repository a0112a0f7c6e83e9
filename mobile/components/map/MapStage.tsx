import type { Size } from "@twotrack/core/geo/camera";
import { setStatusBarStyle } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOUCH } from "../../constants/theme";
import { useIsDark } from "../../contexts/ThemeContext";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { layout } from "../ui";
import { MapBanners } from "./MapBanners";
import { MapControls } from "./MapControls";
import { MapScale } from "./MapScale";
import { MapSheet, type SheetContent } from "./MapSheet";
import { SceneView, type SceneViewProps } from "./SceneView";

interface MapStageProps extends SceneViewProps {
  /** Cards above the map, or in landscape at its upper left. */
  top?: ReactNode;
  /** Small news that floats over the map, and so takes no room from the cards and buttons. */
  notices?: ReactNode;
  /** A card below the map, or in landscape at its lower left. */
  bottom?: ReactNode;
  /** A panel in place of `bottom`. */
  sheet?: SheetContent;
  /** Round buttons opposite the map's own. */
  leftButtons?: ReactNode;
  /** `top` is one low row, so in landscape the map and its buttons go on beneath it. */
  lowTop?: boolean;
  /** Leaves out all buttons, for a panel that takes most of the screen. */
  bare?: boolean;
  /** A tab bar already keeps the home bar clear. */
  aboveTabs?: boolean;
}

const GAP = 12;
const SIDE_COLUMN = 340;
/** On less map than this, the buttons at both sides reach up to the banners. */
const ROOMY_HEIGHT = 480;

/** A screen that is hidden measures as nothing, which is no news. */
function onMeasured(take: (size: Size) => void): (event: LayoutChangeEvent) => void {
  return ({
    nativeEvent: {
      layout: { width, height },
    },
  }) => width > 0 && take({ width, height });
}

/** A full-bleed map with floating cards and controls, which every map screen is. */
export function MapStage({
  top,
  notices,
  bottom,
  sheet,
  leftButtons,
  lowTop,
  bare,
  aboveTabs,
  ...scene
}: MapStageProps): ReactNode {
  const { viewpoint } = scene;
  const safe = useSafeAreaInsets();
  const dark = useIsDark();
  const [size, setSize] = useState<Size>();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  useWhileFocused(() => setStatusBarStyle(dark ? "light" : "dark"));

  const safeBottom = aboveTabs ? 0 : safe.bottom;
  const beside = size !== undefined && size.width > size.height;
  const inColumn = beside && Boolean((top && !lowTop) || bottom || sheet);
  const covered = {
    top: beside || !top ? safe.top : topHeight,
    right: safe.right,
    bottom: beside || !(bottom || sheet) ? safeBottom : bottomHeight,
    left: safe.left + (inColumn ? SIDE_COLUMN : 0),
  };
  const cramped = size !== undefined && size.height - covered.top - covered.bottom < ROOMY_HEIGHT;
  useEffect(() => {
    if (size)
      viewpoint.laidOut(size, {
        top: covered.top,
        right: covered.right + TOUCH.glove,
        bottom: covered.bottom,
        left: covered.left,
      });
  }, [viewpoint, size, covered.top, covered.right, covered.bottom, covered.left]);

  return (
    <View style={styles.stage} onLayout={onMeasured(setSize)}>
      {size && <SceneView {...scene} size={size} />}
      <View style={[styles.over, layout.seeThrough, covered]}>
        <View
          style={[
            styles.banners,
            layout.seeThrough,
            cramped && !bare && styles.betweenButtons,
            beside && !inColumn && { marginTop: topHeight - safe.top },
          ]}
        >
          {notices}
          <MapBanners viewpoint={viewpoint} />
        </View>
        <View style={[styles.buttons, layout.seeThrough]}>
          <MapScale viewpoint={viewpoint} />
          <View style={[styles.stack, layout.seeThrough, beside && !inColumn && styles.abreast]}>
            {!bare && leftButtons}
          </View>
        </View>
        <View style={[styles.buttons, styles.right, layout.seeThrough]}>
          {!bare && <MapControls viewpoint={viewpoint} />}
        </View>
      </View>
      <View
        style={[styles.cards, layout.seeThrough, beside ? { left: safe.left, width: SIDE_COLUMN } : styles.fullWidth]}
      >
        <View
          style={[styles.slot, layout.seeThrough, { paddingTop: safe.top + GAP }]}
          onLayout={onMeasured(({ height }) => setTopHeight(height))}
        >
          {top}
        </View>
        {bottom ? (
          <View
            style={[styles.slot, layout.seeThrough, { paddingBottom: safeBottom + GAP }]}
            onLayout={onMeasured(({ height }) => setBottomHeight(height))}
          >
            {bottom}
          </View>
        ) : null}
        {size && sheet && (
          <MapSheet
            {...sheet}
            tallest={Math.round(beside ? size.height - topHeight - GAP : size.height * 0.74)}
            onRest={setBottomHeight}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  over: { position: "absolute" },
  banners: { gap: 6, padding: GAP },
  betweenButtons: { paddingHorizontal: GAP + TOUCH.glove + 6 },
  buttons: { position: "absolute", inset: GAP, flexDirection: "column-reverse", alignContent: "flex-start", gap: 8 },
  stack: { flex: 1, flexDirection: "column-reverse", flexWrap: "wrap", alignContent: "flex-start", gap: 8 },
  abreast: { flexDirection: "row", alignContent: "flex-end" },
  right: { flexWrap: "wrap-reverse" },
  cards: { position: "absolute", top: 0, bottom: 0, justifyContent: "space-between" },
  fullWidth: { left: 0, right: 0 },
  slot: { gap: 8, paddingHorizontal: GAP },
});
