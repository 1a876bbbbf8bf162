import { IMPORT_FIELDS } from "@meterway/domain";
import type { ImportField, ImportRow } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { AppText, ListRow, Row } from "../../../../shared/ui";
import { formatReadings } from "../../hooks/sites/formatReadings";

interface PreviewRowProps {
  row: ImportRow;
}

export function PreviewRow({ row }: PreviewRowProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const formatters = useFormatters();
  const { formatDate, formatReading } = formatters;
  const values: Partial<Record<ImportField, string | null>> = {
    clientReference: row.clientReference,
    supplyPointId: row.supplyPointId,
    meterSerial: row.meterSerial,
    lastReading: formatReadings(row.lastReadings, formatters),
    lat: row.lat === null ? null : formatReading(row.lat),
    lng: row.lng === null ? null : formatReading(row.lng),
    instructions: row.instructions,
    accessNotes: row.accessNotes,
    contactPhone: row.contactPhone,
  };

  return (
    <ListRow
      variant="inset"
      title={row.address}
      subtitle={joinDetails(t(`common:jobType.${row.type}`), formatDate(row.plannedDate))}
      style={styles.row}
      footer={IMPORT_FIELDS.filter((field) => values[field]).map((field) => (
        <Row key={field} accessible align="flex-start">
          <AppText variant="secondary">{t(`fields.${field}`)}</AppText>
          <AppText variant="secondaryStrong" align="right" numberOfLines={4} style={styles.value}>
            {values[field]}
          </AppText>
        </Row>
      ))}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  value: { flex: 1 },
});
