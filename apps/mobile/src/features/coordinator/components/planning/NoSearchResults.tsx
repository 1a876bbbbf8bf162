import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { EmptyState } from "../../../../shared/ui";
import { NO_FILTERS } from "../../selectors/planningSearch";
import type { SearchFilters } from "../../selectors/planningSearch";

interface NoSearchResultsProps {
  filters: SearchFilters;
  onClearFilters: () => void;
}

export function NoSearchResults({ filters, onClearFilters }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const action = { label: t("search.clearFilters"), onPress: onClearFilters };
  const { category } = filters;

  if (category && shallowEqual(filters, { ...NO_FILTERS, category })) {
    const title = t(category === "overdue" ? "search.noOverdue" : "board.allAssigned");
    return <EmptyState icon="done-all" title={title} action={action} />;
  }
  return (
    <EmptyState
      icon="search-off"
      title={t("common:states.noMatches")}
      message={t("search.noMatchesMessage")}
      action={action}
    />
  );
}
