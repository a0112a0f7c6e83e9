import type { ReactNode } from "react";
import { useAttempt } from "../../hooks/useAttempt";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Failure } from "./States";

export interface ChoiceQuestion {
  title: string;
  body?: string;
  choices: { label: string; danger?: boolean; act: () => unknown }[];
}

export function ChoiceDialog({ choices, ...dialog }: ChoiceQuestion & { onClose: () => void }): ReactNode {
  const { run, busy, problem } = useAttempt();
  return (
    <Dialog {...dialog} message={choices.length === 0}>
      {problem && <Failure problem={problem} />}
      {choices.map(({ label, danger, act }) => (
        <Button
          key={`${dialog.title} ${label}`}
          large
          label={label}
          kind={danger ? "danger" : "brand"}
          disabled={busy}
          onPress={async () => (await run(act)) && dialog.onClose()}
        />
      ))}
    </Dialog>
  );
}
