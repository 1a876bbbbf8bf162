import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Banner } from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";

interface HistorySourceBannerProps {
  onRetry: () => void;
}

/** Says why the history holds only the stored visits. */
export function HistorySourceBanner({ onRetry }: HistorySourceBannerProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const isOffline = useAppSelector(selectIsOffline);

  return isOffline ? (
    <Banner tone="info" icon="cloud-off" message={t("history.offline")} />
  ) : (
    <Banner
      tone="warning"
      message={t("history.incomplete")}
      action={{ label: t("common:actions.retry"), onPress: onRetry }}
    />
  );
}
