import type { Size } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";
import { setStatusBarStyle } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAP_GAP, type Tone, TOUCH } from "../../constants/theme";
import { ModestText, useTextScale } from "../../contexts/TextGrowthContext";
import { useIsDark } from "../../contexts/ThemeContext";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { Button, type IconName, layout, onMeasured, RoundButton } from "../ui";
import { MapOverlay } from "./MapOverlay";
import { MapSheet, type SheetContent } from "./MapSheet";
import { SceneView, type SceneViewProps } from "./SceneView";

export interface MapAction {
  icon: IconName;
  label: string;
  tone?: Tone;
  active?: boolean;
  onPress: () => unknown;
}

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
  /** More of those. Any that find no room head the details of the `sheet` instead. */
  actions?: MapAction[];
  /** `top` is one low row, so in landscape the map and its buttons go on beneath it. */
  lowTop?: boolean;
  /** Leaves out all buttons, for a panel that takes most of the screen. */
  bare?: boolean;
}

const SIDE_COLUMN = 340;
/** Large text widens that column, but not beyond this share of the screen. */
const WIDEST_COLUMN = 0.53;
const BUTTON_STEP = TOUCH.glove + MAP_GAP.between;
/** More buttons in a column would wall the map in. */
const TALLEST_COLUMN = 4.5 * BUTTON_STEP;
const NO_ACTIONS: MapAction[] = [];

function SpareActions({ actions }: { actions: MapAction[] }): ReactNode {
  if (actions.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {actions.map(({ icon, label, onPress }, index) => (
        <Button key={index} large kind="quiet" {...{ icon, label, onPress }} style={layout.grow} />
      ))}
    </View>
  );
}

function Stage({
  top,
  notices,
  bottom,
  sheet,
  leftButtons,
  actions = NO_ACTIONS,
  lowTop,
  bare,
  ...scene
}: MapStageProps): ReactNode {
  const { viewpoint, onTap } = scene;
  const safe = useSafeAreaInsets();
  const textScale = useTextScale();
  const dark = useIsDark();
  const [size, setSize] = useState<Size>();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [buttonsHeight, setButtonsHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(28);
  const [pulledUp, setPulledUp] = useState(false);
  useWhileFocused(() => setStatusBarStyle(dark ? "light" : "dark"));

  const { width = 0, height = 0 } = size ?? {};
  const beside = width > height;
  const column = Math.max(Math.min(SIDE_COLUMN * textScale, WIDEST_COLUMN * width), SIDE_COLUMN);
  const inColumn = beside && Boolean((top && !lowTop) || bottom || sheet);
  const underTop = beside && !inColumn;
  const covered = {
    top: beside || !top ? safe.top : topHeight,
    right: safe.right,
    bottom: beside || !(bottom || sheet) ? safe.bottom : bottomHeight,
    left: safe.left + (inColumn ? column : 0),
  };
  useEffect(() => {
    if (size)
      viewpoint.laidOut(size, {
        top: covered.top,
        right: covered.right + TOUCH.glove,
        bottom: covered.bottom + MAP_GAP.edge,
        left: covered.left,
      });
  }, [viewpoint, size, covered.top, covered.right, covered.bottom, covered.left]);

  const room = height - covered.top - covered.bottom - MAP_GAP.edge - footerHeight;
  const fitting = Math.max(Math.floor((Math.min(room, TALLEST_COLUMN) - buttonsHeight) / BUTTON_STEP), 0);
  const ownDetails = sheet?.details;
  // The cards above change their height at most turns, which the sheet need not render for.
  const details = useMemo(
    () =>
      (ownDetails || actions.length > fitting) && (
        <>
          <SpareActions actions={actions.slice(fitting)} />
          {ownDetails}
        </>
      ),
    [ownDetails, actions, fitting],
  );
  const isOpen = pulledUp && Boolean(details);
  const underSheet = isOpen && !beside;

  function tap(place: LatLon, offset?: Xy): void {
    onTap?.(place);
    viewpoint.keepInView(place, offset);
  }

  return (
    <View style={styles.stage} aria-busy={!size} onLayout={onMeasured(setSize)}>
      {size && <SceneView {...scene} size={size} onTap={onTap && tap} />}
      {size && (
        <MapOverlay
          {...{ viewpoint, covered, room, notices }}
          corner={underTop ? column - MAP_GAP.edge : 0}
          withButtons={!bare && !underSheet}
          withFooter={!underSheet}
          onFooter={setFooterHeight}
          leftButtons={
            <>
              <View
                style={[styles.buttons, layout.seeThrough, underTop ? styles.abreast : { maxHeight: room }]}
                onLayout={onMeasured((measured) => setButtonsHeight(measured.height))}
              >
                {leftButtons}
              </View>
              {actions.slice(0, fitting).map((action, index) => (
                <RoundButton key={index} {...action} />
              ))}
            </>
          }
        />
      )}
      <View style={[styles.cards, layout.seeThrough, beside ? { left: safe.left, width: column } : styles.fullWidth]}>
        <View
          style={[styles.slot, layout.seeThrough, { paddingTop: safe.top + MAP_GAP.edge }]}
          onLayout={onMeasured((measured) => setTopHeight(measured.height))}
        >
          {top}
        </View>
        {bottom ? (
          <View
            style={[styles.slot, layout.shrink, layout.seeThrough, { paddingBottom: safe.bottom + MAP_GAP.edge }]}
            onLayout={onMeasured((measured) => setBottomHeight(measured.height))}
          >
            {bottom}
          </View>
        ) : null}
        {size && sheet && (
          <MapSheet
            summary={sheet.summary}
            details={details}
            tallest={Math.round(
              beside ? height - topHeight - (top ? MAP_GAP.between : 0) : height * (top ? 0.74 : 0.8),
            )}
            isOpen={isOpen}
            onOpen={setPulledUp}
            onRest={setBottomHeight}
          />
        )}
      </View>
    </View>
  );
}

/** A full-bleed map with floating cards and controls, which every map screen is. */
export function MapStage(props: MapStageProps): ReactNode {
  return (
    <ModestText>
      <Stage {...props} />
    </ModestText>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  buttons: { flexDirection: "column-reverse", flexWrap: "wrap", alignContent: "flex-start", gap: MAP_GAP.between },
  abreast: { flexDirection: "row", flexWrap: "nowrap", alignItems: "flex-end" },
  cards: { position: "absolute", top: 0, bottom: 0, justifyContent: "space-between" },
  fullWidth: { left: 0, right: 0 },
  slot: { gap: MAP_GAP.between, paddingHorizontal: MAP_GAP.edge },
});
