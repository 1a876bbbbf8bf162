import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Banner } from "../../../../shared/ui";
import { selectIsOffline, selectJobSyncState } from "../../../../store";
import { OVERDUE_APPEARANCE, useIsOverdue } from "../../hooks/planning/useIsOverdue";

interface JobNoticesProps {
  job: Job;
}

export function JobNotices({ job }: JobNoticesProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const navigation = useAppNavigation();
  const isOverdue = useIsOverdue(job);
  const isOffline = useAppSelector(selectIsOffline);
  const syncState = useAppSelector((state) => selectJobSyncState(state, job.id));

  return (
    <>
      {syncState === "failed" && (
        <Banner
          tone="error"
          message={t("overview.syncFailed")}
          action={{
            label: t("overview.showSync"),
            onPress: () => navigation.navigate("SyncStatus"),
          }}
        />
      )}
      {syncState === "pending" && isOffline && (
        <Banner tone="info" icon="cloud-off" message={t("common:offline.savedLocally")} />
      )}
      {job.reopenNote !== null && (
        <Banner
          tone={canMoveJob(job) ? "accent" : "neutral"}
          icon="replay"
          title={t("overview.reopenNote")}
          message={job.reopenNote}
        />
      )}
      {isOverdue && <Banner {...OVERDUE_APPEARANCE} message={t("overview.overdue")} />}
    </>
  );
}
