import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { EmptyState, ErrorState, SkeletonRows } from "../../../../shared/ui";
import { selectHasCompletedFirstPull, selectSyncErrorCode } from "../../../../store";

interface NoContractsStateProps {
  onCreate: () => void;
}

export function NoContractsState({ onCreate }: NoContractsStateProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  const { syncNow } = useCommands();
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const errorCode = useAppSelector(selectSyncErrorCode);

  if (hasPulled) {
    return (
      <EmptyState
        icon="work-outline"
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{ label: t("list.createFirst"), icon: "add", onPress: onCreate }}
      />
    );
  }
  return errorCode ? (
    <ErrorState message={t(`common:errors.${errorCode}`)} onRetry={syncNow} />
  ) : (
    <SkeletonRows />
  );
}
