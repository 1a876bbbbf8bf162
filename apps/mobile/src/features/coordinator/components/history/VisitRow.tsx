import type { Job, Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatOutcome } from "../../../../connected/report/formatOutcome";
import { useUserName } from "../../../../connected/report/useUserName";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { AppText, Chip, ListRow, Row, StatusChip } from "../../../../shared/ui";
import { formatReadings } from "../../hooks/sites/formatReadings";
import { FlagChips } from "../review/FlagChips";

interface VisitRowProps {
  job: Job;
  report: Report;
  onPress: () => void;
}

export function VisitRow({ job, report, onPress }: VisitRowProps): ReactElement {
  const { t } = useTranslation(["common", "review"]);
  const formatters = useFormatters();
  const authorName = useUserName(report.authorId);
  const { visitNumber, readings, installedMeter } = report;
  const isCurrentReport = report.id === job.reportId;
  const isSecondReport = !isCurrentReport && visitNumber === job.visitNumber;

  return (
    <ListRow
      chevron
      title={formatters.formatInstantDate(report.closedAt)}
      subtitle={joinDetails(
        t(`jobType.${job.type}`),
        job.visitNumber > 1 && t("review:visits.number", { visitNumber }),
        authorName,
      )}
      trailing={
        isSecondReport ? (
          <Chip label={t("review:visits.secondReport")} icon="content-copy" />
        ) : (
          <StatusChip status={isCurrentReport ? job.status : "reopened"} />
        )
      }
      footer={
        <Row wrap>
          {readings.length > 0 && (
            <AppText variant="monoSmall">{formatReadings(readings, formatters)}</AppText>
          )}
          {(report.outcome !== "done" || readings.length === 0) && (
            <Chip
              label={formatOutcome(report, t)}
              tone={report.outcome === "done" ? "neutral" : "error"}
            />
          )}
          {installedMeter && (
            <Chip
              label={t("review:visits.installedMeter", { serial: installedMeter.serial })}
              tone="accent"
              icon="swap-horiz"
            />
          )}
          <FlagChips flags={report.reviewFlags} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
