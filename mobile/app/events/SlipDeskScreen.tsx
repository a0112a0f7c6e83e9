import type { StaticScreenProps } from "@react-navigation/native";
import { type Problem, problemOf } from "@twotrack/core/contract/error";
import { type Slip, type SlipScan, withFrame } from "@twotrack/core/scoring/slip";
import { type ReactNode, useRef, useState } from "react";
import { type Organising, WithLedger } from "../../components/events/WithEvent";
import { QrScanner } from "../../components/camera/QrScanner";
import { Card, Failure, Label, List, Page, ProgressBar, Row } from "../../components/ui";
import { Columns } from "../../components/ui/Columns";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import { lacksSlip } from "../../services/events/desk";
import { entryLine } from "../../services/events/phrases";

function SlipScanner({ eventId }: { eventId: string }): ReactNode {
  const { events, device, faults } = useServices();
  const { t } = useWords();
  const scan = useRef<SlipScan | null>(null);
  const [outcome, setOutcome] = useState<{ share?: number; slip?: Slip; problem?: Problem }>({});

  async function take(frame: string): Promise<void> {
    const before = scan.current;
    const { tag, parts } = (scan.current = withFrame(before, frame));
    // The other phone goes on showing its frames after the last one was read.
    if (before?.tag === tag && !before.parts.includes(null) && !outcome.problem) return;
    const slip = await events.desk.takeSlip(eventId, scan.current);
    setOutcome(slip ? { slip } : { share: parts.filter(Boolean).length / parts.length });
    if (slip) device.speaker.play("success").catch(faults.report);
  }

  const { share, slip, problem } = outcome;
  return (
    <Card>
      <Columns
        first={
          <QrScanner
            onCode={(frame) => void take(frame).catch((error: unknown) => setOutcome({ problem: problemOf(error) }))}
          />
        }
      >
        {share !== undefined && <ProgressBar label={t("events.slip.title")} share={share} />}
        {problem ? (
          <Failure problem={problem} />
        ) : (
          <Label kind={slip ? "strong" : "body"} tone={slip ? "success" : "muted"} centred role="status">
            {slip
              ? t("events.desk.taken", { name: slip.entry.driverName, count: slip.scores.length })
              : t("events.desk.hint")}
          </Label>
        )}
      </Columns>
    </Card>
  );
}

function SlipDesk({ event, ledger }: Organising): ReactNode {
  const { t } = useWords();
  const missing = ledger.cards.filter(lacksSlip);
  return (
    <Page list title={t("events.desk.title")} subtitle={event.name}>
      <List
        items={missing}
        keyOf={({ entry }) => entry.id}
        show={({ entry }) => (
          <Card>
            <Row icon="hourglass" tone="warning" title={entry.driverName} description={entryLine(event, entry)} />
          </Card>
        )}
        above={
          <>
            <SlipScanner eventId={event.id} />
            <Label kind="heading" role="heading">
              {t("events.desk.missing", { count: missing.length })}
            </Label>
          </>
        }
      />
    </Page>
  );
}

export function SlipDeskScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithLedger {...route.params}>{(held) => <SlipDesk {...held} />}</WithLedger>;
}
