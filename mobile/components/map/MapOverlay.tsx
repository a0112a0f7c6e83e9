import type { Insets, Size } from "@twotrack/core/geo/camera";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_GAP } from "../../constants/theme";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { layout, MapToast, onMeasured } from "../ui";
import { MapBanners } from "./MapBanners";
import { MapControls } from "./MapControls";
import { MapFooter } from "./MapFooter";

interface MapOverlayProps {
  viewpoint: Viewpoint;
  /** What the cards hide of the map. */
  covered: Insets;
  /** The height that a column of buttons may take. */
  room: number;
  /** The width of a card that lies over the upper left corner. */
  corner: number;
  notices: ReactNode;
  leftButtons: ReactNode;
  withButtons: boolean;
  withFooter: boolean;
  onFooter: (height: number) => void;
}

/** Banners keep clear of buttons that leave them less height than this, or than they take. */
const BANNERS_HEIGHT = 110;
const NO_SIZE: Size = { width: 0, height: 0 };

/** What floats on the uncovered part of a map: banners above, buttons at both sides, and the scale beneath. */
export function MapOverlay(props: MapOverlayProps): ReactNode {
  const { viewpoint, covered, room, corner, notices, leftButtons, withButtons, withFooter, onFooter } = props;
  const [left, setLeft] = useState(NO_SIZE);
  const [right, setRight] = useState(NO_SIZE);
  const [needed, setNeeded] = useState(BANNERS_HEIGHT);
  const clearOf = ({ width, height }: Size): number =>
    withButtons && room - height < needed ? width + MAP_GAP.between : 0;
  return (
    <View style={[styles.overlay, layout.seeThrough, covered]}>
      <View style={[styles.above, layout.seeThrough]}>
        <View
          style={[
            styles.banners,
            layout.seeThrough,
            { marginLeft: corner || clearOf(left), marginRight: clearOf(right) },
          ]}
          onLayout={onMeasured(({ height }) => setNeeded(Math.max(height, BANNERS_HEIGHT)))}
        >
          {notices}
          <MapBanners viewpoint={viewpoint} />
          <MapToast underPanel={!withFooter} />
        </View>
        {withButtons && (
          <>
            <View style={[styles.buttons, styles.left, layout.seeThrough]} onLayout={onMeasured(setLeft)}>
              {leftButtons}
            </View>
            <View style={[styles.buttons, styles.right, layout.seeThrough]} onLayout={onMeasured(setRight)}>
              <MapControls viewpoint={viewpoint} room={room} />
            </View>
          </>
        )}
      </View>
      {withFooter && (
        <View style={styles.footer} onLayout={onMeasured(({ height }) => onFooter(height))}>
          <MapFooter viewpoint={viewpoint} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", paddingTop: MAP_GAP.edge, paddingHorizontal: MAP_GAP.edge },
  above: { flex: 1 },
  banners: { gap: 6 },
  buttons: { position: "absolute", bottom: 0, flexDirection: "column-reverse", gap: MAP_GAP.between },
  left: { left: 0 },
  right: { right: 0 },
  footer: { paddingTop: 6, paddingBottom: 4, pointerEvents: "none" },
});
