import { addCalendarDays, isJobClosed } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Banner } from "../../../../shared/ui";
import { selectIsJobRemoved, selectJobSyncState, selectToday } from "../../../../store";
import { selectHasEditedDraft } from "../../selectors/jobMarks";
import { ReopenNoteBanner } from "./ReopenNoteBanner";

interface JobBannersProps {
  job: Job;
}

export function JobBanners({ job }: JobBannersProps): ReactElement {
  const { t } = useTranslation("myDay");
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const isRemoved = useAppSelector((state) => selectIsJobRemoved(state, job.id));
  const isRejected = useAppSelector((state) => selectJobSyncState(state, job.id) === "failed");
  const hasDraft = useAppSelector((state) => selectHasEditedDraft(state, job.id));
  const isClosed = isJobClosed(job.status);
  const isExpired = job.plannedDate < addCalendarDays(today, -1);

  return (
    <>
      {isRemoved && (
        <Banner
          tone="warning"
          icon="event-busy"
          title={t(isExpired ? "job.expiredTitle" : "job.removedTitle")}
          message={t("job.removedMessage")}
        />
      )}
      {isRejected && (
        <Banner
          tone="error"
          icon="sync-problem"
          message={t("job.rejected")}
          action={{ label: t("actions.seeWhy"), onPress: () => navigation.navigate("SyncStatus") }}
        />
      )}
      <ReopenNoteBanner job={job} />
      {hasDraft && (
        <Banner
          tone="info"
          icon="edit-note"
          message={t(isClosed ? "job.draftOfClosedJob" : "job.draft")}
          action={{
            label: t("actions.openDraft"),
            onPress: () => navigation.navigate("ReportEditor", { jobId: job.id }),
          }}
        />
      )}
    </>
  );
}
