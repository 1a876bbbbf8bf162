import type { Coordinates } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../../shared/ui";
import type { DayPin } from "../../selectors/dayPins";
import { StopCard } from "./StopCard";
import { StopListSheet } from "./StopListSheet";

interface PinSummaryProps {
  pin: DayPin;
  ownPosition: Coordinates | null;
}

export function PinSummary({ pin, ownPosition }: PinSummaryProps): ReactElement {
  const { primaryStop, stops } = pin;
  const { t } = useTranslation("myDay");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const eyebrow = t("stop.number", { stopNumber: primaryStop.stopNumber });
  const title = t("map.sharedPin", { jobCount: stops.length });

  return (
    <StopCard stop={primaryStop} eyebrow={eyebrow} ownPosition={ownPosition}>
      {stops.length > 1 && (
        <ListRow chevron variant="inset" title={title} onPress={() => setIsSheetVisible(true)} />
      )}
      <StopListSheet
        visible={isSheetVisible}
        title={title}
        stops={stops}
        onClose={() => setIsSheetVisible(false)}
      />
    </StopCard>
  );
}
