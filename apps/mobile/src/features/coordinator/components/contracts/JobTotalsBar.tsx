import type { JobTotals } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { AppText, ProgressBar, Row } from "../../../../shared/ui";

interface JobTotalsBarProps {
  totals: JobTotals;
}

export function JobTotalsBar({ totals }: JobTotalsBarProps): ReactElement {
  const { t } = useTranslation("contracts");
  const { formatCount } = useFormatters();
  if (totals.totalCount === 0) {
    return <AppText variant="secondary">{t("noJobs.title")}</AppText>;
  }
  return (
    <>
      <ProgressBar {...totals} label={t("progress.title")} />
      <Row wrap justify="space-between">
        <AppText variant="secondary">
          <AppText variant="bodyStrong">{formatCount(totals.completedCount)}</AppText>{" "}
          {t("progress.ofTotal", { totalCount: totals.totalCount })}
        </AppText>
        {totals.failedCount > 0 && (
          <AppText variant="secondaryStrong" tone="error">
            {t("progress.failed", { count: totals.failedCount })}
          </AppText>
        )}
      </Row>
    </>
  );
}
