import { IMPORT_FIELDS, isMultiColumnField } from "@meterway/domain";
import type { ImportColumn, ImportField, ImportMapping } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, Button, Card } from "../../../../shared/ui";
import { isFieldMapped } from "../../hooks/importing/importChoices";
import { useColumnName } from "../../hooks/importing/useColumnName";
import { ChoiceRow } from "./ChoiceRow";
import { ColumnSheet } from "./ColumnSheet";
import { MultiColumnSheet } from "./MultiColumnSheet";

interface MappingCardProps {
  columns: ImportColumn[];
  mapping: ImportMapping;
  onChange: (field: ImportField, columnIndexes: number[]) => void;
}

export function MappingCard({ columns, mapping, onChange }: MappingCardProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const getColumnName = useColumnName();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const visibleFields = IMPORT_FIELDS.filter(
    (field) => isExpanded || field === "address" || isFieldMapped(mapping, field),
  );
  const hiddenFieldCount = IMPORT_FIELDS.length - visibleFields.length;
  const FieldSheet =
    editedField && isMultiColumnField(editedField) ? MultiColumnSheet : ColumnSheet;

  function describeColumns(field: ImportField): string {
    const fieldColumns = (mapping[field] ?? []).flatMap((index) => columns[index] ?? []);
    if (fieldColumns.length === 0) {
      return t(field === "address" ? "common:actions.choose" : "columns.none");
    }
    return fieldColumns.map(getColumnName).join(" + ");
  }

  return (
    <Card title={t("columns.title")}>
      {!isFieldMapped(mapping, "address") && (
        <Banner tone="warning" message={t("columns.addressMissing")} />
      )}
      <View>
        {visibleFields.map((field) => (
          <ChoiceRow
            key={field}
            label={t(`fields.${field}`)}
            valueText={describeColumns(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
        {hiddenFieldCount > 0 && (
          <Button
            variant="text"
            label={t("columns.showMore", { count: hiddenFieldCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {editedField && (
        <FieldSheet
          field={editedField}
          columns={columns}
          columnIndexes={mapping[editedField] ?? []}
          onChange={(columnIndexes) => onChange(editedField, columnIndexes)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}
