import { getCalendarDate } from "@meterway/domain";
import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "../../shared/format";
import { Avatar, Row, TitleBlock } from "../../shared/ui";
import { selectCompany, selectToday } from "../../store";
import { useAppSelector } from "../runtime";
import { useUserName } from "./useUserName";

interface AuthorRowProps {
  report: Report;
}

/** Who closed the report, when, and how far from the meter. */
export function AuthorRow({ report }: AuthorRowProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatDate, formatDistance, formatTime } = useFormatters();
  const authorName = useUserName(report.authorId);
  const today = useAppSelector(selectToday);
  const { timeZone } = useAppSelector(selectCompany);

  const closingDate = getCalendarDate(report.closedAt, timeZone);
  const start = formatTime(report.startedAt);
  const end = formatTime(report.closedAt);
  const hasTimeRange = start !== end && getCalendarDate(report.startedAt, timeZone) === closingDate;
  const details = joinDetails(
    closingDate !== today && formatDate(closingDate),
    hasTimeRange ? t("report.timeRange", { start, end }) : end,
    report.distanceFromMeterM !== null &&
      t("report.distance", { distance: formatDistance(report.distanceFromMeterM) }),
  );

  return (
    <Row accessible gap={10}>
      <Avatar name={authorName} />
      <TitleBlock title={authorName} subtitle={details} />
    </Row>
  );
}
