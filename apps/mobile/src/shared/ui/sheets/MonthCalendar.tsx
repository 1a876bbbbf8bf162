import type { CalendarDate } from "@meterway/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../format";
import { spacing } from "../../theme";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";
import { CalendarDay } from "./CalendarDay";
import { buildMonthGrid, getMonthStart } from "./monthGrid";

export interface MonthCalendarProps {
  value: CalendarDate | null;
  /** The company's current day. */
  today: CalendarDate;
  minDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthCalendar({
  value,
  today,
  minDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const defaultDate = minDate && minDate > today ? minDate : today;
  const [month, setMonth] = useState(getMonthStart(value ?? defaultDate));
  const nextMonth = getMonthStart(month, 1);
  const weeks = buildMonthGrid(month);

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("calendar.previousMonth")}
          disabled={minDate !== undefined && month <= minDate}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.fill}>
          {formatDate(month, "monthYear")}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t("calendar.nextMonth")}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="label" align="center" style={styles.fill}>
            {formatDate(date, "weekdayShort")}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <CalendarDay
              key={date}
              date={date}
              isSelected={date === value}
              isToday={date === today}
              isInMonth={month <= date && date < nextMonth}
              disabled={minDate !== undefined && date < minDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The negative margin keeps each day 48 points wide on a 360-point screen.
  week: { flexDirection: "row", marginHorizontal: -spacing.sm },
  weekdays: { paddingVertical: spacing.md },
});
