import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../shared/api";
import { useToast } from "../../shared/ui";

/** Resolves with whether `command` succeeded. A failure is shown as a toast. */
export type CommandRunner = (command: () => Promise<unknown>) => Promise<boolean>;

export function useCommandRunner(): CommandRunner {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    async (command) => {
      try {
        await command();
        return true;
      } catch (error) {
        showToast(t(`errors.${getErrorCode(error)}`));
        return false;
      }
    },
    [showToast, t],
  );
}
