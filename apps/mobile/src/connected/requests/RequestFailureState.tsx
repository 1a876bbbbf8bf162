import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AppErrorCode } from "../../shared/api";
import { EmptyState, ErrorState } from "../../shared/ui";
import { selectIsOffline } from "../../store";
import { useAppSelector } from "../runtime";

interface RequestFailureStateProps {
  errorCode: AppErrorCode;
  title?: string;
  onRetry: () => unknown;
}

/** Fills a screen whose data did not load. Being offline is shown as a fact, not as an error. */
export function RequestFailureState({
  errorCode,
  title,
  onRetry,
}: RequestFailureStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  return isOffline ? (
    <EmptyState
      icon="cloud-off"
      tone="info"
      title={title ?? t("offline.label")}
      message={t("offline.needsConnection")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  ) : (
    <ErrorState title={title} message={t(`errors.${errorCode}`)} onRetry={onRetry} />
  );
}
