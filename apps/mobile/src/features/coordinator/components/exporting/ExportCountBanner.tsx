import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureBanner } from "../../../../connected/requests/RequestFailureBanner";
import { Banner } from "../../../../shared/ui";
import type { ExportCount } from "../../hooks/exporting/useExportCount";

interface ExportCountBannerProps {
  count: ExportCount;
  includeAll: boolean;
}

export function ExportCountBanner({ count, includeAll }: ExportCountBannerProps): ReactElement {
  const { t } = useTranslation("contracts");

  if (count.status === "failed") {
    return (
      <RequestFailureBanner
        errorCode={count.errorCode}
        offlineMessage={t("export.offline")}
        onRetry={count.retry}
      />
    );
  }
  if (count.status !== "ready") {
    return <Banner tone="neutral" icon="sync" message={t(`export.${count.status}`)} />;
  }
  if (count.jobCount === 0) {
    return (
      <Banner tone="neutral" message={t(includeAll ? "export.noJobs" : "export.noCompletedJobs")} />
    );
  }
  return (
    <Banner
      icon="table-view"
      message={t(includeAll ? "export.allJobs" : "export.completedJobs", { count: count.jobCount })}
    />
  );
}
