import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AppErrorCode } from "../../../../shared/api";
import { Banner } from "../../../../shared/ui";

interface HistorySourceBannerProps {
  errorCode: AppErrorCode;
  onRetry: () => void;
}

/** Says why the history holds only the stored visits. */
export function HistorySourceBanner({
  errorCode,
  onRetry,
}: HistorySourceBannerProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const action = { label: t("common:actions.retry"), onPress: onRetry };

  return errorCode === "network" ? (
    <Banner tone="info" icon="cloud-off" message={t("history.offline")} action={action} />
  ) : (
    <Banner tone="warning" message={t("history.incomplete")} action={action} />
  );
}
