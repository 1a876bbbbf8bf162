import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { ChipRow, FilterChip } from "../../../../shared/ui";
import { useAssigneeOptions } from "../../hooks/assignment/useAssigneeOptions";
import type { MapFilters } from "../../selectors/mapFilters";

export interface MapFilterChipsProps {
  filters: MapFilters;
  onOpenSheet: (filterName: keyof MapFilters) => void;
}

export function MapFilterChips({
  filters: { dates, assignedTo, status },
  onOpenSheet,
}: MapFilterChipsProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { formatDate } = useFormatters();
  const assigneeName = useAssigneeOptions().find(({ value }) => value === assignedTo)?.label;
  const isPreset = typeof dates === "string";

  return (
    <ChipRow overflow="scroll">
      <FilterChip
        dropdown
        label={isPreset ? t(`dates.${dates}`) : formatDate(dates.from, "weekdayDayMonthShort")}
        selected={dates !== "all"}
        onPress={() => onOpenSheet("dates")}
      />
      <FilterChip
        dropdown
        label={assignedTo === null ? t("filters.allCrews") : (assigneeName ?? t("filters.crew"))}
        selected={assignedTo !== null}
        onPress={() => onOpenSheet("assignedTo")}
      />
      <FilterChip
        dropdown
        label={t(status ? `common:jobStatus.${status}` : "filters.anyStatus")}
        selected={status !== null}
        onPress={() => onOpenSheet("status")}
      />
    </ChipRow>
  );
}
