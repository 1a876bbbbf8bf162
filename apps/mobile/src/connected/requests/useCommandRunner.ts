import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../shared/api";
import type { AppErrorCode } from "../../shared/api";
import { useToast } from "../../shared/ui";

/** By error code, the function that shows the translated message, such as at a form's field. */
type ErrorHandlers = Partial<Record<AppErrorCode, (message: string) => void>>;

/** Resolves with whether `command` succeeded. A failure that has no handler is shown as a toast. */
type CommandRunner = (
  command: () => Promise<unknown>,
  errorHandlers?: ErrorHandlers,
) => Promise<boolean>;

export function useCommandRunner(): CommandRunner {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    async (command, errorHandlers = {}) => {
      try {
        await command();
        return true;
      } catch (error) {
        const code = getErrorCode(error);
        const showMessage = errorHandlers[code] ?? showToast;
        showMessage(t(`errors.${code}`));
        return false;
      }
    },
    [showToast, t],
  );
}
