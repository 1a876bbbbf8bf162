import { getVisitFields } from "@meterway/domain";
import type { Job, ReportDraft, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { Banner, Button } from "../../../../shared/ui";
import type { DraftUpdater } from "../../hooks/report/useDraftState";
import type { JobChange } from "../../hooks/report/useJobChange";

interface JobChangeNoticeProps {
  jobChange: JobChange;
  draft: ReportDraft;
  job: Job;
  site: Site;
  onChange: DraftUpdater;
}

export function JobChangeNotice({
  jobChange,
  draft,
  job,
  site,
  onChange,
}: JobChangeNoticeProps): ReactElement {
  const { t } = useTranslation("report");
  const { formatTimestamp } = useFormatters();
  const { getTimestamp } = useCommands();

  return (
    <>
      <Banner
        tone="info"
        title={t(`jobChange.${jobChange}.title`)}
        message={t(`jobChange.${jobChange}.message`, {
          time: formatTimestamp(draft.startedAt, "dayMonth"),
        })}
      />
      {jobChange === "reopened" && (
        <Button
          variant="tonal"
          icon="update"
          label={t("jobChange.useForThisVisit")}
          onPress={() => onChange(getVisitFields({ job, site, startedAt: getTimestamp() }))}
        />
      )}
    </>
  );
}
