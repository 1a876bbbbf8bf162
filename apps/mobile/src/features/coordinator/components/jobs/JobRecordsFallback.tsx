import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureState } from "../../../../connected/requests/RequestFailureState";
import { EmptyState, SkeletonRows } from "../../../../shared/ui";
import type { UnavailableJobRecords } from "../../hooks/jobs/useJobRecords";

interface JobRecordsFallbackProps {
  records: UnavailableJobRecords;
}

/** The body of a screen whose job is loading or cannot be loaded. */
export function JobRecordsFallback({ records }: JobRecordsFallbackProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { isLoading, errorCode = "not_found", retry } = records;

  if (isLoading) {
    return <SkeletonRows />;
  }
  return errorCode === "not_found" ? (
    <EmptyState
      icon="search-off"
      title={t("unavailable.deletedTitle")}
      message={t("unavailable.deletedMessage")}
    />
  ) : (
    <RequestFailureState
      errorCode={errorCode}
      title={t("unavailable.notStoredTitle")}
      onRetry={retry}
    />
  );
}
