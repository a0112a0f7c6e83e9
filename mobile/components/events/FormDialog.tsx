import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "../../hooks/useAttempt";
import type { Form } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import { Button, Dialog, type DialogProps, Label, layout } from "../ui";
import type { Problem } from "@twotrack/core/contract/error";

interface FormDialogProps<Values> extends DialogProps {
  form: Form<Values>;
  /** "Save" when left out. */
  action?: string;
  act: (values: Values) => unknown;
  /** Further buttons. */
  below?: ReactNode;
}

export function ProblemText({ problem }: { problem?: Problem }): ReactNode {
  const { explain } = useWords();
  return (
    problem && (
      <Label tone="danger" role="alert">
        {explain(problem)}
      </Label>
    )
  );
}

export function SideBySide({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={[layout.row, styles.pair]}>
      <View style={layout.fill}>{left}</View>
      <View style={layout.fill}>{right}</View>
    </View>
  );
}

/** Stays open, with what was typed, until the action has worked. */
export function FormDialog<Values>({
  form,
  action,
  act,
  below,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactNode {
  const { t } = useWords();
  const { run, busy, problem } = useAttempt();
  async function submit(): Promise<void> {
    const values = form.values();
    if (values && (await run(() => act(values)))) dialog.onClose();
  }
  return (
    <Dialog {...dialog}>
      {children}
      <ProblemText problem={problem} />
      <Button label={action ?? t("common.save")} busy={busy} onPress={submit} />
      {below}
    </Dialog>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
