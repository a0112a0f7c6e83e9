import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SOLID } from "../../constants/theme";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useWords } from "../../hooks/useWords";
import { dayOf } from "../../services/base/day";
import { Label } from "./Label";
import { layout } from "./layout";
import { RoundButton } from "./RoundButton";
import { Touchable } from "./Touchable";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Days are `YYYY-MM-DD`. */
interface CalendarProps {
  value: string;
  earliest?: string;
  onChange: (day: string) => unknown;
}

export function Calendar({ value, earliest = "", onChange }: CalendarProps): ReactNode {
  const locale = useWords().language === "de" ? de : enGB;
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const weeks = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { locale });
  const text = (day: Date, pattern: string): string => format(day, pattern, { locale });

  function pageButton(step: -1 | 1): ReactNode {
    const other = addMonths(month, step);
    return (
      <RoundButton
        kind="inset"
        icon={step < 0 ? "chevron-back" : "chevron-forward"}
        label={text(other, "LLLL y")}
        disabled={dayOf(endOfMonth(other)) < earliest}
        repeats
        onPress={() => setMonth(other)}
      />
    );
  }
  function dayButton(date: Date): ReactNode {
    const day = dayOf(date);
    if (date.getMonth() !== month.getMonth()) return <View key={day} style={styles.day} />;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={text(date, "PPPP")}
        aria-checked={day === value}
        disabled={day < earliest}
        style={[styles.day, day === value && styles.chosen]}
        onPress={() => onChange(day)}
      >
        <Label kind="strong" tone={day === value ? "white" : "text"}>
          {date.getDate()}
        </Label>
      </Touchable>
    );
  }

  return (
    <ModestText>
      <View>
        <View style={layout.row}>
          {pageButton(-1)}
          <Label kind="strong" centred style={layout.fill}>
            {text(month, "LLLL y")}
          </Label>
          {pageButton(1)}
        </View>
        <View style={styles.week} aria-hidden>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.day}>
              <Label kind="small" tone="muted">
                {text(addDays(weeks[0], weekday), "EEEEEE")}
              </Label>
            </View>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week.getTime()} style={styles.week}>
            {WEEKDAYS.map((weekday) => dayButton(addDays(week, weekday)))}
          </View>
        ))}
      </View>
    </ModestText>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", marginHorizontal: -14 },
  day: { flex: 1, minHeight: 44, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  chosen: { backgroundColor: SOLID.blue },
});
