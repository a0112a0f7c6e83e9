import { type Reminder, reminderSchema } from "@twotrack/core/contract/reminder";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useForm } from "../../hooks/useForm";
import { useInputs } from "../../hooks/useInputs";
import { useWords } from "../../hooks/useWords";
import { readDecimal } from "../../services/base/typedDecimal";
import type { ReminderDraft } from "../../services/upkeep/reminders";
import { FormDialog } from "../forms/FormDialog";
import { Segmented } from "../ui";
import { DueDateField } from "./DueDateField";

export function ReminderDialog({ draft, onClose }: { draft: ReminderDraft; onClose: () => void }): ReactNode {
  const { reminders } = useServices();
  const { t } = useWords();
  const [type, setType] = useState(draft.type);
  const [dueDate, setDueDate] = useState(draft.dueDate);
  const { shape } = reminderSchema;
  const mileage = useInputs().mileage(t("reminders.dueMileage"), draft.dueKm);
  const form = useForm({
    notifyDaysBefore: {
      label: t("reminders.daysBefore"),
      initial: String(draft.notifyDaysBefore),
      inputMode: "numeric",
      maxLength: 3,
      error: t("reminders.invalid.notifyDaysBefore"),
      read: (text) => shape.notifyDaysBefore.safeParse(readDecimal(text)).data,
    },
    dueKm: {
      ...mileage,
      placeholder: t("reminders.optional"),
      read: (text) => (text.trim() ? shape.dueKm.safeParse(Math.round(mileage.read(text) ?? NaN)).data : null),
    },
  });
  return (
    <FormDialog
      title={t(draft.id ? "reminders.edit" : "reminders.add")}
      form={form}
      picked={type !== draft.type || dueDate !== draft.dueDate}
      act={(typed) => reminders.save({ ...draft, ...typed, type, dueDate })}
      onClose={onClose}
    >
      <Segmented<Reminder["type"]>
        label={t("reminders.type")}
        options={t("reminders.types", { returnObjects: true })}
        value={type}
        onChange={setType}
      />
      <DueDateField day={dueDate} onChange={setDueDate} />
      {form.fields.notifyDaysBefore}
      {form.fields.dueKm}
    </FormDialog>
  );
}
