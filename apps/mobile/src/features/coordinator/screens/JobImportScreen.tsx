import type { ImportResult } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { selectContractById } from "../../../store";
import { MissingContract } from "../components/contracts/MissingContract";
import { FileImport } from "../components/importing/FileImport";
import { ImportIntro } from "../components/importing/ImportIntro";
import { ImportOutcome } from "../components/importing/ImportOutcome";
import { usePickedFile } from "../hooks/importing/usePickedFile";

export function JobImportScreen({ route }: ScreenPropsOf<"JobImport">): ReactElement {
  const contract = useAppSelector((state) => selectContractById(state, route.params.contractId));
  const { file, pickFile, clearFile, refusedByteCount } = usePickedFile();
  const [result, setResult] = useState<ImportResult | null>(null);

  if (!contract) {
    return <MissingContract />;
  }
  if (result) {
    return <ImportOutcome contract={contract} result={result} />;
  }
  if (!file) {
    return (
      <ImportIntro contract={contract} refusedByteCount={refusedByteCount} onPickFile={pickFile} />
    );
  }
  return (
    <FileImport
      key={file.uri}
      contractId={contract.id}
      file={file}
      onPickFile={pickFile}
      onImported={(importResult) => {
        setResult(importResult);
        clearFile();
      }}
    />
  );
}
