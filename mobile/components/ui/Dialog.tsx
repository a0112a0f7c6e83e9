import { type ReactNode, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM } from "../../constants/theme";
import { useWords } from "../../hooks/useWords";
import { Button } from "./Button";
import { Card } from "./Card";
import { Label } from "./Label";
import { layout } from "./layout";

export interface DialogProps {
  title: string;
  body?: string;
  onClose: () => void;
  /** There is nothing to decide, and so nothing to cancel. */
  message?: boolean;
  /** Something has been typed, so cancelling asks first. */
  unsaved?: boolean;
  children?: ReactNode;
}

/** A tap beside it does not close it: in a moving vehicle that is seldom meant. */
export function Dialog({ title, body, onClose, message, unsaved, children }: DialogProps): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  // In place, because a phone can't put one dialog over another.
  const [asking, setAsking] = useState(false);
  function cancel(): void {
    if (!unsaved) return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={cancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
          <Card floating style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <Label kind="heading" role="heading">
              {asking ? t("common.discardQuestion") : title}
            </Label>
            {asking && (
              <>
                <Button label={t("common.keepEditing")} onPress={() => setAsking(false)} />
                <Button kind="danger" label={t("common.discard")} onPress={onClose} />
              </>
            )}
            <View style={asking ? styles.hidden : layout.stack}>
              {body ? <Label tone="muted">{body}</Label> : null}
              {children}
              <Button kind="quiet" label={t(message ? "common.close" : "common.cancel")} onPress={cancel} />
            </View>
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
  hidden: { display: "none" },
});
