import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Banner, Card, Divider, LabelledValue, Row } from "../../../../shared/ui";
import { formatReadings } from "../../hooks/review/formatReadings";

interface SiteFactsCardProps {
  site: Site;
}

export function SiteFactsCard({ site }: SiteFactsCardProps): ReactElement {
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
      {site.supplyPointId !== null && (
        <>
          <Divider />
          <LabelledValue label={t("fields.supplyPoint")} value={site.supplyPointId} />
        </>
      )}
      {site.contactPhone !== null && (
        <>
          <Divider />
          <LabelledValue label={t("fields.contactPhone")} value={site.contactPhone} />
        </>
      )}
      {site.accessNotes !== null && <Banner tone="warning" icon="key" message={site.accessNotes} />}
    </Card>
  );
}
