import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../format";
import { DISABLED_OPACITY, radius, sizes, useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";

interface CalendarDayProps {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  isInMonth: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  isSelected,
  isToday,
  isInMonth,
  disabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();

  return (
    <Touchable
      aria-label={formatDate(date, "full")}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.primary },
        disabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isInMonth ? "rowTitle" : "body"}
        tone={isInMonth ? undefined : "neutral"}
        color={isSelected ? colors.onPrimary : undefined}
      >
        {formatDate(date, "day")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderRadius: radius.banner,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
