import { listReportFlags } from "@meterway/domain";
import type { Report } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatOutcome } from "../../../../connected/report/formatOutcome";
import { useUserName } from "../../../../connected/report/useUserName";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { AppText, Chip, ListRow, Row } from "../../../../shared/ui";
import { selectDuplicatedReportIds } from "../../selectors/reviewEntries";
import { FlagChips } from "./FlagChips";
import { ReportThumbnail } from "./ReportThumbnail";

interface ReviewRowProps {
  address: string;
  report: Report;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  onPress: (jobId: string) => void;
  onLongPress?: (jobId: string) => void;
}

export const ReviewRow = memo(function ReviewRow({
  address,
  report,
  selected,
  onPress,
  onLongPress,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation(["common", "review"]);
  const { formatInstantDate, formatReading } = useFormatters();
  const authorName = useUserName(report.authorId);
  const flags = useAppSelector(({ tables }) => listReportFlags(report, tables.media), shallowEqual);
  const isDuplicated = useAppSelector((state) => selectDuplicatedReportIds(state).has(report.id));
  const [reading] = report.readings;
  const hasFailed = report.outcome !== "done";
  const isReplacement = report.installedMeter !== null;

  return (
    <ListRow
      title={address}
      titleLineCount={2}
      subtitle={joinDetails(authorName, formatInstantDate(report.closedAt, "weekdayDayMonthShort"))}
      leading={<ReportThumbnail report={report} />}
      trailing={
        reading && (
          <AppText variant="monoSmall">{formatReading(reading.value, reading.unit)}</AppText>
        )
      }
      footer={
        (hasFailed || isReplacement || isDuplicated || flags.length > 0) && (
          <Row wrap gap={6}>
            {hasFailed && <Chip label={formatOutcome(report, t)} tone="error" />}
            {isReplacement && <Chip label={t("jobType.replacement")} icon="swap-horiz" />}
            <FlagChips flags={flags} />
            {isDuplicated && (
              <Chip label={t("review:visits.secondReport")} tone="warning" icon="content-copy" />
            )}
          </Row>
        )
      }
      selected={selected}
      onPress={() => onPress(report.jobId)}
      onLongPress={onLongPress && (() => onLongPress(report.jobId))}
    />
  );
});
