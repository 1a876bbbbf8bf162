import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useCommands } from "../../../../connected/runtime";
import { Banner, ConfirmSheet } from "../../../../shared/ui";
import { buildContractEditMutations } from "../../hooks/contracts/contractMutations";
import { useContractProgress } from "../../hooks/contracts/useContractProgress";

interface CloseContractSheetProps {
  contract: Contract;
  onClose: () => void;
}

export function CloseContractSheet({ contract, onClose }: CloseContractSheetProps): ReactElement {
  const { t } = useTranslation("contracts");
  const { submitMutations } = useCommands();
  const { runCommand, errorMessage } = useSubmission();
  const { remainingJobCount } = useContractProgress(contract).pace;

  async function closeContract(): Promise<void> {
    const mutations = buildContractEditMutations(contract, { status: "closed" });
    if (await runCommand(() => submitMutations(mutations))) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t("closing.title", { code: contract.code })}
      message={t("closing.message")}
      confirmLabel={t("actions.close")}
      variant={remainingJobCount > 0 ? "cautious" : "default"}
      cancelLabel={t("closing.keepOpen")}
      onConfirm={closeContract}
      onClose={onClose}
    >
      {remainingJobCount > 0 && (
        <Banner
          tone="warning"
          title={t("closing.openJobs", { count: remainingJobCount })}
          message={t("closing.openJobsMessage")}
        />
      )}
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
    </ConfirmSheet>
  );
}
