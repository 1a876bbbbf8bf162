import { JOB_STATUSES } from "@meterway/domain";
import type { JobStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { STATUS_APPEARANCE } from "../../../../shared/theme";
import { DateSheet, OptionSheet } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useAssigneeOptions } from "../../hooks/assignment/useAssigneeOptions";
import { DATE_PRESETS } from "../../selectors/mapFilters";
import type { MapFilters } from "../../selectors/mapFilters";

const DATE_OPTIONS = [...DATE_PRESETS, "calendar"] as const;

export type FilterSheetName = keyof MapFilters | "calendar";

interface MapFilterSheetsProps {
  filters: MapFilters;
  openSheet: FilterSheetName | null;
  onFiltersChange: (filters: MapFilters) => void;
  onSheetChange: (sheet: FilterSheetName | null) => void;
}

export function MapFilterSheets({
  filters,
  openSheet,
  onFiltersChange,
  onSheetChange,
}: MapFilterSheetsProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const today = useAppSelector(selectToday);
  const assigneeOptions = useAssigneeOptions();
  const closeSheet = (): void => onSheetChange(null);
  const { dates, assignedTo, status } = filters;
  const isPreset = typeof dates === "string";
  const crewOptions = [
    { value: null, label: t("filters.allCrews"), icon: "apps" } as const,
    ...assigneeOptions,
  ];

  return (
    <>
      <OptionSheet
        visible={openSheet === "dates"}
        title={t("filters.date")}
        options={DATE_OPTIONS.map((value) => ({ value, label: t(`dates.${value}`) }))}
        value={isPreset ? dates : "calendar"}
        onSelect={(value) =>
          value === "calendar"
            ? onSheetChange(value)
            : onFiltersChange({ ...filters, dates: value })
        }
        onClose={closeSheet}
      />
      <DateSheet
        visible={openSheet === "calendar"}
        title={t("filters.date")}
        value={isPreset ? null : dates.from}
        today={today}
        onSelect={(date) => onFiltersChange({ ...filters, dates: { from: date, to: date } })}
        onClose={closeSheet}
      />
      <OptionSheet<string | null>
        visible={openSheet === "assignedTo"}
        title={t("filters.crew")}
        options={crewOptions}
        value={assignedTo}
        onSelect={(value) => onFiltersChange({ ...filters, assignedTo: value })}
        onClose={closeSheet}
      />
      <OptionSheet<JobStatus | null>
        visible={openSheet === "status"}
        title={t("filters.status")}
        options={[
          { value: null, label: t("filters.anyStatus"), icon: "apps" },
          ...JOB_STATUSES.map((value) => ({
            value,
            label: t(`common:jobStatus.${value}`),
            ...STATUS_APPEARANCE[value],
          })),
        ]}
        value={status}
        onSelect={(value) => onFiltersChange({ ...filters, status: value })}
        onClose={closeSheet}
      />
    </>
  );
}
