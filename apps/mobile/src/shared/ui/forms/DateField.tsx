import type { CalendarDate } from "@meterway/domain";
import { useState, type ReactElement } from "react";
import { useFormatters } from "../../format";
import { DateSheet, type DateSheetProps } from "../sheets/DateSheet";
import { PickerField, type PickerAppearanceProps } from "./PickerField";

type CalendarProps = Pick<DateSheetProps, "value" | "today" | "minDate" | "onClear">;

interface DateFieldProps extends PickerAppearanceProps, CalendarProps {
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  value,
  today,
  minDate,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="event"
        {...fieldProps}
        valueText={value ? formatDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        visible={isOpen}
        title={fieldProps.label}
        value={value}
        today={today}
        minDate={minDate}
        onSelect={onChange}
        onClear={onClear}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
