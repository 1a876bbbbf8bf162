import {
  contractFieldsSchema,
  isContractPeriodValid,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
} from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import {
  Card,
  DateField,
  FormField,
  FormTextField,
  useDiscardGuard,
  useSchemaForm,
} from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useContractCommands } from "../../hooks/contracts/useContractCommands";
import type { ContractDetails } from "../../hooks/contracts/useContractCommands";
import { EditorFrame } from "../EditorFrame";

interface ContractFormProps {
  /** Undefined creates a contract. */
  contract: Contract | undefined;
  returnsToCaller: boolean;
}

export function ContractForm({ contract, returnsToCaller }: ContractFormProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { createContract, updateContract } = useContractCommands();
  const { runCommand, errorMessage } = useSubmission();
  // The edit is built against the values that the form opened with, so a colleague's change stays.
  const [initialContract] = useState(contract);

  const schema = contractFieldsSchema.omit({ status: true }).refine(isContractPeriodValid, {
    path: ["endDate"],
    message: t("common:errors.invalid_date_range"),
  });
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    schema,
    initialContract ?? { clientName: "", code: "", startDate: today, endDate: null },
  );
  const { discardSheetProps, allowLeaving } = useDiscardGuard(formState.isDirty);

  async function saveContract(details: ContractDetails): Promise<void> {
    if (initialContract) {
      await updateContract(initialContract, details);
      allowLeaving();
      navigation.goBack();
      return;
    }
    const contractId = await createContract(details);
    allowLeaving();
    if (returnsToCaller) {
      navigation.goBack();
    } else {
      navigation.replace("ContractDetail", { contractId });
    }
  }

  const submitForm = handleSubmit((details) => runCommand(() => saveContract(details)));

  return (
    <EditorFrame
      title={t(contract ? "actions.edit" : "actions.create")}
      submitLabel={t(contract ? "common:actions.save" : "editor.create")}
      editor={{ errorMessage, discardSheetProps, submitForm }}
    >
      <Card>
        <FormTextField
          control={control}
          name="clientName"
          label={t("editor.clientName")}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("code")}
        />
        <FormTextField
          control={control}
          name="code"
          label={t("editor.code")}
          hint={t("editor.codeHint")}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="startDate"
          render={(binding) => (
            <DateField {...binding} label={t("editor.startDate")} today={today} />
          )}
        />
        <FormField
          control={control}
          name="endDate"
          render={(binding) => (
            <DateField
              {...binding}
              label={t("editor.endDate")}
              placeholder={t("pace.no_end_date")}
              hint={t("editor.endDateHint")}
              today={today}
              onClear={() => binding.onChange(null)}
            />
          )}
        />
      </Card>
    </EditorFrame>
  );
}
