import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { memo, type ReactNode, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { onMeasured, Touchable } from "../ui";
import { type Panel, PanelContext, usePanel } from "./Panel";

export interface SheetContent {
  /** Always in view. */
  summary: ReactNode;
  /** Shown when the sheet is pulled up. */
  details?: ReactNode;
}

interface MapSheetProps extends SheetContent {
  tallest: number;
  isOpen: boolean;
  onOpen: (isOpen: boolean) => void;
  onRest: (height: number) => void;
}

const HANDLE_HEIGHT = 28;
/** Where pulling up gains less than this, the details are scrolled to as well. */
const LEAST_GAIN = 96;

function Grip(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useColors().muted }]} />
    </View>
  );
}

function Handle(): ReactNode {
  const { t } = useWords();
  const { isOpen, open, close } = usePanel();
  return (
    <Touchable aria-label={t("common.panel")} aria-expanded={isOpen} hitSlop={12} onPress={isOpen ? close : open}>
      <Grip />
    </Touchable>
  );
}

/** What is out of sight need not hold up the screen's first frame. */
function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

export const MapSheet = memo(function MapSheet({
  summary,
  details,
  tallest,
  isOpen,
  onOpen,
  onRest,
}: MapSheetProps): ReactNode {
  const { card } = useColors();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const asked = useRef(false);
  const [summaryHeight, setSummaryHeight] = useState(132);
  const [detailsHeight, setDetailsHeight] = useState(Infinity);
  const restOf = (height: number): number => Math.min(Math.round(height) + HANDLE_HEIGHT, tallest - 1);
  const rest = restOf(summaryHeight);
  const hasDetails = Boolean(details);
  // The sheet stays at a snap point that has been taken away.
  useEffect(() => {
    if (!hasDetails) sheet.current?.collapse();
  }, [hasDetails, rest]);

  const scrolledTo = tallest - rest < LEAST_GAIN ? summaryHeight : null;
  const revealDetails = useCallback(() => {
    if (scrolledTo !== null) scroller.current?.scrollTo({ y: scrolledTo });
  }, [scrolledTo]);
  const panel = useMemo(
    (): Panel => ({
      isOpen,
      open() {
        if (isOpen) return revealDetails();
        // The sheet lets its content scroll only once it is up.
        asked.current = true;
        sheet.current?.expand();
      },
      close() {
        scroller.current?.scrollTo({ y: 0, animated: false });
        sheet.current?.collapse();
      },
    }),
    [isOpen, revealDetails],
  );
  function snapped(index: number): void {
    onOpen(index > 0);
    if (index > 0 && asked.current) revealDetails();
    asked.current = false;
  }

  return (
    <PanelContext value={panel}>
      <BottomSheet
        ref={sheet}
        snapPoints={details ? [rest, Math.min(rest + Math.ceil(detailsHeight), tallest)] : [rest]}
        enableDynamicSizing={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={details ? Handle : Grip}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: card }]}
        onChange={snapped}
      >
        <BottomSheetScrollView ref={scroller}>
          <View
            style={[styles.part, { paddingBottom: bottom + 12 }]}
            onLayout={onMeasured(({ height }) => {
              setSummaryHeight(height);
              onRest(restOf(height));
            })}
          >
            {summary}
          </View>
          {details ? (
            <Afterwards>
              <View
                style={[styles.part, { paddingBottom: bottom + 16 }]}
                onLayout={onMeasured(({ height }) => setDetailsHeight(height))}
              >
                {details}
              </View>
            </Afterwards>
          ) : null}
        </BottomSheetScrollView>
      </BottomSheet>
    </PanelContext>
  );
});

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.header, borderTopRightRadius: RADIUS.header, boxShadow: SHADOW.floating },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 48, height: 5, borderRadius: 3, opacity: 0.5 },
  part: { gap: 10, paddingHorizontal: 16 },
});
