import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { IconTile, ListRow } from "../../../../shared/ui";
import { selectUserById } from "../../../../store";

interface ReportRowProps {
  report: Report;
}

export function ReportRow({ report }: ReportRowProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const author = useAppSelector((state) => selectUserById(state, report.authorId));

  return (
    <ListRow
      chevron
      title={joinDetails(t("overview.report"), t(`common:outcome.${report.outcome}`))}
      subtitle={joinDetails(author?.displayName, formatTimestamp(report.closedAt))}
      leading={
        <IconTile icon="fact-check" tone={report.outcome === "done" ? "success" : "error"} />
      }
      onPress={() =>
        navigation.navigate("ReportReview", { jobId: report.jobId, reportId: report.id })
      }
    />
  );
}
