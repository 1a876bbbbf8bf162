import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { Banner, SwitchRow } from "../../../../shared/ui";
import { selectIsTrackingLocation, selectShift } from "../../../../store";
import { useOpenSettingsAction } from "../../hooks/useOpenSettingsAction";

export function ShiftSwitch(): ReactElement {
  const { t } = useTranslation("myDay");
  const { formatTime } = useFormatters();
  const openSettingsAction = useOpenSettingsAction();
  const { startShift, endShift } = useCommands();
  const runCommand = useCommandRunner();
  const shift = useAppSelector(selectShift);
  const isTracking = useAppSelector(selectIsTrackingLocation);
  // The shift and the tracking change one after the other, which must not flash the warning.
  const [isChanging, setIsChanging] = useState(false);

  async function changeShift(isOnShift: boolean): Promise<void> {
    const notification = { title: t("shift.title"), body: t("shift.notification") };
    setIsChanging(true);
    await runCommand(() => (isOnShift ? startShift(notification) : endShift()));
    setIsChanging(false);
  }

  return (
    <>
      <SwitchRow
        title={t("shift.title")}
        subtitle={
          shift && isTracking
            ? t("shift.sharing", { time: formatTime(shift.startedAt) })
            : t("shift.notSharing")
        }
        value={shift !== null}
        onChange={changeShift}
      />
      {shift && !isTracking && !isChanging && (
        <Banner
          tone="warning"
          icon="location-off"
          message={t("shift.locationNeeded")}
          action={openSettingsAction}
        />
      )}
    </>
  );
}
