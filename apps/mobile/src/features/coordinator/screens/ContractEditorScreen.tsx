import type { ReactElement } from "react";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { selectContractById } from "../../../store";
import { ContractForm } from "../components/contracts/ContractForm";
import { MissingContract } from "../components/contracts/MissingContract";

export function ContractEditorScreen({
  navigation,
  route,
}: ScreenPropsOf<"ContractEditor">): ReactElement {
  const { contractId, returnsToCaller } = route.params;
  const contract = useAppSelector((state) => selectContractById(state, contractId));

  function leaveEditor(createdContractId: string): void {
    if (returnsToCaller) {
      navigation.goBack();
    } else {
      navigation.replace("ContractDetail", { contractId: createdContractId });
    }
  }

  return contractId !== undefined && !contract ? (
    <MissingContract />
  ) : (
    <ContractForm contract={contract} onCreated={leaveEditor} />
  );
}
