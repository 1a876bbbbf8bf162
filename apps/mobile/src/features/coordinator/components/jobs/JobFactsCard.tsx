import { hasAssignment } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { Card, IconTile, ListRow, OptionalDetail } from "../../../../shared/ui";
import { selectContractById } from "../../../../store";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";

interface JobFactsCardProps {
  job: Job;
}

export function JobFactsCard({ job }: JobFactsCardProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const getAssigneeName = useAssigneeName();
  const contract = useAppSelector((state) => selectContractById(state, job.contractId));

  return (
    <Card>
      <ListRow
        variant="plain"
        title={getAssigneeName(job)}
        subtitle={formatDate(job.plannedDate, "full")}
        leading={
          hasAssignment(job) ? (
            <IconTile icon={job.crewId ? "groups" : "person"} tone="primary" />
          ) : (
            <IconTile icon="inbox" tone="neutral" />
          )
        }
      />
      {contract && (
        <ListRow
          chevron
          variant="plain"
          title={contract.clientName}
          subtitle={t("overview.contract", { code: contract.code })}
          leading={<IconTile icon="work" tone="primary" />}
          onPress={() => navigation.navigate("ContractDetail", { contractId: contract.id })}
        />
      )}
      <OptionalDetail label={t("fields.clientReference")} value={job.clientReference} />
      <OptionalDetail label={t("fields.instructions")} value={job.instructions} />
    </Card>
  );
}
