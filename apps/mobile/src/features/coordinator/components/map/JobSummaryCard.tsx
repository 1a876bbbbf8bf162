import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, Card, EqualColumns } from "../../../../shared/ui";
import type { MapEntry } from "../../selectors/mapFilters";
import { NextActionButton } from "../jobs/NextActionButton";
import { MapJobRow } from "./MapJobRow";

export function JobSummaryCard({ job, site }: MapEntry): ReactElement {
  const { t } = useTranslation("map");
  const navigation = useAppNavigation();

  return (
    <Card aria-live="polite">
      <MapJobRow job={job} site={site} variant="plain" />
      <EqualColumns>
        <NextActionButton job={job} variant="tonal" />
        <Button
          label={t("openJob")}
          onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
        />
      </EqualColumns>
    </Card>
  );
}
