import { useState } from "react";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Banner, Button, Screen, StackHeader } from "../../../../shared/ui";
import { useAutoPlanForm } from "../../hooks/autoPlan/useAutoPlanForm";
import { selectPlannableJobs } from "../../selectors/planningAutomatic";
import type { PlanOptions } from "../../selectors/planningAutomatic";
import { AutoPlanFields } from "./AutoPlanFields";
import { PlanSheet } from "./PlanSheet";

interface AutoPlanEditorProps {
  /** Null proposes every open contract. */
  initialContractId: string | null;
}

export function AutoPlanEditor({ initialContractId }: AutoPlanEditorProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { control, handleSubmit } = useAutoPlanForm(initialContractId);
  const contractId = useWatch({ control, name: "contractId" });
  const jobCount = useAppSelector((state) => selectPlannableJobs(state, contractId).length);
  const [options, setOptions] = useState<PlanOptions | null>(null);

  return (
    <Screen
      header={
        <StackHeader title={t("title")} subtitle={t("unassignedCount", { count: jobCount })} />
      }
      actionBar={
        <Button
          icon="auto-awesome"
          label={t("form.submit")}
          disabled={jobCount === 0}
          onPress={handleSubmit((values) => setOptions(values))}
        />
      }
    >
      {jobCount === 0 && <Banner tone="info" message={t("nothingToPlan")} />}
      <AutoPlanFields control={control} />
      {options && <PlanSheet options={options} onClose={() => setOptions(null)} />}
    </Screen>
  );
}
