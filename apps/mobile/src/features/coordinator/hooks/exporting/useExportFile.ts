import { buildExportFileName } from "@meterway/domain";
import type { Contract, ExportQuery } from "@meterway/domain";
import { useState } from "react";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import { ignoreError } from "../../../../shared/api";
import { useIsMounted } from "../contracts/useIsMounted";

interface ExportFile {
  shareExport: (query: ExportQuery) => Promise<void>;
  /** The query of the last download, if it failed. */
  failedQuery: ExportQuery | null;
}

/** The receiving app may read the file after the share sheet closes, so the next export deletes it. */
let previousExportUri: string | null = null;

/** `onDownloaded` must close any open sheet, which on iOS would cover the share sheet. */
export function useExportFile(contract: Contract, onDownloaded: () => void): ExportFile {
  const { files, shareSheet } = useServices();
  const { downloadFile } = useCommands();
  const [failedQuery, setFailedQuery] = useState<ExportQuery | null>(null);
  const runCommand = useCommandRunner();
  const isMounted = useIsMounted();

  async function downloadAndShare(query: ExportQuery): Promise<void> {
    if (previousExportUri !== null) {
      await files.deleteFile(previousExportUri).catch(ignoreError);
    }
    const name = buildExportFileName(contract, query);
    const uri = await downloadFile({
      path: `/contracts/${contract.id}/export`,
      query,
      fileName: name,
    });
    previousExportUri = uri;
    if (isMounted()) {
      onDownloaded();
      await runCommand(() => shareSheet.shareFile({ uri, name, mime: "text/csv" }));
    }
  }

  return {
    shareExport: (query) => {
      setFailedQuery(null);
      return downloadAndShare(query).catch(() => setFailedQuery(query));
    },
    failedQuery,
  };
}
