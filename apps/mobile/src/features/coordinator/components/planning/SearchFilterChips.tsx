import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { ChipRow, FilterChip } from "../../../../shared/ui";
import { selectContracts } from "../../../../store";
import { useAssigneeOptions } from "../../hooks/assignment/useAssigneeOptions";
import { useJobTypeOptions } from "../../hooks/jobs/useJobTypeOptions";
import type { SearchFilters } from "../../selectors/planningSearch";
import { OptionFilterChip } from "./OptionFilterChip";

interface SearchFilterChipsProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function SearchFilterChips({ filters, onChange }: SearchFilterChipsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const contracts = useAppSelector(selectContracts);
  const assigneeOptions = useAssigneeOptions();
  const typeOptions = useJobTypeOptions();

  function toggleCategory(category: SearchFilters["category"]): void {
    onChange({ category: filters.category === category ? null : category });
  }

  return (
    <ChipRow overflow="scroll">
      <FilterChip
        label={t("common:jobStatus.unassigned")}
        selected={filters.category === "unassigned"}
        onPress={() => toggleCategory("unassigned")}
      />
      <FilterChip
        label={t("search.overdue")}
        selected={filters.category === "overdue"}
        onPress={() => toggleCategory("overdue")}
      />
      <OptionFilterChip
        label={t("search.contract")}
        options={contracts.map(({ id, clientName, code }) => ({
          value: id,
          label: code,
          description: clientName,
        }))}
        value={filters.contractId}
        onChange={(contractId) => onChange({ contractId })}
      />
      <OptionFilterChip
        label={t("search.crew")}
        options={assigneeOptions}
        value={filters.assignedTo}
        onChange={(assignedTo) => onChange({ assignedTo })}
      />
      <OptionFilterChip
        label={t("search.type")}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
    </ChipRow>
  );
}
