import { createContext, useMemo, useRef, type ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type TextInput,
} from "react-native";
import { spacing } from "../../theme";
import { computeRevealOffset } from "./revealOffset";

/** Keeps the title of a field's card in view. */
const SCROLL_TOP_MARGIN = 56;

interface ScrollHandle {
  /** Scrolls until `view`, a descendant, is near the top. */
  scrollToView: (view: View | null) => void;
  /** Keeps `input` in view when the keyboard shrinks the body. */
  setFocusedInput: (input: TextInput | null) => void;
}

export const ScrollContext = createContext<ScrollHandle | null>(null);

/** The scrolling body of a screen or sheet. Fields inside it can scroll themselves into view. */
export function ScrollBody({
  contentContainerStyle,
  children,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const scrollOffsetRef = useRef(0);
  const handle = useMemo<ScrollHandle>(
    () => ({
      scrollToView: (view) => {
        if (contentRef.current) {
          view?.measureLayout(contentRef.current, (_left, top) => {
            scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_TOP_MARGIN, 0) });
          });
        }
      },
      setFocusedInput: (input) => {
        focusedInputRef.current = input;
      },
    }),
    [],
  );

  // iOS scrolls to an input when it is focused, which is before the body has shrunk.
  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    if (contentRef.current && focusedInputRef.current?.isFocused()) {
      focusedInputRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = computeRevealOffset({ top, height }, viewportHeight);
        if (offset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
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
