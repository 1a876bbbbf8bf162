import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState, SkeletonRows } from "../../../../shared/ui";
import type { UnavailableJobRecords } from "../../hooks/useJobRecords";

interface JobRecordsFallbackProps {
  records: UnavailableJobRecords;
}

/** The body of a screen whose job is loading or cannot be loaded. */
export function JobRecordsFallback({ records }: JobRecordsFallbackProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  switch (records.status) {
    case "loading":
      return <SkeletonRows />;
    case "offline":
      return (
        <EmptyState
          icon="cloud-off"
          tone="neutral"
          title={t("unavailable.offlineTitle")}
          message={t("common:offline.needsConnection")}
          action={{ label: t("common:actions.retry"), icon: "refresh", onPress: records.retry }}
        />
      );
    case "not_found":
      return (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title={t("unavailable.deletedTitle")}
          message={t("unavailable.deletedMessage")}
        />
      );
    case "error":
      return (
        <ErrorState
          message={t(`common:errors.${records.errorCode ?? "internal_error"}`)}
          onRetry={records.retry}
        />
      );
  }
}
