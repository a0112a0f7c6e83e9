import { type ReactNode, useRef, useState } from "react";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { MAP_GAP, RADIUS, SOLID, TOUCH } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useBriefly } from "../../hooks/useBriefly";
import { useHold } from "../../hooks/useHold";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { Label, layout, RoundButton } from "../ui";

const UNLOCK_MS = 1000;
const HINT_WIDTH = 112;

interface Corner {
  left: number;
  top: number;
}

/** Stays at the screen's edge with its button, where it hides only other buttons, which are locked anyway. */
function Hint({ left, top }: Corner): ReactNode {
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
  const beside = TOUCH.glove + MAP_GAP.between;
  return (
    <View
      aria-hidden
      style={[
        styles.hint,
        left < width / 2 ? { left: 0 } : { right: 0 },
        top < height / 4 ? { top: beside } : { bottom: beside },
      ]}
    >
      <Label kind="small" tone="white" centred>
        {t("map.unlock")}
      </Label>
    </View>
  );
}

/** For a phone on the handlebar: the screen stays on, and raindrops can be kept from tapping it. */
export function TouchLock(): ReactNode {
  const { system } = useServices().device;
  const { t } = useWords();
  const [locked, setLocked] = useState(false);
  const [touched, showHint] = useBriefly();
  // The button that unlocks lies right on the one that locked, which moves as the panels do.
  const place = useRef<View>(null);
  const [corner, setCorner] = useState<Corner>({ left: MAP_GAP.edge, top: TOUCH.glove });
  function touch(): void {
    place.current?.measure((_x, _y, _width, _height, left, top) => setCorner({ left, top }));
    showHint();
  }
  function lock(): void {
    touch();
    setLocked(true);
  }
  const unlock = (): void => setLocked(false);
  const [holding, hold] = useHold(UNLOCK_MS, unlock, touch);
  useWhileFocused(() => system.keepAwake());
  return (
    <View ref={place} collapsable={false}>
      <RoundButton
        icon={locked ? "lock-closed" : "lock-open-outline"}
        label={t("map.lock")}
        active={locked}
        onPress={lock}
      />
      {locked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={["portrait", "landscape"]}
          aria-label={t("map.lock")}
          onRequestClose={unlock}
        >
          <Pressable accessible={false} focusable={false} style={layout.fill} onLayout={touch} onPressIn={touch}>
            <View style={[styles.key, corner, !touched && !holding && styles.hidden]}>
              {touched && <Hint {...corner} />}
              <RoundButton active icon="lock-closed" label={t("map.unlock")} {...hold} />
            </View>
          </Pressable>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { position: "absolute" },
  // Any fainter, and iOS would pass it over for touches and for VoiceOver.
  hidden: { opacity: 0.02 },
  hint: {
    position: "absolute",
    width: HINT_WIDTH,
    padding: 6,
    borderRadius: RADIUS.field,
    backgroundColor: SOLID.slate,
  },
});
