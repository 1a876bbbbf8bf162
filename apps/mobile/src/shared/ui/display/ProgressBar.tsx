import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { radius, useAppTheme } from "../../theme";

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  completedCount: number;
  failedCount?: number;
  totalCount: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  completedCount,
  failedCount = 0,
  totalCount,
  label,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const toPercentage = (count: number): string => `${(100 * count) / Math.max(totalCount, 1)}%`;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount + failedCount}
      style={[styles.track, { backgroundColor: colors.outlineVariant }, style]}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width={toPercentage(completedCount)} height={BAR_HEIGHT} fill={colors.primary} />
        <Rect
          x={toPercentage(completedCount)}
          width={toPercentage(failedCount)}
          height={BAR_HEIGHT}
          fill={colors.progressFailed}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radius.pill, overflow: "hidden" },
});
