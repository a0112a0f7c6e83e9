import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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

/** Keep it out of deferred renders: FlashList drops a row's layout while it renders, and throws if that row then reports. */
export function List<Item>({ items, keyOf, show, above, empty }: ListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <FadeIn order={index}>
          <View style={styles.item}>{show(item, index)}</View>
        </FadeIn>
      )}
      drawDistance={BEYOND_THE_EDGES}
      ListHeaderComponent={above ? <View style={styles.item}>{above}</View> : null}
      ListEmptyComponent={empty}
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
