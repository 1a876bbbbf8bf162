import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { FilterChip } from "../../../../shared/ui";
import { selectUnmappedStops } from "../../selectors/dayPins";
import { StopListSheet } from "./StopListSheet";

export function UnmappedStopsChip(): ReactElement | null {
  const { t } = useTranslation("myDay");
  const stops = useAppSelector(selectUnmappedStops);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (stops.length === 0) {
    return null;
  }

  const title = t("map.unmapped", { count: stops.length });
  return (
    <>
      <FilterChip icon="location-off" label={title} onPress={() => setIsSheetVisible(true)} />
      <StopListSheet
        visible={isSheetVisible}
        title={title}
        subtitle={t("map.unmappedMessage")}
        stops={stops}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
