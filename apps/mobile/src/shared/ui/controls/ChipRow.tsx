import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { FILTER_CHIP_HEIGHT } from "./FilterChip";

interface ChipRowProps {
  /** `scroll` extends through the parent's 16-point side padding. */
  overflow?: "wrap" | "scroll";
  children: ReactNode;
}

export function ChipRow({ overflow = "wrap", children }: ChipRowProps): ReactElement {
  if (overflow === "wrap") {
    return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, styles.scrolling]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the invisible part of the chips' touch targets.
  row: { marginVertical: (FILTER_CHIP_HEIGHT - sizes.touchTarget) / 2 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
});
