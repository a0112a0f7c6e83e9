import { type ReactNode, useState } from "react";
import { useWords } from "../../hooks/useWords";
import { Button } from "./Button";

const MORE = 40;

interface FirstFewProps<Item> {
  count: number;
  items: readonly Item[];
  /** Gives each its key. */
  show: (item: Item, index: number) => ReactNode;
}

/** A list within something that scrolls already. It grows on request, so a long one is never drawn at once. */
export function FirstFew<Item>({ count, items, show }: FirstFewProps<Item>): ReactNode {
  const { t } = useWords();
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map(show)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={`${t("common.expand")} (${items.length - shown})`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
