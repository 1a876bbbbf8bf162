import type { ImportResult } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LocalFile } from "../../../../platform/files/FileStore";
import {
  DiscardSheet,
  IconButton,
  Screen,
  SkeletonRows,
  StackHeader,
  useDiscardGuard,
} from "../../../../shared/ui";
import type { PressHandler } from "../../../../shared/ui";
import { useImportConfirmation } from "../../hooks/importing/useImportConfirmation";
import { useImportPreview } from "../../hooks/importing/useImportPreview";
import { useImportRequest } from "../../hooks/importing/useImportRequest";
import { ConfirmButton } from "./ConfirmButton";
import { ImportFailure } from "./ImportFailure";
import { ImportProgress } from "./ImportProgress";
import { PreviewBody } from "./PreviewBody";

interface FileImportProps {
  contractId: string;
  file: LocalFile;
  onPickFile: PressHandler;
  onImported: (result: ImportResult) => void;
}

/** The preview and the confirmation of one picked file. */
export function FileImport({
  contractId,
  file,
  onPickFile,
  onImported,
}: FileImportProps): ReactElement {
  const { t } = useTranslation("importing");
  const sendImport = useImportRequest(contractId, file);
  const { options, updateOptions, preview, request } = useImportPreview(sendImport);
  const {
    state: confirmation,
    uploadFraction,
    confirmImport,
  } = useImportConfirmation(sendImport, onImported);
  const isImporting = confirmation.status === "importing";
  const { discardSheetProps } = useDiscardGuard(options.mapping !== undefined && !isImporting);
  const isPreviewVisible = preview !== null && !isImporting;

  const previewFailure = request.status === "failed" && (
    <ImportFailure
      variant={preview ? "bar" : "screen"}
      error={request.error}
      networkMessage={t("failure.offline")}
      onRetry={() => updateOptions(options)}
      onPickFile={onPickFile}
    />
  );

  function renderActionBar(): ReactNode {
    if (isImporting) {
      return (
        <ImportProgress uploadFraction={uploadFraction} processingLabel={t("progress.importing")} />
      );
    }
    if (request.status === "loading") {
      return (
        <ImportProgress
          uploadFraction={request.uploadFraction}
          processingLabel={t("progress.checking")}
        />
      );
    }
    if (!preview) {
      return null;
    }
    if (previewFailure) {
      return previewFailure;
    }
    if (confirmation.status === "failed" && confirmation.preview === preview) {
      return (
        <ImportFailure
          variant="bar"
          error={confirmation.error}
          networkMessage={t("failure.interrupted")}
          onRetry={() => confirmImport(preview)}
          onPickFile={onPickFile}
        />
      );
    }
    return <ConfirmButton result={preview.result} onConfirm={() => confirmImport(preview)} />;
  }

  return (
    <Screen
      body={isPreviewVisible ? "fixed" : "scroll"}
      header={
        <StackHeader
          title={t("title")}
          subtitle={file.name}
          trailing={
            isPreviewVisible && (
              <IconButton
                icon="upload-file"
                variant="surface"
                label={t("actions.replaceFile")}
                onPress={onPickFile}
              />
            )
          }
        />
      }
      actionBar={renderActionBar()}
    >
      {isPreviewVisible ? (
        <PreviewBody preview={preview} options={options} onChange={updateOptions} />
      ) : (
        previewFailure || <SkeletonRows />
      )}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
