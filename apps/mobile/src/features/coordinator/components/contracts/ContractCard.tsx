import type { CalendarDate, Contract } from "@meterway/domain";
import { parseISO } from "date-fns";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { Card } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useContractProgress } from "../../hooks/contracts/useContractProgress";
import { JobTotalsBar } from "./JobTotalsBar";
import { PaceTitle } from "./PaceTitle";

interface ContractCardProps {
  contract: Contract;
}

export function ContractCard({ contract }: ContractCardProps): ReactElement {
  const { t } = useTranslation("contracts");
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { totals, pace } = useContractProgress(contract);

  function describeEndDate(endDate: CalendarDate): string {
    const isThisYear = parseISO(endDate).getFullYear() === parseISO(today).getFullYear();
    const date = formatDate(endDate, isThisYear ? "dayMonth" : "dayMonthYear");
    return t(endDate < today ? "list.ended" : "list.ends", { date });
  }

  return (
    <Card onPress={() => navigation.navigate("ContractDetail", { contractId: contract.id })}>
      <PaceTitle
        title={contract.clientName}
        subtitle={joinDetails(contract.code, contract.endDate && describeEndDate(contract.endDate))}
        contractStatus={contract.status}
        pace={pace}
      />
      <JobTotalsBar totals={totals} />
    </Card>
  );
}
