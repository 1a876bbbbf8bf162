import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { EmptyState, Screen, StackHeader } from "../../../shared/ui";
import { selectRecord, selectSiteById } from "../../../store";
import { MissingRecord } from "../components/job/MissingRecord";
import { ReportForm } from "../components/report/ReportForm";
import { useInitialDraft } from "../hooks/report/useInitialDraft";
import { useMyDayAction } from "../hooks/useMyDayAction";

export function ReportEditorScreen({ route }: ScreenPropsOf<"ReportEditor">): ReactElement {
  const { jobId, scan } = route.params;
  const { t } = useTranslation("report");
  const myDayAction = useMyDayAction();
  // This includes a deleted job, whose draft can still be closed.
  const job = useAppSelector((state) => selectRecord(state, "job", jobId));
  const site = useAppSelector((state) => selectSiteById(state, job?.siteId));
  const initialDraft = useInitialDraft(job, site);

  if (!job || !site) {
    return <MissingRecord entity="job" />;
  }
  if (initialDraft) {
    return <ReportForm initialDraft={initialDraft} job={job} site={site} scan={scan} />;
  }

  return (
    <Screen header={<StackHeader title={t("title")} subtitle={site.address} />}>
      <EmptyState
        icon="task-alt"
        title={t("alreadyClosed.title")}
        message={t("alreadyClosed.message")}
        action={myDayAction}
      />
    </Screen>
  );
}
