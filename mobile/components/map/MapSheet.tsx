import BottomSheet, { BottomSheetScrollView, useBottomSheet } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Touchable } from "../ui";

export interface SheetContent {
  /** Always in view. */
  summary: ReactNode;
  /** Shown when the sheet is pulled up. */
  details?: ReactNode;
}

const HANDLE_HEIGHT = 28;

function Handle(): ReactNode {
  const { t } = useWords();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  const { muted } = useColors();
  return (
    <Touchable
      aria-label={t("common.panel")}
      hitSlop={12}
      onPress={() => (animatedIndex.get() > 0.5 ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: muted }]} />
    </Touchable>
  );
}

export function MapSheet({
  summary,
  details,
  tallest,
  onRest,
}: SheetContent & { tallest: number; onRest: (height: number) => void }): ReactNode {
  const { card } = useColors();
  const { bottom } = useSafeAreaInsets();
  const [restHeight, setRestHeight] = useState(160);
  function measured(height: number): void {
    const rest = Math.min(Math.round(height) + HANDLE_HEIGHT, tallest - 1);
    if (height === 0) return;
    setRestHeight(rest);
    onRest(rest);
  }
  return (
    <BottomSheet
      snapPoints={details ? [restHeight, tallest] : [restHeight]}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: card }]}
    >
      <BottomSheetScrollView>
        <View
          onLayout={({ nativeEvent }) => measured(nativeEvent.layout.height)}
          style={[styles.part, { paddingBottom: bottom + 12 }]}
        >
          {summary}
        </View>
        {details ? <View style={[styles.part, { paddingBottom: bottom + 16 }]}>{details}</View> : null}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.header, borderTopRightRadius: RADIUS.header, boxShadow: SHADOW.floating },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 48, height: 5, borderRadius: 3, opacity: 0.5 },
  part: { gap: 10, paddingHorizontal: 16 },
});
