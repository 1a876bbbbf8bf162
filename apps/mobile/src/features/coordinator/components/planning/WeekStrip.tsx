import { listWeekDates } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Row } from "../../../../shared/ui";
import { WeekDay } from "./WeekDay";

interface WeekStripProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  style?: StyleProp<ViewStyle>;
}

export function WeekStrip({ date, onDateChange, style }: WeekStripProps): ReactElement {
  return (
    <Row gap={0} style={style}>
      {listWeekDates(date).map((weekDate) => (
        <WeekDay
          key={weekDate}
          date={weekDate}
          isSelected={weekDate === date}
          onPress={() => onDateChange(weekDate)}
        />
      ))}
    </Row>
  );
}
