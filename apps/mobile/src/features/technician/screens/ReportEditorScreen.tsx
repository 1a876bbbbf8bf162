import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { EmptyState, Screen, StackHeader } from "../../../shared/ui";
import { selectRecord, selectSiteById } from "../../../store";
import { ReportForm } from "../components/report/ReportForm";
import { useInitialDraft } from "../hooks/report/useInitialDraft";

export function ReportEditorScreen({
  route,
  navigation,
}: ScreenPropsOf<"ReportEditor">): ReactElement {
  const { jobId, scan } = route.params;
  const { t } = useTranslation("report");
  // This includes a deleted job, whose draft can still be closed.
  const job = useAppSelector((state) => selectRecord(state, "job", jobId));
  const site = useAppSelector((state) => selectSiteById(state, job?.siteId));
  const initialDraft = useInitialDraft(job, site);

  if (job && site && initialDraft) {
    return <ReportForm initialDraft={initialDraft} job={job} site={site} scan={scan} />;
  }

  const cause = job && site ? "closed" : "missing";
  return (
    <Screen header={<StackHeader title={t("title")} subtitle={site?.address} />}>
      <EmptyState
        icon={cause === "closed" ? "task-alt" : "event-busy"}
        title={t(`unavailable.${cause}.title`)}
        message={t(`unavailable.${cause}.message`)}
        action={{
          label: t("unavailable.back"),
          onPress: () => navigation.popTo("TechnicianHome", { screen: "MyDayTab" }),
        }}
      />
    </Screen>
  );
}
