import { CodedError } from "../protocol/errors";
import { isContractPeriodValid } from "../records/contract";
import type { Contract, ContractFields } from "../records/contract";
import { mergeFields } from "../rules/fieldConflicts";
import { getRequiredField } from "./context";
import type { MutationContext } from "./context";
import { buildFieldConflicts, reviseRecord } from "./effects";
import type { MutationEffects } from "./effects";
import type { MutationOf } from "./mutation";

function assertPeriodValid(contract: Contract): void {
  if (!isContractPeriodValid(contract)) {
    throw new CodedError(
      "invalid_date_range",
      `endDate ${String(contract.endDate)} is before startDate ${contract.startDate}`,
    );
  }
}

export function upsertContract(
  mutation: MutationOf<"contract">,
  context: MutationContext,
): MutationEffects {
  const contract = context.records.getRecord("contract", mutation.entityId);
  if (!contract) {
    const newContract: Contract = {
      id: mutation.entityId,
      companyId: context.actor.companyId,
      version: 1,
      clientName: getRequiredField(mutation, "clientName"),
      code: getRequiredField(mutation, "code"),
      startDate: context.today,
      endDate: null,
      status: "open",
      ...mutation.payload,
    };
    assertPeriodValid(newContract);
    return { changes: { contract: [newContract] }, conflicts: [] };
  }

  const merge = mergeFields<ContractFields>(contract, mutation.payload, mutation.previousValues);
  const updatedContract = { ...contract, ...merge.acceptedFields };
  assertPeriodValid(updatedContract);
  return {
    changes: { contract: reviseRecord(contract, updatedContract) },
    conflicts: buildFieldConflicts(mutation, merge.fieldConflicts),
  };
}
