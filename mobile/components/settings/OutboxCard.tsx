import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Notice, Row } from "../ui";

export function OutboxCard(): ReactNode {
  const { outbox } = useServices();
  const { t, format, explain } = useWords();
  const { items } = useWatch(outbox);
  const ask = useAsk();
  const count = items.filter(({ refused }) => !refused).length;
  const askDelete = (id: string): void =>
    ask.deletion({ title: t("settings.outbox.deleteQuestion"), act: () => outbox.remove(id) });
  return (
    <Card>
      <Row
        icon="paper-plane"
        title={t("settings.outbox.title")}
        description={count > 0 ? t("settings.outbox.waiting", { count }) : t("settings.outbox.empty")}
      />
      {items.map(
        ({ id, addedAt, refused }) =>
          refused && (
            <Notice
              key={id}
              icon="alert-circle"
              tone="warning"
              title={t("settings.outbox.refused", { date: format.date(addedAt), time: format.time(addedAt) })}
              text={explain(refused)}
            >
              <Button kind="quiet" label={t("common.retry")} onPress={() => outbox.retry(id)} />
              <Button kind="quiet" label={t("common.delete")} onPress={() => askDelete(id)} />
            </Notice>
          ),
      )}
    </Card>
  );
}
