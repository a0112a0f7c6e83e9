import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SOLID, WHITE } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { useSquare } from "../../hooks/useSquare";
import { useWords } from "../../hooks/useWords";
import { CameraPrompt } from "./CameraPrompt";

const OUT_OF_VIEW_MS = 2000;

/** Asks for the camera, and reports a code once each time that it comes into view. */
export function QrScanner({ onCode }: { onCode: (text: string) => void }): ReactNode {
  const { camera, clock, system } = useServices().device;
  const { t } = useWords();
  const permission = usePermission(camera, { ask: true });
  const focused = useIsFocused();
  const side = useSquare(320);
  const lastSeen = useRef({ text: "", at: 0 });

  function seen(text: string): void {
    const at = clock.now();
    const isNew = text !== lastSeen.current.text || at - lastSeen.current.at > OUT_OF_VIEW_MS;
    lastSeen.current = { text, at };
    if (!isNew) return;
    system.haptic("tap");
    onCode(text);
  }

  if (permission === "refused") return <CameraPrompt hint={t("phone.scannerRefused")} />;
  return (
    <View role="img" accessible aria-label={t("phone.scanner")} style={[styles.window, { width: side, height: side }]}>
      {permission === "granted" && focused && <camera.Viewfinder onCode={seen} />}
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    alignSelf: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: SOLID.slate,
  },
  target: { flex: 1, margin: 32, borderRadius: RADIUS.field, borderWidth: 3, borderColor: WHITE },
});
