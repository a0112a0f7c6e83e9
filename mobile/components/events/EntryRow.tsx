import { useNavigation } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import type { Scorecard } from "@twotrack/core/contract/score";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { entryLine, lastSync } from "../../services/events/phrases";
import { Card, Icon, Label, layout, Row } from "../ui";

function Mark({ good, text }: { good: boolean; text: string }): ReactNode {
  const tone = good ? "success" : "warning";
  return (
    <View style={styles.mark}>
      <Icon name={good ? "checkmark-circle" : "alert-circle"} size={16} tone={tone} />
      <Label kind="small" tone={tone} style={layout.shrink}>
        {text}
      </Label>
    </View>
  );
}

export function EntryRow({
  event,
  card: { entry, scores },
  now,
}: {
  event: Event;
  card: Scorecard;
  now: number;
}): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const navigation = useNavigation();
  const current = entry.courseVersion === event.version;
  return (
    <Card>
      <Row
        icon="person"
        title={entry.driverName}
        description={`${entryLine(event, entry)}\n${lastSync(wording, entry, now)}`}
        onPress={() => navigation.navigate("EventEntry", { id: event.id, entryId: entry.id })}
      />
      <View style={styles.marks}>
        <Mark good={current} text={t(current ? "events.entries.currentCourse" : "events.entries.oldCourse")} />
        <Mark good={entry.hasMap} text={t(entry.hasMap ? "events.entries.hasMap" : "events.entries.noMap")} />
        {scores.some(({ broken }) => broken) && <Mark good={false} text={t("events.remarks.broken")} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  mark: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 4 },
});
