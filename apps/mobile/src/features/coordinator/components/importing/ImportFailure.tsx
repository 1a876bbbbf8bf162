import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppError, getErrorCode } from "../../../../shared/api";
import type { AppErrorCode } from "../../../../shared/api";
import { Banner, Button, EmptyState } from "../../../../shared/ui";
import type { Action, PressHandler } from "../../../../shared/ui";

/** Sending the same file again cannot fix these. */
const FILE_ERROR_CODES: AppErrorCode[] = [
  "file_missing",
  "file_too_large",
  "request_too_large",
  "import_file_empty",
  "import_file_unreadable",
  "import_too_many_rows",
  "import_workbook_too_large",
];

interface ImportFailureProps {
  error: unknown;
  networkMessage: string;
  /** `screen` fills the body; `bar` fits the action bar below a preview. */
  variant: "screen" | "bar";
  onRetry: PressHandler;
  onPickFile: PressHandler;
}

export function ImportFailure({
  error,
  networkMessage,
  variant,
  onRetry,
  onPickFile,
}: ImportFailureProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const errorCode = getErrorCode(error);
  const rowNumber = error instanceof AppError ? error.rowNumber : undefined;
  const action: Action = FILE_ERROR_CODES.includes(errorCode)
    ? { label: t("actions.chooseAnotherFile"), icon: "upload-file", onPress: onPickFile }
    : { label: t("common:actions.retry"), icon: "refresh", onPress: onRetry };
  const { title, ...notice } =
    errorCode === "network"
      ? ({
          title: t("common:offline.label"),
          message: networkMessage,
          tone: "info",
          icon: "cloud-off",
        } as const)
      : ({
          title: t("failure.title"),
          message: rowNumber
            ? t("failure.unbalancedQuote", { rowNumber })
            : t(`common:errors.${errorCode}`),
          tone: "error",
          icon: "error-outline",
        } as const);

  if (variant === "screen") {
    return <EmptyState {...notice} title={title} action={action} />;
  }
  return (
    <>
      <Banner {...notice} />
      <Button {...action} />
    </>
  );
}
