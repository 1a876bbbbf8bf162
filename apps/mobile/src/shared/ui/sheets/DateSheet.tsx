import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { MonthCalendar, type MonthCalendarProps } from "./MonthCalendar";
import { Sheet } from "./Sheet";

export interface DateSheetProps extends MonthCalendarProps {
  visible: boolean;
  title: string;
  /** When given, the sheet offers to remove the date. */
  onClear?: () => void;
  /** Also called before `onSelect` and `onClear`. */
  onClose: () => void;
}

export function DateSheet({
  visible,
  title,
  onSelect,
  onClear,
  onClose,
  ...calendarProps
}: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <MonthCalendar
        {...calendarProps}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
      {onClear && (
        <Button
          variant="tonal"
          icon="event-busy"
          label={t("calendar.clear")}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
