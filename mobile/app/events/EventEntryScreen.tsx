import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ScoreLine, ScoreSheets, totalOf } from "@twotrack/core/scoring/sheet";
import { type ReactNode, useMemo, useState } from "react";
import { ManualScoreDialog, VoidDialog } from "../../components/events/RulingDialogs";
import { ScoreRow } from "../../components/events/ScoreRow";
import { type Organising, WithLedger } from "../../components/events/WithEvent";
import { Card, Label, List, Page, RoundButton, Row } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDeskBoard } from "../../hooks/events/useStandings";
import { useLeaveWhen } from "../../hooks/useLeaveWhen";
import { useWords } from "../../hooks/useWords";
import type { Verdict } from "../../services/events/desk";
import { entryLine } from "../../services/events/phrases";

function EntrySheet({ event, ledger, entryId }: Organising & { entryId: string }): ReactNode {
  const { desk } = useServices().events;
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const [ruling, setRuling] = useState<"manual" | ScoreLine>();
  const card = ledger.cards.find(({ entry }) => entry.id === entryId);
  const skipCosts = useDeskBoard(event, ledger)?.skipCosts;
  const lines = useMemo(
    () => (card ? new ScoreSheets(event).linesOf(card, skipCosts).reverse() : []),
    [event, card, skipCosts],
  );
  useLeaveWhen(!card);
  if (!card) return null;

  const { entry } = card;
  const dialog = {
    rule: (verdict: Verdict) => desk.rule(event.id, entryId, verdict),
    onClose: () => setRuling(undefined),
  };
  const removal = { label: t("events.entries.remove"), danger: true, act: () => desk.removeEntry(event.id, entryId) };
  return (
    <Page
      list
      title={entry.driverName}
      subtitle={entryLine(event, entry)}
      actions={
        <RoundButton
          kind="glass"
          icon="trash-outline"
          label={removal.label}
          onPress={() =>
            ask.choice({ title: entry.driverName, body: t("events.entries.removeHint"), choices: [removal] })
          }
        />
      }
    >
      <List
        items={lines}
        keyOf={({ id }) => id}
        show={(line) => <ScoreRow line={line} onPress={line.counts ? () => setRuling(line) : undefined} />}
        above={
          <Card>
            <Label kind="title">{t("events.points", { count: totalOf(lines) })}</Label>
            <Row icon="hand-left" tone="warning" title={t("events.rulings.add")} onPress={() => setRuling("manual")} />
            <Row
              icon="analytics"
              title={t("events.trace.title")}
              description={t("events.trace.hint")}
              onPress={() => navigation.navigate("EventTrace", { id: event.id, entryId, name: entry.driverName })}
            />
            <Label kind="small" tone="muted">
              {t(lines.length > 0 ? "events.rulings.tapToVoid" : "events.log.empty")}
            </Label>
          </Card>
        }
      />
      {ruling === "manual" ? (
        <ManualScoreDialog {...dialog} penalties={event.penalties} />
      ) : (
        ruling && <VoidDialog {...dialog} line={ruling} />
      )}
    </Page>
  );
}

export function EventEntryScreen({ route: { params } }: StaticScreenProps<{ id: string; entryId: string }>): ReactNode {
  return <WithLedger id={params.id}>{(held) => <EntrySheet {...held} entryId={params.entryId} />}</WithLedger>;
}
