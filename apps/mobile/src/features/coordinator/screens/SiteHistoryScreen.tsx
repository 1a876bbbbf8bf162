import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureState } from "../../../connected/requests/RequestFailureState";
import type { ScreenPropsOf } from "../../../shared/navigation";
import {
  EmptyState,
  ItemList,
  Screen,
  SectionLabel,
  SkeletonRows,
  StackHeader,
} from "../../../shared/ui";
import { ConsumptionChart } from "../components/history/ConsumptionChart";
import { HistorySourceBanner } from "../components/history/HistorySourceBanner";
import { VisitRow } from "../components/history/VisitRow";
import { SiteSummaryCard } from "../components/sites/SiteSummaryCard";
import { useSiteHistory } from "../hooks/history/useSiteHistory";

export function SiteHistoryScreen({
  navigation,
  route,
}: ScreenPropsOf<"SiteHistory">): ReactElement {
  const { t } = useTranslation("review");
  const { site, visits, consumptionSeries, isLoading, errorCode, retry } = useSiteHistory(
    route.params.siteId,
  );
  const header = (
    <StackHeader title={t("history.title")} subtitle={site?.supplyPointId ?? undefined} />
  );

  if (!site) {
    return (
      <Screen header={header}>
        {errorCode ? (
          <RequestFailureState errorCode={errorCode} onRetry={retry} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  return (
    <Screen body="fixed" header={header}>
      <ItemList
        data={visits}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item: { job, report } }) => (
          <VisitRow
            job={job}
            report={report}
            onPress={() =>
              navigation.navigate("ReportReview", { jobId: job.id, reportId: report.id })
            }
          />
        )}
        ListHeaderComponent={
          <>
            {errorCode && <HistorySourceBanner onRetry={retry} />}
            <SiteSummaryCard site={site} />
            {consumptionSeries.map((series) => (
              <ConsumptionChart key={`${series.register} ${series.unit}`} series={series} />
            ))}
            {visits.length > 0 && (
              <SectionLabel>{t("history.visitCount", { count: visits.length })}</SectionLabel>
            )}
          </>
        }
        ListEmptyComponent={
          isLoading || errorCode ? null : (
            <EmptyState
              icon="history"
              title={t("history.emptyTitle")}
              message={t("history.emptyMessage")}
            />
          )
        }
        ListFooterComponent={isLoading ? <SkeletonRows rowCount={3} /> : null}
      />
    </Screen>
  );
}
