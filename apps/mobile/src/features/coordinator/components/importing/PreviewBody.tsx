import { DEFAULT_IMPORT_JOB_TYPE } from "@meterway/domain";
import type { ImportOptions, ImportRowError } from "@meterway/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { Card, SelectField } from "../../../../shared/ui";
import {
  chooseAnswer,
  chooseColumns,
  chooseSheet,
  isFieldMapped,
} from "../../hooks/importing/importChoices";
import type { ImportPreview } from "../../hooks/importing/importChoices";
import { useJobTypeOptions } from "../../hooks/jobs/useJobTypeOptions";
import { ImportCounts } from "./ImportCounts";
import { MappingCard } from "./MappingCard";
import { PreviewRow } from "./PreviewRow";
import { QuestionCard } from "./QuestionCard";
import { RowErrorList } from "./RowErrorList";

const VISIBLE_PREVIEW_ROW_COUNT = 3;

interface PreviewBodyProps {
  preview: ImportPreview;
  /** The user's latest choices, which `preview` may not reflect yet. */
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function PreviewBody({ preview, options, onChange }: PreviewBodyProps): ReactElement {
  const { t } = useTranslation("importing");
  const typeOptions = useJobTypeOptions();
  const listRef = useRef<FlashListRef<ImportRowError>>(null);
  const { result, questions } = preview;
  const mapping = options.mapping ?? result.mapping;
  // The questions and column indexes of the previous sheet do not apply to the chosen one.
  const isSheetLoaded = options.sheetName === preview.options.sheetName;
  const sheetCard = result.sheetNames.length > 1 && (
    <Card>
      <SelectField
        label={t("preview.sheet")}
        icon="table-view"
        options={result.sheetNames.map((name) => ({ value: name, label: name }))}
        value={options.sheetName ?? result.sheetName}
        onChange={(sheetName) => onChange(chooseSheet(options, sheetName))}
      />
    </Card>
  );

  function scrollToRowErrors(): void {
    void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.1, animated: true });
  }

  if (!isSheetLoaded) {
    return <View style={styles.sheetOnly}>{sheetCard}</View>;
  }
  return (
    <RowErrorList ref={listRef} result={result} title={t("faults.previewTitle")}>
      {isFieldMapped(result.mapping, "address") && (
        <ImportCounts result={result} onShowRowErrors={scrollToRowErrors} />
      )}
      {sheetCard}
      {questions.map((question) => (
        <QuestionCard
          key={question.option}
          question={question}
          answer={options[question.option]}
          onAnswer={(answer) => onChange(chooseAnswer(options, question, answer))}
        />
      ))}
      {result.columns.length > 0 && (
        <>
          <MappingCard
            columns={result.columns}
            mapping={mapping}
            onChange={(field, columnIndexes) =>
              onChange(chooseColumns(options, mapping, field, columnIndexes))
            }
          />
          <Card>
            <SelectField
              label={t(
                isFieldMapped(mapping, "type") ? "preview.emptyCellJobType" : "preview.jobType",
              )}
              options={typeOptions}
              value={options.defaultJobType ?? DEFAULT_IMPORT_JOB_TYPE}
              onChange={(defaultJobType) => onChange({ ...options, defaultJobType })}
            />
          </Card>
        </>
      )}
      {result.previewRows.length > 0 && (
        <Card title={t("preview.rows")}>
          {result.previewRows.slice(0, VISIBLE_PREVIEW_ROW_COUNT).map((row) => (
            <PreviewRow key={row.rowNumber} row={row} />
          ))}
        </Card>
      )}
    </RowErrorList>
  );
}

const styles = StyleSheet.create({
  sheetOnly: { paddingHorizontal: spacing.lg },
});
