import { MAX_NAME_LENGTH, nameSchema } from "@twotrack/core/contract/basics";
import { type ReactNode, useState } from "react";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Field } from "./Field";

export interface NameQuestion {
  title: string;
  initial: string;
  /** "Save" when left out. */
  action?: string;
  act: (name: string) => unknown;
}

export function NameDialog({
  title,
  initial,
  action,
  act,
  onClose,
}: NameQuestion & { onClose: () => void }): ReactNode {
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  const [typed, setTyped] = useState(initial);
  const [refused, setRefused] = useState(false);
  async function submit(): Promise<void> {
    const name = nameSchema.safeParse(typed).data;
    setRefused(!name);
    if (name && (await run(() => act(name)))) onClose();
  }
  const error = refused ? t("common.nameNeeded") : problem && explain(problem);
  return (
    <Dialog title={title} unsaved={typed !== initial} onClose={onClose}>
      <Field
        label={t("common.name")}
        value={typed}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={() => void submit()}
      />
      <Button label={action ?? t("common.save")} busy={busy} onPress={submit} />
    </Dialog>
  );
}
