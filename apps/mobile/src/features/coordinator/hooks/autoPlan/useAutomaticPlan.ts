import { planAutomatically } from "@meterway/domain";
import type { AutomaticPlan } from "@meterway/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../../../connected/runtime";
import { selectIsPlanOutdated, selectPlanRequest } from "../../selectors/planningAutomatic";
import type { PlanOptions } from "../../selectors/planningAutomatic";
import { useUndoableSubmit } from "../assignment/useUndoableSubmit";
import { waitForPaint } from "../waitForPaint";

interface AutomaticPlanState {
  /** Null while it is being computed. */
  plan: AutomaticPlan | null;
  /** Whether `plan` replaces one that was outdated. */
  isRecomputed: boolean;
  applyPlan: () => Promise<"applied" | "outdated" | "failed">;
}

export function useAutomaticPlan(options: PlanOptions): AutomaticPlanState {
  const { t } = useTranslation("autoPlan");
  const store = useAppStore();
  const submitWithUndo = useUndoableSubmit();
  const [plan, setPlan] = useState<AutomaticPlan | null>(null);
  const [recomputeCount, setRecomputeCount] = useState(0);

  useEffect(() => {
    void waitForPaint().then(() =>
      setPlan(planAutomatically(selectPlanRequest(store.getState(), options))),
    );
  }, [store, options, recomputeCount]);

  const applyPlan: AutomaticPlanState["applyPlan"] = async () => {
    await waitForPaint();
    if (!plan || selectIsPlanOutdated(store.getState(), plan)) {
      setPlan(null);
      setRecomputeCount(recomputeCount + 1);
      return "outdated";
    }
    const isSaved = await submitWithUndo(plan.mutations, t("applied", { count: plan.addedCount }));
    return isSaved ? "applied" : "failed";
  };

  return { plan, isRecomputed: recomputeCount > 0, applyPlan };
}
