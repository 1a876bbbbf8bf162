import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useServices } from "../../../platform/ServicesProvider";
import type { Action } from "../../../shared/ui";

/** Opens the system settings, where the user can grant a denied permission. */
export function useOpenSettingsAction(): Action {
  const { t } = useTranslation();
  const { links } = useServices();
  const runCommand = useCommandRunner();
  return {
    label: t("actions.openSettings"),
    icon: "settings",
    onPress: () => runCommand(() => links.openSettings()),
  };
}
