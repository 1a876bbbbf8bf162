import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "../../../connected/runtime";
import { ErrorState, Screen } from "../../../shared/ui";

export function StoreUnreadableScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { retryLoading } = useRuntime();
  return (
    <Screen>
      <ErrorState
        title={t("storeUnreadable.title")}
        message={t("storeUnreadable.message")}
        onRetry={retryLoading}
      />
    </Screen>
  );
}
