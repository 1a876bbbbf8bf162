import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Touchable } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useDragRegion } from "../../hooks/planning/useDrag";
import { selectDateMark } from "../../selectors/planning";

const MAX_FONT_SCALE = 1.2;

interface WeekDayProps {
  date: CalendarDate;
  isSelected: boolean;
  onPress: () => void;
}

/** One day of the week strip. A past day accepts no drop. */
export function WeekDay({ date, isSelected, onPress }: WeekDayProps): ReactElement {
  const { t } = useTranslation("planning");
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const mark = useAppSelector((state) => selectDateMark(state, date));
  const { viewRef, isHovered } = useDragRegion({
    target: date < today ? undefined : { kind: "date", date },
  });
  const isFilled = isSelected && !isHovered;
  const markColor = mark === "overdue" ? colors.error : colors.primary;
  const textProps = {
    color: isFilled ? colors.onPrimary : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <View ref={viewRef} collapsable={false} style={styles.column}>
      <Touchable
        aria-label={formatDate(date, "weekdayDayMonth")}
        aria-selected={isSelected}
        accessibilityHint={mark ? t(`board.dateMark.${mark}`) : undefined}
        onPress={onPress}
        style={[
          styles.day,
          (date === today || isHovered) && { backgroundColor: colors.primaryContainer },
          isFilled && { backgroundColor: colors.primary },
          isHovered && [styles.hovered, { borderColor: colors.primary }],
        ]}
      >
        <AppText variant="secondary" {...textProps}>
          {formatDate(date, "weekdayShort")}
        </AppText>
        <AppText variant="rowTitle" {...textProps}>
          {formatDate(date, "day")}
        </AppText>
        <View
          style={[
            styles.mark,
            mark && { backgroundColor: isFilled ? colors.onPrimary : markColor },
          ]}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  day: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.banner,
  },
  hovered: { borderStyle: "dashed" },
  mark: { width: 5, height: 5, borderRadius: radius.pill },
});
