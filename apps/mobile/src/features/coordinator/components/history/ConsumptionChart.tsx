import type { ConsumptionSeries } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { AppText, Card, Chip, Icon, Row } from "../../../../shared/ui";
import { ConsumptionBars } from "./ConsumptionBars";

const MAX_PERIOD_COUNT = 5;

interface ConsumptionChartProps {
  series: ConsumptionSeries;
}

export function ConsumptionChart({ series }: ConsumptionChartProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatInstantDate, formatReading } = useFormatters();
  const periods = series.periods.slice(-MAX_PERIOD_COUNT);

  return (
    <Card
      title={joinDetails(t("history.consumption"), series.register)}
      trailing={series.unit !== "" && <Chip label={series.unit} />}
    >
      <View>
        <ConsumptionBars periods={periods} />
        <Row gap={0} align="flex-start">
          {periods.map(({ reportId, consumption, closedAt, endsWithReplacement }) => (
            <View
              key={reportId}
              accessible
              aria-label={t("history.period", {
                amount: formatReading(consumption, series.unit),
                date: formatInstantDate(closedAt),
              })}
              style={styles.column}
            >
              <AppText
                variant="calloutStrong"
                tone={consumption < 0 ? "warning" : undefined}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatReading(consumption)}
              </AppText>
              <AppText variant="secondary">{formatInstantDate(closedAt, "monthShort")}</AppText>
              <AppText variant="secondary">{formatInstantDate(closedAt, "year")}</AppText>
              {endsWithReplacement && <Icon name="swap-horiz" tone="accent" />}
            </View>
          ))}
        </Row>
      </View>
      <Row wrap justify="space-between">
        <AppText variant="secondary">{t("history.chartHint")}</AppText>
        {periods.some(({ endsWithReplacement }) => endsWithReplacement) && (
          <Chip label={t("history.meterReplaced")} tone="accent" icon="swap-horiz" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", paddingHorizontal: spacing.xxs, paddingTop: spacing.xs },
});
