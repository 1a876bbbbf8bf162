import { addCalendarDays } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { ChipRow, DateSheet, FilterChip } from "../../../../shared/ui";

interface DateChipsProps {
  value: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Chooses today, tomorrow or a later date. */
export function DateChips({ value, today, onChange }: DateChipsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const tomorrow = addCalendarDays(today, 1);
  const isOtherDate = value !== today && value !== tomorrow;

  return (
    <ChipRow>
      <FilterChip
        label={t("common:calendar.today")}
        selected={value === today}
        onPress={() => onChange(today)}
      />
      <FilterChip
        label={t("common:calendar.tomorrow")}
        selected={value === tomorrow}
        onPress={() => onChange(tomorrow)}
      />
      <FilterChip
        dropdown
        label={isOtherDate ? formatDate(value, "weekdayDayMonthShort") : t("assign.otherDate")}
        selected={isOtherDate}
        onPress={() => setIsCalendarOpen(true)}
      />
      <DateSheet
        visible={isCalendarOpen}
        title={t("assign.date")}
        value={value}
        today={today}
        minDate={today}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </ChipRow>
  );
}
