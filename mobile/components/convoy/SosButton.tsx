import { MotiView } from "moti";
import { type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SHADOW, SOLID, WHITE } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useHold } from "../../hooks/useHold";
import { useWords } from "../../hooks/useWords";
import { disc, Gradient, Label, toast, Touchable } from "../ui";
import type { RideProps } from "./WithRide";

export const BAR_BUTTON_SIZE = 76;
const HOLD_MS = 3000;

export function SosButton({ ride }: RideProps): ReactNode {
  const { sos, device } = useServices();
  const { t } = useWords();
  const ask = useAsk();

  function confirm(): void {
    device.system.haptic("alarm");
    const choices = [{ label: t("convoy.sos.send"), danger: true, act: () => sos.raise(ride) }];
    ask.choice({ title: t("convoy.sos.confirm"), body: t("convoy.sos.confirmHint"), choices });
  }
  const [holding, hold] = useHold(HOLD_MS, confirm, () => toast(t("convoy.sos.holdHint"), "error"));

  return (
    <Touchable aria-label={t("convoy.sos.button")} {...hold} style={styles.button}>
      {holding && (
        <MotiView
          from={{ scale: 2.6 }}
          animate={{ scale: 1 }}
          transition={{ type: "timing", duration: HOLD_MS }}
          style={styles.countdown}
        />
      )}
      <Gradient kind="danger" style={styles.face}>
        <Label kind="heading" tone="white" allowFontScaling={false} selectable={false}>
          {t("convoy.sos.button")}
        </Label>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...disc(BAR_BUTTON_SIZE, WHITE), boxShadow: SHADOW.floating },
  face: disc(BAR_BUTTON_SIZE - 6, SOLID.red),
  countdown: { ...disc(BAR_BUTTON_SIZE, SOLID.red), position: "absolute", opacity: 0.4, pointerEvents: "none" },
});
