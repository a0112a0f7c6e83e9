import { type Reminder, reminderSchema } from "@twotrack/core/contract/reminder";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { mileageUnit, readMileage, typedMileage } from "../../services/upkeep/mileage";
import type { ReminderDraft } from "../../services/upkeep/reminders";
import { Button, Dialog, Failure, Field, Segmented } from "../ui";
import { DueDateField } from "./DueDateField";

const draftSchema = reminderSchema.partial({ id: true });

export function ReminderDialog({ draft, onClose }: { draft: ReminderDraft; onClose: () => void }): ReactNode {
  const { reminders } = useServices();
  const { t, format } = useWords();
  const { run, busy, problem } = useAttempt();
  const [type, setType] = useState(draft.type);
  const [dueDate, setDueDate] = useState(draft.dueDate);
  const [mileage, setMileage] = useState(typedMileage(draft.dueKm, format));
  const [days, setDays] = useState(String(draft.notifyDaysBefore));
  const [tried, setTried] = useState(false);

  const { data, error } = draftSchema.safeParse({
    ...draft,
    type,
    dueDate,
    dueKm: mileage.trim() ? Math.round(readMileage(mileage, format)) : null,
    notifyDaysBefore: /^\d+$/.test(days.trim()) ? Number(days) : NaN,
  });
  const errorOf = (field: "dueKm" | "notifyDaysBefore"): string | undefined =>
    tried && error?.issues.some(({ path }) => path[0] === field) ? t(`reminders.invalid.${field}`) : undefined;
  async function save(): Promise<void> {
    setTried(true);
    if (data && (await run(() => reminders.save(data)))) onClose();
  }

  return (
    <Dialog title={t(draft.id ? "reminders.edit" : "reminders.add")} onClose={onClose}>
      <Segmented<Reminder["type"]>
        label={t("reminders.type")}
        options={t("reminders.types", { returnObjects: true })}
        value={type}
        onChange={setType}
      />
      <DueDateField day={dueDate} onChange={setDueDate} />
      <Field
        inputMode="numeric"
        maxLength={3}
        label={t("reminders.daysBefore")}
        error={errorOf("notifyDaysBefore")}
        value={days}
        onChangeText={setDays}
      />
      <Field
        inputMode="decimal"
        label={t("reminders.dueMileage", { unit: mileageUnit(format).name })}
        placeholder={t("reminders.optional")}
        error={errorOf("dueKm")}
        value={mileage}
        onChangeText={setMileage}
      />
      {problem && <Failure problem={problem} />}
      <Button label={t("common.save")} busy={busy} onPress={save} />
    </Dialog>
  );
}
