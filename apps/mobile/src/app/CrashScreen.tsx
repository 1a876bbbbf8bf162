import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ErrorState, Screen } from "../shared/ui";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t("crash.title")}
        message={t("crash.message")}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
