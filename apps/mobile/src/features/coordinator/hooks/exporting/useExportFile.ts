import { buildExportFileName } from "@meterway/domain";
import type { Contract, ExportQuery } from "@meterway/domain";
import { useState } from "react";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import { useIsMounted } from "../useIsMounted";

interface ExportFile {
  shareExport: (query: ExportQuery) => Promise<void>;
  /** The query of the last download, if it failed. */
  failedQuery: ExportQuery | null;
}

/** `onDownloaded` must close any open sheet, which on iOS would cover the share sheet. */
export function useExportFile(contract: Contract, onDownloaded: () => void): ExportFile {
  const { shareSheet } = useServices();
  const { downloadFile } = useCommands();
  const [failedQuery, setFailedQuery] = useState<ExportQuery | null>(null);
  const runCommand = useCommandRunner();
  const isMounted = useIsMounted();

  async function downloadAndShare(query: ExportQuery): Promise<void> {
    const name = buildExportFileName(contract, query);
    const uri = await downloadFile({
      path: `/contracts/${contract.id}/export`,
      query,
      fileName: name,
    });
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
