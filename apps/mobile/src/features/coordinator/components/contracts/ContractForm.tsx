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
  Banner,
  Button,
  Card,
  DateField,
  DiscardSheet,
  FormField,
  FormTextField,
  Screen,
  StackHeader,
  useDiscardGuard,
  useSchemaForm,
} from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useContractCommands } from "../../hooks/contracts/useContractCommands";
import type { ContractDetails } from "../../hooks/contracts/useContractCommands";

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

  return (
    <Screen
      header={<StackHeader title={t(contract ? "actions.edit" : "actions.create")} />}
      actionBar={
        <>
          {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
          <Button
            label={t(contract ? "common:actions.save" : "editor.create")}
            onPress={handleSubmit((details) => runCommand(() => saveContract(details)))}
          />
        </>
      }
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
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
