import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, EqualColumns, IconTile, ListRow } from "../../../../shared/ui";
import { selectUnassignedJobCount } from "../../selectors/contractSummaries";

interface ContractJobActionsProps {
  contractId: string;
}

export function ContractJobActions({ contractId }: ContractJobActionsProps): ReactElement {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();
  const unassignedJobCount = useAppSelector((state) => selectUnassignedJobCount(state, contractId));

  return (
    <>
      <EqualColumns>
        <Button
          variant="tonal"
          icon="upload-file"
          label={t("actions.import")}
          onPress={() => navigation.navigate("JobImport", { contractId })}
        />
        <Button
          variant="tonal"
          icon="add"
          label={t("actions.newJob")}
          onPress={() => navigation.navigate("JobEditor", { contractId })}
        />
      </EqualColumns>
      {unassignedJobCount > 0 && (
        <ListRow
          chevron
          leading={<IconTile icon="auto-awesome" tone="primary" />}
          title={t("actions.planAutomatically")}
          subtitle={t("jobs.unassigned", { count: unassignedJobCount })}
          onPress={() => navigation.navigate("AutoPlan", { contractId })}
        />
      )}
    </>
  );
}
