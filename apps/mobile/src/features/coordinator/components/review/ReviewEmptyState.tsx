import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { EmptyState } from "../../../../shared/ui";
import type { ReviewFilter } from "../../selectors/reviewEntries";

interface ReviewEmptyStateProps {
  filter: ReviewFilter;
  onClearFilter: () => void;
}

export function ReviewEmptyState({ filter, onClearFilter }: ReviewEmptyStateProps): ReactElement {
  const { t } = useTranslation("review");
  const navigation = useAppNavigation();

  if (filter.tag !== null || filter.query !== "") {
    return (
      <EmptyState
        icon="search-off"
        title={t("list.noMatches")}
        action={{ label: t("list.clearFilter"), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="task-alt"
      title={t(`list.emptyTitle.${filter.status}`)}
      message={t(`list.emptyMessage.${filter.status}`)}
      action={
        filter.status === "completed"
          ? {
              label: t("list.openPlanning"),
              icon: "calendar-month",
              onPress: () => navigation.navigate("OfficeHome", { screen: "PlanningTab" }),
            }
          : undefined
      }
    />
  );
}
