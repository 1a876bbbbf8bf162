import { MAX_IMPORT_FILE_BYTES } from "@meterway/domain";
import { useEffect, useState } from "react";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import type { LocalFile } from "../../../../platform/files/FileStore";
import { useServices } from "../../../../platform/ServicesProvider";
import { AppError, ignoreError } from "../../../../shared/api";

interface PickedFile {
  file: LocalFile | null;
  /** Keeps the current file if the user cancels. */
  pickFile: () => Promise<unknown>;
  clearFile: () => void;
  /** The size of the last picked file, if it exceeded `MAX_IMPORT_FILE_BYTES`. */
  refusedByteCount: number | null;
}

/** Owns the picker's temporary copy, and deletes it when it is replaced, cleared or left behind. */
export function usePickedFile(): PickedFile {
  const { documentPicker, files } = useServices();
  const runCommand = useCommandRunner();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [refusedByteCount, setRefusedByteCount] = useState<number | null>(null);

  useEffect(
    () => () => {
      if (file) {
        files.deleteFile(file.uri).catch(ignoreError);
      }
    },
    [file, files],
  );

  async function pickFile(): Promise<void> {
    // No type filter: providers report CSV under many types, and the server checks the content.
    const pickedFile = await documentPicker.pickDocument();
    if (!pickedFile) {
      return;
    }
    const byteCount = await files.getByteCount(pickedFile.uri);
    if (byteCount === null) {
      throw new AppError("file_missing", `Picked file ${pickedFile.uri} does not exist`);
    }
    const isTooLarge = byteCount > MAX_IMPORT_FILE_BYTES;
    setRefusedByteCount(isTooLarge ? byteCount : null);
    setFile(isTooLarge ? null : pickedFile);
    if (isTooLarge) {
      await files.deleteFile(pickedFile.uri);
    }
  }

  return {
    file,
    pickFile: () => runCommand(pickFile),
    clearFile: () => setFile(null),
    refusedByteCount,
  };
}
