import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Card, DateField, FormField, FormTextField } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useContractForm } from "../../hooks/contracts/useContractForm";
import { EditorFrame } from "../EditorFrame";

interface ContractFormProps {
  /** Undefined creates a contract. */
  contract: Contract | undefined;
  onCreated: (contractId: string) => void;
}

export function ContractForm({ contract, onCreated }: ContractFormProps): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  const today = useAppSelector(selectToday);
  const editor = useContractForm(contract, onCreated);
  const { control, setFocus } = editor.form;

  return (
    <EditorFrame
      title={t(contract ? "actions.edit" : "actions.create")}
      submitLabel={t(contract ? "common:actions.save" : "editor.create")}
      editor={editor}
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
