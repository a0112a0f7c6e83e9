import { AppError } from "@twotrack/core/contract/error";
import { type EventDetails, eventDetailsSchema } from "@twotrack/core/contract/event";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useInputs } from "../../../hooks/useInputs";
import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import { dayOf, dayText } from "../../../services/base/day";
import { type DialogProps, Label, Segmented } from "../../ui";
import { Calendar } from "../../ui/Calendar";
import { FormDialog } from "../../forms/FormDialog";
import { SideBySide } from "../../forms/SideBySide";
import { Unfolding } from "../Unfolding";

function DayRow({ title, day, onChange }: { title: string; day: string; onChange: (day: string) => void }): ReactNode {
  return (
    <Unfolding icon="calendar" title={title} value={dayText(day, useWords().format)}>
      {(fold) => (
        <Calendar
          value={day}
          onChange={(picked) => {
            onChange(picked);
            fold();
          }}
        />
      )}
    </Unfolding>
  );
}

interface DetailsDialogProps extends Pick<DialogProps, "title" | "deletion" | "onClose"> {
  details: EventDetails;
  act: (details: EventDetails) => unknown;
}

export function DetailsDialog({ details, act, ...dialog }: DetailsDialogProps): ReactNode {
  const { t } = useWords();
  const inputs = useInputs();
  const [mode, setMode] = useState(details.mode);
  const [firstBefore, lastBefore] = [details.startsAt, details.endsAt].map((at) => dayOf(at));
  const [firstDay, setFirstDay] = useState(firstBefore);
  const [lastDay, setLastDay] = useState(lastBefore);

  const form = useForm({
    name: inputs.name(details.name),
    from: inputs.time(t("events.details.startTime"), details.startsAt),
    until: inputs.time(t("events.details.endTime"), details.endsAt),
    startIntervalS: inputs.number(
      t("events.details.interval"),
      details.startIntervalS,
      eventDetailsSchema.shape.startIntervalS,
    ),
  });

  function moveStart(day: string): void {
    if (lastDay === firstDay || lastDay < day) setLastDay(day);
    setFirstDay(day);
  }

  return (
    <FormDialog
      {...dialog}
      form={form}
      picked={mode !== details.mode || firstDay !== firstBefore || lastDay !== lastBefore}
      act={({ from, until, ...typed }) => {
        const [startsAt, endsAt] = [`${firstDay}T${from}`, `${lastDay}T${until}`].map((text) =>
          parseISO(text).getTime(),
        );
        if (endsAt <= startsAt) throw new AppError("events.endsBeforeStart");
        return act({ ...typed, mode, startsAt, endsAt });
      }}
    >
      {form.fields.name}
      <Segmented
        label={t("events.details.kind")}
        options={t("events.modes", { returnObjects: true })}
        value={mode}
        onChange={setMode}
      />
      <Label kind="small" tone="muted">
        {t(`events.modeHints.${mode}`)}
      </Label>
      <DayRow title={t("events.details.firstDay")} day={firstDay} onChange={moveStart} />
      <DayRow title={t("events.details.lastDay")} day={lastDay} onChange={setLastDay} />
      <SideBySide>
        {form.fields.from}
        {form.fields.until}
      </SideBySide>
      {form.fields.startIntervalS}
    </FormDialog>
  );
}
