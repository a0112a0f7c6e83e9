import type { Reminder } from "@twotrack/core/contract/reminder";
import { standingOf } from "@twotrack/core/upkeep/due";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useNow } from "../../hooks/useNow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { dayText } from "../../services/base/day";
import { mileageText } from "../../services/upkeep/mileage";
import { Card, layout, RoundButton, Row, type Stat, Stats } from "../ui";

const ICONS = { service: "construct", insurance: "shield-checkmark", inspection: "clipboard" } as const;
const TONES = { later: "success", soon: "warning", overdue: "danger" } as const;

export function ReminderCard({ reminder, onEdit }: { reminder: Reminder; onEdit: () => void }): ReactNode {
  const { reminders, odometers } = useServices();
  const { t, format } = useWords();
  const ask = useAsk();
  const odometerKm = useWatch(odometers, () => odometers.kmOf(reminder.vehicleId));
  const { daysLeft, kmLeft, urgency } = standingOf(reminder, useNow(60_000), odometerKm);
  const name = t(`reminders.types.${reminder.type}`);

  const stats: Stat[] = [
    {
      icon: "calendar",
      value: dayText(reminder.dueDate, format),
      label: t(daysLeft < 0 ? "reminders.daysAgo" : "reminders.inDays", { count: Math.abs(daysLeft) }),
    },
  ];
  if (reminder.dueKm !== null) {
    const distance = mileageText(Math.abs(kmLeft ?? 0), format);
    const label =
      kmLeft === null
        ? t("reminders.dueReading")
        : t(kmLeft < 0 ? "reminders.distanceAgo" : "reminders.inDistance", { distance });
    stats.push({ icon: "speedometer", value: mileageText(reminder.dueKm, format), label });
  }

  function askDelete(): void {
    ask.deletion({ title: t("reminders.deleteQuestion", { name }), act: () => reminders.remove(reminder.id) });
  }

  return (
    <Card>
      <Row
        icon={ICONS[reminder.type]}
        tone={TONES[urgency]}
        title={name}
        description={t(`reminders.urgency.${urgency}`)}
      >
        <View style={[layout.row, { gap: 6 }]}>
          <RoundButton kind="inset" icon="create-outline" label={`${t("common.edit")}: ${name}`} onPress={onEdit} />
          <RoundButton
            kind="inset"
            icon="trash-outline"
            tone="danger"
            label={`${t("common.delete")}: ${name}`}
            onPress={askDelete}
          />
        </View>
      </Row>
      <Stats stats={stats} />
    </Card>
  );
}
