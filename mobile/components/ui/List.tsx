import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSteps } from "../../hooks/useSteps";
import { FadeIn } from "./FadeIn";

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  show: (item: Item, index: number) => ReactNode;
  above?: ReactNode;
  empty?: ReactElement;
}

/** The phones' default. The browser's is twice that. */
const BEYOND_THE_EDGES = 250;
const ROWS_A_STEP = 2;
const STEPS = 6;

/** FlashList would mount a screenful in one task, so it is given its first rows a few at a time. */
function useRowsSoFar<Item>(items: readonly Item[]): readonly Item[] {
  const last = Math.min(Math.ceil(items.length / ROWS_A_STEP), STEPS);
  const step = useSteps(last);
  return step < last ? items.slice(0, step * ROWS_A_STEP) : items;
}

/** Change its items in no deferred render: FlashList drops a row's layout while it renders, and throws if that row then reports. */
export function List<Item>({ items, keyOf, show, above, empty }: ListProps<Item>): ReactNode {
  const rows = useRowsSoFar(items);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <FadeIn order={index}>
        <View style={styles.item}>{show(item, index)}</View>
      </FadeIn>
    ),
    [show],
  );
  return (
    <FlashList
      data={rows}
      aria-busy={rows !== items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      drawDistance={BEYOND_THE_EDGES}
      ListHeaderComponent={above ? <View style={styles.item}>{above}</View> : null}
      ListEmptyComponent={items.length === 0 ? empty : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A keyboard can then scroll a list that holds no button.
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 10 },
  item: { paddingHorizontal: 16, paddingVertical: 6, gap: 12 },
});
