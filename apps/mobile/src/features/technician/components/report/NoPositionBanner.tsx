import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../shared/ui";
import { useOpenSettingsAction } from "../../hooks/useOpenSettingsAction";

export function NoPositionBanner(): ReactElement {
  const { t } = useTranslation("report");
  const openSettingsAction = useOpenSettingsAction();
  return (
    <Banner
      tone="info"
      icon="location-off"
      message={t("locationDenied")}
      action={openSettingsAction}
    />
  );
}
