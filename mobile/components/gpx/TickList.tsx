import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Icon, Label, layout, List, Row, type RowProps, Touchable } from "../ui";

interface TickListProps {
  hint: string;
  rows: Pick<RowProps, "icon" | "title" | "description">[];
  /** What can be done with the rows that are ticked, given in the order of their ticking. */
  actions: (ticked: number[]) => ReactNode;
}

export function TickList({ hint, rows, actions }: TickListProps): ReactNode {
  const { t } = useWords();
  const [ticked, setTicked] = useState(() => new Set(rows.keys()));
  const all = ticked.size === rows.length;
  function toggle(index: number): void {
    const next = new Set(ticked);
    if (!next.delete(index)) next.add(index);
    setTicked(next);
  }
  return (
    <List
      items={rows.map((row, index) => ({ row, index, checked: ticked.has(index) }))}
      keyOf={({ index }) => String(index)}
      above={
        <>
          <Card>
            <Label tone="muted">{hint}</Label>
            {actions([...ticked])}
          </Card>
          <View style={[layout.row, layout.wrap]}>
            <Label kind="strong" style={layout.grow}>
              {t("gpx.ticked", { ticked: ticked.size, all: rows.length })}
            </Label>
            <Button
              kind="quiet"
              label={t(all ? "gpx.tickNone" : "gpx.tickAll")}
              onPress={() => setTicked(new Set(all ? [] : rows.keys()))}
            />
          </View>
        </>
      }
      show={({ row, index, checked }) => (
        <Touchable role="checkbox" aria-checked={checked} aria-label={row.title} onPress={() => toggle(index)}>
          <Card>
            <Row {...row} tone="secondary">
              <Icon
                name={checked ? "checkmark-circle" : "ellipse-outline"}
                size={28}
                tone={checked ? "primary" : "muted"}
              />
            </Row>
          </Card>
        </Touchable>
      )}
    />
  );
}
