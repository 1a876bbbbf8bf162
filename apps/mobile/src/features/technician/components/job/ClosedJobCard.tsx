import { getStatusForOutcome, hasCoordinates } from "@meterway/domain";
import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatOutcome } from "../../../../connected/report/formatOutcome";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing, STATUS_APPEARANCE } from "../../../../shared/theme";
import { Card, Icon, IconTile, Row, TitleBlock } from "../../../../shared/ui";
import { NoPositionChip } from "./NoPositionChip";
import { SyncBadge } from "./SyncBadge";

interface ClosedJobCardProps {
  report: Report;
}

export function ClosedJobCard({ report }: ClosedJobCardProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { t: translateCommon } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate("ClosedReport", { reportId: report.id })}>
      <Row gap={spacing.md}>
        <IconTile {...STATUS_APPEARANCE[getStatusForOutcome(report.outcome)]} />
        <TitleBlock
          title={formatOutcome(report, translateCommon)}
          subtitle={t("job.closedAt", { time: formatTimestamp(report.closedAt, "dayMonth") })}
        />
        <Icon name="chevron-right" tone="neutral" />
      </Row>
      <Row wrap>
        <SyncBadge jobId={report.jobId} variant="chip" />
        {!hasCoordinates(report) && <NoPositionChip />}
      </Row>
    </Card>
  );
}
