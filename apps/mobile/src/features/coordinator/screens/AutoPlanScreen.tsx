import { useState } from "react";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Banner, Button, Screen, StackHeader } from "../../../shared/ui";
import { selectCrews } from "../../../store";
import { AutoPlanFields } from "../components/autoPlan/AutoPlanFields";
import { PlanSheet } from "../components/autoPlan/PlanSheet";
import { NoCrewsCard } from "../components/planning/NoCrewsCard";
import { useAutoPlanForm } from "../hooks/autoPlan/useAutoPlanForm";
import { selectPlannableJobs } from "../selectors/planningAutomatic";
import type { PlanOptions } from "../selectors/planningAutomatic";

export function AutoPlanScreen({ route }: ScreenPropsOf<"AutoPlan">): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { control, handleSubmit } = useAutoPlanForm(route.params.contractId ?? null);
  const contractId = useWatch({ control, name: "contractId" });
  const jobCount = useAppSelector((state) => selectPlannableJobs(state, contractId).length);
  const hasCrews = useAppSelector((state) => selectCrews(state).length > 0);
  const [options, setOptions] = useState<PlanOptions | null>(null);
  const header = (
    <StackHeader title={t("title")} subtitle={t("unassignedCount", { count: jobCount })} />
  );

  if (!hasCrews) {
    return (
      <Screen header={header}>
        <NoCrewsCard />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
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
