import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, OptionalDetail } from "../../../../shared/ui";
import { SiteSummaryCard } from "./SiteSummaryCard";

interface SiteFactsCardProps {
  site: Site;
}

export function SiteFactsCard({ site }: SiteFactsCardProps): ReactElement {
  const { t } = useTranslation("jobs");

  return (
    <SiteSummaryCard site={site}>
      <OptionalDetail label={t("fields.supplyPoint")} value={site.supplyPointId} />
      <OptionalDetail label={t("fields.contactPhone")} value={site.contactPhone} />
      {site.accessNotes !== null && <Banner tone="warning" icon="key" message={site.accessNotes} />}
    </SiteSummaryCard>
  );
}
