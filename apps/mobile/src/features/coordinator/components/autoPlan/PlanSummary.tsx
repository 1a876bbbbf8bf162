import type { AutomaticPlan } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { AppText, Banner, CountTile, EqualColumns } from "../../../../shared/ui";

interface PlanSummaryProps {
  plan: AutomaticPlan;
  dateCount: number;
  isRecomputed: boolean;
}

export function PlanSummary({ plan, dateCount, isRecomputed }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { formatCount } = useFormatters();
  const remainingCount = plan.remainingJobs.length;

  return (
    <>
      {isRecomputed && <Banner tone="warning" icon="update" message={t("preview.outdated")} />}
      <EqualColumns>
        <CountTile
          tone="primary"
          value={formatCount(plan.addedCount)}
          label={t("preview.planned")}
        />
        <CountTile value={formatCount(dateCount)} label={t("preview.days", { count: dateCount })} />
        <CountTile
          tone={remainingCount > 0 ? "warning" : "neutral"}
          value={formatCount(remainingCount)}
          label={t("preview.leftOver")}
        />
      </EqualColumns>
      {remainingCount > 0 && (
        <Banner tone="warning" message={t("preview.leftOverHint", { count: remainingCount })} />
      )}
      <AppText variant="secondary">{t("preview.datesReplaced")}</AppText>
    </>
  );
}
