import { type ReactNode, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { Button, RoundButton } from "../ui";

const UNLOCK_MS = 1000;

/** For a phone on the handlebar: the screen stays on, and raindrops can be kept from tapping it. */
export function TouchLock(): ReactNode {
  const { system } = useServices().device;
  const { t } = useWords();
  const [locked, setLocked] = useState(false);
  const unlock = (): void => setLocked(false);
  useWhileFocused(() => system.keepAwake());
  return (
    <>
      <RoundButton
        icon={locked ? "lock-closed" : "lock-open-outline"}
        label={t("map.lock")}
        active={locked}
        onPress={() => setLocked(true)}
      />
      {locked && (
        <Modal
          transparent
          statusBarTranslucent
          supportedOrientations={["portrait", "landscape"]}
          aria-label={t("map.lock")}
          onRequestClose={unlock}
        >
          <View style={styles.cover}>
            <Button
              large
              icon="lock-closed"
              label={t("map.unlock")}
              delayLongPress={UNLOCK_MS}
              onLongPress={unlock}
              onAccessibilityTap={unlock}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingBottom: 24 },
});
