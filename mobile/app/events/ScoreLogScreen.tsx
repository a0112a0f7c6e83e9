import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScoreRow } from "../../components/events/ScoreRow";
import { type Competing, WithEntry } from "../../components/events/WithEvent";
import { EmptyState, List, Page } from "../../components/ui";
import { useOwnScore } from "../../hooks/events/useOwnScore";
import { useWords } from "../../hooks/useWords";

function ScoreLog({ event, own }: Competing): ReactNode {
  const { t } = useWords();
  const { lines, points } = useOwnScore(event, own);
  return (
    <Page list title={t("events.log.title")} subtitle={t("events.points", { count: points })}>
      <List
        items={[...lines].reverse()}
        keyOf={({ id }) => id}
        show={(line) => <ScoreRow line={line} unsent={own.unsent.some(({ id }) => id === line.id)} />}
        empty={<EmptyState icon="flag" title={t("events.log.empty")} hint={t("events.log.emptyHint")} />}
      />
    </Page>
  );
}

export function ScoreLogScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithEntry {...route.params}>{(held) => <ScoreLog {...held} />}</WithEntry>;
}
