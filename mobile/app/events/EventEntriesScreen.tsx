import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EntryRow } from "../../components/events/EntryRow";
import { type Organising, WithLedger } from "../../components/events/WithEvent";
import { Button, EmptyState, List, Page } from "../../components/ui";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";

function Entries({ event, ledger }: Organising): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const { navigate } = useNavigation();
  const now = useNow();
  return (
    <Page
      list
      title={t("events.entries.title")}
      subtitle={t("events.updated", { ago: ageText(wording, now - ledger.receivedAt) })}
    >
      <List
        items={ledger.cards}
        keyOf={({ entry }) => entry.id}
        show={(card) => <EntryRow event={event} card={card} now={now} />}
        empty={
          <EmptyState
            icon="people"
            title={t("events.entries.empty")}
            hint={t("events.entries.emptyHint", { code: event.code })}
          >
            <Button
              icon="share-social"
              label={t("events.invite.title")}
              onPress={() => navigate("EventInvite", { id: event.id })}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}

export function EventEntriesScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithLedger {...route.params}>{(held) => <Entries {...held} />}</WithLedger>;
}
