import { buildEdit } from "@meterway/domain";
import type { Contract, ContractFields, Mutation } from "@meterway/domain";

/** Empty if no field of `changes` differs from `contract`. */
export function buildContractEditMutations(
  contract: Contract,
  changes: Partial<ContractFields>,
): Mutation[] {
  const edit = buildEdit<ContractFields>(contract, changes);
  const hasChanges = Object.keys(edit.payload).length > 0;
  return hasChanges ? [{ entity: "contract", entityId: contract.id, op: "upsert", ...edit }] : [];
}
