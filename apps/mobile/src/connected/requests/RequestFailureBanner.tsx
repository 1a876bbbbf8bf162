import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AppErrorCode } from "../../shared/api";
import { Banner } from "../../shared/ui";

interface RequestFailureBannerProps {
  errorCode: AppErrorCode;
  /** Shown for `network`, as a fact rather than an error. */
  offlineMessage: string;
  onRetry: () => void;
}

export function RequestFailureBanner({
  errorCode,
  offlineMessage,
  onRetry,
}: RequestFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("actions.retry"), onPress: onRetry };
  return errorCode === "network" ? (
    <Banner tone="info" icon="cloud-off" message={offlineMessage} action={action} />
  ) : (
    <Banner tone="error" message={t(`errors.${errorCode}`)} action={action} />
  );
}
