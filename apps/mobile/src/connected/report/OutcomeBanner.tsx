import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../shared/ui";
import { formatOutcome } from "./formatOutcome";

interface OutcomeBannerProps {
  report: Report;
}

/** States why a visit failed. */
export function OutcomeBanner({ report }: OutcomeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (report.outcome === "done") {
    return null;
  }
  return <Banner tone="error" icon="block" message={formatOutcome(report, t)} />;
}
