import type { ImportOptions } from "@meterway/domain";
import { useEffect, useState } from "react";
import { buildPreview } from "./importChoices";
import type { ImportPreview } from "./importChoices";
import type { ImportSender } from "./useImportRequest";

type PreviewRequestState =
  | { status: "loading"; uploadFraction: number }
  | { status: "failed"; error: unknown }
  | { status: "ready" };

interface PreviewState {
  options: ImportOptions;
  /** Requests a new preview, also for equal options. */
  updateOptions: (options: ImportOptions) => void;
  /** The latest reply. It matches `options` only while `request.status` is `ready`. */
  preview: ImportPreview | null;
  request: PreviewRequestState;
}

const LOADING: PreviewRequestState = { status: "loading", uploadFraction: 0 };

export function useImportPreview(sendImport: ImportSender): PreviewState {
  const [options, setOptions] = useState<ImportOptions>({});
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [lastRequest, setLastRequest] = useState({ options, state: LOADING });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function setRequestState(state: PreviewRequestState): void {
      if (!signal.aborted) {
        setLastRequest({ options, state });
      }
    }

    async function loadPreview(): Promise<void> {
      try {
        const result = await sendImport({
          options,
          dryRun: true,
          signal,
          onUploadProgress: (uploadFraction) =>
            setRequestState({ status: "loading", uploadFraction }),
        });
        if (!signal.aborted) {
          setPreview((previous) => buildPreview(previous, options, result));
        }
        setRequestState({ status: "ready" });
      } catch (error) {
        setRequestState({ status: "failed", error });
      }
      // axios throttles progress events, so the last one can arrive after the reply.
      controller.abort();
    }

    void loadPreview();
    return () => controller.abort();
  }, [options, sendImport]);

  return {
    options,
    updateOptions: (nextOptions) => setOptions({ ...nextOptions }),
    preview,
    request: lastRequest.options === options ? lastRequest.state : LOADING,
  };
}
