import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildNavigationUrl } from "../../../../platform/links/urls";
import { useServices } from "../../../../platform/ServicesProvider";
import { Button } from "../../../../shared/ui";
import { useOpenUrl } from "../../hooks/job/useOpenUrl";

interface NavigateButtonProps {
  site: Site;
}

export function NavigateButton({ site }: NavigateButtonProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { device } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Button
      variant="tonal"
      icon="near-me"
      label={t("actions.navigate")}
      onPress={() => openUrl(buildNavigationUrl(site, device.operatingSystem), t("job.noMapApp"))}
    />
  );
}
