import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { EmptyState, ErrorState, SkeletonRows } from "../../../../shared/ui";
import { selectHasCompletedFirstPull, selectSyncErrorCode } from "../../../../store";
import type { ReviewFilter } from "../../selectors/reviewEntries";

interface ReviewEmptyStateProps {
  filter: ReviewFilter;
  onClearFilter: () => void;
}

export function ReviewEmptyState({ filter, onClearFilter }: ReviewEmptyStateProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const navigation = useAppNavigation();
  const { syncNow } = useCommands();
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const errorCode = useAppSelector(selectSyncErrorCode);

  if (!hasPulled) {
    return errorCode ? (
      <ErrorState message={t(`common:errors.${errorCode}`)} onRetry={syncNow} />
    ) : (
      <SkeletonRows />
    );
  }
  if (filter.tag !== null || filter.query !== "") {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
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
