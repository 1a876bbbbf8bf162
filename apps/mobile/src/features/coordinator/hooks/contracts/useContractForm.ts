import { contractFieldsSchema, isContractPeriodValid } from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import { useSchemaForm } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useEditorExit } from "../useEditorExit";
import type { EditorState } from "../useEditorExit";
import { buildContractEditMutations } from "./contractMutations";

const detailsSchema = contractFieldsSchema.omit({ status: true });

type ContractDetails = z.output<typeof detailsSchema>;

interface ContractEditor extends EditorState {
  form: UseFormReturn<z.input<typeof detailsSchema>, unknown, ContractDetails>;
}

/** Edits `contract`, or creates one if it is undefined. `onCreated` must leave the editor. */
export function useContractForm(
  contract: Contract | undefined,
  onCreated: (contractId: string) => void,
): ContractEditor {
  const { t } = useTranslation(["contracts", "common"]);
  const { device } = useServices();
  const { submitMutations } = useCommands();
  const { runCommand, errorMessage } = useSubmission();
  const today = useAppSelector(selectToday);
  // The edit is built against the values that the form opened with, so a colleague's change stays.
  const [initialContract] = useState(contract);

  const schema = detailsSchema.refine(isContractPeriodValid, {
    path: ["endDate"],
    message: t("common:errors.invalid_date_range"),
  });
  const form = useSchemaForm(
    schema,
    initialContract ?? { clientName: "", code: "", startDate: today, endDate: null },
  );
  const { discardSheetProps, allowLeaving, finishEditing } = useEditorExit(form.formState.isDirty);

  async function saveContract(details: ContractDetails): Promise<void> {
    if (initialContract) {
      const mutations = buildContractEditMutations(initialContract, details);
      await submitMutations(mutations);
      finishEditing(t("editor.saved"), { record: contract, mutations });
    } else {
      const entityId = device.createId();
      await submitMutations([{ entity: "contract", entityId, op: "upsert", payload: details }]);
      allowLeaving();
      onCreated(entityId);
    }
  }

  const submitForm = form.handleSubmit((details) => runCommand(() => saveContract(details)));
  return { form, errorMessage, discardSheetProps, submitForm };
}
