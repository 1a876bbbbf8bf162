import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Banner, Button, Screen, StackHeader, useKeyboardVisible } from "../../../shared/ui";
import { selectContractById } from "../../../store";
import { ContractJobList } from "../components/contracts/ContractJobList";
import { ContractMenu } from "../components/contracts/ContractMenu";
import { MissingContract } from "../components/contracts/MissingContract";
import { NoJobsState } from "../components/contracts/NoJobsState";
import { ExportSheet } from "../components/exporting/ExportSheet";
import { buildContractEditMutations } from "../hooks/contracts/contractMutations";
import { selectJobTotals } from "../selectors/contractSummaries";

export function ContractDetailScreen({ route }: ScreenPropsOf<"ContractDetail">): ReactElement {
  const { contractId } = route.params;
  const { t } = useTranslation("contracts");
  const runCommand = useCommandRunner();
  const { submitMutations } = useCommands();
  const contract = useAppSelector((state) => selectContractById(state, contractId));
  const hasJobs = useAppSelector((state) => selectJobTotals(state, contractId).totalCount > 0);
  const isKeyboardVisible = useKeyboardVisible();
  const [isExportOpen, setIsExportOpen] = useState(false);

  if (!contract) {
    return <MissingContract />;
  }

  const reopenContract = (): void => {
    const mutations = buildContractEditMutations(contract, { status: "open" });
    void runCommand(() => submitMutations(mutations));
  };

  return (
    <Screen
      body={hasJobs ? "fixed" : "scroll"}
      header={
        <>
          <StackHeader
            title={contract.clientName}
            subtitle={contract.code}
            trailing={<ContractMenu contract={contract} onReopen={reopenContract} />}
          />
          {contract.status === "closed" && (
            <Banner
              tone="info"
              icon="lock-outline"
              message={t("closing.closedNotice")}
              action={{ label: t("closing.reopen"), onPress: reopenContract }}
            />
          )}
        </>
      }
      actionBar={
        hasJobs &&
        !isKeyboardVisible && (
          <Button
            icon="ios-share"
            label={t("actions.export")}
            onPress={() => setIsExportOpen(true)}
          />
        )
      }
    >
      {hasJobs ? <ContractJobList contract={contract} /> : <NoJobsState contract={contract} />}
      {isExportOpen && <ExportSheet contract={contract} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
