import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../shared/api";
import type { AppErrorCode } from "../../shared/api";

interface Submission {
  /** Resolves with whether `command` succeeded. */
  runCommand: (command: () => Promise<unknown>) => Promise<boolean>;
  /** The last command's failure, until the next command starts. */
  errorCode: AppErrorCode | null;
  errorMessage: string | null;
}

/** For a form or a sheet, which shows a failure in its own banner rather than as a toast. */
export function useSubmission(): Submission {
  const { t } = useTranslation();
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  const runCommand = useCallback<Submission["runCommand"]>(async (command) => {
    setErrorCode(null);
    try {
      await command();
      return true;
    } catch (error) {
      setErrorCode(getErrorCode(error));
      return false;
    }
  }, []);
  return { runCommand, errorCode, errorMessage: errorCode && t(`errors.${errorCode}`) };
}
