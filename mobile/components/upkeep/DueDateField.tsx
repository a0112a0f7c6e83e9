import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { dayOf, dayText } from "../../services/base/day";
import { Button, Label } from "../ui";
import { Calendar } from "../ui/Calendar";

export function DueDateField({ day, onChange }: { day: string; onChange: (day: string) => void }): ReactNode {
  const { t, format } = useWords();
  const [open, setOpen] = useState(false);
  const shown = dayText(day, format);
  function choose(chosen: string): void {
    onChange(chosen);
    setOpen(false);
  }
  return (
    <View style={styles.field}>
      <Label kind="small" tone="muted" aria-hidden>
        {t("reminders.dueDate")}
      </Label>
      <View style={styles.buttons}>
        <Button
          kind="quiet"
          icon="calendar"
          label={shown}
          aria-label={`${t("reminders.dueDate")}: ${shown}`}
          aria-expanded={open}
          style={styles.date}
          onPress={() => setOpen(!open)}
        />
        <Button
          kind="quiet"
          label={t("reminders.yearLater")}
          repeats
          onPress={() => choose(dayOf(addYears(parseISO(day), 1)))}
        />
      </View>
      {open && <Calendar value={day} onChange={choose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  date: { flexGrow: 1 },
});
