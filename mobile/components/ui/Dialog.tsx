import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM } from "../../constants/theme";
import { useWords } from "../../hooks/useWords";
import { Button } from "./Button";
import { Card } from "./Card";
import { Label } from "./Label";

export interface DialogProps {
  title: string;
  body?: string;
  onClose: () => void;
  /** There is nothing to decide, and so nothing to cancel. */
  message?: boolean;
  children?: ReactNode;
}

/** A tap beside it does not close it: in a moving vehicle that is seldom meant. */
export function Dialog({ title, body, onClose, message, children }: DialogProps): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
          <Card floating style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <Label kind="heading" role="heading">
              {title}
            </Label>
            {body ? <Label tone="muted">{body}</Label> : null}
            {children}
            <Button kind="quiet" label={t(message ? "common.close" : "common.cancel")} onPress={onClose} />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20, paddingVertical: 8 },
  card: { width: "100%", maxWidth: 400, padding: 20 },
});
