import { computeContractPace } from "@meterway/domain";
import type { Contract, ContractPace, JobTotals } from "@meterway/domain";
import { useAppSelector } from "../../../../connected/runtime";
import { selectToday } from "../../../../store";
import { selectJobTotals } from "../../selectors/contractSummaries";

interface ProgressSummary {
  totals: JobTotals;
  pace: ContractPace;
}

export function useContractProgress(contract: Contract): ProgressSummary {
  const today = useAppSelector(selectToday);
  const totals = useAppSelector((state) => selectJobTotals(state, contract.id));
  return { totals, pace: computeContractPace(contract, totals, today) };
}
