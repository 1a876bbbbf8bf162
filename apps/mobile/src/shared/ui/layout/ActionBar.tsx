import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../theme";
import { useBottomInset } from "./useBottomInset";
import { useHasTabBar } from "./useHasTabBar";

interface ActionBarProps {
  children: ReactNode;
}

export function ActionBar({ children }: ActionBarProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const hasTabBar = useHasTabBar();
  const paddingBottom = Math.max(useBottomInset() + spacing.xs, spacing.md);
  return (
    <View
      style={[
        styles.bar,
        hasTabBar && styles.floating,
        { paddingBottom, backgroundColor: colors.surface, boxShadow: shadows.bar },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  floating: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
