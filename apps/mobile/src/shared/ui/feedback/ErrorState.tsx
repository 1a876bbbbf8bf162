import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PressHandler } from "../primitives/usePressGuard";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry?: PressHandler;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={title ?? t("states.errorTitle")}
      message={message}
      action={onRetry && { label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
