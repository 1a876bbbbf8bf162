import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useServices } from "../../../../platform/ServicesProvider";
import { EmptyState } from "../../../../shared/ui";
import type { Action } from "../../../../shared/ui";
import type { CameraProblem } from "../../hooks/scanner/useCameraSession";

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
  const { links } = useServices();
  const runCommand = useCommandRunner();
  const actions: Record<CameraProblem, Action> = {
    denied: {
      label: t("common:actions.openSettings"),
      icon: "settings",
      onPress: () => runCommand(() => links.openSettings()),
    },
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
