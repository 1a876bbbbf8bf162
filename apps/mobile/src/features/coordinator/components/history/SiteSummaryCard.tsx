import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Card, LabelledValue, Row } from "../../../../shared/ui";
import { formatReadings } from "../../hooks/review/formatReadings";

interface SiteSummaryCardProps {
  site: Site;
}

export function SiteSummaryCard({ site }: SiteSummaryCardProps): ReactElement {
  const { t } = useTranslation("review");
  const formatters = useFormatters();

  return (
    <Card title={site.address}>
      <Row wrap gap={spacing.md} align="flex-start" justify="space-between">
        <LabelledValue
          label={t("report.serial")}
          value={site.meterSerial ?? t("history.unknown")}
          variant="monoSmall"
        />
        <LabelledValue
          label={t("report.lastReading")}
          value={formatReadings(site.lastReadings, formatters) || t("history.unknown")}
          variant="monoSmall"
        />
      </Row>
    </Card>
  );
}
