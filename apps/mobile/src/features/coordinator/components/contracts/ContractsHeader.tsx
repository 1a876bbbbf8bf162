import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { CountTile, EqualColumns, HeaderCard, IconButton } from "../../../../shared/ui";
import {
  selectContracts,
  selectHasCompletedFirstPull,
  selectIsOffline,
  selectSyncErrorCode,
  selectUnsyncedCount,
} from "../../../../store";
import { selectDailyCounts } from "../../selectors/contractSummaries";

interface ContractsHeaderProps {
  openContractCount: number;
  onCreate: () => void;
}

export function ContractsHeader({
  openContractCount,
  onCreate,
}: ContractsHeaderProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  const { formatCount } = useFormatters();
  const navigation = useAppNavigation();
  const counts = useAppSelector(selectDailyCounts, shallowEqual);
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const hasContracts = useAppSelector((state) => selectContracts(state).length > 0);
  const isSynced = useAppSelector(
    (state) =>
      selectUnsyncedCount(state) === 0 && !selectIsOffline(state) && !selectSyncErrorCode(state),
  );

  return (
    <HeaderCard
      eyebrow={hasContracts ? t("list.open", { count: openContractCount }) : t("common:appName")}
      title={t("common:tabs.contracts")}
      actions={
        <>
          {!isSynced && <SyncCountChip />}
          {hasPulled && (
            <IconButton
              icon="add"
              variant="primary"
              label={t("actions.create")}
              onPress={onCreate}
            />
          )}
        </>
      }
    >
      {hasContracts && (
        <EqualColumns>
          <CountTile value={formatCount(counts.doneTodayCount)} label={t("list.doneToday")} />
          <CountTile
            value={formatCount(counts.toReviewCount)}
            label={t("list.toReview")}
            onPress={() => navigation.navigate("OfficeHome", { screen: "ReviewTab" })}
          />
          <CountTile
            value={formatCount(counts.failedTodayCount)}
            label={t("list.failedToday")}
            tone={counts.failedTodayCount > 0 ? "error" : "neutral"}
          />
        </EqualColumns>
      )}
    </HeaderCard>
  );
}
