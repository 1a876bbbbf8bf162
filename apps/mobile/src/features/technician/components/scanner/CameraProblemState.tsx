import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../shared/ui";
import type { Action } from "../../../../shared/ui";
import type { CameraProblem } from "../../hooks/scanner/useCameraSession";
import { useOpenSettingsAction } from "../../hooks/useOpenSettingsAction";

interface CameraProblemStateProps {
  purpose: "scan" | "photo";
  problem: CameraProblem;
  onRetry: () => void;
}

export function CameraProblemState({
  purpose,
  problem,
  onRetry,
}: CameraProblemStateProps): ReactElement {
  const { t } = useTranslation(["scanner", "common"]);
  const openSettingsAction = useOpenSettingsAction();
  const actions: Record<CameraProblem, Action> = {
    denied: openSettingsAction,
    failed: { label: t("common:actions.retry"), icon: "refresh", onPress: onRetry },
  };

  return (
    <EmptyState
      icon="no-photography"
      title={t(`problems.${purpose}.${problem}.title`)}
      message={t(`problems.${purpose}.${problem}.message`)}
      action={actions[problem]}
    />
  );
}
