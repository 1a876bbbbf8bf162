import {
  createContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { spacing } from "../../theme";

export interface ScrollHandle {
  /** Scrolls until `view`, a descendant, is at the top. */
  scrollToView: (view: View | null) => void;
}

export const ScrollContext = createContext<ScrollHandle | null>(null);

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollHandle>;
}

/** The scrolling body of a screen or sheet. Fields inside it can scroll themselves into view. */
export function ScrollBody({
  ref,
  contentContainerStyle,
  children,
  ...scrollProps
}: ScrollBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handle = useMemo<ScrollHandle>(
    () => ({
      scrollToView: (view) => {
        if (contentRef.current) {
          view?.measureLayout(contentRef.current, (_left, top) => {
            scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.lg, 0) });
          });
        }
      },
    }),
    [],
  );
  useImperativeHandle(ref, () => handle, [handle]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <ScrollContext value={handle}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
