import { getCalendarDate } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useFormatters } from "../../../shared/format";
import { selectCompany, selectLastSyncAt, selectToday } from "../../../store";

export function useLastSyncLabel(): string {
  const { t } = useTranslation("sync");
  const { formatTime, formatTimestamp } = useFormatters();
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const { timeZone } = useAppSelector(selectCompany);
  const today = useAppSelector(selectToday);

  if (lastSyncAt === null) {
    return t("neverSynced");
  }
  const isToday = getCalendarDate(lastSyncAt, timeZone) === today;
  return t("lastSynced", { time: isToday ? formatTime(lastSyncAt) : formatTimestamp(lastSyncAt) });
}
