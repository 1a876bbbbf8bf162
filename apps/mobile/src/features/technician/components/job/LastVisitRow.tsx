import type { LastVisit, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatOutcome } from "../../../../connected/report/formatOutcome";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { IconTile, ListRow } from "../../../../shared/ui";

interface LastVisitRowProps {
  site: Site;
  visit: LastVisit;
}

export function LastVisitRow({ site, visit }: LastVisitRowProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { t: translateCommon } = useTranslation();
  const { formatInstantDate, formatReading } = useFormatters();
  const reading = site.lastReadingAt === visit.closedAt ? site.lastReadings[0] : undefined;
  const result = reading
    ? formatReading(reading.value, reading.unit)
    : formatOutcome(visit, translateCommon);

  return (
    <ListRow
      leading={<IconTile icon="history" tone={visit.outcome === "done" ? "neutral" : "error"} />}
      title={joinDetails(formatInstantDate(visit.closedAt), result)}
      subtitle={t(visit.unapprovedReportId ? "job.lastVisit" : "job.lastVisitApproved")}
    />
  );
}
