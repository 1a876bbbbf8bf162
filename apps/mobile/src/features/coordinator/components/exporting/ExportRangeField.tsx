import { EXPORT_PRESETS, getExportPresetRange } from "@meterway/domain";
import type { CalendarDate, DateRange, ErrorCode } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow, DateField, FieldError, FilterChip } from "../../../../shared/ui";
import { MIN_DATE_FIELD_WIDTH, WrappingColumns } from "../WrappingColumns";

interface ExportRangeFieldProps {
  range: DateRange;
  today: CalendarDate;
  errorCode: ErrorCode | undefined;
  onChange: (range: Partial<DateRange>) => void;
}

export function ExportRangeField({
  range,
  today,
  errorCode,
  onChange,
}: ExportRangeFieldProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  return (
    <>
      <ChipRow overflow="scroll">
        {EXPORT_PRESETS.map((preset) => {
          const presetRange = getExportPresetRange(preset, today);
          return (
            <FilterChip
              key={preset}
              label={t(`export.presets.${preset}`)}
              selected={presetRange.from === range.from && presetRange.to === range.to}
              onPress={() => onChange(presetRange)}
            />
          );
        })}
      </ChipRow>
      <WrappingColumns minColumnWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField
          hideLabel
          label={t("export.from")}
          value={range.from}
          today={today}
          onChange={(from) => onChange({ from })}
        />
        <DateField
          hideLabel
          label={t("export.to")}
          value={range.to}
          today={today}
          onChange={(to) => onChange({ to })}
        />
      </WrappingColumns>
      {errorCode && <FieldError message={t(`common:errors.${errorCode}`)} />}
    </>
  );
}
