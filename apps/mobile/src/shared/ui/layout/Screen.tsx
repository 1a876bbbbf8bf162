import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useAppTheme } from "../../theme";
import { ActionBar } from "./ActionBar";
import { ScrollBody } from "./ScrollBody";
import { useBottomInset } from "./useBottomInset";

interface ScreenProps {
  /** Pinned above the body: a `StackHeader` or a `HeaderCard`. */
  header?: ReactNode;
  /** Pinned below the body, clear of the keyboard and the home indicator. */
  actionBar?: ReactNode;
  /** `scroll` adds the screen margin and gaps. `fixed` adds neither, for an `ItemList` or a map. */
  body?: "scroll" | "fixed";
  /** Removes the maximum content width on tablets. */
  fullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  actionBar,
  body = "scroll",
  fullWidth,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const paddingBottom = spacing.lg + (actionBar ? 0 : bottomInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, { backgroundColor: colors.backgroundAccent }]} />
      </View>
      <View style={[styles.fill, !fullWidth && styles.limitedWidth]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {body === "scroll" ? (
          <ScrollBody
            contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollBody>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {actionBar ? <ActionBar>{actionBar}</ActionBar> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { overflow: "hidden", pointerEvents: "none" },
  circle: {
    position: "absolute",
    top: -120,
    right: -70,
    width: 270,
    height: 270,
    borderRadius: radius.pill,
  },
  limitedWidth: { alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scrollContent: { paddingHorizontal: spacing.lg },
});
