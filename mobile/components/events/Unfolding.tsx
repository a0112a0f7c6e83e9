import { type ReactNode, useState } from "react";
import { Button, Icon, type IconName, Row } from "../ui";
import { FirstFew } from "../ui/FirstFew";

interface UnfoldingProps {
  icon: IconName;
  title: string;
  value?: string;
}

/** A row that opens, in place, the choice that it shows. A phone can't put one dialog over another. */
export function Unfolding({
  value,
  children,
  ...row
}: UnfoldingProps & { children: (fold: () => void) => ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row {...row} description={value} onPress={() => setOpen(!open)}>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={20} tone="muted" />
      </Row>
      {open && children(() => setOpen(false))}
    </>
  );
}

export function UnfoldingList<Item extends { id: string; name: string }>({
  items,
  onPick,
  ...row
}: UnfoldingProps & { items: Item[]; onPick: (item: Item) => unknown }): ReactNode {
  return (
    <Unfolding {...row}>
      {(fold) => (
        <FirstFew
          count={8}
          items={items}
          show={(item) => (
            <Button
              key={item.id}
              kind="quiet"
              label={item.name}
              onPress={() => {
                fold();
                return onPick(item);
              }}
            />
          )}
        />
      )}
    </Unfolding>
  );
}
