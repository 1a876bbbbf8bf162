import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useMemo, type ReactElement, type Ref } from "react";
import { Keyboard, RefreshControl, StyleSheet } from "react-native";
import { spacing, useAppTheme } from "../../theme";
import { CardGap, RowGap } from "./ListGap";
import { useBottomInset } from "./useBottomInset";

// FlashList otherwise follows a row that moves when the list is reordered or filtered.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ItemListProps<Item> extends FlashListProps<Item> {
  /** Selects the gap between items. */
  itemKind?: "row" | "card";
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the screen margin and standard gaps, for `<Screen body="fixed">`. */
export function ItemList<Item>({
  itemKind = "row",
  contentContainerStyle,
  onRefresh,
  refreshing,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = spacing.lg + useBottomInset();
  const contentStyle = useMemo(
    () => StyleSheet.flatten([styles.content, { paddingBottom }, contentContainerStyle]),
    [paddingBottom, contentContainerStyle],
  );

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      ItemSeparatorComponent={itemKind === "row" ? RowGap : CardGap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={contentStyle}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refreshing ?? false}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        ) : undefined
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
