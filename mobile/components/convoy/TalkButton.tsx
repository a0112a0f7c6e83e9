import { MAX_VOICE_S } from "@twotrack/core/convoy/limits";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SHADOW, TOUCH } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Gradient, Icon, Label, layout, Touchable } from "../ui";
import { BAR_BUTTON_SIZE } from "./SosButton";
import type { RideProps } from "./WithRide";

function SecondsLeft(): ReactNode {
  const { clock } = useServices().device;
  const { format } = useWords();
  const [left, setLeft] = useState(MAX_VOICE_S);
  useEffect(() => clock.after(1000, () => setLeft(Math.max(left - 1, 0))), [clock, left]);
  return format.withUnit(left, 0, "s");
}

export function TalkButton({ ride, round }: RideProps & { round: boolean }): ReactNode {
  const { talk, faults, device } = useServices();
  const disabled = usePermission(device.microphone, { ask: false }) === "refused";
  const { t } = useWords();
  const talking = useWatch(talk, ({ since }) => since !== null);
  // A button that leaves the screen while held is never told that it was let go.
  useEffect(() => () => void talk.release().catch(faults.report), [talk, faults]);
  return (
    <Touchable
      aria-label={t("convoy.voice.talk")}
      disabled={disabled}
      pressRetentionOffset={TOUCH.slide}
      onPressIn={() => talk.press(ride.seat.key).catch(faults.report)}
      onPressOut={() => talk.release().catch(faults.report)}
      style={[styles.button, round ? styles.round : layout.fill]}
    >
      <Gradient kind={talking ? "success" : "brand"} style={[styles.face, !round && styles.wide]}>
        <Icon name={disabled ? "mic-off" : "mic"} size={30} tone="white" />
        {(talking || !round) && (
          <Label kind={round ? "strong" : "heading"} tone="white" selectable={false} style={layout.shrink}>
            {talking ? <SecondsLeft /> : t("convoy.voice.talk")}
          </Label>
        )}
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
  round: { width: BAR_BUTTON_SIZE },
  face: { minHeight: BAR_BUTTON_SIZE, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
  wide: { flexDirection: "row", gap: 8, paddingHorizontal: 20 },
});
