import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { Modal, Platform, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { PAGE_WIDTH, RADIUS, TOUCH, WHITE } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useSideways } from "../../hooks/useSideways";
import { useSteps } from "../../hooks/useSteps";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { type Alert, isActive } from "../../services/convoy/sos";
import { BounceShield, Gradient, Label, layout, RoundButton, Touchable } from "../ui";
import { SosCard } from "./SosCard";

function OverEverything({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const { t } = useWords();
  // An iPhone does not show a modal while another one is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent aria-label={t("convoy.sos.button")} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** The latest first. They follow the red ground by a frame, since both at once would be one long task. */
function Cards({ alerts }: { alerts: Alert[] }): ReactNode {
  const shown = useSteps(1) ? alerts.filter(isActive).reverse() : [];
  return (
    <ScrollView contentContainerStyle={styles.cards}>
      {shown.map((alert) => (
        <SosCard key={alert.id} alert={alert} />
      ))}
    </ScrollView>
  );
}

/** Covers whatever screen the driver is on. */
export function SosAlarm(): ReactNode {
  const { sos, device, faults } = useServices();
  const { t } = useWords();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sideways = useSideways();
  const { alerts, inFront } = useWatch(sos);
  const onScreen = useSyncExternalStore(device.onScreen.watch, device.onScreen.current);
  useEffect(() => {
    if (inFront && onScreen) sos.noteShown().catch(faults.report);
  }, [alerts, inFront, onScreen, sos, faults]);

  if (!inFront) return null;
  const putAside = (): void => void sos.putAside().catch(faults.report);
  return (
    <OverEverything onClose={putAside}>
      <ModestText>
        <Gradient
          kind="danger"
          style={[
            layout.fill,
            sideways && styles.abreast,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <Cards alerts={alerts} />
          {sideways ? (
            <RoundButton
              large
              kind="glass"
              icon="close"
              label={t("convoy.sos.putAside")}
              style={styles.close}
              onPress={putAside}
            />
          ) : (
            <Touchable onPress={putAside} style={styles.back}>
              <Label kind="heading" tone="white" centred>
                {t("convoy.sos.putAside")}
              </Label>
            </Touchable>
          )}
        </Gradient>
      </ModestText>
      <BounceShield />
    </OverEverything>
  );
}

const styles = StyleSheet.create({
  abreast: { flexDirection: "row" },
  cards: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: PAGE_WIDTH,
    gap: 12,
    padding: 12,
  },
  close: { marginTop: 12, marginRight: 12 },
  back: {
    minHeight: TOUCH.glove,
    justifyContent: "center",
    margin: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: WHITE,
  },
});
