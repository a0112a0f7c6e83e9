import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback, useDeferredValue } from "react";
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

/** The rows follow in a render that gives way to fixes and typing, so a text field belongs in `above`. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { above } = props;
  const { items, keyOf, show, empty } = useDeferredValue(props);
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
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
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
