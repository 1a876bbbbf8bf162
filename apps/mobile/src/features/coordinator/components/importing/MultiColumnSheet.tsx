import { MAX_REGISTER_COUNT } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Banner, Button, ListRow, Sheet } from "../../../../shared/ui";
import { useColumnName } from "../../hooks/importing/useColumnName";
import { toggleValues } from "../../hooks/toggleValues";
import type { ColumnSheetProps } from "./ColumnSheet";

/** Picks several columns of a field, in the order in which they are tapped. */
export function MultiColumnSheet({
  field,
  columns,
  columnIndexes,
  onChange,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const getColumnName = useColumnName();
  const [selectedIndexes, setSelectedIndexes] = useState(columnIndexes);
  const sampleText = joinDetails(...selectedIndexes.map((index) => columns[index]?.sampleValue));

  function toggleColumn(columnIndex: number): void {
    setSelectedIndexes((indexes) => [...toggleValues(indexes, [columnIndex])]);
  }

  return (
    <Sheet
      visible
      title={t(`fields.${field}`)}
      subtitle={t(field === "address" ? "columns.chooseAddress" : "columns.chooseReadings")}
      onClose={onClose}
      footer={
        <>
          {sampleText !== "" && <Banner icon="visibility" message={sampleText} />}
          <Button
            label={t("common:actions.done")}
            disabled={field === "address" && selectedIndexes.length === 0}
            onPress={() => {
              onClose();
              onChange(selectedIndexes);
            }}
          />
        </>
      }
    >
      <View style={styles.columns}>
        {columns.map((column) => {
          const isSelected = selectedIndexes.includes(column.index);
          return (
            <ListRow
              key={column.index}
              variant="inset"
              title={getColumnName(column)}
              subtitle={column.sampleValue}
              selected={isSelected}
              disabled={!isSelected && selectedIndexes.length >= MAX_REGISTER_COUNT}
              onPress={() => toggleColumn(column.index)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
});
