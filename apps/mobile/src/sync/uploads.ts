import { mediaUploadResponseSchema } from "@meterway/domain";
import { AppError, getErrorDetails, throwStorageError } from "../shared/api";
import type { AppErrorCode } from "../shared/api";
import { isAttemptDue, markFailed, markRejected, INITIAL_RETRY_STATE } from "../store/retryState";
import type { MediaUpload } from "../store/schema";
import { selectSendableUploads } from "../store/selectors/syncStatus";
import type { SyncContext } from "./SyncContext";

/** Sending the same file again would get the same answer. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  "file_missing",
  "file_too_large",
  "request_too_large",
  "invalid_request",
  "invalid_reference",
  "not_found",
  "forbidden",
];

/** The next file would fail in the same way. */
const OUTAGE_ERROR_CODES: AppErrorCode[] = ["network", "invalid_response", "service_unavailable"];

async function sendFile(
  { api, services: { files } }: SyncContext,
  upload: MediaUpload,
  signal: AbortSignal,
): Promise<string> {
  const uri = files.resolveUri(upload.localUri);
  // Android reports a missing file as a network error, which would be retried for ever.
  if ((await files.getByteCount(uri).catch(throwStorageError)) === null) {
    throw new AppError("file_missing", `File ${upload.localUri} does not exist`);
  }
  const form = new FormData();
  for (const field of ["id", "reportId", "kind", "name"] as const) {
    form.append(field, upload[field]);
  }
  await files.appendToForm(form, "file", { uri, name: upload.name, mime: upload.mime });

  const { remotePath } = await api.request({
    method: "POST",
    path: "/media",
    form,
    schema: mediaUploadResponseSchema,
    signal,
  });
  return remotePath;
}

/** Returns the upload as it is after the attempt. */
async function attemptUpload(
  context: SyncContext,
  upload: MediaUpload,
  signal: AbortSignal,
): Promise<MediaUpload> {
  const { store } = context;
  store.setStatus({ uploadingMediaId: upload.id });
  try {
    const remotePath = await sendFile(context, upload, signal);
    const uploadedAtMs = store.getState().values.clock.lastContactAtMs;
    return { ...upload, ...INITIAL_RETRY_STATE, remotePath, uploadedAtMs };
  } catch (error) {
    const details = getErrorDetails(error);
    return PERMANENT_ERROR_CODES.includes(details.code)
      ? markRejected(upload, details)
      : markFailed(upload, details, store.getTimeMs());
  } finally {
    store.setStatus({ uploadingMediaId: null });
  }
}

/** Sends the due files one at a time, until none is left or the server is unreachable. */
export async function uploadDueFiles(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { store } = context;
  // The fewest attempts go first, so that a file that always times out blocks no other.
  const findDueUpload = (): MediaUpload | undefined =>
    selectSendableUploads(store.getState())
      .filter((upload) => isAttemptDue(upload, store.getTimeMs()))
      .sort((first, second) => first.attempts - second.attempts)[0];

  for (let upload = findDueUpload(); upload; upload = findDueUpload()) {
    const result = await attemptUpload(context, upload, signal);
    if (signal.aborted) {
      return;
    }
    await store.runTransaction((changes, state) => {
      // A row that was discarded, reset or queued again meanwhile keeps that newer state.
      if (state.tables.upload.get(result.id) === upload) {
        changes.putRow("upload", result.id, result);
      }
    });
    if (result.lastError && OUTAGE_ERROR_CODES.includes(result.lastError.code)) {
      return;
    }
  }
}
