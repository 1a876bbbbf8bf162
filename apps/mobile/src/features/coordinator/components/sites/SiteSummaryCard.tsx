import type { Site } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Card, LabelledValue, Row } from "../../../../shared/ui";
import { formatReadings } from "../../hooks/sites/formatReadings";

interface SiteSummaryCardProps {
  site: Site;
  children?: ReactNode;
}

/** A site's address, serial and last readings. */
export function SiteSummaryCard({ site, children }: SiteSummaryCardProps): ReactElement {
  const { t } = useTranslation("jobs");
  const readingsText = formatReadings(site.lastReadings, useFormatters());

  function renderMeterValue(label: string, value: string | null): ReactElement {
    return value ? (
      <LabelledValue label={label} value={value} variant="mono" />
    ) : (
      <LabelledValue label={label} value={t("site.unknown")} tone="neutral" />
    );
  }

  return (
    <Card title={site.address}>
      <Row wrap gap={spacing.md} align="flex-start" justify="space-between">
        {renderMeterValue(t("fields.serial"), site.meterSerial)}
        {renderMeterValue(
          t("fields.lastReading", { count: Math.max(site.lastReadings.length, 1) }),
          readingsText,
        )}
      </Row>
      {children}
    </Card>
  );
}
