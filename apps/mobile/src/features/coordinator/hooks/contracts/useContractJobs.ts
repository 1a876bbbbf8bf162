import type { Contract } from "@meterway/domain";
import { useMemo } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { filterContractEntries, selectContractEntries } from "../../selectors/contractJobs";
import type { ContractJobEntry, ContractJobFilter } from "../../selectors/contractJobs";
import { useContractHistory } from "./useContractHistory";
import type { ContractHistory } from "./useContractHistory";

interface ContractJobs {
  /** The matching jobs on the phone, then the matching jobs of the loaded history. */
  entries: ContractJobEntry[];
  firstHistoryIndex: number;
  history: ContractHistory;
}

export function useContractJobs(contract: Contract, filter: ContractJobFilter): ContractJobs {
  const storedEntries = useAppSelector((state) => selectContractEntries(state, contract.id));
  const history = useContractHistory(contract, filter);

  const matches = useMemo(() => {
    const storedJobIds = new Set(storedEntries.map(({ job }) => job.id));
    const olderEntries = history.entries.filter(({ job }) => !storedJobIds.has(job.id));
    const storedMatches = filterContractEntries(storedEntries, filter);
    return {
      entries: storedMatches.concat(filterContractEntries(olderEntries, filter)),
      firstHistoryIndex: storedMatches.length,
    };
  }, [filter, history.entries, storedEntries]);

  return { ...matches, history };
}
