import type { Contract, ImportResult } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, EmptyState, Screen, StackHeader } from "../../../../shared/ui";
import { formatContractName } from "../../hooks/contracts/formatContractName";
import { ImportCounts } from "./ImportCounts";
import { RowErrorList } from "./RowErrorList";

interface ImportOutcomeProps {
  contract: Contract;
  result: ImportResult;
}

export function ImportOutcome({ contract, result }: ImportOutcomeProps): ReactElement {
  const { t } = useTranslation(["importing", "contracts", "common"]);
  const navigation = useAppNavigation();

  return (
    <Screen
      body="fixed"
      header={<StackHeader title={t("title")} subtitle={formatContractName(contract)} />}
      actionBar={
        <>
          <Button
            icon="auto-awesome"
            label={t("contracts:actions.planAutomatically")}
            onPress={() => navigation.replace("AutoPlan", { contractId: contract.id })}
          />
          <Button
            variant="tonal"
            label={t("common:actions.done")}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <RowErrorList result={result} title={t("faults.resultTitle")}>
        <EmptyState
          icon="task-alt"
          tone="success"
          title={
            result.createdCount > 0
              ? t("result.title", { count: result.createdCount })
              : t("result.alreadyImported")
          }
          message={t("result.message")}
        />
        <ImportCounts result={result} />
      </RowErrorList>
    </Screen>
  );
}
