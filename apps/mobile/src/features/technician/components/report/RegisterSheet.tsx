import { MAX_LABEL_LENGTH, normalizeRegisterName } from "@meterway/domain";
import type { DraftReading } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "../../../../shared/ui";

interface RegisterSheetProps {
  rows: DraftReading[];
  /** `rows.length` adds a register. */
  rowIndex: number;
  onChange: (rows: DraftReading[]) => void;
  onClose: () => void;
}

export function RegisterSheet({
  rows,
  rowIndex,
  onChange,
  onClose,
}: RegisterSheetProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const row = rows[rowIndex];
  const otherRows = rows.filter((_row, index) => index !== rowIndex);
  const [name, setName] = useState(row?.register ?? "");
  const [unit, setUnit] = useState((row ?? rows.at(-1))?.unit ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNameTaken = otherRows.some(
    ({ register }) => normalizeRegisterName(register) === normalizeRegisterName(name),
  );

  function replaceRows(newRows: DraftReading[]): void {
    onChange(newRows);
    onClose();
  }

  function saveRegister(): void {
    setIsSubmitted(true);
    if (!isNameTaken) {
      const savedRow = {
        register: name.trim(),
        unit: unit.trim(),
        valueText: row?.valueText ?? "",
      };
      replaceRows([...rows.slice(0, rowIndex), savedRow, ...rows.slice(rowIndex + 1)]);
    }
  }

  const footer = (
    <>
      <Button label={t("common:actions.save")} onPress={saveRegister} />
      {row && otherRows.length > 0 && (
        <Button
          variant="dangerTonal"
          label={t(row.valueText === "" ? "register.remove" : "register.removeWithReading")}
          onPress={() => replaceRows(otherRows)}
        />
      )}
    </>
  );

  return (
    <Sheet
      visible
      title={t(row ? "register.edit" : "register.add")}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t("register.name")}
        hint={t("register.nameHint")}
        error={isSubmitted && isNameTaken ? t("issues.duplicate_register") : undefined}
        value={name}
        autoFocus={!row}
        autoCorrect={false}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={setName}
        onSubmitEditing={saveRegister}
      />
      <TextField
        label={t("register.unit")}
        value={unit}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={setUnit}
        onSubmitEditing={saveRegister}
      />
    </Sheet>
  );
}
