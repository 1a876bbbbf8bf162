import { isJobClosed } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCE } from "../../../../shared/theme";
import { Banner } from "../../../../shared/ui";

interface ReopenNoteBannerProps {
  job: Job;
}

export function ReopenNoteBanner({ job }: ReopenNoteBannerProps): ReactElement | null {
  const { t } = useTranslation("myDay");
  if (!job.reopenNote || isJobClosed(job.status)) {
    return null;
  }
  return (
    <Banner {...STATUS_APPEARANCE.reopened} title={t("job.reopenNote")} message={job.reopenNote} />
  );
}
