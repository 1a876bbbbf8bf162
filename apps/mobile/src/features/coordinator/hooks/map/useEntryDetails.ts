import { hasAssignment, hasCoordinates } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { selectToday } from "../../../../store";
import type { MapEntry } from "../../selectors/mapFilters";
import { useAssigneeName } from "../assignment/useAssigneeName";

/** Returns "Reading · North · approximate", with the date if it is not today. */
export function useEntryDetails({ job, site }: MapEntry): string {
  const { t } = useTranslation(["map", "common"]);
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const today = useAppSelector(selectToday);

  return joinDetails(
    t(`common:jobType.${job.type}`),
    hasAssignment(job) && getAssigneeName(job),
    job.plannedDate !== today && formatDate(job.plannedDate, "weekdayDayMonthShort"),
    t(`precision.${hasCoordinates(site) ? site.precision : "none"}`),
  );
}
