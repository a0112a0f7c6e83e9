import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { type Competing, WithEntry } from "../../components/events/WithEvent";
import { QrCode } from "../../components/camera/QrCode";
import { Card, Label, Page, Row } from "../../components/ui";
import { Columns } from "../../components/ui/Columns";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import { ownSlipFrames } from "../../services/events/entries";
import { entryLine } from "../../services/events/phrases";

const FRAME_MS = 700;

function TimeSlip({ event, own }: Competing): ReactNode {
  const { schedule } = useServices();
  const { t } = useWords();
  const frames = useMemo(() => ownSlipFrames(event, own), [event, own]);
  const [turn, setTurn] = useState(0);
  useEffect(
    () => (frames.length > 1 ? schedule.after(FRAME_MS, () => setTurn(turn + 1)) : undefined),
    [frames.length, schedule, turn],
  );
  const shown = turn % frames.length;
  const { entry } = own.card;
  return (
    <Page title={t("events.slip.title")} subtitle={event.name}>
      <Card>
        <Columns first={<QrCode text={frames[shown]} label={t("events.slip.title")} size={320} />}>
          {frames.length > 1 && (
            <Label kind="strong" centred>
              {t("events.slip.frame", { shown: shown + 1, all: frames.length })}
            </Label>
          )}
          <Row icon="person" title={entry.driverName} description={entryLine(event, entry)} />
          <Label tone="muted">{t("events.slip.hint")}</Label>
        </Columns>
      </Card>
    </Page>
  );
}

export function TimeSlipScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithEntry {...route.params}>{(held) => <TimeSlip {...held} />}</WithEntry>;
}
