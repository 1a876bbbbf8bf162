import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { FirstSyncGate } from "../../../../connected/status/FirstSyncGate";
import { EmptyState } from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";
import { selectDaySections } from "../../selectors/daySections";
import { selectNextStop } from "../../selectors/nextStop";
import { AllClosedCard } from "./AllClosedCard";
import { NextStopCard } from "./NextStopCard";

/** The next stop, or the reason why there is none. */
export function DayStatus(): ReactElement {
  const { t } = useTranslation("myDay");
  const { today, yesterday } = useAppSelector(selectDaySections);
  const nextJob = useAppSelector(selectNextStop);
  const isOffline = useAppSelector(selectIsOffline);
  const nextStop = [...today, ...yesterday].find(({ job }) => job === nextJob);

  if (nextStop) {
    return <NextStopCard stop={nextStop} />;
  }
  if (today.length > 0) {
    return <AllClosedCard />;
  }
  return (
    <FirstSyncGate errorTitle={t("loadFailed")}>
      <EmptyState
        icon="event-available"
        title={t("empty.title")}
        message={t(isOffline ? "empty.offlineMessage" : "empty.message")}
      />
    </FirstSyncGate>
  );
}
