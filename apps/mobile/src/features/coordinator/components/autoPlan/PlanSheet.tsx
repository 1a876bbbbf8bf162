import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { useAppTheme } from "../../../../shared/theme";
import { Button, EmptyState, EqualColumns, Sheet } from "../../../../shared/ui";
import { useAutomaticPlan } from "../../hooks/autoPlan/useAutomaticPlan";
import type { PlanOptions } from "../../selectors/planningAutomatic";
import { PlanPreview } from "./PlanPreview";

interface PlanSheetProps {
  options: PlanOptions;
  onClose: () => void;
}

/** Computes a plan when it mounts. Applying it opens Planning on the plan's first day. */
export function PlanSheet({ options, onClose }: PlanSheetProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { plan, isRecomputed, applyPlan } = useAutomaticPlan(options);
  const firstDate = plan?.days.find((day) => day.addedCount > 0)?.plannedDate;

  async function confirmPlan(): Promise<void> {
    const result = await applyPlan();
    if (result !== "outdated") {
      onClose();
    }
    if (result === "applied") {
      navigation.popTo("OfficeHome", { screen: "PlanningTab", params: { date: firstDate } });
    }
  }

  const footer = (
    <EqualColumns>
      <Button variant="tonal" label={t("preview.adjust")} onPress={onClose} />
      <Button label={t("preview.apply")} disabled={!firstDate} onPress={confirmPlan} />
    </EqualColumns>
  );

  return (
    <Sheet
      visible
      body="fixed"
      title={t("preview.title")}
      subtitle={t("preview.subtitle")}
      footer={footer}
      onClose={onClose}
    >
      {plan ? (
        <PlanPreview plan={plan} isRecomputed={isRecomputed} />
      ) : (
        <EmptyState icon="auto-awesome" title={t("progress.title")} message={t("progress.message")}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t("progress.title")} />
        </EmptyState>
      )}
    </Sheet>
  );
}
