import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { AppText, Divider, LabelledValue, Row } from "../../../../shared/ui";

interface MeterFactsProps {
  site: Site;
}

/** The expected serial, with one last reading beside it or several below it. */
export function MeterFacts({ site: { meterSerial, lastReadings } }: MeterFactsProps): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { formatReading } = useFormatters();
  const serial = (
    <LabelledValue
      label={t("job.expectedSerial")}
      value={meterSerial ?? t("job.unknown")}
      variant={meterSerial ? "mono" : "body"}
    />
  );

  if (lastReadings.length <= 1) {
    const [reading] = lastReadings;
    return (
      <Row wrap align="flex-start" justify="space-between">
        {serial}
        <LabelledValue
          label={t("job.lastReading")}
          value={reading ? formatReading(reading.value, reading.unit) : t("job.unknown")}
          variant={reading ? "mono" : "body"}
        />
      </Row>
    );
  }
  return (
    <>
      {serial}
      <Divider />
      <View style={styles.registers}>
        <AppText variant="label">{t("job.lastReadings")}</AppText>
        {lastReadings.map(({ register, value, unit }, index) => (
          <Row key={index} accessible wrap justify="space-between">
            <AppText>{register || t("common:register.unnamed")}</AppText>
            <AppText variant="mono">{formatReading(value, unit)}</AppText>
          </Row>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  registers: { gap: spacing.xs },
});
