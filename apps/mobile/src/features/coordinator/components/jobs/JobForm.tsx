import { canMoveJob } from "@meterway/domain";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Banner } from "../../../../shared/ui";
import { useJobForm } from "../../hooks/jobs/useJobForm";
import type { NewJobDefaults } from "../../hooks/jobs/useJobForm";
import type { LoadedJobRecords } from "../../hooks/jobs/useJobRecords";
import { selectOpenContracts } from "../../selectors/company";
import { EditorFrame } from "../EditorFrame";
import { JobSiteFields } from "./JobSiteFields";
import { ScheduleFieldsCard } from "./ScheduleFieldsCard";
import { WorkFieldsCard } from "./WorkFieldsCard";

interface JobFormProps {
  /** The job to edit. Without it, the form creates one. */
  records?: LoadedJobRecords;
  defaults?: NewJobDefaults;
}

export function JobForm({ records, defaults }: JobFormProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const navigation = useAppNavigation();
  const editor = useJobForm(records, defaults);
  const hasOpenContract = useAppSelector((state) => selectOpenContracts(state).length > 0);
  const job = records?.job;

  return (
    <FormProvider {...editor.form}>
      <EditorFrame
        title={t(job ? "editor.editTitle" : "editor.newTitle")}
        subtitle={records?.site.address}
        submitLabel={t(job ? "common:actions.save" : "editor.create")}
        editor={editor}
      >
        {!job && !hasOpenContract && (
          <Banner
            tone="warning"
            icon="work"
            message={t("editor.noContract")}
            action={{
              label: t("editor.newContract"),
              onPress: () => navigation.navigate("ContractEditor", { returnsToCaller: true }),
            }}
          />
        )}
        {!job && <JobSiteFields />}
        <WorkFieldsCard currentContractId={job?.contractId} />
        <ScheduleFieldsCard isLocked={job !== undefined && !canMoveJob(job)} />
      </EditorFrame>
    </FormProvider>
  );
}
