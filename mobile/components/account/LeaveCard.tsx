import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useWords } from "../../hooks/useWords";
import { Card, Row, toast } from "../ui";

export function LeaveCard(): ReactNode {
  const { account, outbox } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const withAccount = useSignInGate();
  function askToSignOut(): void {
    const count = outbox.state.items.filter(({ refused }) => !refused).length;
    ask.choice({
      title: t("account.signOutQuestion"),
      body: count > 0 ? t("account.unsent", { count }) : t("account.signOutHint"),
      choices: [{ label: t("account.signOut"), act: () => account.signOut() }],
    });
  }
  function askToDelete(): void {
    const act = (): Promise<void> => account.remove().then(() => toast(t("account.removed")));
    ask.choice({
      title: t("account.removeQuestion"),
      body: t("account.removeWarning"),
      choices: [{ label: t("account.remove"), danger: true, act }],
    });
  }
  return (
    <Card>
      <Row
        icon="log-out"
        tone="muted"
        title={t("account.signOut")}
        description={t("account.signOutHint")}
        onPress={askToSignOut}
      />
      <Row
        icon="trash"
        tone="danger"
        title={t("account.remove")}
        description={t("account.removeHint")}
        onPress={() => withAccount(askToDelete)}
      />
    </Card>
  );
}
