import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { Card, Divider, IconTile, ListRow } from "../../../../shared/ui";
import { selectContractById } from "../../../../store";

interface JobLinksCardProps {
  job: Job;
}

export function JobLinksCard({ job }: JobLinksCardProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const navigation = useAppNavigation();
  const contract = useAppSelector((state) => selectContractById(state, job.contractId));

  return (
    <Card>
      <ListRow
        chevron
        variant="plain"
        title={t("history.title")}
        subtitle={t("links.historyHint")}
        leading={<IconTile icon="bar-chart" tone="primary" />}
        onPress={() => navigation.navigate("SiteHistory", { siteId: job.siteId })}
      />
      <Divider />
      <ListRow
        chevron
        variant="plain"
        title={t("links.openJob")}
        subtitle={joinDetails(
          t(`common:jobType.${job.type}`),
          job.clientReference ?? contract?.clientName,
        )}
        leading={<IconTile icon="assignment" tone="primary" />}
        onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
      />
    </Card>
  );
}
