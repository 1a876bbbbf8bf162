import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@meterway/domain";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Card, FormField, FormTextField, SelectField } from "../../../../shared/ui";
import { selectContracts } from "../../../../store";
import { formatContractName } from "../../hooks/contracts/formatContractName";
import type { JobFormValues } from "../../hooks/jobs/jobFormSchema";
import { useJobTypeOptions } from "../../hooks/jobs/useJobTypeOptions";

interface WorkFieldsCardProps {
  /** Remains an option when it is closed. */
  currentContractId: string | undefined;
}

export function WorkFieldsCard({ currentContractId }: WorkFieldsCardProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { control } = useFormContext<JobFormValues>();
  const contractOptions = useAppSelector(selectContracts)
    .filter(({ id, status }) => status === "open" || id === currentContractId)
    .map((contract) => ({ value: contract.id, label: formatContractName(contract) }));
  const typeOptions = useJobTypeOptions();

  return (
    <Card title={t("editor.work")}>
      <FormField
        control={control}
        name="contractId"
        render={(binding) => (
          <SelectField
            {...binding}
            label={t("fields.contract")}
            icon="work"
            options={contractOptions}
          />
        )}
      />
      <FormField
        control={control}
        name="type"
        render={(binding) => (
          <SelectField {...binding} label={t("fields.type")} icon="build" options={typeOptions} />
        )}
      />
      <FormTextField
        control={control}
        name="clientReference"
        label={t("fields.clientReference")}
        placeholder={t("editor.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        multiline
        control={control}
        name="instructions"
        label={t("fields.instructions")}
        placeholder={t("editor.instructionsPlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
      />
    </Card>
  );
}
