import type { Contract } from "@meterway/domain";
import { useEffect, useMemo, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useAppSelector, useAppStore, useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import type { AppErrorCode } from "../../../../shared/api";
import type { OfficeRoutes } from "../../../../shared/navigation";
import { useSchemaForm } from "../../../../shared/ui";
import { selectJobs, selectToday } from "../../../../store";
import { selectOpenContracts } from "../../selectors/company";
import { useEditorExit } from "../useEditorExit";
import type { EditorState } from "../useEditorExit";
import { buildCreationMutations, buildUpdateMutations } from "./jobFormMutations";
import { createJobFormSchema, toJobFormValues } from "./jobFormSchema";
import type { JobFormOutput, JobFormValues } from "./jobFormSchema";
import type { LoadedJobRecords } from "./useJobRecords";

export type NewJobDefaults = Omit<OfficeRoutes["JobEditor"], "jobId">;

interface JobEditor extends EditorState {
  form: UseFormReturn<JobFormValues, unknown, JobFormOutput>;
}

const FIELD_BY_ERROR_CODE: Partial<Record<AppErrorCode, keyof JobFormValues>> = {
  duplicate_client_reference: "clientReference",
  contract_closed: "contractId",
};

/** The requested contract if it is open, else the only open one, else none. */
function getDefaultContractId(openContracts: Contract[], requestedId: string | undefined): string {
  return openContracts.find(({ id }) => id === requestedId || openContracts.length === 1)?.id ?? "";
}

/** Edits the job of `records`, or creates one if there are none. */
export function useJobForm(
  records: LoadedJobRecords | undefined,
  defaults: NewJobDefaults = {},
): JobEditor {
  const { t } = useTranslation("jobs");
  const { device } = useServices();
  const commands = useCommands();
  const store = useAppStore();
  const { runCommand, errorCode, errorMessage } = useSubmission();
  const plannedDate = useAppSelector((state) => defaults.plannedDate ?? selectToday(state));
  const contractId = useAppSelector((state) =>
    getDefaultContractId(selectOpenContracts(state), defaults.contractId),
  );
  const [initialJob] = useState(records?.job);
  const schema = useMemo(() => createJobFormSchema(t), [t]);
  const form = useSchemaForm(schema, toJobFormValues(initialJob ?? { contractId, plannedDate }));
  const { discardSheetProps, finishEditing } = useEditorExit(form.formState.isDirty);
  const { getValues, setValue, setError } = form;
  const refusedField = errorCode && FIELD_BY_ERROR_CODE[errorCode];

  // The first contract may be created while this form is open.
  useEffect(() => {
    if (contractId !== "" && getValues("contractId") === "") {
      setValue("contractId", contractId, { shouldValidate: true });
    }
  }, [contractId, getValues, setValue]);

  useEffect(() => {
    if (refusedField && errorMessage) {
      setError(refusedField, { message: errorMessage }, { shouldFocus: true });
    }
  }, [errorMessage, refusedField, setError]);

  const submitForm = form.handleSubmit((output) =>
    runCommand(async () => {
      const allJobs = selectJobs(store.getState());
      const mutations = initialJob
        ? buildUpdateMutations(initialJob, output.fields, allJobs)
        : buildCreationMutations(output, allJobs, () => device.createId());
      await (records ?? commands).submitMutations(mutations);
      const message = t(records ? "editor.saved" : "editor.created");
      finishEditing(message, { record: records?.job, mutations });
    }),
  );

  return { form, errorMessage: refusedField ? null : errorMessage, discardSheetProps, submitForm };
}
