import { buildEdit } from "@meterway/domain";
import type { Contract, ContractFields } from "@meterway/domain";
import { useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";

export type ContractDetails = Omit<ContractFields, "status">;

interface ContractCommands {
  /** Resolves with the new contract's id. */
  createContract: (details: ContractDetails) => Promise<string>;
  updateContract: (contract: Contract, changes: Partial<ContractFields>) => Promise<void>;
}

export function useContractCommands(): ContractCommands {
  const { device } = useServices();
  const { submitMutations } = useCommands();
  return {
    createContract: async (payload) => {
      const entityId = device.createId();
      await submitMutations([{ entity: "contract", entityId, op: "upsert", payload }]);
      return entityId;
    },
    updateContract: async (contract, changes) => {
      const edit = buildEdit<ContractFields>(contract, changes);
      if (Object.keys(edit.payload).length > 0) {
        await submitMutations([
          { entity: "contract", entityId: contract.id, op: "upsert", ...edit },
        ]);
      }
    },
  };
}
