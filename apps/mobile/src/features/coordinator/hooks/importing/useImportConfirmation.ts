import type { ImportResult } from "@meterway/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommands } from "../../../../connected/runtime";
import { useToast } from "../../../../shared/ui";
import { useIsMounted } from "../useIsMounted";
import { getConfirmedOptions } from "./importChoices";
import type { ImportPreview } from "./importChoices";
import type { ImportSender } from "./useImportRequest";

type ConfirmationState =
  { status: "idle" | "importing" } | { status: "failed"; error: unknown; preview: ImportPreview };

interface ImportConfirmation {
  state: ConfirmationState;
  uploadFraction: number;
  confirmImport: (preview: ImportPreview) => Promise<void>;
}

/** The import continues if the user leaves the screen, and then reports its outcome as a toast. */
export function useImportConfirmation(
  sendImport: ImportSender,
  onImported: (result: ImportResult) => void,
): ImportConfirmation {
  const { t } = useTranslation("importing");
  const { showToast } = useToast();
  const { syncNow } = useCommands();
  const isMounted = useIsMounted();
  const [state, setState] = useState<ConfirmationState>({ status: "idle" });
  const [uploadFraction, setUploadFraction] = useState(0);

  async function confirmImport(preview: ImportPreview): Promise<void> {
    setUploadFraction(0);
    setState({ status: "importing" });
    try {
      const options = getConfirmedOptions(preview);
      const result = await sendImport({
        options,
        dryRun: false,
        onUploadProgress: setUploadFraction,
      });
      // Planning reads the phone's store, so the result waits for the new jobs.
      await syncNow();
      onImported(result);
      if (!isMounted()) {
        showToast(t("result.title", { count: result.createdCount }));
      }
    } catch (error) {
      setState({ status: "failed", error, preview });
      if (!isMounted()) {
        showToast(t("failure.interrupted"));
      }
    }
  }

  return { state, uploadFraction, confirmImport };
}
