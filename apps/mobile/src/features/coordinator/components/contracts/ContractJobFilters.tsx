import { JOB_STATUSES } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow, FilterChip, SearchField } from "../../../../shared/ui";
import type { ContractJobFilter } from "../../selectors/contractJobs";

interface ContractJobFiltersProps {
  filter: ContractJobFilter;
  onChange: (filter: ContractJobFilter) => void;
}

export function ContractJobFilters({ filter, onChange }: ContractJobFiltersProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  return (
    <>
      <SearchField
        placeholder={t("jobs.search")}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow overflow="scroll">
        {[null, ...JOB_STATUSES].map((status) => (
          <FilterChip
            key={status ?? "all"}
            label={status ? t(`common:jobStatus.${status}`) : t("jobs.all")}
            selected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
    </>
  );
}
