import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { spacing, useAppTheme } from "../../shared/theme";
import { AppText } from "../../shared/ui";

const STREET_GRID_PATH = "M-10 50 370-10M-10 195 370 135M35-10 65 180M290-10 320 180";

interface MapFallbackProps {
  message: string;
  children: ReactNode;
}

/** Fills a mini map's frame when there is no map to show. */
export function MapFallback({ message, children }: MapFallbackProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.outlineVariant }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 360 170"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STREET_GRID_PATH} stroke={colors.surfaceVariant} strokeWidth={8} />
      </Svg>
      <View>{children}</View>
      <AppText variant="secondaryStrong" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
