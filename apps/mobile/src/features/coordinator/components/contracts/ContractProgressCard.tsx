import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { AppText, Card, Divider } from "../../../../shared/ui";
import { useContractProgress } from "../../hooks/contracts/useContractProgress";
import { JobTotalsBar } from "./JobTotalsBar";
import { PaceTitle } from "./PaceTitle";

interface ContractProgressCardProps {
  contract: Contract;
}

export function ContractProgressCard({ contract }: ContractProgressCardProps): ReactElement {
  const { t } = useTranslation("contracts");
  const { formatDate } = useFormatters();
  const { totals, pace } = useContractProgress(contract);
  const startDate = formatDate(contract.startDate);
  const endDate = contract.endDate && formatDate(contract.endDate);

  function describePace(): string {
    if (pace.status === "complete") {
      return t("paceDetail.complete");
    }
    const remainder = t("paceDetail.remaining", { count: pace.remainingJobCount });
    const advice =
      pace.requiredDailyJobCount === null
        ? t(pace.status === "overdue" ? "paceDetail.overdue" : "paceDetail.noEndDate")
        : t("paceDetail.required", { count: pace.requiredDailyJobCount });
    return `${remainder} ${advice}`;
  }

  return (
    <Card>
      <PaceTitle
        title={t("progress.title")}
        subtitle={endDate ? `${startDate} – ${endDate}` : t("progress.from", { date: startDate })}
        contractStatus={contract.status}
        pace={pace}
      />
      <JobTotalsBar totals={totals} />
      {contract.status === "open" && (
        <>
          <Divider />
          <AppText>{describePace()}</AppText>
        </>
      )}
    </Card>
  );
}
