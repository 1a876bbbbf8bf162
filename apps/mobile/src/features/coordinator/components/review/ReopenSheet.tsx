import { buildReopenMutations, MAX_NOTE_LENGTH, reopenRequestSchema } from "@meterway/domain";
import type { Job, Mutation, ReopenRequest } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useAppSelector, useAppStore } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import {
  Banner,
  Button,
  DiscardSheet,
  FieldFrame,
  FormField,
  FormTextField,
  Sheet,
  useSchemaForm,
  useToast,
} from "../../../../shared/ui";
import { selectJobs, selectToday } from "../../../../store";
import { DateChips } from "../assignment/DateChips";
import { ReopenAssigneeField } from "./ReopenAssigneeField";

interface ReopenSheetProps {
  /** Selects the wording: `revisit` is for failed jobs. */
  purpose: "reopen" | "revisit";
  jobs: Job[];
  subtitle?: string;
  submitMutations: (mutations: Mutation[]) => Promise<void>;
  onSaved: () => void;
  onClose: () => void;
}

/** Visible while mounted, so that each use starts with a new form. */
export function ReopenSheet({
  purpose,
  jobs,
  subtitle,
  submitMutations,
  onSaved,
  onClose,
}: ReopenSheetProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatDate } = useFormatters();
  const { showToast } = useToast();
  const { runCommand, errorMessage } = useSubmission();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useSchemaForm(reopenRequestSchema, {
    note: purpose === "revisit" ? t("revisit.defaultNote") : "",
    plannedDate: today,
    assignment: null,
  });
  const count = jobs.length;

  async function reopenJobs(request: ReopenRequest): Promise<void> {
    const mutations = buildReopenMutations(jobs, request, selectJobs(store.getState()));
    if (await runCommand(() => submitMutations(mutations))) {
      const date = formatDate(request.plannedDate, "weekdayDayMonth");
      showToast(t(`${purpose}.saved`, { count, date }));
      onClose();
      onSaved();
    }
  }

  return (
    <Sheet
      visible
      title={t(`${purpose}.title`, { count })}
      subtitle={subtitle}
      onClose={form.formState.isDirty ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
          <Button
            icon="replay"
            label={t(`${purpose}.confirm`, { count })}
            disabled={count === 0}
            onPress={form.handleSubmit(reopenJobs)}
          />
        </>
      }
    >
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t("reopen.note")}
        placeholder={t("reopen.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormField
        control={form.control}
        name="plannedDate"
        render={({ value, onChange, error }) => (
          <FieldFrame label={t("reopen.date")} error={error}>
            <DateChips value={value} today={today} onChange={onChange} />
          </FieldFrame>
        )}
      />
      <FormField
        control={form.control}
        name="assignment"
        render={({ value, onChange }) => (
          <ReopenAssigneeField
            jobs={jobs}
            plannedDate={form.watch("plannedDate")}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <DiscardSheet
        visible={isDiscarding}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
