import type { ReactElement } from "react";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { ExistingJobForm } from "../components/jobs/ExistingJobForm";
import { JobForm } from "../components/jobs/JobForm";

export function JobEditorScreen({ route }: ScreenPropsOf<"JobEditor">): ReactElement {
  const { jobId, ...defaults } = route.params;
  return jobId ? <ExistingJobForm key={jobId} jobId={jobId} /> : <JobForm defaults={defaults} />;
}
