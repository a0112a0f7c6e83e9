import { clamp } from "@twotrack/core/geo/point";
import { type ReactNode, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, SCRIM } from "../../constants/theme";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { BounceShield } from "./BounceShield";
import { Button } from "./Button";
import { Card } from "./Card";
import { Label } from "./Label";
import { layout } from "./layout";
import { Failure } from "./States";

/** A way out of a dialog that loses something, and so is asked about first. */
interface Loss {
  title: string;
  body?: string;
  label: string;
  act?: () => unknown;
}

export interface DialogProps {
  title: string;
  body?: string;
  onClose: () => void;
  /** There is nothing to decide, and so nothing to cancel. */
  message?: boolean;
  /** Something has been entered, so cancelling asks first. */
  unsaved?: boolean;
  /** Offers to delete what the dialog edits. */
  deletion?: Loss;
  children?: ReactNode;
}

const WIDTH = 400;

function LossAnswers({ loss, onKeep, onLost }: { loss: Loss; onKeep: () => void; onLost: () => void }): ReactNode {
  const { t } = useWords();
  const { run, busy, problem } = useAttempt();
  return (
    <>
      {problem && <Failure problem={problem} />}
      <Button label={t("common.keepEditing")} onPress={onKeep} />
      <Button
        kind="danger"
        label={loss.label}
        busy={busy}
        onPress={async () => (await run(() => loss.act?.())) && onLost()}
      />
    </>
  );
}

/** A tap beside it does not close it: in a moving vehicle that is seldom meant. */
export function Dialog({ title, body, onClose, message, unsaved, deletion, children }: DialogProps): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const maxWidth = WIDTH * clamp(useWindowDimensions().fontScale, 1, PAGE_WIDTH / WIDTH);
  // In place, because a phone can't put one dialog over another.
  const [asking, setAsking] = useState<Loss | null>(null);
  const shown = asking ?? { title, body };
  function ask(loss: Loss): void {
    Keyboard.dismiss();
    setAsking(loss);
  }
  function cancel(): void {
    if (asking) setAsking(null);
    else if (unsaved) ask({ title: t("common.discardQuestion"), label: t("common.discard") });
    else onClose();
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
          <Card floating style={[styles.card, { maxWidth, marginTop: top, marginBottom: bottom }]}>
            <Label kind="heading" role="heading">
              {shown.title}
            </Label>
            {shown.body ? <Label tone="muted">{shown.body}</Label> : null}
            {asking && <LossAnswers loss={asking} onKeep={() => setAsking(null)} onLost={onClose} />}
            <View style={asking ? styles.hidden : layout.stack}>
              {children}
              {deletion && (
                <Button kind="quiet" icon="trash-outline" label={deletion.label} onPress={() => ask(deletion)} />
              )}
              <Button kind="quiet" label={t(message ? "common.close" : "common.cancel")} onPress={cancel} />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
      <BounceShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20, paddingVertical: 8 },
  card: { width: "100%", padding: 20 },
  hidden: { display: "none" },
});
