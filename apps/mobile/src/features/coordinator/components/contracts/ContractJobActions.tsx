import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, IconTile, ListRow } from "../../../../shared/ui";
import { useAddJobActions } from "../../hooks/contracts/useAddJobActions";
import { selectUnassignedJobCount } from "../../selectors/contractSummaries";
import { WrappingColumns } from "../WrappingColumns";

interface ContractJobActionsProps {
  contractId: string;
}

export function ContractJobActions({ contractId }: ContractJobActionsProps): ReactElement {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();
  const { importAction, createAction } = useAddJobActions(contractId);
  const unassignedJobCount = useAppSelector((state) => selectUnassignedJobCount(state, contractId));

  return (
    <>
      <WrappingColumns>
        <Button variant="tonal" {...importAction} />
        <Button variant="tonal" {...createAction} />
      </WrappingColumns>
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
