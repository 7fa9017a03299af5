import type { ReactElement } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import { Divider } from "react-native-paper";

import { useAppTheme } from "@/theme/theme";
import { GAP, LIST_WINDOW_SIZE, RADIUS, SCREEN_MARGIN } from "@/theme/tokens";

type Props<Item> = Pick<
  FlatListProps<Item>,
  "ListHeaderComponent" | "ListEmptyComponent" | "ListFooterComponent" | "onEndReached"
> & {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
};

/** A virtualised list that looks like ListGroup, for a Screen with `isScrollable={false}`. */
export function CardList<Item extends { id: string | number }>({
  items,
  renderRow,
  ...listProps
}: Props<Item>) {
  const { colors } = useAppTheme();
  return (
    <FlatList
      tabIndex={0}
      data={items}
      windowSize={LIST_WINDOW_SIZE}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: GAP, paddingBottom: GAP },
  row: { overflow: "hidden" },
  firstRow: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
