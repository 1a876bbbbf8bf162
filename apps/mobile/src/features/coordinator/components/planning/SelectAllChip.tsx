import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../../../shared/ui";
import type { JobSelection } from "../../hooks/planning/useJobSelection";

interface SelectAllChipProps {
  selection: JobSelection;
}

export function SelectAllChip({ selection }: SelectAllChipProps): ReactElement | null {
  const { t } = useTranslation("planning");
  const { selectableJobs, selectedJobs, toggleJobs } = selection;
  if (selectableJobs.length === 0) {
    return null;
  }
  return (
    <FilterChip
      label={t("selection.selectAll")}
      selected={selectedJobs.length === selectableJobs.length}
      onPress={() => toggleJobs(selectableJobs)}
    />
  );
}
