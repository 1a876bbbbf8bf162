import { compareReading, findPreviousReading } from "@meterway/domain";
import type { Reading } from "@meterway/domain";
import { Fragment } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../shared/format";
import { AppText, Divider, LabelledValue, Row } from "../../shared/ui";

interface ReadingRowsProps {
  readings: Reading[];
  previousReadings?: Reading[];
}

/** Each register's reading beside its last one, followed by a divider. */
export function ReadingRows({ readings, previousReadings = [] }: ReadingRowsProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { formatReading } = useFormatters();

  return (
    <>
      {readings.map((reading, index) => {
        const previousReading = findPreviousReading(reading, readings.length, previousReadings);
        const comparison = previousReading && compareReading(reading, previousReading);
        return (
          <Fragment key={index}>
            <View>
              <Row wrap justify="space-between" align="flex-start">
                <LabelledValue
                  label={reading.register || t("common:register.unnamed")}
                  value={formatReading(reading.value, reading.unit)}
                  variant="monoLarge"
                />
                {previousReading && (
                  <LabelledValue
                    label={t("report.lastReading")}
                    value={formatReading(previousReading.value)}
                    variant="monoLarge"
                    tone="neutral"
                    align="right"
                  />
                )}
              </Row>
              {comparison && (
                <AppText variant="secondary" tone={comparison.flag ? "warning" : "neutral"}>
                  {t(comparison.consumption < 0 ? "report.decrease" : "report.consumption", {
                    amount: formatReading(Math.abs(comparison.consumption), reading.unit),
                  })}
                </AppText>
              )}
            </View>
            <Divider />
          </Fragment>
        );
      })}
    </>
  );
}
