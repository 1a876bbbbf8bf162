import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOwnPosition } from "../../hooks/day/useOwnPosition";
import type { Stop } from "../../selectors/daySections";
import { AccessSummary } from "./AccessSummary";
import { StopCard } from "./StopCard";

interface NextStopCardProps {
  stop: Stop;
}

/** Its Start skips Job Detail, so the card itself says how to reach the meter. */
export function NextStopCard({ stop }: NextStopCardProps): ReactElement {
  const { t } = useTranslation("myDay");
  const ownPosition = useOwnPosition();
  const { stopNumber } = stop;
  const eyebrow = stopNumber === null ? t("stop.nextOverdue") : t("stop.next", { stopNumber });
  return (
    <StopCard
      stop={stop}
      eyebrow={eyebrow}
      ownPosition={ownPosition}
      details={<AccessSummary site={stop.site} />}
    />
  );
}
