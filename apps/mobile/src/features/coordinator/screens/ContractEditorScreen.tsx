import type { ReactElement } from "react";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { selectContractById } from "../../../store";
import { ContractForm } from "../components/contracts/ContractForm";
import { MissingContract } from "../components/contracts/MissingContract";

export function ContractEditorScreen({ route }: ScreenPropsOf<"ContractEditor">): ReactElement {
  const { contractId, returnsToCaller = false } = route.params;
  const contract = useAppSelector((state) => selectContractById(state, contractId));
  return contractId !== undefined && !contract ? (
    <MissingContract />
  ) : (
    <ContractForm contract={contract} returnsToCaller={returnsToCaller} />
  );
}
