import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, StackHeader } from "../../../../shared/ui";
import { useJobRecords } from "../../hooks/jobs/useJobRecords";
import { JobForm } from "./JobForm";
import { JobRecordsFallback } from "./JobRecordsFallback";

interface ExistingJobFormProps {
  jobId: string;
}

export function ExistingJobForm({ jobId }: ExistingJobFormProps): ReactElement {
  const { t } = useTranslation("jobs");
  const records = useJobRecords(jobId);

  return records.status === "ready" ? (
    <JobForm records={records} />
  ) : (
    <Screen header={<StackHeader title={t("editor.editTitle")} />}>
      <JobRecordsFallback records={records} />
    </Screen>
  );
}
