import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureBanner } from "../../../../connected/requests/RequestFailureBanner";
import { Button, SkeletonRows } from "../../../../shared/ui";
import type { ContractHistory } from "../../hooks/contracts/useContractHistory";

interface HistoryFooterProps {
  history: ContractHistory;
  isSearching: boolean;
}

export function HistoryFooter({ history, isSearching }: HistoryFooterProps): ReactElement | null {
  const { t } = useTranslation("contracts");

  if (history.isLoading) {
    return <SkeletonRows rowCount={2} />;
  }
  if (history.errorCode) {
    return (
      <RequestFailureBanner
        errorCode={history.errorCode}
        offlineMessage={t("history.offline")}
        onRetry={history.retry}
      />
    );
  }
  if (!history.hasMore) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      icon="history"
      label={t(isSearching ? "history.search" : "history.showMore")}
      onPress={isSearching ? history.loadAllPages : history.loadNextPage}
    />
  );
}
