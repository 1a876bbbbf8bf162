import type { Coordinates } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { acquireFreshFix } from "../../../../platform/location/acquireFreshFix";
import { useServices } from "../../../../platform/ServicesProvider";
import { IconButton, usePressGuard, useToast } from "../../../../shared/ui";
import { ROUGH_FIX_OPTIONS } from "../../hooks/day/useOwnPosition";
import { useOpenSettingsAction } from "../../hooks/useOpenSettingsAction";

interface OwnPositionButtonProps {
  onLocate: (position: Coordinates) => void;
}

export function OwnPositionButton({ onLocate }: OwnPositionButtonProps): ReactElement {
  const { t } = useTranslation("myDay");
  const services = useServices();
  const { setLatestFix } = useCommands();
  const runCommand = useCommandRunner();
  const { showToast } = useToast();
  const openSettingsAction = useOpenSettingsAction();

  async function locateUser(): Promise<void> {
    if ((await services.location.requestPermission()) === "denied") {
      showToast(t("map.locationNeeded"), openSettingsAction);
      return;
    }
    const fix = await acquireFreshFix(services, ROUGH_FIX_OPTIONS);
    if (fix) {
      setLatestFix(fix);
      onLocate(fix);
    } else {
      showToast(t("meterPosition.timeout.title"));
    }
  }

  const { isPending, handlePress } = usePressGuard(() => runCommand(locateUser));
  return (
    <IconButton
      icon={isPending ? "location-searching" : "my-location"}
      variant="surface"
      label={t("map.showOwnPosition")}
      disabled={isPending}
      onPress={handlePress}
    />
  );
}
