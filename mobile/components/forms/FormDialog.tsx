import { type ReactNode } from "react";
import { useAttempt } from "../../hooks/useAttempt";
import type { Form } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import { Button, Dialog, type DialogProps, Failure } from "../ui";

interface FormDialogProps<Values> extends DialogProps {
  form: Form<Values>;
  /** "Save" when left out. */
  action?: string;
  act: (values: Values) => unknown;
  /** Something has been changed that is not typed, such as a date. */
  picked?: boolean;
}

/** Stays open, with what was typed, until the action has worked. */
export function FormDialog<Values>({
  form,
  action,
  act,
  picked,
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
    <Dialog {...dialog} unsaved={form.changed || picked}>
      {children}
      {problem && <Failure problem={problem} />}
      <Button label={action ?? t("common.save")} busy={busy} onPress={submit} />
    </Dialog>
  );
}
