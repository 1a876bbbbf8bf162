import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ItemList } from "../../../../shared/ui";
import type { ScrollRegion } from "../../hooks/planning/DragController";
import { useDragController, ViewportContext } from "../../hooks/planning/useDrag";

/** An `ItemList` that scrolls while a dragged job is near its top or bottom edge. */
export function DragList<Item>(listProps: ComponentProps<typeof ItemList<Item>>): ReactElement {
  const controller = useDragController();
  const viewportRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    const region: ScrollRegion = {
      viewportRef,
      scrollBy: (distance) => {
        const list = listRef.current;
        list?.scrollToOffset({
          offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
          animated: false,
        });
      },
    };
    controller.scrollRegions.add(region);
    return () => void controller.scrollRegions.delete(region);
  }, [controller]);

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ViewportContext value={viewportRef}>
        <ItemList {...listProps} ref={listRef} />
      </ViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
