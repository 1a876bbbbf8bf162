import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useServices } from "../../../platform/ServicesProvider";
import { fitRegion } from "../../../shared/map/region";
import { Chip, EmptyState, Screen, StackHeader } from "../../../shared/ui";
import { selectIsOffline } from "../../../store";
import { StopMap } from "../components/day/StopMap";
import { selectDayPins } from "../selectors/dayPins";
import { selectDayProgress } from "../selectors/stops";
import { useMyDayAction } from "../hooks/useMyDayAction";

export function DayMapScreen(): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { map } = useServices();
  const myDayAction = useMyDayAction();
  const pins = useAppSelector(selectDayPins);
  const { closedCount, totalCount } = useAppSelector(selectDayProgress);
  const isOffline = useAppSelector(selectIsOffline);
  const fullRegion = fitRegion(pins.map((pin) => pin.coordinates));
  const header = (
    <StackHeader
      title={t("map.title")}
      subtitle={t("progress", { closedCount, totalCount })}
      trailing={isOffline && <Chip icon="cloud-off" label={t("common:offline.label")} />}
    />
  );

  if (map.isAvailable && fullRegion) {
    return (
      <Screen body="fixed" fullWidth header={header}>
        <StopMap pins={pins} fullRegion={fullRegion} />
      </Screen>
    );
  }
  const cause = map.isAvailable ? "noPins" : "unavailable";
  return (
    <Screen header={header}>
      <EmptyState
        icon="map"
        title={t(`map.${cause}.title`)}
        message={t(`map.${cause}.message`)}
        action={myDayAction}
      />
    </Screen>
  );
}
