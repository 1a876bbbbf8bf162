import { importResultSchema } from "@meterway/domain";
import type { ImportOptions, ImportResult } from "@meterway/domain";
import { useCallback } from "react";
import { useApiClient, useAppStore, useCommands } from "../../../../connected/runtime";
import type { LocalFile } from "../../../../platform/files/FileStore";
import { useServices } from "../../../../platform/ServicesProvider";
import { AppError } from "../../../../shared/api";
import type { ApiRequest } from "../../../../shared/api";
import { selectPendingItems, selectSyncErrorCode } from "../../../../store";

interface ImportRequest extends Pick<ApiRequest<ImportResult>, "signal" | "onUploadProgress"> {
  options: ImportOptions;
  dryRun: boolean;
}

export type ImportSender = (request: ImportRequest) => Promise<ImportResult>;

/** The sender pushes the outbox first, because it may hold the contract or jobs that `file` lists. */
export function useImportRequest(contractId: string, file: LocalFile): ImportSender {
  const api = useApiClient();
  const store = useAppStore();
  const { retryNow } = useCommands();
  const { files } = useServices();

  return useCallback(
    async ({ options, dryRun, ...transfer }) => {
      const hasPendingItems = (): boolean => selectPendingItems(store.getState()).length > 0;
      if (hasPendingItems()) {
        await retryNow();
      }
      if (hasPendingItems()) {
        const errorCode = selectSyncErrorCode(store.getState()) ?? "network";
        throw new AppError(errorCode, "Outbox could not be pushed before the import");
      }
      // The system may purge the cache, and the upload would report that as a network error.
      if ((await files.getByteCount(file.uri)) === null) {
        throw new AppError("file_missing", `Import file ${file.uri} does not exist`);
      }

      const form = new FormData();
      form.append("importOptions", JSON.stringify(options));
      await files.appendToForm(form, "file", file);
      return api.request({
        method: "POST",
        path: `/contracts/${contractId}/import`,
        query: { dryRun },
        form,
        schema: importResultSchema,
        ...transfer,
      });
    },
    [api, contractId, file, files, retryNow, store],
  );
}
