import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { EmptyState, Screen, StackHeader } from "../../../shared/ui";
import { selectCrews } from "../../../store";
import { AutoPlanEditor } from "../components/autoPlan/AutoPlanEditor";
import { useNoCrewsContent } from "../hooks/planning/useNoCrewsContent";

export function AutoPlanScreen({ route }: ScreenPropsOf<"AutoPlan">): ReactElement {
  const { t } = useTranslation("autoPlan");
  const hasCrews = useAppSelector((state) => selectCrews(state).length > 0);
  const noCrewsContent = useNoCrewsContent();

  return hasCrews ? (
    <AutoPlanEditor initialContractId={route.params.contractId ?? null} />
  ) : (
    <Screen header={<StackHeader title={t("title")} />}>
      <EmptyState icon="groups" {...noCrewsContent} />
    </Screen>
  );
}
