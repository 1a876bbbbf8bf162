import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { EmptyState, ErrorState, SkeletonRows } from "../../../../shared/ui";
import {
  selectHasCompletedFirstPull,
  selectIsOffline,
  selectSyncErrorCode,
} from "../../../../store";
import { selectDaySections } from "../../selectors/daySections";
import { selectNextStop } from "../../selectors/nextStop";
import { AllClosedCard } from "./AllClosedCard";
import { NextStopCard } from "./NextStopCard";

/** The next stop, or the reason why there is none. */
export function DayStatus(): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { syncNow } = useCommands();
  const { today } = useAppSelector(selectDaySections);
  const nextJob = useAppSelector(selectNextStop);
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const isOffline = useAppSelector(selectIsOffline);

  if (today.length > 0) {
    const nextStop = today.find(({ job }) => job === nextJob);
    return nextStop ? <NextStopCard stop={nextStop} /> : <AllClosedCard />;
  }
  if (hasPulled) {
    return (
      <EmptyState
        icon="event-available"
        title={t("empty.title")}
        message={t(isOffline ? "empty.offlineMessage" : "empty.message")}
      />
    );
  }
  if (errorCode) {
    const message = t(`common:errors.${errorCode}`);
    return <ErrorState title={t("loadFailed")} message={message} onRetry={syncNow} />;
  }
  return <SkeletonRows />;
}
