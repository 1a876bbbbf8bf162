import type { ImportColumn, ImportField } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "../../../../shared/ui";
import type { Option } from "../../../../shared/ui";
import { useColumnName } from "../../hooks/importing/useColumnName";

export interface ColumnSheetProps {
  field: ImportField;
  columns: ImportColumn[];
  columnIndexes: number[];
  onChange: (columnIndexes: number[]) => void;
  onClose: () => void;
}

/** Picks the one column of a field, or none. */
export function ColumnSheet({
  field,
  columns,
  columnIndexes,
  onChange,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation("importing");
  const getColumnName = useColumnName();
  const options: Option<number | null>[] = [
    { value: null, label: t("columns.none") },
    ...columns.map((column) => ({
      value: column.index,
      label: getColumnName(column),
      description: column.sampleValue,
    })),
  ];

  return (
    <OptionSheet
      visible
      title={t(`fields.${field}`)}
      subtitle={t("columns.chooseOne")}
      options={options}
      value={columnIndexes[0] ?? null}
      onSelect={(index) => onChange(index === null ? [] : [index])}
      onClose={onClose}
    />
  );
}
