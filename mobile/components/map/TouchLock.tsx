import { type ReactNode, useState } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../contexts/ServicesContext";
import { useBriefly } from "../../hooks/useBriefly";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { Button, RoundButton } from "../ui";

const UNLOCK_MS = 1000;

/** For a phone on the handlebar: the screen stays on, and raindrops can be kept from tapping it. */
export function TouchLock(): ReactNode {
  const { system } = useServices().device;
  const { t } = useWords();
  const [locked, setLocked] = useState(false);
  // The button would hide the figures for the whole ride, so it shows only after a touch.
  const [touched, touch] = useBriefly();
  const { bottom } = useSafeAreaInsets();
  function lock(): void {
    setLocked(true);
    touch();
  }
  const unlock = (): void => setLocked(false);
  useWhileFocused(() => system.keepAwake());
  return (
    <>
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
          supportedOrientations={["portrait", "landscape"]}
          aria-label={t("map.lock")}
          onRequestClose={unlock}
        >
          <Pressable
            accessible={false}
            focusable={false}
            style={[styles.cover, { paddingBottom: bottom + 24 }]}
            onPressIn={touch}
          >
            <Button
              large
              icon="lock-closed"
              label={t("map.unlock")}
              delayLongPress={UNLOCK_MS}
              style={!touched && styles.hidden}
              onPressIn={touch}
              onLongPress={unlock}
              onAccessibilityTap={unlock}
            />
          </Pressable>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  // Any fainter, and iOS would pass it over for touches and for VoiceOver.
  hidden: { opacity: 0.02 },
});
