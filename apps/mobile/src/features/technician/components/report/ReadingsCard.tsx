import { MAX_REGISTER_COUNT } from "@meterway/domain";
import type { DraftReading } from "@meterway/domain";
import { Fragment, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../../../shared/theme";
import { Button, Card } from "../../../../shared/ui";
import type { FieldBinding } from "../../hooks/report/useReportFields";
import { ReadingField } from "./ReadingField";
import type { MeterRole } from "./ReadingField";
import { RegisterSheet } from "./RegisterSheet";

interface ReadingsCardProps {
  meterRole: MeterRole;
  rows: DraftReading[];
  bindRow: (rowIndex: number) => FieldBinding;
  focusRow: (rowIndex: number) => void;
  renderRowFooter?: (row: DraftReading, rowIndex: number) => ReactNode;
  onChange: (rows: DraftReading[]) => void;
  onRowEdited?: (rowIndex: number) => void;
}

export function ReadingsCard({
  meterRole,
  rows,
  bindRow,
  focusRow,
  renderRowFooter,
  onChange,
  onRowEdited,
}: ReadingsCardProps): ReactElement {
  const { t } = useTranslation("report");
  const [sheetRowIndex, setSheetRowIndex] = useState<number | null>(null);

  function updateValue(rowIndex: number, valueText: string): void {
    onChange(rows.map((row, index) => (index === rowIndex ? { ...row, valueText } : row)));
  }

  const addButton = (
    <Button
      variant="text"
      icon="add"
      label={t("register.add")}
      disabled={rows.length >= MAX_REGISTER_COUNT}
      onPress={() => setSheetRowIndex(rows.length)}
      style={styles.addButton}
    />
  );

  return (
    <Card title={t(`meters.${meterRole}.readings`)} trailing={addButton}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          <ReadingField
            meterRole={meterRole}
            row={row}
            binding={bindRow(index)}
            onChangeText={(valueText) => updateValue(index, valueText)}
            onEndEditing={() => onRowEdited?.(index)}
            onEditRegister={() => setSheetRowIndex(index)}
            onNext={index < rows.length - 1 ? () => focusRow(index + 1) : undefined}
          />
          {renderRowFooter?.(row, index)}
        </Fragment>
      ))}
      {sheetRowIndex !== null && (
        <RegisterSheet
          rows={rows}
          rowIndex={sheetRowIndex}
          onChange={onChange}
          onClose={() => setSheetRowIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the invisible part of the touch target.
  addButton: { gap: spacing.xxs, marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
});
