import type { Vehicle } from "@twotrack/core/contract/vehicle";
import { addMonths } from "date-fns/addMonths";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { dayOf } from "../../services/base/day";
import type { ReminderDraft } from "../../services/upkeep/reminders";
import { Button, EmptyState, FadeIn, Loading, Notice, SettingsButton } from "../ui";
import { OdometerCard } from "./OdometerCard";
import { ReminderCard } from "./ReminderCard";
import { ReminderDialog } from "./ReminderDialog";

function NotificationsPrompt(): ReactNode {
  const { notifications } = useServices().device;
  const { t } = useWords();
  if (usePermission(notifications, { ask: false }) !== "refused") return null;
  return (
    <Notice icon="notifications-off" tone="warning" text={t("reminders.refused")}>
      <SettingsButton />
    </Notice>
  );
}

export function RemindersTab({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { reminders, device } = useServices();
  const { t } = useWords();
  const own = useWatch(reminders).reminders?.filter(({ vehicleId }) => vehicleId === vehicle.id);
  const [draft, setDraft] = useState<ReminderDraft | null>(null);

  function add(): void {
    const dueDate = dayOf(addMonths(device.clock.now(), 1));
    setDraft({ vehicleId: vehicle.id, type: "service", dueDate, dueKm: null, notifyDaysBefore: 14 });
  }

  if (!own) return <Loading />;
  return (
    <>
      <OdometerCard vehicleId={vehicle.id} />
      <Button icon="add" label={t("reminders.add")} onPress={add} />
      {own.length === 0 ? (
        <EmptyState icon="alarm" title={t("reminders.empty")} hint={t("reminders.emptyHint")} />
      ) : (
        !draft && <NotificationsPrompt />
      )}
      {own.map((reminder, order) => (
        <FadeIn key={reminder.id} order={order}>
          <ReminderCard reminder={reminder} onEdit={() => setDraft(reminder)} />
        </FadeIn>
      ))}
      {draft && <ReminderDialog draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
