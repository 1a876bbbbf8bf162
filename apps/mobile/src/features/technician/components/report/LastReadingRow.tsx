import type { Reading, ReadingComparison } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../../../shared/format";
import { AppText, Chip, Row } from "../../../../shared/ui";

interface LastReadingRowProps {
  lastReading: Reading;
  lastReadingAt: string | null;
  /** Absent until a valid value is typed. */
  comparison: ReadingComparison | null | undefined;
}

export function LastReadingRow({
  lastReading,
  lastReadingAt,
  comparison,
}: LastReadingRowProps): ReactElement {
  const { t } = useTranslation("report");
  const { formatInstantDate, formatReading } = useFormatters();
  const value = formatReading(lastReading.value);

  return (
    <Row style={styles.row}>
      <AppText variant="secondary" style={styles.text}>
        {lastReadingAt
          ? t("readings.lastOnDate", { value, date: formatInstantDate(lastReadingAt, "dayMonth") })
          : t("readings.last", { value })}
      </AppText>
      {comparison?.flag && <Chip tone="error" label={t(`flags.${comparison.flag}.chip`)} />}
      {comparison?.flag === null && (
        <Chip
          tone="primary"
          label={`+${formatReading(comparison.consumption, comparison.reading.unit)}`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 26 },
  text: { flex: 1 },
});
