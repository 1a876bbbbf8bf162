import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../../../shared/theme";

interface MapOverlayProps {
  header: ReactNode;
  /** Shown above the tab bar. */
  children: ReactNode;
}

/** Lays controls over the map, inside the safe area. Touches between them reach the map. */
export function MapOverlay({ header, children }: MapOverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomTabBarHeight();

  return (
    <View style={[styles.overlay, { top, left, right, bottom }]}>
      {header}
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: "box-none",
  },
  footer: {
    alignSelf: "center",
    gap: spacing.xs,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    marginTop: "auto",
    pointerEvents: "box-none",
  },
});
